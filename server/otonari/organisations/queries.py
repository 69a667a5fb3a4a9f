from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from otonari.organisations.models import Organisation
from otonari.organisations.schemas import OrganisationListQuery
from otonari.users.models import Role, User


def select_visible_organisations(user: User) -> Select[Organisation]:
    statement = select(Organisation).options(joinedload(Organisation.support_lead))
    if user.role == Role.ADMIN:
        return statement
    return statement.where(Organisation.id == user.org_id)


def select_matching_organisations(user: User, query: OrganisationListQuery) -> Select[Organisation]:
    statement = select_visible_organisations(user)
    if query.search:
        statement = statement.where(Organisation.name.icontains(query.search, autoescape=True))
    if query.without_lead:
        statement = statement.where(Organisation.support_lead_id.is_(None))
    return statement
