from typing import Annotated

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.schedule.queries import select_schedule_days
from otonari.schedule.schemas import ScheduleQuery, ScheduleResponse

router = APIRouter(prefix="/schedule", tags=["schedule"])


@router.get("")
async def get_schedule(
    query: Annotated[ScheduleQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> ScheduleResponse:
    """Return the calendar markers of one month."""
    days = await transaction.execute(select_schedule_days(user, query.month))
    return ScheduleResponse(days=days.all())
