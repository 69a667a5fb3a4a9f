from sqlalchemy import select

from otonari.consultations.models import Consultation, ConsultationStatus
from otonari.consultations.queries import select_visible_consultations, select_visible_replies
from otonari.consultations.schemas import ConsultationReplyResponse, ConsultationResponse
from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify_per_row
from otonari.realtime.service import emit_resource_changed
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    """When a sole reader leaves, tell the worker, who alone may choose another."""
    worker_ids = select(Consultation.worker_id).where(
        Consultation.org_id == user.org_id,
        Consultation.sole_reader_id == user.id,
        Consultation.status != ConsultationStatus.RESOLVED,
    )
    content = NotificationContent(
        "consultation_reader_left",
        NotificationCategory.REQUESTS,
        route="Consultation",
        params={"consultationId": Consultation.id},
    )
    await notify_per_row(transaction, worker_ids, content)
    emit_resource_changed(transaction, worker_ids, "consultations")


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    return {
        "consultations": await export_records(
            transaction, select_visible_consultations(user), ConsultationResponse
        ),
        "consultationReplies": await export_records(
            transaction, select_visible_replies(user), ConsultationReplyResponse
        ),
    }
