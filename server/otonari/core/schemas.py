"""Base classes and field types of request and response schemas."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

from otonari.core.i18n import translate
from otonari.core.orm import Base
from otonari.core.record_values import read_record_values

# The default of a PATCH field that may be omitted but not set to null.
UNSET: Any = None

MIN_YEAR = 1900
MAX_YEAR = 2100


def reject_nul_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain U+0000, which PostgreSQL cannot store")
    return text


def normalize_width(value: object) -> object:
    """Convert the full-width characters of a Japanese keyboard to ASCII."""
    return unicodedata.normalize("NFKC", value).strip() if isinstance(value, str) else value


def check_year_range(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def resolve_display_name(stored_name: str) -> str:
    """A deleted account's `stored_name` is empty."""
    return stored_name or translate("deletedUser")


StorableText = AfterValidator(reject_nul_character)
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), StorableText]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), StorableText]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20_000), StorableText]
RequiredLongText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=20_000), StorableText
]
Email = Annotated[EmailStr, BeforeValidator(normalize_width), AfterValidator(str.lower)]
Phone = Annotated[
    str, StringConstraints(pattern=r"^\+?[0-9(][0-9 ()\-.ー−‐]{4,28}$"), BeforeValidator(normalize_width)
]
Date = Annotated[date, AfterValidator(check_year_range)]
DateTime = Annotated[AwareDatetime, AfterValidator(check_year_range), AfterValidator(convert_to_utc)]
DisplayName = Annotated[str, AfterValidator(resolve_display_name)]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True)


class ResponseSchema(Schema):
    # A camelCase validation alias would cost a failed attribute lookup for every field of every record.
    model_config = ConfigDict(
        from_attributes=True, alias_generator=AliasGenerator(serialization_alias=to_camel)
    )

    @model_validator(mode="before")
    @classmethod
    def convert_record(cls, value: Any) -> Any:
        return read_record_values(value, cls) if isinstance(value, Base) else value


class RequestSchema(Schema):
    model_config = ConfigDict(extra="forbid")

    def get_values(self, *excluded_fields: str) -> dict[str, Any]:
        """Return every field by its snake_case name."""
        return self.model_dump(by_alias=False, exclude=set(excluded_fields))


class CreateSchema(RequestSchema):
    id: UUID = Field(default_factory=uuid4)


class UpdateSchema(RequestSchema):
    base_values: dict[str, Any] = Field(
        default_factory=dict, description="Each changed text or list field as the client loaded it."
    )

    def get_changes(self, *excluded_fields: str) -> dict[str, Any]:
        """Return the fields that the client sent, by their snake_case names."""
        return self.model_dump(
            by_alias=False, include=self.model_fields_set - {"base_values", *excluded_fields}
        )
