from fastapi import APIRouter

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.invite_sheets import service
from otonari.invite_sheets.queries import select_sheet_counts
from otonari.invite_sheets.schemas import InviteSheetCountsResponse, InviteSheetsCreate, InviteSheetsResponse

router = APIRouter(prefix="/invite-sheets", tags=["invite-sheets"])


@router.get("/counts")
async def count_invite_sheets(user: StaffUser, transaction: RequestTransaction) -> InviteSheetCountsResponse:
    result = await transaction.execute(select_sheet_counts(user))
    return InviteSheetCountsResponse.model_validate(result.one())


@router.post("", status_code=201)
async def create_invite_sheets(
    body: InviteSheetsCreate, user: StaffUser, transaction: RequestTransaction
) -> InviteSheetsResponse:
    """Replace the invite codes of workers who have never signed in, and return one page for each."""
    return await service.create_invite_sheets(transaction, user, body)
