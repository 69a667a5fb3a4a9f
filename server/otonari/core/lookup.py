"""Loads one record by id from a visibility query. A record outside that query is a 404."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select

from otonari.core.errors import NotFoundError
from otonari.core.runtime import Transaction

RecordT = TypeVar("RecordT")


async def get_record(transaction: Transaction, statement: Select[RecordT], record_id: UUID) -> RecordT:
    model = statement.column_descriptions[0]["entity"]
    # populate_existing reloads derived columns of a record that this transaction has changed.
    record = await transaction.scalar(
        statement.where(model.id == record_id).execution_options(populate_existing=True)
    )
    if record is None:
        raise NotFoundError("not_found")
    return record


async def lock_record(transaction: Transaction, statement: Select[RecordT], record_id: UUID) -> RecordT:
    """Like get_record, and hold the row's lock (FOR NO KEY UPDATE) until the transaction ends."""
    model = statement.column_descriptions[0]["entity"]
    return await get_record(transaction, statement.with_for_update(of=model, key_share=True), record_id)
