from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.runtime import Transaction
from otonari.rosters import service
from otonari.rosters.classification import classify_rows
from otonari.rosters.parser import parse_roster
from otonari.rosters.rows import Roster
from otonari.rosters.schemas import RosterImportResponse, RosterOptions, RosterPreviewResponse
from otonari.rosters.uploads import ROSTER_OPENAPI, receive_roster

router = APIRouter(prefix="/roster-imports", tags=["roster-imports"])


async def read_roster(request: Request, transaction: Transaction) -> tuple[Roster, RosterOptions]:
    # Nothing is written yet. This returns the connection to the pool during the upload and the parsing.
    await transaction.commit()
    content, options = await receive_roster(request)
    return await run_in_threadpool(parse_roster, content, options), options


@router.post("/preview", openapi_extra=ROSTER_OPENAPI)
async def preview_roster(
    request: Request, user: StaffUser, transaction: RequestTransaction
) -> RosterPreviewResponse:
    """Show what an import of the file would do. Nothing is stored."""
    roster, _options = await read_roster(request, transaction)
    await classify_rows(transaction, user, roster)
    return await run_in_threadpool(RosterPreviewResponse.model_validate, roster)


@router.post("", status_code=201, openapi_extra=ROSTER_OPENAPI)
async def import_roster(
    request: Request, user: StaffUser, transaction: RequestTransaction
) -> RosterImportResponse:
    """Store all new rows and all confirmed rows in one transaction. A repeated request adds nobody."""
    roster, options = await read_roster(request, transaction)
    return await service.import_roster(transaction, user, roster, options)
