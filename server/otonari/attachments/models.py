from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record
from otonari.users.models import map_display_name


class FileKind(StrEnum):
    IMAGE = "image"
    DOCUMENT = "document"
    VIDEO = "video"


class Attachment(Record):
    __tablename__ = "attachments"
    __table_args__ = (Index(None, "parent_id", "parent_type", "created_at", "id"),)

    parent_type: Mapped[str]
    parent_id: Mapped[UUID]
    uploaded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    file_name: Mapped[str]
    kind: Mapped[FileKind]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # Names the file on disk. Unlike `id`, it is never chosen by or sent to a client.
    storage_key: Mapped[UUID]
    is_staff_only: Mapped[bool] = mapped_column(default=False)

    uploaded_by_name: Mapped[str] = map_display_name(uploaded_by_id)
