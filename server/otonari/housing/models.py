from datetime import date
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from otonari.cases.models import CaseRecord


class HousingType(StrEnum):
    COMPANY = "company"
    RENTED_GUARANTOR = "rented_guarantor"
    OTHER = "other"


class HousingRecord(CaseRecord):
    """A worker's home and contracts. Its id is the worker's."""

    __tablename__ = "housing_records"
    __table_args__ = (
        CheckConstraint("id = worker_id", name="one_per_worker"),
        CheckConstraint("occupant_count >= 1", name="has_occupants"),
        Index(None, "worker_id"),
    )

    type: Mapped[HousingType | None]
    address: Mapped[str]
    moved_in_on: Mapped[date | None]
    bank_done: Mapped[bool]
    phone_done: Mapped[bool]
    utilities_done: Mapped[bool]

    # The areas and the rent are those of the whole home; the charge is this worker's.
    living_area_m2: Mapped[float | None]
    bedroom_area_m2: Mapped[float | None]
    occupant_count: Mapped[int | None]
    monthly_rent_yen: Mapped[int | None]
    monthly_charge_yen: Mapped[int | None]
    is_former_intern_housing: Mapped[bool]
