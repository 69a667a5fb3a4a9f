from uuid import UUID

from sqlalchemy import Select, select

from otonari.cases.queries import select_case_records
from otonari.job_change_cases.models import JobChangeCase, JobChangeStatus
from otonari.users.models import User


def select_visible_job_change_cases(user: User) -> Select[JobChangeCase]:
    return select_case_records(JobChangeCase, user)


def select_open_case_id(worker_id: UUID) -> Select[UUID]:
    return select(JobChangeCase.id).filter_by(worker_id=worker_id, status=JobChangeStatus.OPEN)
