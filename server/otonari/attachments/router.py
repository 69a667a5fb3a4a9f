from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse

from otonari.attachments import service, storage
from otonari.attachments.models import Attachment
from otonari.attachments.queries import get_visible_attachment, select_visible_attachments
from otonari.attachments.rules import get_attachment_rule
from otonari.attachments.schemas import (
    AttachmentCreate,
    AttachmentListQuery,
    AttachmentResponse,
    AttachmentUpdate,
)
from otonari.attachments.transfers import UPLOAD_OPENAPI, build_file_response, receive_upload
from otonari.auth.dependencies import CurrentUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/attachments", tags=["attachments"])


@router.get("")
async def list_attachments(
    query: Annotated[AttachmentListQuery, Query()], user: CurrentUser, transaction: RequestTransaction
) -> Page[AttachmentResponse]:
    """List the attachments of one parent record, newest first."""
    statement = select_visible_attachments(user, query.parent_type, query.parent_id)
    sort_columns = (Attachment.created_at, Attachment.id)
    return await fetch_page(transaction, statement, query, AttachmentResponse, sort_columns, descending=True)


@router.get("/{attachment_id}")
async def get_attachment(
    attachment_id: UUID, user: CurrentUser, transaction: RequestTransaction
) -> AttachmentResponse:
    return AttachmentResponse.model_validate(await get_visible_attachment(transaction, user, attachment_id))


@router.get("/{attachment_id}/content", response_class=FileResponse)
async def download_attachment(
    attachment_id: UUID, user: CurrentUser, transaction: RequestTransaction
) -> FileResponse:
    attachment = await get_visible_attachment(transaction, user, attachment_id)
    path = storage.get_content_path(transaction.runtime.settings, attachment.storage_key)
    return build_file_response(path, attachment.content_type, attachment.file_name)


@router.get("/{attachment_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    attachment_id: UUID, user: CurrentUser, transaction: RequestTransaction
) -> FileResponse:
    """Only an image has a thumbnail."""
    attachment = await get_visible_attachment(transaction, user, attachment_id)
    path = storage.get_thumbnail_path(transaction.runtime.settings, attachment.storage_key)
    return build_file_response(path, "image/jpeg")


@router.post("", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def create_attachment(
    query: Annotated[AttachmentCreate, Query()],
    request: Request,
    user: CurrentUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> AttachmentResponse:
    """The parent is named in the query, so that access is checked before the body is read."""
    rule = get_attachment_rule(query.parent_type)
    await get_record(transaction, rule.select_readable(user), query.parent_id)
    # Nothing is written yet. This returns the connection to the pool while a slow upload arrives.
    await transaction.commit()
    async with receive_upload(request, rule.kinds) as upload:
        attachment_id = await idempotency.run_once(
            query.id, lambda: service.create_attachment(transaction, user, query, upload)
        )
    return await get_attachment(attachment_id, user, transaction)


@router.patch("/{attachment_id}")
async def update_attachment(
    attachment_id: UUID,
    body: AttachmentUpdate,
    user: CurrentUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> AttachmentResponse:
    await idempotency.run_once(
        attachment_id, lambda: service.update_attachment(transaction, user, attachment_id, body)
    )
    return await get_attachment(attachment_id, user, transaction)


@router.delete("/{attachment_id}", status_code=204)
async def delete_attachment(
    attachment_id: UUID, user: CurrentUser, transaction: RequestTransaction, idempotency: Idempotency
) -> None:
    await idempotency.run_once(
        attachment_id, lambda: service.delete_attachment(transaction, user, attachment_id)
    )
