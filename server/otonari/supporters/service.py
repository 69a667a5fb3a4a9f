from uuid import UUID

from sqlalchemy import select

from otonari.audit.service import record_audit_event
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.supporters.models import ApprovalStatus
from otonari.supporters.queries import select_visible_supporters
from otonari.supporters.schemas import SupporterUpdate
from otonari.users.hooks import run_account_hooks
from otonari.users.models import User
from otonari.users.queries import select_admin_ids
from otonari.users.service import emit_user_changed

STATUS_TRANSITIONS = {
    ApprovalStatus.PENDING: {ApprovalStatus.APPROVED, ApprovalStatus.REJECTED},
    ApprovalStatus.APPROVED: {ApprovalStatus.REVOKED},
    ApprovalStatus.REJECTED: {ApprovalStatus.APPROVED},
    ApprovalStatus.REVOKED: {ApprovalStatus.APPROVED},
}


async def update_supporter(
    transaction: Transaction, supporter: User, supporter_id: UUID, body: SupporterUpdate
) -> None:
    profile = await lock_record(transaction, select_visible_supporters(supporter), supporter_id)
    check_edit_conflict(profile, body)
    apply_changes(profile, body.get_changes())
    emit_user_changed(transaction, supporter)
    if profile.approval_status == ApprovalStatus.PENDING:
        content = NotificationContent(
            "supporter_applied",
            NotificationCategory.REQUESTS,
            route="SupporterReview",
            params={"supporterId": profile.id},
            actor_id=supporter.id,
            deduplication_key=str(profile.id),
        )
        await notify(transaction, select_admin_ids(), content)


async def review_supporter(
    transaction: Transaction, admin: User, supporter_id: UUID, status: ApprovalStatus, note: str
) -> None:
    supporter = await lock_record(transaction, select(User), supporter_id)
    profile = await lock_record(transaction, select_visible_supporters(admin), supporter_id)
    if status not in STATUS_TRANSITIONS[profile.approval_status]:
        raise ConflictError("approval_status_changed")
    profile.approval_status = status
    supporter.approved = status == ApprovalStatus.APPROVED
    profile.review_note = note
    profile.reviewed_by_id = admin.id
    profile.reviewed_at = get_now()
    if status == ApprovalStatus.REVOKED:
        await run_account_hooks("release_user", transaction, admin, supporter)
    if status == ApprovalStatus.APPROVED:
        content = NotificationContent(
            "supporter_approved", NotificationCategory.REQUESTS, route="SupporterHome"
        )
        await notify(transaction, [profile.id], content)
    record_audit_event(transaction, admin, f"supporter_{status}", profile.id)
    emit_user_changed(transaction, supporter)
