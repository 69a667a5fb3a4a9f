from datetime import date
from uuid import UUID

from otonari.core.errors import InvalidValueError
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes
from otonari.core.validation import check_not_in_future
from otonari.interviews.models import Interview, InterviewerRole, InterviewKind
from otonari.interviews.queries import select_reusable_interviews
from otonari.interviews.schemas import InterviewInput
from otonari.organisations.models import Organisation
from otonari.users.models import User
from otonari.workers.models import Worker


def check_interview_date(kind: InterviewKind, body: InterviewInput) -> None:
    check_not_in_future(body.held_on, field=f"{kind}_interview")


async def get_interviewer_role(transaction: Transaction, staff: User) -> InterviewerRole:
    organisation = await transaction.get_one(Organisation, staff.org_id)
    is_lead = organisation.support_lead_id == staff.id
    return InterviewerRole.SUPPORT_LEAD if is_lead else InterviewerRole.SUPPORT_STAFF


def build_interview(
    staff: User, interviewer_role: InterviewerRole, worker: Worker, kind: InterviewKind, body: InterviewInput
) -> Interview:
    check_interview_date(kind, body)
    return Interview(
        **body.get_values(),
        kind=kind,
        org_id=worker.org_id,
        employer_name=worker.employer_name,
        interviewer_id=staff.id,
        interviewer_role=interviewer_role,
    )


def correct_interview(interview: Interview, body: InterviewInput) -> bool:
    """Return whether any value changed."""
    check_interview_date(interview.kind, body)
    return bool(apply_changes(interview, body.get_values("id")))


async def share_interview(
    transaction: Transaction, worker: Worker, meeting_date: date, interview_id: UUID
) -> Interview:
    statement = select_reusable_interviews(worker, meeting_date).where(Interview.id == interview_id)
    interview = await transaction.scalar(statement.with_for_update(of=Interview, key_share=True))
    if interview is None:
        raise InvalidValueError("interview_not_reusable", field="supervisor_interview_id")
    interview.is_shared = True
    return interview
