from uuid import UUID

from sqlalchemy import select

from otonari.core.errors import InvalidValueError
from otonari.core.runtime import Transaction
from otonari.users.models import User
from otonari.users.queries import select_active_staff


async def check_email_available(transaction: Transaction, email: str | None) -> None:
    if email and await transaction.scalar(select(User.id).where(User.email == email)):
        raise InvalidValueError("email_in_use", field="email")


async def check_active_staff(transaction: Transaction, org_id: UUID, user_id: UUID, *, field: str) -> None:
    if not await transaction.scalar(select_active_staff(org_id).where(User.id == user_id)):
        raise InvalidValueError("staff_not_in_organisation", field=field)
