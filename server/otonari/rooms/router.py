from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from otonari.attachments.storage import get_content_path
from otonari.attachments.transfers import build_file_response
from otonari.auth.dependencies import NonAdminUser
from otonari.core.dependencies import RequestTransaction
from otonari.gateways.room import JoinLink
from otonari.rooms import service
from otonari.rooms.schemas import JoinToken

router = APIRouter(prefix="/rooms", tags=["rooms"])


@router.post("/{room_id}/join")
async def create_join_link(room_id: UUID, user: NonAdminUser, transaction: RequestTransaction) -> JoinLink:
    return await service.create_join_link(transaction, user, room_id)


@router.get("/stream", response_class=FileResponse)
async def stream_room_video(
    token: Annotated[JoinToken, Query()], transaction: RequestTransaction
) -> FileResponse:
    """Serve the room's latest video attachment, with range requests, to the holder of a join link."""
    attachment = await service.get_stream_attachment(transaction, token)
    path = get_content_path(transaction.runtime.settings, attachment.storage_key)
    return build_file_response(path, attachment.content_type)
