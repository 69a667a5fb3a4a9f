"""Compares a home with the housing standards. A shortfall is a warning, never a rejection."""

import math
from decimal import Decimal
from typing import Literal

from otonari.core.schemas import ResponseSchema
from otonari.housing.models import HousingRecord, HousingType
from otonari.legal import MIN_BEDROOM_AREA_PER_PERSON_M2, MIN_LIVING_AREA_PER_PERSON_M2

WarningCode = Literal["living_area_too_small", "bedroom_area_too_small", "charge_too_high"]


class HousingWarning(ResponseSchema):
    """`value` and `limit` are per person, in square metres or in yen."""

    code: WarningCode
    value: float
    limit: float


def find_area_warning(
    code: WarningCode, area_m2: float | None, occupant_count: int, minimum_m2: float
) -> HousingWarning | None:
    if area_m2 is None or area_m2 >= minimum_m2 * occupant_count:
        return None
    # Rounded down, so that 7.46 is not reported as equal to the minimum of 7.5.
    value = math.floor(Decimal(str(area_m2)) * 10 / occupant_count) / 10
    return HousingWarning(code=code, value=value, limit=minimum_m2)


def find_charge_warning(housing: HousingRecord, occupant_count: int) -> HousingWarning | None:
    rent, charge = housing.monthly_rent_yen, housing.monthly_charge_yen
    if housing.type != HousingType.COMPANY or not rent or not charge or charge * occupant_count <= rent:
        return None
    return HousingWarning(code="charge_too_high", value=charge, limit=rent // occupant_count)


def list_housing_warnings(housing: HousingRecord) -> list[HousingWarning]:
    # A home that fails for one occupant fails for any number.
    count = housing.occupant_count or 1
    living_area_m2 = None if housing.is_former_intern_housing else housing.living_area_m2
    warnings = (
        find_area_warning("living_area_too_small", living_area_m2, count, MIN_LIVING_AREA_PER_PERSON_M2),
        find_area_warning(
            "bedroom_area_too_small", housing.bedroom_area_m2, count, MIN_BEDROOM_AREA_PER_PERSON_M2
        ),
        find_charge_warning(housing, count),
    )
    return [warning for warning in warnings if warning]
