import asyncio
from inspect import isawaitable

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(is_satisfied, timeout_seconds=60):
    """Poll the plain or async function `is_satisfied`, for state that another process changes."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = is_satisfied()
            if await result if isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
