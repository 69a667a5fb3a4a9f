from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from otonari.cases.confidential import check_sole_reader, select_readers
from otonari.core.clock import get_japan_day_end, get_japan_today, to_japan_date
from otonari.core.errors import ConflictError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.legal import MEETING_WARNING_DAYS
from otonari.meetings.models import Meeting
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.realtime.service import emit_resource_changed
from otonari.self_checks.models import SelfCheck
from otonari.self_checks.queries import select_visible_self_checks
from otonari.self_checks.schemas import SelfCheckCreate, SelfCheckUpdate
from otonari.users.models import User
from otonari.workers.queries import select_visible_workers


async def list_reader_ids(transaction: Transaction, self_check: SelfCheck) -> list[UUID]:
    return list(await transaction.scalars(select_readers(self_check).with_only_columns(User.id)))


async def publish_self_check(transaction: Transaction, user: User, self_check: SelfCheck) -> None:
    """Notify the readers only. An audit event would reveal the self-check to all staff."""
    reader_ids = await list_reader_ids(transaction, self_check)
    emit_resource_changed(transaction, [user.id, *reader_ids], "self-checks")
    if any(answer["has_problem"] for answer in self_check.answers.values()):
        content = NotificationContent(
            kind="self_check_flagged",
            category=NotificationCategory.MEETINGS,
            route="WorkerCase",
            params={"workerId": user.id, "tab": "meetings"},
            worker_id=user.id,
            deduplication_key=str(self_check.id),
            replaces_duplicate=True,
        )
        await notify(transaction, reader_ids, content)


async def create_self_check(transaction: Transaction, user: User, body: SelfCheckCreate) -> SelfCheck:
    worker = await lock_record(transaction, select_visible_workers(user), user.id)
    if worker.due_sort_date > get_japan_today() + timedelta(days=MEETING_WARNING_DAYS):
        raise ConflictError("self_check_not_open", count=MEETING_WARNING_DAYS)
    if await transaction.scalar(select_visible_self_checks(user).where(SelfCheck.meeting_id.is_(None))):
        raise ConflictError("duplicate_record")
    self_check = SelfCheck(**body.get_values(), worker_id=worker.id, org_id=worker.org_id)
    await check_sole_reader(transaction, self_check)
    transaction.add(self_check)
    await publish_self_check(transaction, user, self_check)
    return self_check


async def update_self_check(
    transaction: Transaction, user: User, self_check_id: UUID, body: SelfCheckUpdate
) -> None:
    self_check = await lock_record(transaction, select_visible_self_checks(user), self_check_id)
    if self_check.meeting_id:
        raise ConflictError("self_check_closed")
    check_edit_conflict(SelfCheckUpdate.model_validate(self_check, from_attributes=True), body)
    previous_reader_ids = await list_reader_ids(transaction, self_check)
    changed_fields = apply_changes(self_check, body.get_changes())
    if "sole_reader_id" in changed_fields:
        # A flush before the check would fail on the foreign key of an unknown sole_reader_id.
        with transaction.no_autoflush:
            await check_sole_reader(transaction, self_check)
        emit_resource_changed(transaction, previous_reader_ids, "self-checks")
    if changed_fields:
        await publish_self_check(transaction, user, self_check)


async def attach_self_checks(transaction: Transaction, meeting: Meeting) -> None:
    """Close the self-checks sent up to the meeting's day. A backdated meeting leaves later ones open."""
    await transaction.execute(
        update(SelfCheck)
        .where(
            SelfCheck.worker_id == meeting.worker_id,
            SelfCheck.meeting_id.is_(None),
            SelfCheck.created_at <= get_japan_day_end(to_japan_date(meeting.held_at)),
        )
        .values(meeting_id=meeting.id)
    )


async def detach_self_checks(transaction: Transaction, meeting: Meeting) -> None:
    await transaction.execute(
        update(SelfCheck)
        .where(SelfCheck.worker_id == meeting.worker_id, SelfCheck.meeting_id == meeting.id)
        .values(meeting_id=None)
    )
