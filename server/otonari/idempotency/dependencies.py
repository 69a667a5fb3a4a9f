from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from sqlalchemy.dialects.postgresql import insert

from otonari.auth.dependencies import CurrentSession
from otonari.core.dependencies import RequestTransaction
from otonari.core.runtime import Callback, Transaction
from otonari.idempotency.models import IdempotencyKey

INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


@dataclass
class IdempotencyGuard:
    transaction: Transaction
    user_id: UUID
    key: str | None

    async def run_once(self, record_id: UUID, write: Callback) -> UUID:
        """Run `write` unless the request is a replay. Return the `record_id` of the first request."""
        if self.key is not None:
            # A concurrent request with the same key blocks on this insert until the first one ends.
            connection = await self.transaction.connection()
            values = {"user_id": self.user_id, "key": self.key, "record_id": record_id}
            if await connection.scalar(INSERT_KEY, values) is None:
                return (await self.transaction.get_one(IdempotencyKey, (self.user_id, self.key))).record_id
        await write()
        return record_id


async def provide_idempotency_guard(
    transaction: RequestTransaction,
    session: CurrentSession,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")] = None,
) -> IdempotencyGuard:
    return IdempotencyGuard(transaction, session.user_id, key)


Idempotency = Annotated[IdempotencyGuard, Depends(provide_idempotency_guard)]
