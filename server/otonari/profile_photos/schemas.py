from uuid import UUID

from pydantic import Field

from otonari.core.schemas import ResponseSchema, Schema


class ProfilePhotoQuery(Schema):
    user_ids: list[UUID] = Field(max_length=50)


class ProfilePhotoResponse(ResponseSchema):
    id: UUID = Field(description="The id of the attachment.")
    user_id: UUID = Field(validation_alias="parent_id")


class ProfilePhotoListResponse(ResponseSchema):
    items: list[ProfilePhotoResponse]
