"""Records that only the worker, their assigned staff member and the support lead can read."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Select, false, select
from sqlalchemy.orm import Mapped, mapped_column

from otonari.cases.models import CaseRecord
from otonari.core.errors import InvalidValueError
from otonari.core.runtime import Transaction
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User
from otonari.workers.models import Worker


class ConfidentialRecord(CaseRecord):
    __abstract__ = True

    # Set when the worker chose one of the two readers.
    sole_reader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


ConfidentialRecordT = TypeVar("ConfidentialRecordT", bound=ConfidentialRecord)


def build_reader_condition(model: type[ConfidentialRecord], staff: User) -> ColumnElement[bool]:
    is_lead = select(Organisation.id).where(
        Organisation.id == staff.org_id, Organisation.support_lead_id == staff.id
    )
    is_assigned = select(Worker.id).where(Worker.id == model.worker_id, Worker.assigned_staff_id == staff.id)
    is_responsible = is_lead.correlate(None).exists() | is_assigned.correlate(model).exists()
    return (model.sole_reader_id == staff.id) | (model.sole_reader_id.is_(None) & is_responsible)


def select_confidential_records(model: type[ConfidentialRecordT], user: User) -> Select[ConfidentialRecordT]:
    if user.role == Role.STAFF:
        return select(model).where(model.org_id == user.org_id, build_reader_condition(model, user))
    if user.role != Role.WORKER:
        return select(model).where(false())
    statement = select(model).where(model.worker_id == user.id)
    return statement.where(model.created_at > user.access_reset_at) if user.access_reset_at else statement


def select_responsible_staff(worker_id: UUID) -> Select[User]:
    """The worker's assigned staff member and their organisation's support lead, if active."""
    return (
        select(User)
        .select_from(Worker)
        .join(Organisation, Organisation.id == Worker.org_id)
        .join(User, User.id.in_([Worker.assigned_staff_id, Organisation.support_lead_id]))
        .where(Worker.id == worker_id, User.is_active)
    )


def select_readers(record: ConfidentialRecord) -> Select[User]:
    """The staff who can read `record` now."""
    if record.sole_reader_id:
        return select(User).where(User.id == record.sole_reader_id, User.is_active)
    return select_responsible_staff(record.worker_id)


async def check_sole_reader(transaction: Transaction, record: ConfidentialRecord) -> None:
    reader = select_responsible_staff(record.worker_id).where(User.id == record.sole_reader_id)
    if record.sole_reader_id and not await transaction.scalar(reader):
        raise InvalidValueError("reader_unavailable", field="sole_reader_id")
