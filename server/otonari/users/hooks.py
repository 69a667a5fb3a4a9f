"""Runs the functions that domains define in otonari/<domain>/account_hooks.py. Each one is optional.

release_user(transaction, actor, user)
    Ends the user's open commitments. Runs after deactivation, account deletion, a supporter's
    revoked approval and the end of a worker's support.
erase_user_data(transaction, user)
    Deletes the user's private data. Runs on account deletion, after release_user.
handle_access_reset(transaction, actor, user)
    Runs after a new invite has replaced the sign-in of a user who had signed in before.
export_user_data(transaction, user) -> UserDataExport
    Returns the user's own records by section name, for "download my data".
"""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from functools import cache
from typing import Any, Literal, TypeVar

from pydantic import BaseModel
from sqlalchemy import Select

from otonari.core.discovery import import_modules
from otonari.core.runtime import Transaction

HookName = Literal["release_user", "erase_user_data", "handle_access_reset", "export_user_data"]
UserDataExport = Mapping[str, Sequence[BaseModel]]
SchemaT = TypeVar("SchemaT", bound=BaseModel)


@cache
def find_account_hooks(name: HookName) -> list[Callable[..., Awaitable[Any]]]:
    modules = import_modules("otonari/*/account_hooks.py")
    return [getattr(module, name) for module in modules if hasattr(module, name)]


async def run_account_hooks(name: HookName, transaction: Transaction, *arguments: object) -> list[Any]:
    return [await hook(transaction, *arguments) for hook in find_account_hooks(name)]


async def export_records(
    transaction: Transaction, statement: Select[Any], schema: type[SchemaT]
) -> list[SchemaT]:
    return [schema.model_validate(record) for record in await transaction.scalars(statement)]
