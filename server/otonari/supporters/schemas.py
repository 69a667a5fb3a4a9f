from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasPath, Field

from otonari.core.i18n import Language
from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    DisplayName,
    Name,
    RequestSchema,
    RequiredLongText,
    ResponseSchema,
    ShortText,
    UpdateSchema,
)
from otonari.core.validation import remove_duplicates
from otonari.supporters.models import ApprovalStatus


class SupporterListQuery(PageQuery):
    approval_status: ApprovalStatus | None = None
    search: ShortText = ""


class SupporterUpdate(UpdateSchema):
    area: Name = UNSET
    languages: Annotated[list[Language], Field(min_length=1), AfterValidator(remove_duplicates)] = UNSET


class SupporterReview(RequestSchema):
    note: RequiredLongText


class SupporterResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName = Field(validation_alias=AliasPath("user", "display_name"))
    area: str
    languages: list[str]
    approval_status: ApprovalStatus


class AdminSupporterResponse(SupporterResponse):
    email: str | None = Field(validation_alias=AliasPath("user", "email"))
    phone: str | None = Field(validation_alias=AliasPath("user", "phone"))
    review_note: str
    reviewed_by_name: DisplayName | None
    reviewed_at: datetime | None


class SupporterCountsResponse(ResponseSchema):
    pending: int
