"""Phones replay their outboxes against a separate server process while it suffers a fault."""

import asyncio
from uuid import UUID, uuid4

import httpx
from sqlalchemy import make_url

from dev.database import open_connection
from dev.server_process import run_server_process
from tests.support.records import build_task_body
from tests.support.waiting import wait_until

APP_ARGUMENTS = ["dev.app:create_preview_server", "--factory", "--lifespan", "off"]
PHONE_COUNT = 10


class Outboxes:
    """Sends as the app does: in order per phone, repeating an entry until it is acknowledged.

    The bodies carry no id, so that only the Idempotency-Key prevents a duplicate.
    """

    def __init__(self, staff, worker, entry_count):
        self.staff = staff
        self.worker = worker
        self.queues = [[uuid4().hex for _ in range(entry_count // PHONE_COUNT)] for _ in range(PHONE_COUNT)]
        self.acknowledged_ids = []
        self.status_codes = set()

    async def send_queue(self, client, queue):
        while queue:
            response = await client.post(
                "/tasks", json=build_task_body(self.worker.id), headers={"Idempotency-Key": queue[0]}
            )
            self.status_codes.add(response.status_code)
            if response.status_code != 503:
                self.acknowledged_ids.append(response.raise_for_status().json()["id"])
                queue.pop(0)

    async def send_until_disconnected(self, server):
        headers = {"Authorization": f"Bearer {self.staff.token}"}
        async with (
            httpx.AsyncClient(base_url=server.url, headers=headers, timeout=60) as client,
            asyncio.timeout(300),
        ):
            return await asyncio.gather(
                *(self.send_queue(client, queue) for queue in self.queues), return_exceptions=True
            )

    async def wait_for_acknowledgements(self, count):
        await wait_until(lambda: len(self.acknowledged_ids) >= count, timeout_seconds=300)


async def list_stored_ids(database_url, worker):
    async with open_connection(database_url) as connection:
        rows = await connection.fetch("SELECT id::text FROM tasks WHERE worker_id = $1", UUID(worker.id))
    return sorted(row["id"] for row in rows)


async def test_killing_the_server_during_1000_replays_loses_and_duplicates_nothing(
    database_url, staff, worker
):
    outboxes = Outboxes(staff, worker, entry_count=1000)

    for acknowledged_count in (300, 600, 1000):
        with run_server_process(APP_ARGUMENTS, {"DATABASE_URL": database_url}) as server:
            sending = asyncio.create_task(outboxes.send_until_disconnected(server))
            await outboxes.wait_for_acknowledgements(acknowledged_count)
            server.process.kill()
            await sending

    assert await list_stored_ids(database_url, worker) == sorted(outboxes.acknowledged_ids)


async def test_dropping_database_connections_under_load_loses_and_duplicates_nothing(
    database_url, staff, worker
):
    outboxes = Outboxes(staff, worker, entry_count=300)
    application_name = uuid4().hex
    tagged_url = make_url(database_url).update_query_dict({"application_name": application_name})

    with run_server_process(
        APP_ARGUMENTS, {"DATABASE_URL": tagged_url.render_as_string(hide_password=False)}
    ) as server:
        sending = asyncio.create_task(outboxes.send_until_disconnected(server))
        async with open_connection(database_url) as connection:
            for acknowledged_count in (40, 80, 120, 160):
                await outboxes.wait_for_acknowledgements(acknowledged_count)
                await connection.execute(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1",
                    application_name,
                )
        errors = [result for result in await sending if result]

    assert (errors, outboxes.status_codes) == ([], {201, 503})
    assert await list_stored_ids(database_url, worker) == sorted(outboxes.acknowledged_ids)
