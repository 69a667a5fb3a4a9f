from typing import Annotated

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.pagination import Page, fetch_page
from otonari.readiness import queries
from otonari.readiness.schemas import (
    GapResponse,
    ReadinessListQuery,
    ReadinessSummaryResponse,
    WorkerReadinessResponse,
)
from otonari.workers.models import Worker

router = APIRouter(prefix="/readiness", tags=["readiness"])


@router.get("")
async def list_unready_workers(
    query: Annotated[ReadinessListQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> Page[WorkerReadinessResponse]:
    """List, by case number, the workers whose records have gaps."""
    statement = queries.select_unready_workers(user, query)
    page = await fetch_page(transaction, statement, query, WorkerReadinessResponse, [Worker.case_number])
    workers_by_id = {worker.id: worker for worker in page.items}
    for row in await transaction.execute(queries.select_gaps(list(workers_by_id))):
        workers_by_id[row.worker_id].gaps.append(GapResponse.model_validate(row))
    return page


@router.get("/summary")
async def get_readiness_summary(user: StaffUser, transaction: RequestTransaction) -> ReadinessSummaryResponse:
    result = await transaction.execute(queries.select_readiness_counts(user))
    return ReadinessSummaryResponse.model_validate(result.one())
