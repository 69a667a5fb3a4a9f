from uuid import UUID

from sqlalchemy import select

from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import Role, User
from otonari.users.queries import select_active_staff_ids

# The resources whose records show a user's name, contact details or state.
USER_RESOURCES = (
    "users",
    "supporters",
    "invites",
    "organisations",
    "compliance",
    "workers",
    "tasks",
    "meetings",
    "threads",
)


async def check_email_available(transaction: Transaction, email: str | None) -> None:
    if email and await transaction.scalar(select(User.id).where(User.email == email)):
        raise InvalidValueError("email_in_use", field="email")


async def check_active_staff(transaction: Transaction, org_id: UUID, user_id: UUID, *, field: str) -> None:
    # FOR SHARE serialises this with a deactivation, which transfers only the cases that are committed.
    statement = select_active_staff_ids(org_id).where(User.id == user_id).with_for_update(read=True)
    if not await transaction.scalar(statement):
        raise InvalidValueError("staff_not_in_organisation", field=field)


async def lock_active_user(transaction: Transaction, user: User) -> None:
    """Reload `user` under its row lock, so that no edit restores the details of a deleted account."""
    await lock_record(transaction, select(User), user.id)
    if not user.is_active:
        raise ConflictError("account_inactive")


def emit_user_changed(transaction: Transaction, user: User) -> None:
    """Make the apps of `user`, of the admins and of the user's organisation's staff refetch."""
    is_recipient = (User.id == user.id) | (User.role == Role.ADMIN)
    if user.org_id:
        is_recipient |= (User.org_id == user.org_id) & (User.role == Role.STAFF)
    emit_resource_changed(transaction, select(User.id).where(is_recipient), "me", *USER_RESOURCES)
