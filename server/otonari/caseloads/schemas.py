from uuid import UUID

from otonari.core.schemas import DisplayName, ResponseSchema


class CaseloadResponse(ResponseSchema):
    id: UUID
    display_name: DisplayName
    org_name: str
    worker_count: int
    employer_count: int


class CaseloadWarningsResponse(ResponseSchema):
    max_worker_count: int
    max_employer_count: int
    staff: list[CaseloadResponse]
