from sqlalchemy import Select

from otonari.cases.queries import select_case_records
from otonari.job_change_cases.models import JobChangeCase
from otonari.users.models import User


def select_visible_job_change_cases(user: User) -> Select[JobChangeCase]:
    return select_case_records(JobChangeCase, user)
