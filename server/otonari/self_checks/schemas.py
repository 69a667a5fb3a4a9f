from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from otonari.core.i18n import Language
from otonari.core.pagination import PageQuery
from otonari.core.schemas import UNSET, CreateSchema, ResponseSchema, UpdateSchema
from otonari.interviews.items import InterviewItem
from otonari.interviews.schemas import ItemAnswer, ItemAnswerResponse

SelfCheckAnswers = Annotated[dict[InterviewItem, ItemAnswer], Field(min_length=1)]


class SelfCheckListQuery(PageQuery):
    worker_id: UUID


class SelfCheckCreate(CreateSchema):
    answers: SelfCheckAnswers
    language: Language
    sole_reader_id: UUID | None = None


class SelfCheckUpdate(UpdateSchema):
    answers: SelfCheckAnswers = UNSET
    language: Language = UNSET
    sole_reader_id: UUID | None = None


class SelfCheckResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    meeting_id: UUID | None
    answers: dict[InterviewItem, ItemAnswerResponse]
    language: str
    sole_reader_id: UUID | None
    created_at: datetime
