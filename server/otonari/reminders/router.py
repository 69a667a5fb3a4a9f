from fastapi import APIRouter

from otonari.auth.dependencies import CurrentUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.pagination import Page
from otonari.reminders import service
from otonari.reminders.schemas import ReminderResponse

router = APIRouter(prefix="/reminders", tags=["notifications"])


@router.get("")
async def list_reminders(user: CurrentUser, transaction: RequestTransaction) -> Page[ReminderResponse]:
    """List the next 60 reminders of the user's tasks, meetings, lessons and buddy visits, soonest first."""
    return Page(items=await service.list_reminders(transaction, user), next_cursor=None)
