"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.settings import get_database_url
from otonari.core.discovery import SERVER_DIRECTORY


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(database_url, timeout=10)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot connect to {make_url(database_url)} ({error}). Start PostgreSQL or set DATABASE_URL."
        ) from error
    try:
        yield connection
    finally:
        await connection.close()


async def create_database_if_absent(database_url: str) -> None:
    database_name = make_url(database_url).database
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", database_name):
            await connection.execute(
                f"CREATE DATABASE \"{database_name}\" ENCODING 'UTF8' TEMPLATE template0"
            )


async def drop_database(database_url: str) -> None:
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        await connection.execute(f'DROP DATABASE IF EXISTS "{make_url(database_url).database}" WITH (FORCE)')


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # Alembic's env.py starts its own event loop, so it needs another thread.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a migrated, empty database on the DATABASE_URL server."""
    database_url = replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex[:12]}")
    await create_database_if_absent(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)
