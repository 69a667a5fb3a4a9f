from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, with_config
from pydantic_core import PydanticKnownError
from typing_extensions import TypedDict

from otonari.core.i18n import Language
from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    CreateSchema,
    Date,
    DisplayName,
    LongText,
    RequestSchema,
    ResponseSchema,
    ShortText,
)
from otonari.interviews.items import ITEMS, InterviewItem
from otonari.interviews.models import InterviewerRole, InterviewFormat


class ItemAnswer(RequestSchema):
    has_problem: bool
    details: LongText = Field(default="", validate_default=True)


class InterviewAnswer(ItemAnswer):
    @field_validator("details")
    @classmethod
    def require_problem_details(cls, details: str, info: ValidationInfo) -> str:
        if info.data.get("has_problem") and not details:
            raise PydanticKnownError("missing")
        return details


def require_all_items(answers: dict[InterviewItem, InterviewAnswer]) -> dict[InterviewItem, InterviewAnswer]:
    if len(answers) < len(ITEMS):
        raise PydanticKnownError("missing")
    return answers


class InterviewInput(CreateSchema):
    held_on: Date
    format: InterviewFormat = InterviewFormat.IN_PERSON
    recording_location: ShortText = ""
    language: Language
    interpreter_name: ShortText = ""
    answers: Annotated[dict[InterviewItem, InterviewAnswer], AfterValidator(require_all_items)]


class SupervisorInterviewInput(InterviewInput):
    supervisor_name: ShortText = ""
    supervisor_title: ShortText = ""
    supervisor_department: ShortText = ""


class ReusableInterviewQuery(PageQuery):
    worker_id: UUID


# Not a model, because a page of meetings holds thousands of answers.
@with_config(ResponseSchema.model_config)
class ItemAnswerResponse(TypedDict):
    has_problem: bool
    details: str


class InterviewResponse(ResponseSchema):
    id: UUID
    held_on: date
    format: InterviewFormat
    recording_location: str
    language: str
    interpreter_name: str
    interviewer_name: DisplayName
    interviewer_role: InterviewerRole
    # The keys are InterviewItem values. Serialising them as enum members would double the time.
    answers: dict[str, ItemAnswerResponse]


class SupervisorInterviewResponse(InterviewResponse):
    supervisor_name: str
    supervisor_title: str
    supervisor_department: str
    is_shared: bool
