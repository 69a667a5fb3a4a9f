import asyncio

from alembic import context
from sqlalchemy import Connection

from otonari.core.discovery import import_modules
from otonari.core.orm import Base
from otonari.core.runtime import create_engine
from otonari.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_modules("otonari/*/models.py")
asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
)
