from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from otonari.auth.dependencies import AdminUser
from otonari.buddy_complaints import service
from otonari.buddy_complaints.models import BuddyComplaint
from otonari.buddy_complaints.schemas import (
    BuddyComplaintListQuery,
    BuddyComplaintResponse,
    BuddyComplaintReview,
)
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/buddy-complaints", tags=["buddies"])


@router.get("")
async def list_complaints(
    query: Annotated[BuddyComplaintListQuery, Query()], user: AdminUser, transaction: RequestTransaction
) -> Page[BuddyComplaintResponse]:
    statement = select(BuddyComplaint).where(BuddyComplaint.reviewed_at.is_not(None) == query.is_reviewed)
    sort_columns = (BuddyComplaint.created_at, BuddyComplaint.id)
    return await fetch_page(
        transaction, statement, query, BuddyComplaintResponse, sort_columns, descending=query.is_reviewed
    )


@router.get("/{complaint_id}")
async def get_complaint(
    complaint_id: UUID, user: AdminUser, transaction: RequestTransaction
) -> BuddyComplaintResponse:
    complaint = await get_record(transaction, select(BuddyComplaint), complaint_id)
    return BuddyComplaintResponse.model_validate(complaint)


@router.post("/{complaint_id}/review")
async def review_complaint(
    complaint_id: UUID,
    body: BuddyComplaintReview,
    user: AdminUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> BuddyComplaintResponse:
    await idempotency.run_once(
        complaint_id, lambda: service.review_complaint(transaction, user, complaint_id, body.review_note)
    )
    return await get_complaint(complaint_id, user, transaction)
