from typing import NamedTuple

from dev.seeding import DevLogin, get_relative_date, get_relative_time, get_user_by_name
from otonari.core.runtime import Transaction
from otonari.meetings.schemas import MeetingCreate
from otonari.meetings.service import create_meeting
from otonari.users.models import User
from otonari.violation_reports.models import ReportStatus
from otonari.violation_reports.schemas import ViolationReportCreate
from otonari.violation_reports.service import create_report
from otonari.workers.models import Worker
from otonari.workers.schemas import WorkerCreate
from otonari.workers.service import create_worker


class WorkerSeed(NamedTuple):
    display_name: str
    nationality: str
    arrival_day_offset: int | None
    last_meeting_day_offset: int | None = None
    email: str | None = None
    employer_name: str | None = None


LANGUAGE_BY_NATIONALITY = {
    "VN": "vi",
    "ID": "id",
    "MM": "my",
    "PH": "fil",
    "CN": "zh",
    "NP": "ne",
    "KH": "km",
}
MEETING_SPACING_DAYS = 85

WORKERS_BY_STAFF_NAME = {
    "Emi Sato": [
        WorkerSeed("Nguyễn Thị Lan", "VN", -5, email="worker@example.com"),
        WorkerSeed("Sukardi", "ID", -278, -95, "sukardi@example.com"),
        WorkerSeed("Aung Kyaw Moe", "MM", -340, -86, "aung@example.com"),
        WorkerSeed("Maria Santos", "PH", -80, email="maria@example.com"),
        WorkerSeed("Trần Văn Minh", "VN", -420, -79, "minh@example.com"),
        WorkerSeed("Siti Rahayu", "ID", -200, -4, "siti@example.com"),
        WorkerSeed("Bishal Gurung", "NP", 60, email="bishal@example.com"),
        WorkerSeed("王 芳", "CN", -510, -40),
        WorkerSeed("Lê Hoàng Nam", "VN", -190, -20),
        WorkerSeed("Thiri Aung", "MM", None),
    ],
    "森 健太": [
        WorkerSeed("Đặng Thu Hà", "VN", -365, -30),
        WorkerSeed("Agus Setiawan", "ID", -150, -2),
        WorkerSeed("Jerome Dela Cruz", "PH", -600, -55),
        WorkerSeed("Sok Dara", "KH", -240, -65),
        WorkerSeed("Võ Thị Mai", "VN", 25),
        WorkerSeed("Putri Wulandari", "ID", -700, -45),
    ],
    "Naoko Ochi": [
        WorkerSeed("Ramesh Thapa", "NP", -400, -118, employer_name="Iyo Care Home"),
        WorkerSeed("Hnin Wai", "MM", -270, -93, employer_name="Iyo Care Home"),
        WorkerSeed("Sunita Tamang", "NP", -130, -44, employer_name="Iyo Care Home"),
        WorkerSeed("Angelica Reyes", "PH", -310, -12, employer_name="Iyo Care Home"),
        WorkerSeed("Su Myat Noe", "MM", 40, employer_name="Iyo Care Home"),
        WorkerSeed("Dewi Lestari", "ID", -450, -101, employer_name="Setouchi Metal"),
        WorkerSeed("Phạm Quốc Huy", "VN", -360, -94, employer_name="Setouchi Metal"),
        WorkerSeed("Bùi Văn Long", "VN", -175, -84, employer_name="Setouchi Metal"),
        WorkerSeed("李 強", "CN", -540, -25, employer_name="Setouchi Metal"),
        WorkerSeed("Rizky Pratama", "ID", -30, employer_name="Setouchi Metal"),
        WorkerSeed("Hoàng Thị Yến", "VN", -220, -50, employer_name="Uwajima Fisheries"),
        WorkerSeed("Wahyudi", "ID", -95, -10, employer_name="Uwajima Fisheries"),
        WorkerSeed("Zaw Min Htet", "MM", -330, -70, employer_name="Uwajima Fisheries"),
        WorkerSeed("Ngô Đức Anh", "VN", -15, employer_name="Uwajima Fisheries"),
    ],
}

# The issue found at a worker's latest meeting, and the status of its report, if one exists.
ISSUES_BY_WORKER_NAME = {
    "Siti Rahayu": ("Twelve hours of overtime were missing from last month's pay.", ReportStatus.DRAFT),
    "王 芳": ("Paid leave was refused twice without a reason.", ReportStatus.FILED),
    "Agus Setiawan": ("The dormitory charge is higher than the contract says.", None),
}

DEV_LOGINS = [
    DevLogin("staff@example.com", "Open Sukardi, tap Record and tick “Issues found”", 3),
    DevLogin("staff@example.com", "Open Sukardi and create a guidance task", 4),
]


async def seed_meetings(transaction: Transaction, staff: User, worker: Worker, seed: WorkerSeed) -> None:
    if seed.arrival_day_offset is None or seed.last_meeting_day_offset is None:
        return
    issue_summary, report_status = ISSUES_BY_WORKER_NAME.get(seed.display_name, ("", None))
    for day_offset in range(
        seed.last_meeting_day_offset, seed.arrival_day_offset + 30, -MEETING_SPACING_DAYS
    ):
        has_issues = bool(issue_summary) and day_offset == seed.last_meeting_day_offset
        meeting_body = MeetingCreate(
            worker_id=worker.id,
            held_at=get_relative_time(day_offset, 15),
            attendees=["worker", "supervisor"],
            summary=issue_summary if has_issues else "Pay and hours match the contract. In good health.",
            issues_found=has_issues,
            report_needed=has_issues,
        )
        await create_meeting(transaction, staff, meeting_body)
        if has_issues and report_status:
            report_body = ViolationReportCreate(
                meeting_id=meeting_body.id,
                authority="Matsuyama Labour Standards Inspection Office",
                summary=issue_summary,
                status=report_status,
                filed_at=get_relative_date(day_offset + 2) if report_status == ReportStatus.FILED else None,
            )
            await create_report(transaction, staff, report_body)


def build_worker_body(seed: WorkerSeed) -> WorkerCreate:
    arrival_offset = seed.arrival_day_offset
    return WorkerCreate(
        display_name=seed.display_name,
        nationality=seed.nationality,
        # Workers with a test login read English, so that any developer can follow their screens.
        language="en" if seed.email else LANGUAGE_BY_NATIONALITY[seed.nationality],
        email=seed.email,
        employer_name=seed.employer_name,
        supervisor_name="Takeshi Yamamoto",
        arrival_date=None if arrival_offset is None else get_relative_date(arrival_offset),
        residence_app_date=None if arrival_offset is None else get_relative_date(arrival_offset - 45),
    )


async def seed_records(transaction: Transaction) -> None:
    for staff_name, seeds in WORKERS_BY_STAFF_NAME.items():
        staff = await get_user_by_name(transaction, staff_name)
        for seed in seeds:
            worker = await create_worker(transaction, staff, build_worker_body(seed))
            worker.user.first_signed_in_at = get_relative_time(-3, 9) if seed.email else None
            await seed_meetings(transaction, staff, worker, seed)
