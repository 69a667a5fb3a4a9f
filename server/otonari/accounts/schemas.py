from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from otonari.core.i18n import Language
from otonari.core.schemas import UNSET, Email, Name, Phone, RequestSchema, ResponseSchema, UpdateSchema
from otonari.users.schemas import UserResponse


class AccountUpdate(UpdateSchema):
    display_name: Name = UNSET
    language: Language = UNSET
    phone: Phone | None = None
    email: None = Field(default=None, description="Null removes the address. PUT /me/email sets one.")


class EmailChange(RequestSchema):
    email: Email
    code: Name


class SessionResponse(ResponseSchema):
    id: UUID
    device_name: str
    created_at: datetime
    refreshed_at: datetime
    is_current: bool = False


class AccountExportResponse(ResponseSchema):
    exported_at: datetime
    account: UserResponse
    records: dict[str, list[Any]]
