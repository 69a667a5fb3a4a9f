from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, exists
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from otonari.cases.confidential import ConfidentialRecord
from otonari.core.clock import get_now
from otonari.core.orm import Record
from otonari.users.models import User, map_display_name


class ConsultationTopic(StrEnum):
    PAY = "pay"
    WORK = "work"
    HEALTH = "health"
    HOUSING = "housing"
    DOCUMENTS = "documents"
    SAFETY = "safety"
    BUDDY = "buddy"
    OTHER = "other"


class ConsultationChannel(StrEnum):
    APP = "app"
    PHONE = "phone"
    IN_PERSON = "in_person"


class ConsultationStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    RESOLVED = "resolved"


class Consultation(ConfidentialRecord):
    __tablename__ = "consultations"
    __table_args__ = (
        CheckConstraint("status <> 'resolved' OR result <> ''", name="resolved_has_result"),
        Index(None, "org_id", "status", "received_at", "id"),
        Index(None, "org_id", "received_at", "id"),
        Index(None, "worker_id", "received_at", "id"),
    )

    topic: Mapped[ConsultationTopic]
    # Keys under consultationStatements.<topic>, which each reader sees in their own language.
    statement_keys: Mapped[list[str]] = mapped_column(default=list)
    message: Mapped[str] = mapped_column(default="")
    channel: Mapped[ConsultationChannel] = mapped_column(default=ConsultationChannel.APP)
    received_at: Mapped[datetime] = mapped_column(default=get_now)
    status: Mapped[ConsultationStatus] = mapped_column(default=ConsultationStatus.OPEN)
    result: Mapped[str] = mapped_column(default="")
    referred_to: Mapped[str] = mapped_column(default="")
    handled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]

    handled_by_name: Mapped[str | None] = map_display_name(handled_by_id)

    @declared_attr
    @classmethod
    def sole_reader_name(cls) -> Mapped[str | None]:
        return map_display_name(cls.sole_reader_id)

    @declared_attr
    @classmethod
    def is_sole_reader_inactive(cls) -> Mapped[bool]:
        users = User.__table__.alias()
        is_inactive = exists().where(users.c.id == cls.sole_reader_id, ~users.c.is_active)
        return column_property(is_inactive.correlate_except(users), expire_on_flush=False)


class ConsultationReply(Record):
    __tablename__ = "consultation_replies"
    __table_args__ = (Index(None, "consultation_id", "created_at", "id"),)

    consultation_id: Mapped[UUID] = mapped_column(ForeignKey("consultations.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    message: Mapped[str]

    author_name: Mapped[str] = map_display_name(author_id)
