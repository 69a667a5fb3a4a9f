"""Two production processes that share a database and a Redis. Run with `npm run test:cluster`."""

from contextlib import ExitStack

import pytest
from redis.asyncio import Redis

from dev.redis_process import run_redis_process
from dev.server_process import run_server_process
from tests.support.clients import SocketClient
from tests.support.waiting import wait_until

PROCESS_COUNT = 2
# The first connection waits for its server process to start.
CONNECT_TIMEOUT_SECONDS = 60


class Cluster:
    def __init__(self, redis, servers):
        self.redis = redis
        self.servers = servers
        self.sockets = []

    async def connect_socket(self, client, process_index):
        socket = SocketClient()
        socket.eio.request_timeout = CONNECT_TIMEOUT_SECONDS
        self.sockets.append(socket)
        await socket.connect(
            self.servers[process_index].url,
            auth={"token": client.token},
            transports=["websocket"],
            wait_timeout=CONNECT_TIMEOUT_SECONDS,
        )
        return socket

    async def is_every_process_subscribed(self):
        async with Redis.from_url(self.redis.url) as client:
            return await client.pubsub_numsub("socketio") == [(b"socketio", PROCESS_COUNT)]


@pytest.fixture
def start_cluster(production_environment, runtime):
    with run_redis_process() as redis, ExitStack() as stack:
        environment = production_environment | {
            "DATABASE_URL": runtime.settings.database_url,
            "SECRET_KEY": runtime.settings.secret_key,
            "REDIS_URL": redis.url,
        }

        def start_processes():
            processes = [run_server_process(["otonari.main:app"], environment) for _ in range(PROCESS_COUNT)]
            return Cluster(redis, [stack.enter_context(process) for process in processes])

        yield start_processes


@pytest.fixture
async def cluster(start_cluster):
    cluster = start_cluster()
    yield cluster
    for socket in cluster.sockets:
        await socket.disconnect()


@pytest.fixture
async def sockets(cluster, staff, worker):
    """The socket of `staff` on process 0, and that of `worker` on process 1."""
    sockets = await cluster.connect_socket(staff, 0), await cluster.connect_socket(worker, 1)
    await wait_until(cluster.is_every_process_subscribed)
    return sockets
