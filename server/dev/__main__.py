"""Development commands: python -m dev {prepare,reset,serve,serve-temporary,openapi}"""

import argparse
import asyncio
import json
import os
import shutil
import signal
import sys

import uvicorn

from dev import database
from dev.app import create_dev_app
from dev.seeding import list_dev_logins, seed_database
from dev.seeds.step_10_organisations import SEEDED_ADMIN_ID
from dev.settings import build_dev_settings, get_database_url

SERVER_FACTORY = "dev.app:create_preview_server"
HOST = os.environ.get("DEV_SERVER_HOST", "127.0.0.1")
PORT = int(os.environ.get("PORT", "8000"))


async def has_dev_data(database_url: str) -> bool:
    """Return whether the database is seeded. Exit if it has users but was never seeded."""
    async with database.open_connection(database_url) as connection:
        if not await connection.fetchval("SELECT to_regclass('users')"):
            return False
        is_seeded = await connection.fetchval("SELECT bool_or(id = $1) FROM users", SEEDED_ADMIN_ID)
    if is_seeded is False:
        raise SystemExit("DATABASE_URL names a database with users but no dev data. Name another database.")
    return bool(is_seeded)


def delete_attachments(database_url: str) -> None:
    directory = build_dev_settings(database_url).attachment_directory
    if directory.exists():
        shutil.rmtree(directory)


async def prepare_database(database_url: str, *, reset: bool = False) -> None:
    await database.create_database_if_absent(database_url)
    is_seeded = await has_dev_data(database_url)
    if reset:
        await database.drop_database(database_url)
        delete_attachments(database_url)
        await database.create_database_if_absent(database_url)
    await database.migrate_database(database_url)
    if reset or not is_seeded:
        await seed_database(build_dev_settings(database_url))


def run_server() -> None:
    asyncio.run(prepare_database(get_database_url()))
    print(f"API: http://localhost:{PORT}\nSign-in codes: http://localhost:{PORT}/dev/emails\nTest logins:")
    for login in list_dev_logins():
        prefix = f"Acceptance check {login.acceptance_check}: " if login.acceptance_check else ""
        print(f"  {login.email:30}{prefix}{login.label}", flush=True)
    uvicorn.run(SERVER_FACTORY, factory=True, host=HOST, port=PORT, reload=True, log_level="warning")


async def run_temporary_server() -> None:
    """Serve a seeded database that is dropped on exit."""
    # uvicorn re-raises SIGTERM after its shutdown, and the default handler would skip the clean-up.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    async with database.create_temporary_database("otonari_e2e") as database_url:
        os.environ["DATABASE_URL"] = database_url
        await seed_database(build_dev_settings(database_url))
        config = uvicorn.Config(
            SERVER_FACTORY, factory=True, port=PORT, log_level="warning", timeout_keep_alive=120
        )
        await uvicorn.Server(config).serve()
        delete_attachments(database_url)


def print_openapi() -> None:
    document = create_dev_app(build_dev_settings(get_database_url())).openapi()
    sys.stdout.write(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    commands = {
        "prepare": lambda: asyncio.run(prepare_database(get_database_url())),
        "reset": lambda: asyncio.run(prepare_database(get_database_url(), reset=True)),
        "serve": run_server,
        "serve-temporary": lambda: asyncio.run(run_temporary_server()),
        "openapi": print_openapi,
    }
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("command", choices=commands)
    commands[parser.parse_args().command]()
