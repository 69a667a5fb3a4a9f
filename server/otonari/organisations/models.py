from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from otonari.core.orm import Record

if TYPE_CHECKING:
    from otonari.users.models import User


class Organisation(Record):
    __tablename__ = "organisations"
    __table_args__ = (Index(None, "name", "id"),)

    name: Mapped[str]
    support_lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", use_alter=True))
    last_case_sequence: Mapped[int] = mapped_column(default=0)

    support_lead: Mapped["User | None"] = relationship(
        foreign_keys=support_lead_id, lazy="raise", viewonly=True
    )
