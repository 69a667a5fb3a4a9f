from sqlalchemy import Select, select

from otonari.organisations.models import Organisation
from otonari.users.models import Role, User


def select_visible_organisations(user: User) -> Select[Organisation]:
    if user.role == Role.ADMIN:
        return select(Organisation)
    return select(Organisation).where(Organisation.id == user.org_id)
