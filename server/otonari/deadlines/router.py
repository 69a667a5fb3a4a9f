from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import func

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.deadlines import editing, queries
from otonari.deadlines.models import Deadline
from otonari.deadlines.schemas import (
    DeadlineCreate,
    DeadlineListQuery,
    DeadlineResponse,
    DeadlineSummaryResponse,
    DeadlineUpdate,
)
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/deadlines", tags=["deadlines"])

SORT_COLUMNS = (Deadline.due_on, Deadline.id)


@router.get("")
async def list_deadlines(
    query: Annotated[DeadlineListQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> Page[DeadlineResponse]:
    """List deadlines by due date: earliest first, or latest first with isClosed=true."""
    statement = queries.select_matching_deadlines(user, query)
    return await fetch_page(
        transaction, statement, query, DeadlineResponse, SORT_COLUMNS, descending=bool(query.is_closed)
    )


@router.get("/summary")
async def get_deadline_summary(user: StaffUser, transaction: RequestTransaction) -> DeadlineSummaryResponse:
    statement = queries.select_actionable_deadlines(user)
    return DeadlineSummaryResponse(
        open_count=await transaction.scalar(statement.with_only_columns(func.count())),
        next_deadline=await transaction.scalar(statement.order_by(*SORT_COLUMNS).limit(1)),
    )


@router.get("/{deadline_id}")
async def get_deadline(
    deadline_id: UUID, user: StaffUser, transaction: RequestTransaction
) -> DeadlineResponse:
    deadline = await get_record(transaction, queries.select_visible_deadlines(user), deadline_id)
    return DeadlineResponse.model_validate(deadline)


@router.post("", status_code=201)
async def create_deadline(
    body: DeadlineCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> DeadlineResponse:
    deadline_id = await idempotency.run_once(
        body.id, lambda: editing.create_deadline(transaction, user, body)
    )
    return await get_deadline(deadline_id, user, transaction)


@router.patch("/{deadline_id}")
async def update_deadline(
    deadline_id: UUID,
    body: DeadlineUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> DeadlineResponse:
    await idempotency.run_once(
        deadline_id, lambda: editing.update_deadline(transaction, user, deadline_id, body)
    )
    return await get_deadline(deadline_id, user, transaction)
