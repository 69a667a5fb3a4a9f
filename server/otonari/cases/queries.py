from typing import TypeVar
from uuid import UUID

from sqlalchemy import BindParameter, Select, false, select

from otonari.cases.models import CaseRecord
from otonari.users.models import Role, User

CaseRecordT = TypeVar("CaseRecordT", bound=CaseRecord)


def select_case_records(model: type[CaseRecordT], user: User) -> Select[CaseRecordT]:
    """The default visibility: staff see their organisation's records, a worker their own, others none."""
    if user.role == Role.STAFF:
        return select(model).where(model.org_id == user.org_id)
    if user.role == Role.WORKER:
        return select(model).where(model.worker_id == user.id)
    return select(model).where(false())


def select_case_member_ids(
    org_id: UUID | BindParameter[UUID], worker_id: UUID | BindParameter[UUID]
) -> Select[UUID]:
    """The ids of the worker and of their organisation's staff."""
    is_organisation_staff = (User.org_id == org_id) & (User.role == Role.STAFF)
    return select(User.id).where(is_organisation_staff | (User.id == worker_id))
