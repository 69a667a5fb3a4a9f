from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_column_page
from otonari.idempotency.dependencies import Idempotency
from otonari.workers import assignments, lifecycle, queries, service
from otonari.workers.models import Worker
from otonari.workers.schemas import (
    ArrivalConfirmation,
    EmployerListResponse,
    SupportEnd,
    WorkerAssignment,
    WorkerCountsResponse,
    WorkerCreate,
    WorkerListQuery,
    WorkerResponse,
    WorkerUpdate,
)

router = APIRouter(prefix="/workers", tags=["workers"])


@router.get("")
async def list_workers(
    query: Annotated[WorkerListQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> Page[WorkerResponse]:
    """List workers by meeting due date, earliest first."""
    statement = queries.select_matching_workers(user, query)
    return await fetch_column_page(
        transaction, statement, query, WorkerResponse, [Worker.due_sort_date, Worker.id]
    )


@router.get("/counts")
async def count_workers(user: StaffUser, transaction: RequestTransaction) -> WorkerCountsResponse:
    result = await transaction.execute(queries.select_worker_counts(user))
    return WorkerCountsResponse.model_validate(result.one())


@router.get("/employers")
async def list_employers(user: StaffUser, transaction: RequestTransaction) -> EmployerListResponse:
    employer_names = await transaction.scalars(queries.select_employer_names(user))
    return EmployerListResponse(employer_names=list(employer_names))


@router.get("/{worker_id}")
async def get_worker(
    worker_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> WorkerResponse:
    worker = await get_record(transaction, queries.select_visible_workers(user), worker_id)
    return WorkerResponse.model_validate(worker)


@router.post("", status_code=201)
async def create_worker(
    body: WorkerCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> WorkerResponse:
    worker_id = await idempotency.run_once(body.id, lambda: service.create_worker(transaction, user, body))
    return await get_worker(worker_id, user, transaction)


@router.patch("/{worker_id}")
async def update_worker(
    worker_id: UUID,
    body: WorkerUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> WorkerResponse:
    await idempotency.run_once(worker_id, lambda: service.update_worker(transaction, user, worker_id, body))
    return await get_worker(worker_id, user, transaction)


@router.post("/assignments", status_code=204)
async def assign_workers(
    body: WorkerAssignment, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> None:
    await idempotency.run_once(
        body.assigned_staff_id, lambda: assignments.assign_workers(transaction, user, body)
    )


@router.post("/{worker_id}/confirm-arrival")
async def confirm_arrival(
    worker_id: UUID,
    body: ArrivalConfirmation,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> WorkerResponse:
    await idempotency.run_once(
        worker_id, lambda: lifecycle.confirm_arrival(transaction, user, worker_id, body)
    )
    return await get_worker(worker_id, user, transaction)


@router.post("/{worker_id}/end-support")
async def end_support(
    worker_id: UUID,
    body: SupportEnd,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> WorkerResponse:
    await idempotency.run_once(worker_id, lambda: lifecycle.end_support(transaction, user, worker_id, body))
    return await get_worker(worker_id, user, transaction)


@router.post("/{worker_id}/resume-support")
async def resume_support(
    worker_id: UUID, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> WorkerResponse:
    await idempotency.run_once(worker_id, lambda: lifecycle.resume_support(transaction, user, worker_id))
    return await get_worker(worker_id, user, transaction)
