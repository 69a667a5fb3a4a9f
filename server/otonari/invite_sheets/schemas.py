from enum import StrEnum
from uuid import UUID

from pydantic import Field

from otonari.core.schemas import RequestSchema, ResponseSchema

MAX_SHEET_COUNT = 300


class InviteSheetScope(StrEnum):
    UNINVITED = "uninvited"
    NOT_SIGNED_IN = "not_signed_in"
    SELECTED = "selected"


class InviteSheetsCreate(RequestSchema):
    scope: InviteSheetScope
    worker_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_SHEET_COUNT, description='For the scope "selected".'
    )


class InviteSheetCountsResponse(ResponseSchema):
    uninvited: int
    not_signed_in: int
    max_sheet_count: int = MAX_SHEET_COUNT


class InviteSheetsResponse(ResponseSchema):
    sheet_count: int
    html: str
