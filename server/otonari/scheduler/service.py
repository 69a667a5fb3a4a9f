"""Runs the `JOBS` list of every otonari/<domain>/jobs.py."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import func, select

from otonari.core.clock import JAPAN_TIME_ZONE, get_now
from otonari.core.discovery import import_modules
from otonari.core.runtime import Runtime, Transaction, open_transaction

DAILY = "0 8 * * *"
EVERY_FIVE_MINUTES = "*/5 * * * *"

JobFunction = Callable[[Transaction], Awaitable[object]]

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ScheduledJob:
    """`function` derives its work from the tables and is safe to repeat. `crontab` is in Japan time."""

    function: JobFunction
    crontab: str


async def run_job(runtime: Runtime, function: JobFunction) -> None:
    """Run `function` in one transaction, unless it is already running in any server process."""
    name = f"{function.__module__}.{function.__name__}"
    async with open_transaction(runtime) as transaction:
        if await transaction.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(name)))):
            await function(transaction)
        else:
            logger.info("Skipped job %s: another run holds its lock", name)


def start_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    """Schedule every job, and run each once now to catch up after downtime."""

    async def start_job(function: JobFunction) -> None:
        # Runtime.close waits for its background tasks, whereas APScheduler cancels its own.
        runtime.run_in_background([partial(run_job, runtime, function)])

    scheduler = AsyncIOScheduler(timezone=JAPAN_TIME_ZONE)
    for module in import_modules("otonari/*/jobs.py"):
        for job in module.JOBS:
            scheduler.add_job(
                start_job,
                CronTrigger.from_crontab(job.crontab, JAPAN_TIME_ZONE),
                args=[job.function],
                name=job.function.__name__,
                next_run_time=get_now(),
                misfire_grace_time=None,
            )
    scheduler.start()
    return scheduler
