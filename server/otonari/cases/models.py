from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from otonari.core.clock import get_now
from otonari.core.orm import Record
from otonari.users.models import map_display_name


class CaseRecord(Record):
    """A record in one worker's case. It repeats `org_id` so that an organisation's list needs no join."""

    __abstract__ = True

    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"))
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    @declared_attr
    @classmethod
    def worker_name(cls) -> Mapped[str]:
        return map_display_name(cls.worker_id)
