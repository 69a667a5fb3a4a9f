from uuid import UUID

from sqlalchemy import select

from otonari.audit.service import record_audit_event
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.hotlines.models import Hotline
from otonari.hotlines.schemas import HotlineCreate, HotlineUpdate
from otonari.users.models import User


async def create_hotline(transaction: Transaction, admin: User, body: HotlineCreate) -> None:
    hotline = Hotline(**body.get_values())
    check_not_in_future(body.checked_on, field="checked_on")
    transaction.add(hotline)
    record_audit_event(transaction, admin, "hotline_created", hotline.id)


async def update_hotline(
    transaction: Transaction, admin: User, hotline_id: UUID, body: HotlineUpdate
) -> None:
    hotline = await lock_record(transaction, select(Hotline), hotline_id)
    check_edit_conflict(hotline, body)
    changed_fields = apply_changes(hotline, body.get_changes())
    check_not_in_future(body.checked_on, field="checked_on")
    record_audit_event(transaction, admin, "hotline_updated", hotline_id, fields=changed_fields)


async def delete_hotline(transaction: Transaction, admin: User, hotline_id: UUID) -> None:
    await transaction.delete(await lock_record(transaction, select(Hotline), hotline_id))
    record_audit_event(transaction, admin, "hotline_deleted", hotline_id)
