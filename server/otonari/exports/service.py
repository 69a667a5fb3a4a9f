from collections.abc import Sequence

from fastapi import Response

from otonari.attachments.transfers import DOWNLOAD_HEADERS
from otonari.audit.service import record_audit_event
from otonari.core.runtime import Transaction
from otonari.exports.workbook import Sheet, build_workbook
from otonari.users.models import User


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


async def export_workbook(
    transaction: Transaction, user: User, export_name: str, sheets: Sequence[Sheet], **audit_details: object
) -> WorkbookResponse:
    content = await build_workbook(transaction, sheets)
    record_audit_event(
        transaction,
        user,
        "workbook_exported",
        user.org_id or user.id,
        None,
        export_name=export_name,
        **audit_details,
    )
    disposition = f'attachment; filename="otonari_{export_name}.xlsx"'
    return WorkbookResponse(content, headers={**DOWNLOAD_HEADERS, "Content-Disposition": disposition})
