from datetime import datetime
from typing import Literal
from uuid import UUID

from otonari.core.i18n import Language
from otonari.core.schemas import Email, Name, RequestSchema, ResponseSchema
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
