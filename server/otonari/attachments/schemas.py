from datetime import datetime
from uuid import UUID

from otonari.attachments.models import FileKind
from otonari.core.pagination import PageQuery
from otonari.core.schemas import UNSET, CreateSchema, DisplayName, Name, ResponseSchema, UpdateSchema


class AttachmentListQuery(PageQuery):
    parent_type: Name
    parent_id: UUID


class AttachmentCreate(CreateSchema):
    parent_type: Name
    parent_id: UUID
    is_staff_only: bool = False


class AttachmentUpdate(UpdateSchema):
    file_name: Name = UNSET
    is_staff_only: bool = UNSET


class AttachmentResponse(ResponseSchema):
    id: UUID
    parent_type: str
    parent_id: UUID
    file_name: str
    kind: FileKind
    content_type: str
    size_bytes: int
    is_staff_only: bool
    uploaded_by_id: UUID
    uploaded_by_name: DisplayName
    created_at: datetime
