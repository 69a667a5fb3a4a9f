from uuid import UUID

from otonari.attachments.service import delete_parent_attachments
from otonari.cases.service import publish_case_change
from otonari.core.errors import InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.validation import check_not_in_future
from otonari.duty_overrides.models import DutyOverride, DutyOverrideKind
from otonari.duty_overrides.queries import select_visible_duty_overrides
from otonari.duty_overrides.schemas import DutyOverrideCreate
from otonari.tasks.models import DutyCategory
from otonari.users.models import User
from otonari.workers.queries import select_visible_workers


def check_duty_override(body: DutyOverrideCreate) -> None:
    if body.category == DutyCategory.MEETING:
        raise InvalidValueError("not_for_this_category", field="category")
    if body.kind == DutyOverrideKind.NOT_APPLICABLE and not body.reason:
        raise InvalidValueError("value_required", field="reason")
    if body.kind == DutyOverrideKind.COMPLETED_EARLIER and not body.completed_on:
        raise InvalidValueError("value_required", field="completed_on")
    check_not_in_future(body.completed_on, field="completed_on")


async def create_duty_override(transaction: Transaction, staff: User, body: DutyOverrideCreate) -> None:
    worker = await get_record(transaction, select_visible_workers(staff), body.worker_id)
    check_duty_override(body)
    override = DutyOverride(**body.get_values(), org_id=worker.org_id, recorded_by_id=staff.id)
    transaction.add(override)
    publish_case_change(
        transaction, staff, override, f"duty_{override.kind}", ["duty-overrides"], category=override.category
    )


async def delete_duty_override(transaction: Transaction, staff: User, override_id: UUID) -> None:
    override = await lock_record(transaction, select_visible_duty_overrides(staff), override_id)
    await delete_parent_attachments(transaction, "duty_override", [override.id])
    await transaction.delete(override)
    publish_case_change(
        transaction, staff, override, "duty_override_deleted", ["duty-overrides"], category=override.category
    )
