import asyncio
from inspect import isawaitable

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(is_satisfied, timeout_seconds=60):
    """Poll the plain or async function `is_satisfied`, for state that another process changes."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = is_satisfied()
            if await result if isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def is_blocking_another_transaction(transaction):
    statement = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return await transaction.scalar(text(statement)) > 0
