from typing import Annotated

from fastapi import APIRouter, Query, Response

from otonari.auth.dependencies import AdminUser, StaffUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.periods import PeriodQuery
from otonari.exports.annual_sheet import define_annual_sheet
from otonari.exports.record_sheets import define_record_sheets
from otonari.exports.schemas import AnnualExportQuery
from otonari.exports.service import WorkbookResponse, export_workbook
from otonari.exports.worker_sheets import define_compliance_sheet, define_template_sheet, define_worker_sheets

router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    # As the response class, WorkbookResponse would also become the documented media type of the errors.
    default_response_class=Response,
    responses={200: {"content": {WorkbookResponse.media_type: {}}}},
)


@router.get("/records")
async def export_records(
    period: Annotated[PeriodQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> WorkbookResponse:
    """All workers, and the tasks, meetings, consultations and deadlines of the period."""
    period.check_order()
    sheets = [*define_worker_sheets(transaction.runtime.settings, user), *define_record_sheets(user, period)]
    return await export_workbook(transaction, user, "records", sheets, **period.model_dump(by_alias=False))


@router.get("/annual-notification")
async def export_annual_notification(
    query: Annotated[AnnualExportQuery, Query()], user: StaffUser, transaction: RequestTransaction
) -> WorkbookResponse:
    sheet = define_annual_sheet(transaction.runtime.settings, user, query.fiscal_year)
    return await export_workbook(
        transaction, user, "annual-notification", [sheet], fiscal_year=query.fiscal_year
    )


@router.get("/compliance")
async def export_compliance(user: AdminUser, transaction: RequestTransaction) -> WorkbookResponse:
    return await export_workbook(transaction, user, "compliance", [define_compliance_sheet()])


@router.get("/roster-template")
async def export_roster_template(user: StaffUser, transaction: RequestTransaction) -> WorkbookResponse:
    return await export_workbook(
        transaction, user, "roster-template", [define_template_sheet(transaction.runtime.settings)]
    )
