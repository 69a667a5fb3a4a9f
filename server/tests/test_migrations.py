import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.database import build_alembic_config, create_temporary_database, open_connection
from otonari.core.orm import Base


async def test_migrations_match_models(runtime):
    async with runtime.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), Base.metadata
            )
        )

    assert differences == []


async def test_downgrade_removes_every_table():
    async with create_temporary_database("otonari_test") as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")
        async with open_connection(database_url) as connection:
            rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")

    assert [row["tablename"] for row in rows] == ["alembic_version"]
