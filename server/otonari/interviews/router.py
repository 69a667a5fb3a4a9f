from typing import Annotated

from fastapi import APIRouter, Query

from otonari.auth.dependencies import StaffUser
from otonari.core.clock import get_japan_today
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.interviews.models import Interview
from otonari.interviews.queries import select_reusable_interviews
from otonari.interviews.schemas import ReusableInterviewQuery, SupervisorInterviewResponse
from otonari.workers.queries import select_visible_workers

router = APIRouter(prefix="/supervisor-interviews", tags=["meetings"])


@router.get("")
async def list_reusable_interviews(
    query: Annotated[ReusableInterviewQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> Page[SupervisorInterviewResponse]:
    """Recent interviews of the worker's supervisor, which the worker's next meeting can refer to."""
    worker = await get_record(transaction, select_visible_workers(user), query.worker_id)
    statement = select_reusable_interviews(worker, get_japan_today())
    if worker.supervisor_name:
        statement = statement.where(Interview.supervisor_name == worker.supervisor_name)
    sort_columns = [Interview.held_on, Interview.id]
    return await fetch_page(
        transaction, statement, query, SupervisorInterviewResponse, sort_columns, descending=True
    )
