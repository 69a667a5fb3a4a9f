from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, field_validator

from otonari.core.pagination import PageQuery
from otonari.core.schemas import (
    UNSET,
    CreateSchema,
    DisplayName,
    LongText,
    Name,
    RequestSchema,
    ResponseSchema,
    StorableText,
    UpdateSchema,
)
from otonari.job_change_cases.letters import MAX_LETTER_LENGTH, sanitize_letter
from otonari.job_change_cases.models import JobChangeReason, JobChangeStatus


class JobCandidate(RequestSchema):
    employer: Name
    status: Literal["contacted", "interview", "offer", "rejected"]


def check_unique_employers(candidates: list[JobCandidate]) -> list[JobCandidate]:
    if len({candidate.employer for candidate in candidates}) < len(candidates):
        raise ValueError("candidates must not repeat an employer")
    return candidates


Candidates = Annotated[list[JobCandidate], Field(max_length=50), AfterValidator(check_unique_employers)]
LeaveDays = Annotated[int, Field(ge=0, le=365, strict=True)]
LetterHtml = Annotated[
    str, StringConstraints(max_length=MAX_LETTER_LENGTH), StorableText, AfterValidator(sanitize_letter)
]
Procedure = Literal["immigration_notice", "hello_work", "health_insurance", "pension", "status_change"]


class JobChangeCaseListQuery(PageQuery):
    worker_id: UUID | None = None


class JobChangeCaseCreate(CreateSchema):
    worker_id: UUID
    reason: JobChangeReason
    reason_details: LongText = ""
    candidates: Candidates = Field(default_factory=list)
    reference_letter_html: LetterHtml = ""
    leave_days_granted: LeaveDays = 0


class JobChangeCaseUpdate(UpdateSchema):
    reason: JobChangeReason = UNSET
    reason_details: LongText = UNSET
    candidates: Candidates = UNSET
    reference_letter_html: LetterHtml = UNSET
    leave_days_granted: LeaveDays = UNSET
    completed_procedures: Annotated[list[Procedure], Field(max_length=5)] = UNSET
    status: JobChangeStatus = UNSET

    @field_validator("base_values")
    @classmethod
    def sanitize_base_letter(cls, base_values: dict[str, Any]) -> dict[str, Any]:
        """A second offline edit is based on the first as it was sent, not as it was stored."""
        html = base_values.get("referenceLetterHtml")
        if isinstance(html, str) and len(html) <= MAX_LETTER_LENGTH:
            return base_values | {"referenceLetterHtml": sanitize_letter(html)}
        return base_values


class JobChangeCaseResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    worker_name: DisplayName
    reason: JobChangeReason
    reason_details: str
    candidates: list[JobCandidate]
    reference_letter_html: str
    leave_days_granted: int
    completed_procedures: list[Procedure]
    status: JobChangeStatus
    created_at: datetime
    closed_at: datetime | None
