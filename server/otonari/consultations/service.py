from uuid import UUID

from otonari.audit.service import record_audit_event
from otonari.buddy_complaints.service import open_complaint
from otonari.cases.confidential import check_sole_reader
from otonari.consultations.models import (
    Consultation,
    ConsultationChannel,
    ConsultationReply,
    ConsultationStatus,
    ConsultationTopic,
)
from otonari.consultations.queries import (
    select_participant_ids,
    select_reader_ids,
    select_visible_consultations,
)
from otonari.consultations.schemas import ConsultationCreate, ConsultationReplyCreate, ConsultationUpdate
from otonari.consultations.statements import has_known_statements
from otonari.core.clock import get_now
from otonari.core.errors import ForbiddenError, InvalidValueError
from otonari.core.lookup import get_record, lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future, remove_duplicates
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import Role, User
from otonari.users.queries import UserIds
from otonari.workers.queries import select_visible_workers

CONSULTATION_RESOURCES = ("consultations", "consultation-replies")


def publish_consultation_change(
    transaction: Transaction, actor: User, consultation: Consultation, action: str
) -> None:
    record_audit_event(transaction, actor, action, consultation.id, consultation.worker_id)
    emit_resource_changed(transaction, select_participant_ids(consultation), *CONSULTATION_RESOURCES)


async def notify_other_party(
    transaction: Transaction, actor: User, consultation: Consultation, kind: str
) -> None:
    """The text names no topic, because it may appear on a lock screen."""
    is_from_worker = actor.id == consultation.worker_id
    recipient_ids: UserIds = select_reader_ids(consultation) if is_from_worker else [consultation.worker_id]
    content = NotificationContent(
        kind,
        NotificationCategory.REQUESTS,
        route="Consultation",
        params={"consultationId": consultation.id},
        actor_id=actor.id,
        worker_id=consultation.worker_id,
    )
    await notify(transaction, recipient_ids, content)


def check_intake_fields(user: User, body: ConsultationCreate) -> None:
    if user.role == Role.WORKER and (body.channel or body.received_at):
        raise ForbiddenError("forbidden")
    if user.role == Role.STAFF and not body.channel:
        raise InvalidValueError("value_required", field="channel")
    check_not_in_future(body.received_at, field="received_at")
    if not body.statement_keys and not body.message:
        raise InvalidValueError("consultation_empty", field="message")


async def create_consultation(transaction: Transaction, user: User, body: ConsultationCreate) -> Consultation:
    worker = await get_record(transaction, select_visible_workers(user), body.worker_id)
    check_intake_fields(user, body)
    consultation = Consultation(
        **body.get_values("channel", "received_at", "statement_keys"),
        org_id=worker.org_id,
        channel=body.channel or ConsultationChannel.APP,
        received_at=body.received_at or get_now(),
        statement_keys=remove_duplicates(body.statement_keys),
    )
    if not has_known_statements(consultation):
        raise InvalidValueError("bad_request", field="statement_keys")
    await check_sole_reader(transaction, consultation)
    if user.role == Role.STAFF and user.id not in await transaction.scalars(select_reader_ids(consultation)):
        raise ForbiddenError("not_consultation_reader")

    transaction.add(consultation)
    publish_consultation_change(transaction, user, consultation, "consultation_created")
    if user.role == Role.WORKER:
        await notify_other_party(transaction, user, consultation, "consultation_created")
    if consultation.topic == ConsultationTopic.BUDDY:
        await open_complaint(transaction, user, consultation)
    return consultation


async def change_sole_reader(
    transaction: Transaction, worker: User, consultation: Consultation, reader_id: UUID | None
) -> None:
    if reader_id == consultation.sole_reader_id:
        return
    # Reaches the previous readers, one of whom may lose access.
    emit_resource_changed(transaction, select_reader_ids(consultation), *CONSULTATION_RESOURCES)
    previous_reader_id, consultation.sole_reader_id = consultation.sole_reader_id, reader_id
    with transaction.no_autoflush:
        await check_sole_reader(transaction, consultation)
    publish_consultation_change(transaction, worker, consultation, "consultation_updated")
    if previous_reader_id:
        await notify_other_party(transaction, worker, consultation, "consultation_created")


async def record_result(
    transaction: Transaction, staff: User, consultation: Consultation, body: ConsultationUpdate
) -> None:
    check_edit_conflict(consultation, body)
    if body.status and not (body.result or consultation.result):
        raise InvalidValueError("value_required", field="result")
    if "status" in apply_changes(consultation, body.get_changes()):
        consultation.handled_by_id = staff.id
        consultation.resolved_at = get_now()
        publish_consultation_change(transaction, staff, consultation, "consultation_resolved")
        await notify_other_party(transaction, staff, consultation, "consultation_resolved")
    else:
        publish_consultation_change(transaction, staff, consultation, "consultation_updated")


async def update_consultation(
    transaction: Transaction, user: User, consultation_id: UUID, body: ConsultationUpdate
) -> None:
    consultation = await lock_record(transaction, select_visible_consultations(user), consultation_id)
    changed_fields = set(body.get_changes())
    if user.role == Role.WORKER and changed_fields == {"sole_reader_id"}:
        await change_sole_reader(transaction, user, consultation, body.sole_reader_id)
    elif user.role == Role.STAFF and "sole_reader_id" not in changed_fields:
        await record_result(transaction, user, consultation, body)
    else:
        raise ForbiddenError("forbidden")


async def create_reply(transaction: Transaction, user: User, body: ConsultationReplyCreate) -> None:
    consultation = await lock_record(transaction, select_visible_consultations(user), body.consultation_id)
    transaction.add(ConsultationReply(**body.get_values(), author_id=user.id))
    if user.role == Role.WORKER:
        consultation.status = ConsultationStatus.OPEN
        consultation.resolved_at = None
    elif consultation.status == ConsultationStatus.OPEN:
        consultation.status = ConsultationStatus.ANSWERED
        consultation.handled_by_id = user.id
    publish_consultation_change(transaction, user, consultation, "consultation_replied")
    await notify_other_party(transaction, user, consultation, "consultation_replied")
