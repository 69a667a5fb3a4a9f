from sqlalchemy import select

from dev.seeding import DevLogin, get_relative_time, get_user_by_name
from otonari.core.clock import to_japan_date
from otonari.core.runtime import Transaction
from otonari.interviews.items import ITEMS
from otonari.interviews.models import Interview, InterviewerRole, InterviewFormat, InterviewKind
from otonari.meetings.models import Meeting
from otonari.organisations.models import Organisation
from otonari.self_checks.schemas import SelfCheckCreate
from otonari.self_checks.service import create_self_check
from otonari.workers.models import Worker

PROBLEM_ITEM_BY_WORKER_NAME = {"Siti Rahayu": "pay", "王 芳": "leave", "Agus Setiawan": "living_charges"}
# The latest meeting of these workers lacks the supervisor interview.
INCOMPLETE_WORKER_NAMES = ("Lê Hoàng Nam", "Wahyudi")
INTERPRETER_BY_LANGUAGE = {"vi": "Phạm Thị Liên", "id": "Ratna Dewi", "my": "Khin Myo", "zh": "陳 静"}

DEV_LOGINS = [
    DevLogin("maria@example.com", "Worker: answer the self-check before a meeting"),
    DevLogin("staff@example.com", "Staff: interview Trần Văn Minh, who flagged working hours"),
]


def build_answers(problem_item: str | None = None, details: str = "") -> dict[str, dict[str, object]]:
    return {
        item: {"has_problem": item == problem_item, "details": details if item == problem_item else ""}
        for item in ITEMS
    }


def add_interviews(meeting: Meeting, worker: Worker, is_lead: bool) -> None:
    common_values = {
        "org_id": worker.org_id,
        "employer_name": worker.employer_name,
        "held_on": to_japan_date(meeting.held_at),
        "format": InterviewFormat.IN_PERSON,
        "interviewer_id": meeting.recorded_by_id,
        "interviewer_role": InterviewerRole.SUPPORT_LEAD if is_lead else InterviewerRole.SUPPORT_STAFF,
    }
    problem_item = PROBLEM_ITEM_BY_WORKER_NAME.get(worker.user.display_name) if meeting.issues_found else None
    interpreter_name = INTERPRETER_BY_LANGUAGE.get(worker.user.language, "")
    meeting.worker_interview = Interview(
        **common_values,
        kind=InterviewKind.WORKER,
        language=worker.user.language if interpreter_name else "ja-x-easy",
        interpreter_name=interpreter_name,
        answers=build_answers(problem_item, meeting.summary),
    )
    if worker.user.display_name in INCOMPLETE_WORKER_NAMES and meeting.held_at == worker.last_meeting_at:
        return
    meeting.supervisor_interview = Interview(
        **common_values,
        kind=InterviewKind.SUPERVISOR,
        language="ja",
        supervisor_name=worker.supervisor_name,
        supervisor_title="Section chief",
        supervisor_department="Operations",
        answers=build_answers(),
    )


async def seed_records(transaction: Transaction) -> None:
    rows = await transaction.execute(
        select(Meeting, Worker, Organisation.support_lead_id)
        .join(Worker, Worker.id == Meeting.worker_id)
        .join(Organisation, Organisation.id == Meeting.org_id)
    )
    for meeting, worker, support_lead_id in rows.all():
        add_interviews(meeting, worker, is_lead=meeting.recorded_by_id == support_lead_id)

    answers = build_answers("working_hours", "I work two extra hours three days a week.")
    user = await get_user_by_name(transaction, "Trần Văn Minh")
    self_check = await create_self_check(transaction, user, SelfCheckCreate(answers=answers, language="en"))
    self_check.created_at = get_relative_time(-1, 20)
