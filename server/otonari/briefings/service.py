from uuid import UUID

from otonari.briefings.models import Briefing, BriefingKind, SignatureMethod
from otonari.briefings.queries import select_signed_sheets, select_visible_briefings
from otonari.briefings.rules import check_briefing_fields, check_signature
from otonari.briefings.schemas import BriefingCreate, BriefingUpdate, SignatureCreate
from otonari.cases.service import publish_case_change
from otonari.core.errors import ConflictError, ForbiddenError, InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.tasks.models import TaskStatus
from otonari.tasks.queries import select_visible_tasks
from otonari.users.models import Role, User
from otonari.users.service import check_active_staff


def publish_briefing_change(
    transaction: Transaction, actor: User, briefing: Briefing, action: str, **details: object
) -> None:
    publish_case_change(transaction, actor, briefing, action, ["briefings"], kind=briefing.kind, **details)


async def lock_unsigned_briefing(transaction: Transaction, user: User, briefing_id: UUID) -> Briefing:
    briefing = await lock_record(transaction, select_visible_briefings(user), briefing_id)
    if briefing.signed_on:
        raise ConflictError("briefing_locked")
    return briefing


async def create_briefing(transaction: Transaction, staff: User, body: BriefingCreate) -> Briefing:
    task = await get_record(transaction, select_visible_tasks(staff), body.task_id)
    if task.category.value not in list(BriefingKind) or task.status == TaskStatus.CANCELLED:
        raise InvalidValueError("briefing_task_invalid", field="task_id")
    await check_active_staff(transaction, task.org_id, body.explainer_id, field="explainer_id")
    briefing = Briefing(
        **body.get_values(), kind=BriefingKind(task.category), worker_id=task.worker_id, org_id=task.org_id
    )
    check_briefing_fields(briefing)
    transaction.add(briefing)
    publish_briefing_change(transaction, staff, briefing, "briefing_created")
    content = NotificationContent(
        "briefing_created",
        NotificationCategory.TASKS,
        route="TaskDetail",
        params={"taskId": task.id},
        actor_id=staff.id,
        worker_id=task.worker_id,
    )
    await notify(transaction, [task.worker_id], content)
    return briefing


async def update_briefing(
    transaction: Transaction, staff: User, briefing_id: UUID, body: BriefingUpdate
) -> None:
    briefing = await lock_unsigned_briefing(transaction, staff, briefing_id)
    check_edit_conflict(briefing, body)
    if body.explainer_id and body.explainer_id != briefing.explainer_id:
        await check_active_staff(transaction, briefing.org_id, body.explainer_id, field="explainer_id")
    changed_fields = apply_changes(briefing, body.get_changes())
    check_briefing_fields(briefing)
    if changed_fields:
        publish_briefing_change(transaction, staff, briefing, "briefing_updated", fields=changed_fields)


async def check_signed_sheet(transaction: Transaction, user: User, briefing: Briefing) -> None:
    if user.role != Role.STAFF:
        raise ForbiddenError("forbidden")
    if not await transaction.scalar(select_signed_sheets(briefing).limit(1)):
        raise ConflictError("signed_sheet_missing")


async def sign_briefing(
    transaction: Transaction, user: User, briefing_id: UUID, body: SignatureCreate
) -> None:
    """`user` is the worker, or the staff member who handed over their phone or holds the signed sheet."""
    briefing = await lock_unsigned_briefing(transaction, user, briefing_id)
    check_signature(briefing, body)
    if body.signature_method == SignatureMethod.PAPER:
        await check_signed_sheet(transaction, user, briefing)
    briefing.access_reset_at = (await transaction.get_one(User, briefing.worker_id)).access_reset_at
    apply_changes(briefing, body.get_values("topics", "sittings"))
    briefing.signature_recorded_by_id = user.id
    publish_briefing_change(transaction, user, briefing, "briefing_signed", method=body.signature_method)
