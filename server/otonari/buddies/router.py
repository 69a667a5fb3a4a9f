from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import NonAdminUser, StaffUser
from otonari.buddies import queries, service
from otonari.buddies.candidates import BuddyCandidate, select_matching_candidates
from otonari.buddies.models import BuddyPair, PairStatus
from otonari.buddies.schemas import (
    BuddyCandidateListQuery,
    BuddyCandidateResponse,
    PairCreate,
    PairListQuery,
    PairResponse,
    PairUpdate,
)
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page

router = APIRouter(tags=["buddies"])


@router.get("/buddy-candidates")
async def list_buddy_candidates(
    query: Annotated[BuddyCandidateListQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> Page[BuddyCandidateResponse]:
    """List approved supporters with their current load. `search` matches the name or the area."""
    sort_columns = (BuddyCandidate.search_name, BuddyCandidate.id)
    return await fetch_page(
        transaction, select_matching_candidates(query), query, BuddyCandidateResponse, sort_columns
    )


@router.get("/buddy-pairs")
async def list_pairs(
    query: Annotated[PairListQuery, Query()], user: NonAdminUser, transaction: RequestTransaction
) -> Page[PairResponse]:
    statement = queries.select_matching_pairs(user, query)
    return await fetch_page(
        transaction, statement, query, PairResponse, [BuddyPair.created_at, BuddyPair.id], descending=True
    )


@router.get("/buddy-pairs/{pair_id}")
async def get_pair(pair_id: UUID, user: NonAdminUser, transaction: RequestTransaction) -> PairResponse:
    return PairResponse.model_validate(
        await get_record(transaction, queries.select_pair_details(user), pair_id)
    )


@router.post("/buddy-pairs", status_code=201)
async def propose_pair(body: PairCreate, user: StaffUser, transaction: RequestTransaction) -> PairResponse:
    pair = await service.propose_pair(transaction, user, body)
    return await get_pair(pair.id, user, transaction)


@router.patch("/buddy-pairs/{pair_id}")
async def update_pair(
    pair_id: UUID, body: PairUpdate, user: NonAdminUser, transaction: RequestTransaction
) -> PairResponse:
    """The supporter accepts with "active". Either side or staff declines, withdraws or ends with "ended"."""
    if body.status == PairStatus.ACTIVE:
        await service.accept_pair(transaction, user, pair_id)
    else:
        await service.end_pair(transaction, user, pair_id)
    return await get_pair(pair_id, user, transaction)
