"""Renders printable documents from the Jinja templates in otonari/<domain>/templates."""

from datetime import date, datetime
from pathlib import Path

from babel import Locale
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from otonari.core.clock import JAPAN_TIME_ZONE, get_now, to_japan_date
from otonari.core.i18n import translate

DOCUMENT_LANGUAGE = "ja"
DOCUMENT_LOCALE = Locale(DOCUMENT_LANGUAGE)
TEMPLATE_DIRECTORIES = sorted(Path(__file__).parents[1].glob("*/templates"))


def translate_to_japanese(key: str, **values: object) -> str:
    return translate(key, DOCUMENT_LANGUAGE, **values)


def format_date(value: date | str | None) -> str:
    if isinstance(value, str):
        value = date.fromisoformat(value)
    day = to_japan_date(value) if isinstance(value, datetime) else value
    return f"{day.year}年{day.month}月{day.day}日" if day else ""


def format_time(instant: datetime) -> str:
    return instant.astimezone(JAPAN_TIME_ZONE).strftime("%H:%M")


def format_date_time(instant: datetime) -> str:
    return f"{format_date(instant)} {format_time(instant)}"


def format_display_name(stored_name: str | None) -> str | None:
    return translate_to_japanese("deletedUser") if stored_name == "" else stored_name


def format_country(country_code: str) -> str:
    return str(DOCUMENT_LOCALE.territories[country_code])


def format_language(language: str) -> str:
    return str(DOCUMENT_LOCALE.languages[language.split("-")[0]])


environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORIES),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    finalize=lambda value: "" if value is None else value,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(t=translate_to_japanese, translate=translate, get_now=get_now)
environment.filters.update(
    date=format_date,
    time=format_time,
    date_time=format_date_time,
    display_name=format_display_name,
    country=format_country,
    language=format_language,
)


def render_document(template_name: str, **context: object) -> HTMLResponse:
    html = environment.get_template(template_name).render(context)
    return HTMLResponse(html)
