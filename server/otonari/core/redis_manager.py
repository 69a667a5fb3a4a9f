"""Relays socket events between server processes."""

import asyncio
import logging
from collections.abc import AsyncIterator

import socketio
from redis.asyncio import Redis
from redis.exceptions import RedisError

RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class RecoveringRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Closes this process's connections after a gap in its subscription.

    Redis does not replay the events of the gap. An app that reconnects refetches its data, and the
    handshake rejects a session that was revoked in the meantime.
    """

    def close_connections(self) -> None:
        logger.warning("Redis subscription restored; closing %d connections", len(self.server.eio.sockets))
        for connection_id in self.server.eio.sockets:
            self.server.start_background_task(self.server.eio.disconnect, connection_id)

    async def _listen(self) -> AsyncIterator[bytes]:
        """The hook that AsyncPubSubManager defines for its subclasses."""
        is_first_attempt = True
        while True:
            try:
                async with Redis.from_url(self.redis_url) as client, client.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        # Redis also confirms a subscription that the client library renewed by itself.
                        elif message["type"] == "subscribe" and not is_first_attempt:
                            self.close_connections()
                        is_first_attempt = False
            except RedisError as error:
                logger.error("Redis subscription failed with %s", type(error).__name__)
                is_first_attempt = False
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
