from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.job_change_cases import service
from otonari.job_change_cases.models import JobChangeCase
from otonari.job_change_cases.queries import select_visible_job_change_cases
from otonari.job_change_cases.schemas import (
    JobChangeCaseCreate,
    JobChangeCaseListQuery,
    JobChangeCaseResponse,
    JobChangeCaseUpdate,
)

router = APIRouter(prefix="/job-change-cases", tags=["job-change-cases"])


@router.get("")
async def list_job_change_cases(
    query: Annotated[JobChangeCaseListQuery, Query()],
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
) -> Page[JobChangeCaseResponse]:
    """List cases, newest first."""
    statement = select_visible_job_change_cases(user)
    if query.worker_id:
        statement = statement.where(JobChangeCase.worker_id == query.worker_id)
    sort_columns = (JobChangeCase.created_at, JobChangeCase.id)
    return await fetch_page(
        transaction, statement, query, JobChangeCaseResponse, sort_columns, descending=True
    )


@router.get("/{case_id}")
async def get_job_change_case(
    case_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> JobChangeCaseResponse:
    case = await get_record(transaction, select_visible_job_change_cases(user), case_id)
    return JobChangeCaseResponse.model_validate(case)


@router.post("", status_code=201)
async def create_job_change_case(
    body: JobChangeCaseCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> JobChangeCaseResponse:
    case_id = await idempotency.run_once(body.id, lambda: service.create_case(transaction, user, body))
    return await get_job_change_case(case_id, user, transaction)


@router.patch("/{case_id}")
async def update_job_change_case(
    case_id: UUID,
    body: JobChangeCaseUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> JobChangeCaseResponse:
    await idempotency.run_once(case_id, lambda: service.update_case(transaction, user, case_id, body))
    return await get_job_change_case(case_id, user, transaction)
