from uuid import UUID, uuid4

from sqlalchemy import select

from otonari.audit.service import record_audit_event
from otonari.buddies.models import BuddyPair
from otonari.buddy_complaints.models import BuddyComplaint
from otonari.consultations.models import Consultation
from otonari.core.clock import get_now
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import select_admin_ids


def publish_complaint_change(
    transaction: Transaction, actor: User, complaint: BuddyComplaint, action: str
) -> None:
    record_audit_event(transaction, actor, action, complaint.id)
    emit_resource_changed(transaction, select_admin_ids(), "buddy-complaints")


async def open_complaint(transaction: Transaction, actor: User, consultation: Consultation) -> None:
    """The complaint concerns the worker's latest buddy, even if that pair has ended."""
    supporter_id = await transaction.scalar(
        select(BuddyPair.supporter_id)
        .where(BuddyPair.worker_id == consultation.worker_id, BuddyPair.started_at.is_not(None))
        .order_by(BuddyPair.started_at.desc())
        .limit(1)
    )
    if supporter_id is None:
        return
    complaint = BuddyComplaint(id=uuid4(), consultation=consultation, supporter_id=supporter_id)
    transaction.add(complaint)
    publish_complaint_change(transaction, actor, complaint, "buddy_complaint_opened")
    content = NotificationContent(
        "buddy_complaint_opened",
        NotificationCategory.REQUESTS,
        route="BuddyComplaint",
        params={"complaintId": complaint.id},
    )
    await notify(transaction, select_admin_ids(), content)


async def review_complaint(
    transaction: Transaction, admin: User, complaint_id: UUID, review_note: str
) -> None:
    complaint = await lock_record(transaction, select(BuddyComplaint), complaint_id)
    complaint.review_note = review_note
    complaint.reviewed_by_id = admin.id
    complaint.reviewed_at = get_now()
    publish_complaint_change(transaction, admin, complaint, "buddy_complaint_reviewed")
