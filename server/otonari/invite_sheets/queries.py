from typing import Any

from sqlalchemy import ColumnElement, Select, func
from sqlalchemy.orm import contains_eager

from otonari.auth.models import Invite
from otonari.core.clock import get_now
from otonari.invite_sheets.schemas import MAX_SHEET_COUNT, InviteSheetScope, InviteSheetsCreate
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers


def select_invitable_workers(staff: User) -> Select[Worker]:
    """Omits workers who have signed in, because a new invite would reset their access."""
    return (
        select_visible_workers(staff)
        .join(Worker.user)
        .outerjoin(Invite, Invite.user_id == Worker.id)
        .where(
            User.org_id == staff.org_id,
            User.is_active,
            User.first_signed_in_at.is_(None),
            Worker.employment_status != EmploymentStatus.DEPARTED,
        )
    )


def build_uninvited_condition() -> ColumnElement[bool]:
    return Invite.id.is_(None) | (Invite.expires_at <= get_now())


def select_sheet_counts(staff: User) -> Select[*tuple[Any, ...]]:
    return select_invitable_workers(staff).with_only_columns(
        func.count().filter(build_uninvited_condition()).label("uninvited"),
        func.count().label("not_signed_in"),
    )


def select_sheet_recipients(staff: User, body: InviteSheetsCreate) -> Select[Worker]:
    statement = select_invitable_workers(staff).options(contains_eager(Worker.user))
    if body.scope == InviteSheetScope.UNINVITED:
        statement = statement.where(build_uninvited_condition())
    if body.scope == InviteSheetScope.SELECTED:
        statement = statement.where(Worker.id.in_(body.worker_ids))
    # The oldest invites come first, so a repeated request continues with the next workers.
    return statement.order_by(Invite.expires_at.nulls_first(), Worker.case_number).limit(MAX_SHEET_COUNT)
