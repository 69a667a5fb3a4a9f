from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, PageQuery, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.study_resources import service
from otonari.study_resources.models import StudyResource
from otonari.study_resources.queries import select_visible_study_resources
from otonari.study_resources.schemas import StudyResourceCreate, StudyResourceResponse, StudyResourceUpdate

router = APIRouter(prefix="/study-resources", tags=["study-resources"])


@router.get("")
async def list_study_resources(
    query: Annotated[PageQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[StudyResourceResponse]:
    statement = select_visible_study_resources(user)
    sort_columns = [StudyResource.kind, StudyResource.title, StudyResource.id]
    return await fetch_page(transaction, statement, query, StudyResourceResponse, sort_columns)


@router.get("/{resource_id}")
async def get_study_resource(
    resource_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> StudyResourceResponse:
    resource = await get_record(transaction, select_visible_study_resources(user), resource_id)
    return StudyResourceResponse.model_validate(resource)


@router.post("", status_code=201)
async def create_study_resource(
    body: StudyResourceCreate, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> StudyResourceResponse:
    resource_id = await idempotency.run_once(
        body.id, lambda: service.create_study_resource(transaction, user, body)
    )
    return await get_study_resource(resource_id, user, transaction)


@router.patch("/{resource_id}")
async def update_study_resource(
    resource_id: UUID,
    body: StudyResourceUpdate,
    user: StaffUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> StudyResourceResponse:
    await idempotency.run_once(
        resource_id, lambda: service.update_study_resource(transaction, user, resource_id, body)
    )
    return await get_study_resource(resource_id, user, transaction)


@router.delete("/{resource_id}", status_code=204)
async def delete_study_resource(
    resource_id: UUID, user: StaffUser, transaction: RequestTransaction, idempotency: Idempotency
) -> None:
    await idempotency.run_once(
        resource_id, lambda: service.delete_study_resource(transaction, user, resource_id)
    )
