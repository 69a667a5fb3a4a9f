from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.periods import PeriodQuery
from otonari.printing import service

router = APIRouter(tags=["printing"], default_response_class=HTMLResponse)

Period = Annotated[PeriodQuery, Query()]


@router.get("/meetings/{meeting_id}/document")
async def render_meeting(meeting_id: UUID, user: StaffUser, transaction: RequestTransaction) -> HTMLResponse:
    """The items of reference forms 5-5 and 5-6."""
    return await service.render_meeting(transaction, user, meeting_id)


@router.get("/briefings/{briefing_id}/document")
async def render_briefing(
    briefing_id: UUID, user: StaffUser, transaction: RequestTransaction
) -> HTMLResponse:
    """The items of reference form 5-9 (guidance) or 5-8 (orientation)."""
    return await service.render_briefing(transaction, user, briefing_id)


@router.get("/consultation-log")
async def render_consultation_log(
    period: Period, user: StaffUser, transaction: RequestTransaction
) -> HTMLResponse:
    """The items of reference form 5-4, for the consultations that the caller may read."""
    return await service.render_consultation_log(transaction, user, period)


@router.get("/workers/{worker_id}/ledger")
async def render_ledger(
    worker_id: UUID, period: Period, user: StaffUser, transaction: RequestTransaction
) -> HTMLResponse:
    """All support that one worker received in a period."""
    return await service.render_ledger(transaction, user, worker_id, period)
