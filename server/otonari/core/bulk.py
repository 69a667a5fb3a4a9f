from collections.abc import Sequence
from typing import Any

from sqlalchemy import insert

from otonari.core.orm import Base
from otonari.core.runtime import Transaction


async def insert_rows(transaction: Transaction, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    """Insert `rows`, which all have the same keys, without the cost of an ORM record for each."""
    if rows:
        connection = await transaction.connection()
        await connection.execute(insert(model), rows)
