from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record


class StudyResourceKind(StrEnum):
    CLASS = "class"
    LINK = "link"


class StudyResource(Record):
    """A local Japanese class or an online study material that an organisation recommends."""

    __tablename__ = "study_resources"
    __table_args__ = (
        CheckConstraint("kind <> 'link' OR url IS NOT NULL", name="link_has_url"),
        Index(None, "org_id", "kind", "title", "id"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    kind: Mapped[StudyResourceKind]
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    place: Mapped[str] = mapped_column(default="")
    schedule: Mapped[str] = mapped_column(default="")
    url: Mapped[str | None]
