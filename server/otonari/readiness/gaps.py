"""One statement per GapKind. Each is correlated to the Worker of an enclosing query."""

from typing import Any

from sqlalchemy import (
    Date,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    except_,
    exists,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, array

from otonari.briefings.models import Briefing, BriefingKind
from otonari.core.clock import get_japan_today
from otonari.deadlines.models import Deadline
from otonari.deadlines.queries import IS_OPEN
from otonari.duty_overrides.models import DutyOverride
from otonari.housing.models import HousingRecord
from otonari.meetings.models import Meeting, MeetingStatus
from otonari.meetings.queries import HAS_PENDING_REPORT, LACKS_INTERVIEW
from otonari.readiness.schemas import GapKind
from otonari.residence.models import ResidenceRecord
from otonari.tasks.models import DutyCategory, SupportTask, TaskStatus
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker

# Job-change help is owed only on dismissal, and meetings have their own gaps.
REQUIRED_DUTIES = [
    category.value
    for category in DutyCategory
    if category not in (DutyCategory.JOB_CHANGE, DutyCategory.MEETING)
]
TODAY = bindparam("today", callable_=get_japan_today, type_=Date)
IS_WORKING = Worker.employment_status.in_([EmploymentStatus.EMPLOYED, EmploymentStatus.JOB_CHANGE])
IS_VALID_MEETING = (Meeting.worker_id == Worker.id) & (Meeting.status != MeetingStatus.VOIDED)
IS_DONE_TASK = (SupportTask.worker_id == Worker.id) & (SupportTask.status == TaskStatus.DONE)

UNRECORDED_DUTIES = except_(
    select(func.unnest(literal(REQUIRED_DUTIES, ARRAY(Text))).label("category")),
    select(SupportTask.category).where(IS_DONE_TASK).correlate(Worker),
    select(DutyOverride.category).where(DutyOverride.worker_id == Worker.id).correlate(Worker),
).subquery()
HAS_SIGNED_BRIEFING = exists().where(Briefing.task_id == SupportTask.id, Briefing.signed_on.is_not(None))
HAS_RESIDENCE_RECORD = (
    exists()
    .where(
        ResidenceRecord.worker_id == Worker.id,
        func.num_nulls(
            ResidenceRecord.card_name,
            ResidenceRecord.birth_date,
            ResidenceRecord.sex,
            ResidenceRecord.encrypted_card_number,
            ResidenceRecord.card_expiry_date,
        )
        == 0,
    )
    .correlate(Worker)
)
HAS_ADDRESS = exists().where(HousingRecord.id == Worker.id, HousingRecord.address != "").correlate(Worker)
IS_DELETED = exists().where(User.id == Worker.id, User.deleted_at.is_not(None)).correlate(Worker)


def select_gap(
    kind: GapKind,
    record_id: SQLColumnExpression[Any] = Worker.id,
    date: SQLColumnExpression[Any] | None = None,
    categories: SQLColumnExpression[Any] | None = None,
) -> Select[*tuple[Any, ...]]:
    return select(
        literal(kind.value).label("kind"),
        record_id.label("record_id"),
        cast(null() if date is None else date, Date).label("date"),
        cast([] if categories is None else categories, ARRAY(Text)).label("categories"),
    ).correlate(Worker)


def to_japan_time(instant: SQLColumnExpression[Any]) -> SQLColumnExpression[Any]:
    return func.timezone("Asia/Tokyo", instant)


WORKER_GAPS = union_all(
    select_gap(GapKind.DEADLINE_OVERDUE, Deadline.id, Deadline.due_on).where(
        Deadline.worker_id == Worker.id, IS_OPEN, Deadline.due_on < TODAY
    ),
    select_gap(GapKind.MEETING_OVERDUE, date=Worker.meeting_due_date).where(Worker.meeting_due_date < TODAY),
    select_gap(GapKind.REPORT_PENDING, Meeting.id, to_japan_time(Meeting.held_at)).where(
        Worker.pending_report_count > 0, IS_VALID_MEETING, HAS_PENDING_REPORT
    ),
    select_gap(GapKind.INTERVIEW_MISSING, Meeting.id, to_japan_time(Meeting.held_at)).where(
        IS_VALID_MEETING, LACKS_INTERVIEW
    ),
    select_gap(
        GapKind.BRIEFING_UNSIGNED,
        SupportTask.id,
        to_japan_time(SupportTask.scheduled_at),
        array([SupportTask.category]),
    ).where(
        IS_DONE_TASK,
        SupportTask.category.in_([DutyCategory(kind) for kind in BriefingKind]),
        ~HAS_SIGNED_BRIEFING,
    ),
    select_gap(GapKind.DUTIES_UNRECORDED, categories=func.array_agg(UNRECORDED_DUTIES.c.category))
    .where(IS_WORKING)
    .having(func.count() > 0),
    select_gap(GapKind.RESIDENCE_INCOMPLETE).where(IS_WORKING, ~HAS_RESIDENCE_RECORD, ~IS_DELETED),
    select_gap(GapKind.HOUSING_MISSING).where(IS_WORKING, ~HAS_ADDRESS),
    select_gap(GapKind.ARRIVAL_DATE_MISSING).where(IS_WORKING, Worker.arrival_date.is_(None)),
)
