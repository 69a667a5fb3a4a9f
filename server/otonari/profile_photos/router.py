from typing import Annotated

from fastapi import APIRouter, Query

from otonari.auth.dependencies import CurrentUser
from otonari.core.dependencies import RequestTransaction
from otonari.profile_photos.queries import select_visible_photos
from otonari.profile_photos.schemas import ProfilePhotoListResponse, ProfilePhotoQuery

router = APIRouter(prefix="/profile-photos", tags=["profile-photos"])


@router.get("")
async def list_profile_photos(
    query: Annotated[ProfilePhotoQuery, Query()], user: CurrentUser, transaction: RequestTransaction
) -> ProfilePhotoListResponse:
    """Look up several users' photos at once. Upload, download and delete them as attachments."""
    photos = await transaction.scalars(select_visible_photos(user, query.user_ids))
    return ProfilePhotoListResponse(items=photos.all())
