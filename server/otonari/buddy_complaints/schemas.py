from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from otonari.core.pagination import PageQuery
from otonari.core.schemas import DisplayName, RequestSchema, RequiredLongText, ResponseSchema


class BuddyComplaintListQuery(PageQuery):
    is_reviewed: bool = False


class BuddyComplaintReview(RequestSchema):
    review_note: RequiredLongText


class BuddyComplaintResponse(ResponseSchema):
    """Of the consultation, an admin sees only the worker's name and first message."""

    id: UUID
    created_at: datetime
    supporter_id: UUID
    supporter_name: DisplayName
    worker_name: DisplayName = Field(validation_alias=AliasPath("consultation", "worker_name"))
    statement_keys: list[str] = Field(validation_alias=AliasPath("consultation", "statement_keys"))
    message: str = Field(validation_alias=AliasPath("consultation", "message"))
    review_note: str
    reviewed_by_name: DisplayName | None
    reviewed_at: datetime | None
