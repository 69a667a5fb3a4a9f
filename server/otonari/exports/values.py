"""Formats stored codes as labels in the request's language."""

from functools import cache

from babel import Locale

from otonari.core.i18n import translate
from otonari.core.schemas import resolve_display_name

load_locale = cache(Locale)


def get_export_locale() -> Locale:
    """The locale of the headings, which is one of those that an import reads."""
    return load_locale(translate("exportLocale"))


def format_country(country_code: str) -> str:
    return str(get_export_locale().territories[country_code])


def format_language(language: str) -> str:
    # Easy Japanese is the only one of our languages that CLDR does not name.
    return str(get_export_locale().languages.get(language) or translate("exportValues.easyJapanese"))


def format_enum(group: str, value: str | None) -> str | None:
    return value and translate(f"exportValues.{group}.{value}")


def format_name(stored_name: str | None) -> str | None:
    return None if stored_name is None else resolve_display_name(stored_name)
