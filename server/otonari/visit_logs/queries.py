from sqlalchemy import Select

from otonari.buddies.queries import select_supporter_records
from otonari.users.models import User
from otonari.visit_logs.models import VisitLog


def select_visible_visit_logs(user: User) -> Select[VisitLog]:
    return select_supporter_records(VisitLog, user)
