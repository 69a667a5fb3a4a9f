from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from dev.sample_files import attach_file, draw_scan
from dev.seeding import DevLogin, get_relative_time, get_user_by_name
from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.lessons.models import Lesson, LessonEnrollment
from otonari.lessons.schemas import MAX_DURATION_MIN
from otonari.study_resources.models import StudyResource


class LessonSeed(NamedTuple):
    title: str
    starts_at: datetime
    duration_min: int
    teacher_name: str
    capacity: int
    worker_names: list[str]
    series_id: UUID | None = None


LAN = "Nguyễn Thị Lan"
TITLE_WITH_WORKSHEET = "Shopping and prices"

STUDY_RESOURCES = [
    {
        "kind": "class",
        "title": "Saturday Japanese class",
        "schedule": "Saturdays 10:00–11:30",
        "place": "Community centre, 2nd floor",
        "notes": "Free, and taught by volunteers. Beginners are welcome without booking.",
    },
    {
        "kind": "link",
        "title": "Irodori: Japanese for Life in Japan",
        "url": "https://www.irodori.jpf.go.jp/",
        "notes": "A free textbook with audio.",
    },
]

DEV_LOGINS = [
    DevLogin("worker@example.com", "Open Lessons and tap Join or Reserve on “Small talk at work”", 5),
    DevLogin("bishal@example.com", "Block the camera, open the guidance task and tap Join", 10),
]


def list_lesson_seeds() -> list[LessonSeed]:
    current_hour = get_now().replace(minute=0, second=0, microsecond=0)
    pair = ["Sukardi", "Maria Santos"]
    series_id = uuid4()
    return [
        # These two rooms stay open for some hours after seeding.
        LessonSeed("Drop-in conversation", current_hour, MAX_DURATION_MIN, "Kazuko Tanaka", 5, ["Sukardi"]),
        LessonSeed("Small talk at work", current_hour, MAX_DURATION_MIN, "Emi Sato", 2, pair),
        LessonSeed("Small talk at work", get_relative_time(7, 19), 30, "Emi Sato", 2, pair),
        LessonSeed("At the clinic", get_relative_time(5, 10), 60, "Emi Sato", 5, ["Siti Rahayu"]),
        *(
            LessonSeed(title, get_relative_time(day_offset, 19), 45, "Kazuko Tanaka", 5, names, series_id)
            for title, day_offset, names in (
                ("Introducing yourself", -4, [LAN, *pair]),
                (TITLE_WITH_WORKSHEET, 3, [LAN, "Aung Kyaw Moe"]),
                ("Asking the way", 10, []),
            )
        ),
    ]


async def seed_lesson(transaction: Transaction, org_id: UUID | None, seed: LessonSeed) -> None:
    teacher = await get_user_by_name(transaction, seed.teacher_name)
    lesson = Lesson(
        org_id=org_id,
        series_id=seed.series_id,
        title=seed.title,
        notes="For beginners. Use earphones if you can.",
        starts_at=seed.starts_at,
        duration_min=seed.duration_min,
        teacher_id=teacher.id,
        capacity=seed.capacity,
        enrollment_count=len(seed.worker_names),
    )
    transaction.add(lesson)
    await transaction.flush()
    if seed.title == TITLE_WITH_WORKSHEET:
        await attach_file(transaction, teacher, "lesson", lesson.id, "Worksheet.jpg", draw_scan(seed.title))
    for name in seed.worker_names:
        worker = await get_user_by_name(transaction, name)
        has_attended = lesson.has_ended and name != seed.worker_names[-1]
        attended_at = lesson.starts_at - timedelta(minutes=2) if has_attended else None
        transaction.add(LessonEnrollment(lesson_id=lesson.id, worker_id=worker.id, attended_at=attended_at))


async def seed_records(transaction: Transaction) -> None:
    org_id = (await get_user_by_name(transaction, "Emi Sato")).org_id
    for seed in list_lesson_seeds():
        await seed_lesson(transaction, org_id, seed)
    transaction.add_all(StudyResource(**values, org_id=org_id) for values in STUDY_RESOURCES)
