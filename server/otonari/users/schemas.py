from datetime import datetime
from uuid import UUID

from otonari.core.pagination import PageQuery
from otonari.core.schemas import DisplayName, ResponseSchema, ShortText
from otonari.users.models import Role


class UserListQuery(PageQuery):
    role: Role | None = None
    org_id: UUID | None = None
    search: ShortText = ""


class UserResponse(ResponseSchema):
    id: UUID
    role: Role
    display_name: DisplayName
    email: str | None
    unconfirmed_email: str | None
    phone: str | None
    language: str
    org_id: UUID | None
    org_name: str | None
    approved: bool
    is_active: bool
    first_signed_in_at: datetime | None
    created_at: datetime
