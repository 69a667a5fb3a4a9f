from uuid import UUID

from otonari.core.schemas import UNSET, CreateSchema, Name, ResponseSchema, UpdateSchema


class OrganisationCreate(CreateSchema):
    name: Name


class OrganisationUpdate(UpdateSchema):
    name: Name = UNSET
    support_lead_id: UUID = UNSET


class OrganisationResponse(ResponseSchema):
    id: UUID
    name: str
    support_lead_id: UUID | None
