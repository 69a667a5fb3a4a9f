from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import AdminUser, StaffOrAdminUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.organisations import service
from otonari.organisations.models import Organisation
from otonari.organisations.queries import select_matching_organisations, select_visible_organisations
from otonari.organisations.schemas import (
    OrganisationCreate,
    OrganisationListQuery,
    OrganisationResponse,
    OrganisationUpdate,
)

router = APIRouter(prefix="/organisations", tags=["organisations"])


@router.get("")
async def list_organisations(
    query: Annotated[OrganisationListQuery, Query()], user: AdminUser, transaction: RequestTransaction
) -> Page[OrganisationResponse]:
    statement = select_matching_organisations(user, query)
    return await fetch_page(
        transaction, statement, query, OrganisationResponse, [Organisation.name, Organisation.id]
    )


@router.get("/{org_id}")
async def get_organisation(
    org_id: UUID, user: StaffOrAdminUser, transaction: RequestTransaction
) -> OrganisationResponse:
    organisation = await get_record(transaction, select_visible_organisations(user), org_id)
    return OrganisationResponse.model_validate(organisation)


@router.post("", status_code=201)
async def create_organisation(
    body: OrganisationCreate, user: AdminUser, transaction: RequestTransaction, idempotency: Idempotency
) -> OrganisationResponse:
    org_id = await idempotency.run_once(body.id, lambda: service.create_organisation(transaction, user, body))
    return await get_organisation(org_id, user, transaction)


@router.patch("/{org_id}")
async def update_organisation(
    org_id: UUID,
    body: OrganisationUpdate,
    user: AdminUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> OrganisationResponse:
    await idempotency.run_once(org_id, lambda: service.update_organisation(transaction, user, org_id, body))
    return await get_organisation(org_id, user, transaction)
