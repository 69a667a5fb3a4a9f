from uuid import UUID

from sqlalchemy import Select, select

from otonari.audit.models import AuditEvent
from otonari.consultations.models import Consultation
from otonari.consultations.queries import select_visible_consultations
from otonari.users.models import User
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers


def select_case_events(staff: User, worker_id: UUID) -> Select[AuditEvent]:
    """A case's timeline. It omits self-checks, and the consultations that `staff` may not read."""
    worker = select_visible_workers(staff).with_only_columns(Worker.id).where(Worker.id == worker_id)
    consultation_ids = (
        select_visible_consultations(staff)
        .with_only_columns(Consultation.id)
        .where(Consultation.worker_id == worker_id)
    )
    return select(AuditEvent).where(
        AuditEvent.worker_id == worker_id,
        worker.exists(),
        ~AuditEvent.action.startswith("self_check"),
        ~AuditEvent.action.startswith("consultation") | AuditEvent.record_id.in_(consultation_ids),
    )


def select_organisation_events(staff: User) -> Select[AuditEvent]:
    """Events that concern the whole organisation, such as an export."""
    return select(AuditEvent).where(AuditEvent.worker_id.is_(None), AuditEvent.record_id == staff.org_id)
