from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AliasPath, Field

from otonari.core.i18n import Language
from otonari.core.schemas import DisplayName, Email, Name, RequestSchema, ResponseSchema
from otonari.users.models import Role


class InviteCreate(RequestSchema):
    role: Literal[Role.STAFF, Role.SUPPORTER, Role.ADMIN]
    display_name: Name
    email: Email | None = None
    org_id: UUID | None = None
    language: Language = "ja"


class InviteCodeResponse(ResponseSchema):
    user_id: UUID
    invite_code: str
    expires_at: datetime


class InviteResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    display_name: DisplayName = Field(validation_alias=AliasPath("user", "display_name"))
    role: Role = Field(validation_alias=AliasPath("user", "role"))
    org_name: str | None = Field(validation_alias=AliasPath("user", "org_name"))
    created_at: datetime
    expires_at: datetime
