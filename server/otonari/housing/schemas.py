from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from otonari.core.schemas import UNSET, Date, ResponseSchema, ShortText, UpdateSchema
from otonari.housing.models import HousingType
from otonari.housing.standards import HousingWarning

Area = Annotated[float, Field(ge=1, le=10_000, strict=True, allow_inf_nan=False)]
OccupantCount = Annotated[int, Field(ge=1, le=500, strict=True)]
Yen = Annotated[int, Field(ge=0, le=10_000_000, strict=True)]


class HousingUpdate(UpdateSchema):
    type: HousingType = UNSET
    address: ShortText = UNSET
    moved_in_on: Date | None = None
    bank_done: bool = UNSET
    phone_done: bool = UNSET
    utilities_done: bool = UNSET
    living_area_m2: Area | None = None
    bedroom_area_m2: Area | None = None
    occupant_count: OccupantCount | None = None
    monthly_rent_yen: Yen | None = None
    monthly_charge_yen: Yen | None = None
    is_former_intern_housing: bool = UNSET


class HousingResponse(ResponseSchema):
    id: UUID
    worker_id: UUID
    type: HousingType | None
    address: str
    moved_in_on: date | None
    bank_done: bool
    phone_done: bool
    utilities_done: bool
    living_area_m2: float | None
    bedroom_area_m2: float | None
    occupant_count: int | None
    monthly_rent_yen: int | None
    monthly_charge_yen: int | None
    is_former_intern_housing: bool
    warnings: list[HousingWarning] = Field(default_factory=list)
