from datetime import date, timedelta

from sqlalchemy import Select, exists, select

from otonari.interviews.models import Interview, InterviewKind
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.workers.models import Worker

# A supervisor interview further than this from a meeting belongs to another quarter.
REUSE_WINDOW = timedelta(days=30)


def select_reusable_interviews(worker: Worker, meeting_date: date) -> Select[Interview]:
    """The supervisor interviews at the worker's employer that none of the worker's meetings refers to."""
    is_used = exists().where(
        Meeting.supervisor_interview_id == Interview.id,
        Meeting.worker_id == worker.id,
        Meeting.status != MeetingStatus.VOIDED,
    )
    return select(Interview).where(
        Interview.org_id == worker.org_id,
        Interview.kind == InterviewKind.SUPERVISOR,
        Interview.employer_name == worker.employer_name,
        Interview.held_on.between(meeting_date - REUSE_WINDOW, meeting_date + REUSE_WINDOW),
        ~is_used,
    )
