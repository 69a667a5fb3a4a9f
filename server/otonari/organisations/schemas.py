from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    DisplayName,
    Name,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)


class OrganisationListQuery(PageQuery):
    search: ShortText = ""
    without_lead: bool = False


class OrganisationCreate(CreateSchema):
    name: Name


class OrganisationUpdate(UpdateSchema):
    name: Name = UNSET
    support_lead_id: UUID = UNSET


class SupportLeadResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName
    email: str | None
    phone: str | None


class OrganisationResponse(ResponseSchema):
    id: UUID
    name: str
    support_lead_id: UUID | None
    support_lead: SupportLeadResponse | None
