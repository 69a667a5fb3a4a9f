from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from otonari.core.orm import Record


class Organisation(Record):
    __tablename__ = "organisations"
    __table_args__ = (Index(None, "name", "id"),)

    name: Mapped[str]
    support_lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", use_alter=True))
    last_case_sequence: Mapped[int] = mapped_column(default=0)
