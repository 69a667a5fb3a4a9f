from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select, true
from sqlalchemy.orm import QueryableAttribute, defer

from otonari.compliance.schemas import ComplianceFilter, ComplianceListQuery
from otonari.core.clock import get_japan_today
from otonari.legal import MEETING_WARNING_DAYS
from otonari.organisations.models import Organisation
from otonari.users.models import User
from otonari.violation_reports.models import ReportStatus, ViolationReport
from otonari.workers.models import NO_DUE_SORT_DATE, Worker
from otonari.workers.queries import build_filter_condition
from otonari.workers.schemas import WorkerFilter

SUPPORT_LEADS = (
    select(User.org_id, User.id, User.display_name, User.email, User.phone)
    .join(Organisation, Organisation.support_lead_id == User.id)
    .where(Organisation.id.in_(bindparam("org_ids")))
)


def build_compliance_condition(compliance_filter: ComplianceFilter) -> ColumnElement[bool]:
    if compliance_filter != ComplianceFilter.ON_TRACK:
        return build_filter_condition(WorkerFilter(compliance_filter))
    last_warning_date = get_japan_today() + timedelta(days=MEETING_WARNING_DAYS)
    return (Worker.due_sort_date > last_warning_date) & (Worker.due_sort_date < NO_DUE_SORT_DATE)


def build_organisation_condition(
    column: QueryableAttribute[UUID], org_id: UUID | None
) -> ColumnElement[bool]:
    return column == org_id if org_id else true()


@cache
def select_tracked_workers() -> Select[Worker]:
    """The workers, in any organisation, who have a meeting due date."""
    statement = select(Worker).options(defer(Worker.assigned_staff_name), defer(Worker.next_meeting_at))
    return statement.where(Worker.meeting_due_date.is_not(None))


def select_compliance_rows(query: ComplianceListQuery) -> Select[Worker]:
    return select_tracked_workers().where(
        build_compliance_condition(query.filter), build_organisation_condition(Worker.org_id, query.org_id)
    )


def select_compliance_totals(org_id: UUID | None) -> Select[*tuple[Any, ...]]:
    filed_reports = select(func.count()).where(
        ViolationReport.status == ReportStatus.FILED,
        build_organisation_condition(ViolationReport.org_id, org_id),
    )
    organisations_without_lead = select(func.count()).where(
        Organisation.support_lead_id.is_(None), build_organisation_condition(Organisation.id, org_id)
    )
    # Each subquery reads one index range, which is faster than filtering every row for each total.
    is_in_scope = build_organisation_condition(Worker.org_id, org_id)
    worker_count = select(func.count()).where(is_in_scope)
    pending_reports = select(func.coalesce(func.sum(Worker.pending_report_count), 0)).where(
        is_in_scope, build_filter_condition(WorkerFilter.TO_REPORT)
    )
    return select(
        *(
            worker_count.where(build_compliance_condition(name)).label(name.value)
            for name in ComplianceFilter
        ),
        pending_reports.label("pending_reports"),
        filed_reports.label("filed_reports"),
        organisations_without_lead.label("organisations_without_lead"),
    )
