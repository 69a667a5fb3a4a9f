from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import computed_field

from otonari.core.i18n import translate
from otonari.core.pagination import PageQuery
from otonari.core.schemas import DisplayName, ResponseSchema


class AuditEventListQuery(PageQuery):
    worker_id: UUID | None = None


class AuditEventResponse(ResponseSchema):
    id: UUID
    created_at: datetime
    action: str
    # Null for a server command or a scheduled job.
    actor_name: DisplayName | None
    record_id: UUID
    worker_id: UUID | None
    details: dict[str, Any]

    @computed_field
    def label(self) -> str:
        return translate(f"auditActions.{self.action}")
