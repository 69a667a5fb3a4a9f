from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import NonAdminUser, StaffUser, WorkerUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.lessons import enrollments, queries, service
from otonari.lessons.models import Lesson
from otonari.lessons.schemas import (
    LessonCancellation,
    LessonCreate,
    LessonListQuery,
    LessonResponse,
    LessonUpdate,
)

router = APIRouter(prefix="/lessons", tags=["lessons"])


@router.get("")
async def list_lessons(
    query: Annotated[LessonListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[LessonResponse]:
    is_past = query.period == "past"
    condition = queries.build_past_condition() if is_past else queries.build_upcoming_condition()
    statement = queries.select_lessons_with_enrollments(user).where(condition)
    return await fetch_page(
        transaction, statement, query, LessonResponse, [Lesson.starts_at, Lesson.id], descending=is_past
    )


@router.get("/{lesson_id}")
async def get_lesson(lesson_id: UUID, user: NonAdminUser, transaction: RequestTransaction) -> LessonResponse:
    return LessonResponse.model_validate(
        await get_record(transaction, queries.select_lessons_with_enrollments(user), lesson_id)
    )


@router.post("", status_code=201)
async def create_lesson(
    body: LessonCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> LessonResponse:
    """Schedule one lesson or a weekly series, and return the first lesson."""
    lesson_id = await idempotency.run_once(body.id, lambda: service.create_lessons(transaction, user, body))
    return await get_lesson(lesson_id, user, transaction)


@router.patch("/{lesson_id}")
async def update_lesson(
    lesson_id: UUID,
    body: LessonUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> LessonResponse:
    await idempotency.run_once(lesson_id, lambda: service.update_lesson(transaction, user, lesson_id, body))
    return await get_lesson(lesson_id, user, transaction)


@router.post("/{lesson_id}/cancel")
async def cancel_lesson(
    lesson_id: UUID,
    body: LessonCancellation,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> LessonResponse:
    await idempotency.run_once(lesson_id, lambda: service.cancel_lesson(transaction, user, lesson_id, body))
    return await get_lesson(lesson_id, user, transaction)


@router.post("/{lesson_id}/join")
async def join_lesson(lesson_id: UUID, user: WorkerUser, transaction: RequestTransaction) -> LessonResponse:
    """Enroll the caller. Repeating the request changes nothing."""
    await enrollments.enroll_worker(transaction, user, lesson_id)
    return await get_lesson(lesson_id, user, transaction)


@router.delete("/{lesson_id}/join")
async def cancel_enrollment(
    lesson_id: UUID, user: WorkerUser, transaction: RequestTransaction
) -> LessonResponse:
    await enrollments.cancel_enrollment(transaction, user, lesson_id)
    return await get_lesson(lesson_id, user, transaction)
