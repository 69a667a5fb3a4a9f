from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record
from otonari.users.models import map_display_name


class EventKind(StrEnum):
    ASSOCIATION = "association"
    FESTIVAL = "festival"
    OTHER = "other"


class Event(Record):
    __tablename__ = "events"
    __table_args__ = (Index(None, "org_id", "date", "id"), Index(None, "created_by", "date", "id"))

    title: Mapped[str]
    date: Mapped[datetime]
    place: Mapped[str]
    kind: Mapped[EventKind]
    description: Mapped[str] = mapped_column(default="")
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null for a supporter's event, whose audience follows their active pairs.
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organisations.id"))

    created_by_name: Mapped[str] = map_display_name(created_by)
