from sqlalchemy import Select

from otonari.cases.confidential import select_confidential_records
from otonari.self_checks.models import SelfCheck
from otonari.users.models import User


def select_visible_self_checks(user: User) -> Select[SelfCheck]:
    return select_confidential_records(SelfCheck, user)
