from typing import Annotated

from fastapi import APIRouter, Query

from otonari.audit.models import AuditEvent
from otonari.audit.queries import select_case_events, select_organisation_events
from otonari.audit.schemas import AuditEventListQuery, AuditEventResponse
from otonari.auth.dependencies import StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.pagination import Page, fetch_page

router = APIRouter(prefix="/audit-events", tags=["audit"])


@router.get("")
async def list_audit_events(
    query: Annotated[AuditEventListQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> Page[AuditEventResponse]:
    """List the events of one case or, without workerId, of the organisation itself, newest first."""
    statement = (
        select_case_events(user, query.worker_id) if query.worker_id else select_organisation_events(user)
    )
    sort_columns = [AuditEvent.created_at, AuditEvent.id]
    return await fetch_page(transaction, statement, query, AuditEventResponse, sort_columns, descending=True)
