from datetime import datetime

import segno
from babel.dates import format_date
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete

from otonari.auth.models import Invite
from otonari.core.clock import to_japan_date
from otonari.core.errors import NotFoundError
from otonari.core.runtime import Transaction
from otonari.invite_sheets.queries import select_sheet_recipients
from otonari.invite_sheets.schemas import InviteSheetsCreate, InviteSheetsResponse
from otonari.invites.service import add_invite
from otonari.printing.rendering import environment
from otonari.users.models import User
from otonari.workers.models import Worker


def encode_qr_code(invite_code: str) -> str:
    """Return an SVG data URI. make_qr never gives a Micro QR code, which phones cannot scan."""
    return segno.make_qr(invite_code, error="q").svg_data_uri(omitsize=True)


def format_expiry_date(expires_at: datetime, language: str) -> str:
    return format_date(to_japan_date(expires_at), "long", locale=language.split("-")[0])


async def create_invite_sheets(
    transaction: Transaction, staff: User, body: InviteSheetsCreate
) -> InviteSheetsResponse:
    statement = select_sheet_recipients(staff, body).with_for_update(of=(Worker, User), key_share=True)
    workers = list(await transaction.scalars(statement))
    if not workers:
        raise NotFoundError("no_invitable_workers")
    await transaction.execute(delete(Invite).where(Invite.user_id.in_([worker.id for worker in workers])))
    html = await run_in_threadpool(
        environment.get_template("invite_sheets.html").render,
        sheets=[(worker, add_invite(transaction, staff, worker.user)) for worker in workers],
        organisation_name=staff.org_name,
        encode_qr_code=encode_qr_code,
        format_expiry_date=format_expiry_date,
    )
    return InviteSheetsResponse(sheet_count=len(workers), html=html)
