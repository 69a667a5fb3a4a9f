from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import AdminUser, StaffOrAdminUser, SupporterUser, require_roles
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.supporters import queries, service
from otonari.supporters.models import ApprovalStatus
from otonari.supporters.schemas import (
    AdminSupporterResponse,
    SupporterCountsResponse,
    SupporterListQuery,
    SupporterResponse,
    SupporterReview,
    SupporterUpdate,
)
from otonari.users.models import Role, User

router = APIRouter(prefix="/supporters", tags=["supporters"])

NonWorkerUser = Annotated[User, require_roles(Role.STAFF, Role.SUPPORTER, Role.ADMIN)]
STATUS_BY_DECISION = {
    "approve": ApprovalStatus.APPROVED,
    "reject": ApprovalStatus.REJECTED,
    "revoke": ApprovalStatus.REVOKED,
}


@router.get("")
async def list_supporters(
    query: Annotated[SupporterListQuery, Query()], user: StaffOrAdminUser, transaction: RequestTransaction
) -> Page[AdminSupporterResponse] | Page[SupporterResponse]:
    statement, sort_columns = queries.select_matching_supporters(user, query), (User.search_name, User.id)
    if user.role == Role.ADMIN:
        return await fetch_page(transaction, statement, query, AdminSupporterResponse, sort_columns)
    return await fetch_page(transaction, statement, query, SupporterResponse, sort_columns)


@router.get("/counts")
async def count_supporters(user: AdminUser, transaction: RequestTransaction) -> SupporterCountsResponse:
    result = await transaction.scalars(queries.select_pending_count())
    return SupporterCountsResponse(pending=result.one())


@router.get("/{supporter_id}")
async def get_supporter(
    supporter_id: UUID, user: NonWorkerUser, transaction: RequestTransaction
) -> AdminSupporterResponse | SupporterResponse:
    profile = await get_record(transaction, queries.select_visible_supporters(user), supporter_id)
    schema = AdminSupporterResponse if user.role == Role.ADMIN else SupporterResponse
    return schema.model_validate(profile)


@router.patch("/{supporter_id}")
async def update_supporter(
    supporter_id: UUID,
    body: SupporterUpdate,
    user: SupporterUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> SupporterResponse:
    await idempotency.run_once(
        supporter_id, lambda: service.update_supporter(transaction, user, supporter_id, body)
    )
    return await get_supporter(supporter_id, user, transaction)


@router.post("/{supporter_id}/{decision}")
async def review_supporter(
    supporter_id: UUID,
    decision: Literal["approve", "reject", "revoke"],
    body: SupporterReview,
    user: AdminUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> AdminSupporterResponse:
    status = STATUS_BY_DECISION[decision]
    await idempotency.run_once(
        supporter_id, lambda: service.review_supporter(transaction, user, supporter_id, status, body.note)
    )
    return AdminSupporterResponse.model_validate(await get_supporter(supporter_id, user, transaction))
