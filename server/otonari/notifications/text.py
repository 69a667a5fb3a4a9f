"""Stores the values of a notification's placeholders, and renders its text in a language."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache
from itertools import chain
from typing import Any

from babel.dates import format_skeleton
from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, func, literal
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import QueryableAttribute

from otonari.core.clock import JAPAN_TIME_ZONE
from otonari.core.i18n import translate
from otonari.notifications.models import Notification
from otonari.notifications.schemas import NotificationResponse

MAX_PREVIEW_LENGTH = 120
DATE_LOCALES = {"en": "en_GB", "ja-x-easy": "ja"}


@dataclass(frozen=True)
class TextKey:
    """A placeholder value that is itself a locale key."""

    key: str | ColumnElement[str]


def truncate_preview(text: str) -> str:
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[:MAX_PREVIEW_LENGTH]}…"


def encode_json_object(values: dict[str, Any]) -> Any:
    """Return `values` as JSON data or, if any of them is a column, as a JSONB expression."""
    columns = {name: value for name, value in values.items() if isinstance(value, SQLColumnExpression)}
    constants = to_jsonable_python({name: value for name, value in values.items() if name not in columns})
    if not columns:
        return constants
    return literal(constants, JSONB).concat(func.jsonb_build_object(*chain.from_iterable(columns.items())))


def encode_text_value(value: Any) -> Any:
    if isinstance(value, TextKey):
        return encode_json_object({"key": value.key})
    match value.type if isinstance(value, ColumnElement | QueryableAttribute) else value:
        case datetime() | DateTime():
            return encode_json_object({"datetime": value})
        case date() | Date():
            return encode_json_object({"date": value})
        case _:
            return encode_json_object({"text": value})


@lru_cache(maxsize=1024)
def format_day(day: date, language: str) -> str:
    return format_skeleton("MMMEd", day, locale=DATE_LOCALES.get(language, language))


def format_japan_time(instant: datetime, language: str) -> str:
    japan_time = instant.astimezone(JAPAN_TIME_ZONE)
    return f"{format_day(japan_time.date(), language)} {japan_time:%H:%M}"


def render_text_value(stored_value: dict[str, Any], language: str) -> str:
    match stored_value:
        case {"key": key}:
            return translate(key, language)
        case {"datetime": text}:
            return format_japan_time(datetime.fromisoformat(text), language)
        case {"date": text}:
            return format_day(date.fromisoformat(text), language)
        case _:
            return str(stored_value["text"])


def render_notification(notification: Notification, language: str) -> NotificationResponse:
    values = {name: render_text_value(value, language) for name, value in notification.text_values.items()}
    values["actorName"] = notification.actor_name or translate("deletedUser", language)
    values["workerName"] = notification.worker_name or translate("deletedUser", language)
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        category=notification.category,
        title=translate(f"notifications.{notification.kind}.title", language, **values),
        body=translate(f"notifications.{notification.kind}.body", language, **values),
        route=notification.route,
        params=notification.params,
        created_at=notification.created_at,
        read_at=notification.read_at,
    )
