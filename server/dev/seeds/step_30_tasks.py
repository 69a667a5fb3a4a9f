from typing import NamedTuple

from sqlalchemy import select

from dev.seeding import DevLogin, get_relative_date, get_relative_time, get_user_by_name
from otonari.core.runtime import Transaction
from otonari.duty_overrides.models import DutyOverride, DutyOverrideKind
from otonari.tasks.models import TaskStatus
from otonari.tasks.schemas import TaskCreate
from otonari.tasks.service import change_task_status, create_task
from otonari.workers.models import Worker


class TaskSeed(NamedTuple):
    category: str
    template_key: str
    day_offset: int
    hour: float
    # None makes the task a video call.
    place: str | None
    status: TaskStatus = TaskStatus.PLANNED


TASKS_BY_WORKER_NAME = {
    "Nguyễn Thị Lan": [
        TaskSeed("transport", "arrival", -5, 11, "Kansai Airport", TaskStatus.DONE),
        TaskSeed("procedures", "address", 1, 10, "City hall", TaskStatus.CONFIRMED),
        TaskSeed("housing", "bank_account", 4, 13.5, "Post office"),
        TaskSeed("orientation", "life", 6, 9, None),
        TaskSeed("meeting", "regular", 11, 15, "Meeting room 2"),
    ],
    "Sukardi": [
        TaskSeed("transport", "arrival", -278, 14, "Kansai Airport", TaskStatus.DONE),
        TaskSeed("housing", "home", -277, 10, "Company dormitory", TaskStatus.DONE),
        TaskSeed("orientation", "life", -275, 9, "Training room", TaskStatus.DONE),
        TaskSeed("procedures", "insurance", 0, 14, "Pension office", TaskStatus.CONFIRMED),
    ],
    "Aung Kyaw Moe": [TaskSeed("meeting", "regular", 4, 16, "Meeting room 2")],
    "Maria Santos": [
        TaskSeed("japanese", "study_plan", -3, 17, "Office"),
        TaskSeed("exchange", "local_event", -20, 10, "Community centre", TaskStatus.CANCELLED),
        TaskSeed("procedures", "tax", 1, 14, "City hall"),
    ],
    "Bishal Gurung": [
        TaskSeed("guidance", "pre_arrival", 2, 14, None),
        TaskSeed("transport", "arrival", 60, 12, "Kansai Airport"),
    ],
}
ARRIVAL_CATEGORIES = ("guidance", "transport", "housing", "orientation", "procedures")

DEV_LOGINS = [DevLogin("staff@example.com", "Open Sukardi, go offline and mark the pension task done", 7)]


async def seed_tasks(transaction: Transaction) -> None:
    staff = await get_user_by_name(transaction, "Emi Sato")
    for worker_name, seeds in TASKS_BY_WORKER_NAME.items():
        worker = await get_user_by_name(transaction, worker_name)
        for seed in seeds:
            body = TaskCreate(
                worker_id=worker.id,
                category=seed.category,
                template_key=seed.template_key,
                scheduled_at=get_relative_time(seed.day_offset, seed.hour),
                place=seed.place,
                guidance_format=None if seed.place else "video",
                assignee_id=staff.id,
            )
            task = await create_task(transaction, staff, body)
            change_task_status(transaction, staff, task, seed.status)
            if task.closed_at:
                task.closed_at = task.scheduled_at


async def seed_duty_overrides(transaction: Transaction) -> None:
    for worker in await transaction.scalars(select(Worker).where(Worker.arrival_date < get_relative_date(0))):
        task_categories = {seed.category for seed in TASKS_BY_WORKER_NAME.get(worker.user.display_name, [])}
        transaction.add_all(
            DutyOverride(
                worker_id=worker.id,
                org_id=worker.org_id,
                category=category,
                kind=DutyOverrideKind.COMPLETED_EARLIER,
                completed_on=worker.residence_app_date if category == "guidance" else worker.arrival_date,
                recorded_by_id=worker.assigned_staff_id,
            )
            for category in ARRIVAL_CATEGORIES
            if category not in task_categories
        )


async def seed_records(transaction: Transaction) -> None:
    await seed_tasks(transaction)
    await seed_duty_overrides(transaction)
