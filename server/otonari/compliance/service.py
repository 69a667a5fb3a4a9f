from uuid import UUID

from sqlalchemy import select

from otonari.audit.service import record_audit_event
from otonari.compliance.queries import SUPPORT_LEADS
from otonari.compliance.schemas import ComplianceRowResponse
from otonari.core.clock import get_japan_today, get_now, to_japan_date
from otonari.core.errors import ConflictError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.legal import MEETING_WARNING_DAYS
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.organisations.models import Organisation
from otonari.organisations.schemas import SupportLeadResponse
from otonari.users.models import User
from otonari.workers.models import Worker


async def attach_support_leads(transaction: Transaction, rows: list[ComplianceRowResponse]) -> None:
    result = await transaction.execute(SUPPORT_LEADS, {"org_ids": list({row.org_id for row in rows})})
    leads_by_org_id = {lead.org_id: SupportLeadResponse.model_validate(lead) for lead in result}
    for row in rows:
        row.support_lead = leads_by_org_id.get(row.org_id)


def check_reminder_allowed(worker: Worker) -> None:
    today = get_japan_today()
    if (worker.due_sort_date - today).days > MEETING_WARNING_DAYS:
        raise ConflictError("meeting_not_due")
    if worker.reminded_at and to_japan_date(worker.reminded_at) == today:
        raise ConflictError("already_reminded")


async def send_meeting_reminder(transaction: Transaction, admin: User, worker_id: UUID) -> None:
    """Notify the support lead and the assigned staff member, at most once a day for each worker."""
    worker = await lock_record(transaction, select(Worker), worker_id)
    check_reminder_allowed(worker)
    organisation = await transaction.get_one(Organisation, worker.org_id)
    recipient_ids = set(filter(None, (organisation.support_lead_id, worker.assigned_staff_id)))
    if not recipient_ids:
        raise ConflictError("no_reminder_recipient")
    content = NotificationContent(
        "compliance_reminder",
        NotificationCategory.MEETINGS,
        route="WorkerCase",
        params={"workerId": worker.id, "tab": "meetings"},
        values={"date": worker.meeting_due_date},
        actor_id=admin.id,
        worker_id=worker.id,
    )
    await notify(transaction, list(recipient_ids), content)
    worker.reminded_at = get_now()
    record_audit_event(transaction, admin, "meeting_reminder_sent", worker.id, worker.id)
