"""Renders the statutory documents. Rendering is audited, because the content then leaves the server."""

from uuid import UUID

from fastapi.responses import HTMLResponse

from otonari.audit.service import record_audit_event
from otonari.briefings.models import SIGNATURE_VIEW_BOX, TOPICS_BY_KIND
from otonari.briefings.queries import select_visible_briefings
from otonari.consultations.statements import describe_matter
from otonari.core.errors import InvalidValueError
from otonari.core.lookup import get_record
from otonari.core.periods import PeriodQuery
from otonari.core.runtime import Transaction
from otonari.interviews.items import ITEM_NUMBERS, ITEMS_BY_GROUP
from otonari.meetings.queries import select_visible_meetings
from otonari.printing.identity import load_identities, load_identity
from otonari.printing.queries import build_ledger_statements, select_period_consultations
from otonari.printing.rendering import render_document
from otonari.users.models import User
from otonari.violation_reports.models import ViolationReport

MAX_CONSULTATION_LOG_ROWS = 1000


async def render_meeting(transaction: Transaction, staff: User, meeting_id: UUID) -> HTMLResponse:
    meeting = await get_record(transaction, select_visible_meetings(staff), meeting_id)
    record_audit_event(transaction, staff, "meeting_printed", meeting.id, meeting.worker_id)
    return render_document(
        "meeting.html",
        staff=staff,
        identity=await load_identity(transaction, staff, meeting.worker_id),
        meeting=meeting,
        report=await transaction.get(ViolationReport, meeting.report_id) if meeting.report_id else None,
        items_by_group=ITEMS_BY_GROUP,
        item_numbers=ITEM_NUMBERS,
    )


async def render_briefing(transaction: Transaction, staff: User, briefing_id: UUID) -> HTMLResponse:
    briefing = await get_record(transaction, select_visible_briefings(staff), briefing_id)
    record_audit_event(
        transaction, staff, "briefing_printed", briefing.id, briefing.worker_id, kind=briefing.kind
    )
    return render_document(
        "briefing.html",
        staff=staff,
        identity=await load_identity(transaction, staff, briefing.worker_id),
        briefing=briefing,
        topics=TOPICS_BY_KIND[briefing.kind],
        signature_view_box=SIGNATURE_VIEW_BOX,
    )


async def render_consultation_log(transaction: Transaction, staff: User, period: PeriodQuery) -> HTMLResponse:
    period.check_order()
    statement = select_period_consultations(staff, period).limit(MAX_CONSULTATION_LOG_ROWS + 1)
    consultations = (await transaction.scalars(statement)).all()
    if len(consultations) > MAX_CONSULTATION_LOG_ROWS:
        raise InvalidValueError("period_has_too_many_rows", field="date_to", limit=MAX_CONSULTATION_LOG_ROWS)
    assert staff.org_id is not None
    record_audit_event(
        transaction,
        staff,
        "consultation_log_printed",
        staff.org_id,
        date_from=period.date_from,
        date_to=period.date_to,
    )
    return render_document(
        "consultation_log.html",
        staff=staff,
        period=period,
        consultations=consultations,
        identities=await load_identities(transaction, staff, {record.worker_id for record in consultations}),
        describe_matter=describe_matter,
    )


async def render_ledger(
    transaction: Transaction, staff: User, worker_id: UUID, period: PeriodQuery
) -> HTMLResponse:
    period.check_order()
    identity = await load_identity(transaction, staff, worker_id)
    records = {
        name: (await transaction.scalars(statement)).all()
        for name, statement in build_ledger_statements(staff, worker_id, period).items()
    }
    record_audit_event(
        transaction,
        staff,
        "ledger_printed",
        worker_id,
        worker_id,
        date_from=period.date_from,
        date_to=period.date_to,
    )
    return render_document(
        "ledger.html",
        staff=staff,
        identity=identity,
        period=period,
        item_numbers=ITEM_NUMBERS,
        describe_matter=describe_matter,
        **records,
    )
