from typing import Any
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select

from otonari.core.clock import get_japan_today
from otonari.core.runtime import Transaction
from otonari.deadlines.dates import (
    calculate_filing_window,
    calculate_fiscal_year_end,
    calculate_next_reminder_date,
)
from otonari.deadlines.models import Deadline, DeadlineKind
from otonari.deadlines.queries import IS_OPEN
from otonari.deadlines.service import add_deadline, build_deadline
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify_per_row
from otonari.notifications.text import TextKey
from otonari.organisations.models import Organisation
from otonari.scheduler.service import DAILY, ScheduledJob
from otonari.workers.models import RESPONSIBLE_STAFF_ID, Worker
from otonari.workers.queries import build_supported_condition

AFTER_MIDNIGHT = "5 0 * * *"


async def open_annual_notifications(transaction: Transaction) -> None:
    """During the filing window, give a deadline to each organisation that had a worker last fiscal year."""
    kind, today = DeadlineKind.ANNUAL_NOTIFICATION, get_japan_today()
    year_end = calculate_fiscal_year_end(today) - relativedelta(years=1)
    _, due_on = calculate_filing_window(kind, year_end)
    if today > due_on:
        return
    year_start = year_end - relativedelta(years=1) + relativedelta(days=1)
    had_worker = exists().where(
        Worker.org_id == Organisation.id, build_supported_condition(year_start, year_end)
    )
    has_deadline = exists().where(
        Deadline.org_id == Organisation.id, Deadline.kind == kind, Deadline.due_on == due_on
    )
    for organisation in await transaction.scalars(select(Organisation).where(had_worker, ~has_deadline)):
        # Each year is its own source, so that an unfiled earlier year stays open.
        add_deadline(transaction, None, build_deadline(kind, organisation, uuid4(), year_end))


async def notify_recipient(
    transaction: Transaction,
    kind: DeadlineKind,
    has_worker: bool,
    recipient_id: SQLColumnExpression[Any],
    condition: ColumnElement[bool],
) -> None:
    rows = (
        select(recipient_id)
        .select_from(Deadline)
        .join(Organisation, Organisation.id == Deadline.org_id)
        .outerjoin(Worker, Worker.id == Deadline.worker_id)
        .where(condition, Deadline.kind == kind, Deadline.worker_id.is_not(None) == has_worker)
    )
    content = NotificationContent(
        "worker_deadline" if has_worker else "organisation_deadline",
        NotificationCategory.MEETINGS,
        route="Deadline",
        params={"deadlineId": Deadline.id},
        values={"deadline": TextKey(f"deadlineKinds.{kind}"), "dueDate": Deadline.due_on},
        worker_id=Deadline.worker_id,
        deduplication_key=Deadline.id,
        replaces_duplicate=True,
    )
    await notify_per_row(transaction, rows, content)


async def send_deadline_reminders(transaction: Transaction) -> None:
    """Remind the responsible staff member. An overdue deadline also alerts the support lead."""
    today = get_japan_today()
    needs_reminder = IS_OPEN & (Deadline.next_reminder_on <= today)
    needs_escalation = (
        needs_reminder & (Deadline.due_on < today) & (Organisation.support_lead_id != RESPONSIBLE_STAFF_ID)
    )
    statement = select(Deadline).where(needs_reminder).with_for_update(of=Deadline)
    deadlines = (await transaction.scalars(statement)).all()
    for kind, has_worker in {(deadline.kind, bool(deadline.worker_id)) for deadline in deadlines}:
        await notify_recipient(transaction, kind, has_worker, RESPONSIBLE_STAFF_ID, needs_reminder)
        await notify_recipient(transaction, kind, has_worker, Organisation.support_lead_id, needs_escalation)
    for deadline in deadlines:
        deadline.next_reminder_on = calculate_next_reminder_date(deadline.due_on, today)


JOBS = [ScheduledJob(open_annual_notifications, AFTER_MIDNIGHT), ScheduledJob(send_deadline_reminders, DAILY)]
