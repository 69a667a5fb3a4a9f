"""Runs the modules in dev/seeds in name order. Each has `seed_records` and may have `DEV_LOGINS`."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import select

from dev.fakes import create_fake_gateways
from otonari.app import create_app
from otonari.core.clock import get_japan_day_start, get_japan_today
from otonari.core.discovery import import_modules
from otonari.core.runtime import Transaction, open_transaction
from otonari.settings import Settings
from otonari.users.models import User

SEED_MODULE_PATTERN = "dev/seeds/step_*.py"


@dataclass(frozen=True)
class DevLogin:
    email: str
    label: str
    acceptance_check: int | None = None


def list_dev_logins() -> list[DevLogin]:
    modules = import_modules(SEED_MODULE_PATTERN)
    logins = [login for module in modules for login in getattr(module, "DEV_LOGINS", [])]
    return sorted(logins, key=lambda login: login.acceptance_check or 0)


def get_relative_date(day_offset: int) -> date:
    return get_japan_today() + timedelta(days=day_offset)


def get_relative_time(day_offset: int, hour: float) -> datetime:
    return get_japan_day_start(get_relative_date(day_offset)) + timedelta(hours=hour)


async def get_user_by_name(transaction: Transaction, display_name: str) -> User:
    statement = select(User).where(User.display_name == display_name)
    return (await transaction.scalars(statement.execution_options(populate_existing=True))).one()


async def seed_database(settings: Settings) -> None:
    runtime = create_app(settings, create_fake_gateways()).state.runtime
    try:
        async with open_transaction(runtime) as transaction:
            for module in import_modules(SEED_MODULE_PATTERN):
                await module.seed_records(transaction)
    finally:
        await runtime.close()
