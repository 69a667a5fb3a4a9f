from sqlalchemy import Select

from otonari.cases.queries import select_case_records
from otonari.duty_overrides.models import DutyOverride
from otonari.users.models import User


def select_visible_duty_overrides(user: User) -> Select[DutyOverride]:
    return select_case_records(DutyOverride, user)
