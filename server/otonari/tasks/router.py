from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import NonAdminUser, StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_column_page
from otonari.idempotency.dependencies import Idempotency
from otonari.tasks import queries, service
from otonari.tasks.models import SupportTask
from otonari.tasks.schemas import TaskCreate, TaskListQuery, TaskResponse, TaskUpdate

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
async def list_tasks(
    query: Annotated[TaskListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[TaskResponse]:
    statement = queries.select_matching_tasks(user, query)
    return await fetch_column_page(
        transaction, statement, query, TaskResponse, [SupportTask.scheduled_at, SupportTask.id]
    )


@router.get("/{task_id}")
async def get_task(task_id: UUID, user: NonAdminUser, transaction: RequestTransaction) -> TaskResponse:
    return TaskResponse.model_validate(
        await get_record(transaction, queries.select_visible_tasks(user), task_id)
    )


@router.post("", status_code=201)
async def create_task(
    body: TaskCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> TaskResponse:
    task_id = await idempotency.run_once(body.id, lambda: service.create_task(transaction, user, body))
    return await get_task(task_id, user, transaction)


@router.patch("/{task_id}")
async def update_task(
    task_id: UUID,
    body: TaskUpdate,
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> TaskResponse:
    await idempotency.run_once(task_id, lambda: service.update_task(transaction, user, task_id, body))
    return await get_task(task_id, user, transaction)
