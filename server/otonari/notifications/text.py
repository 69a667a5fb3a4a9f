"""Stores the values of a notification's placeholders, and renders its text in a language."""

from dataclasses import dataclass
from datetime import date, datetime
from itertools import chain
from typing import Any
from uuid import UUID

from babel.dates import format_skeleton
from sqlalchemy import ColumnElement, Date, DateTime, Text, Uuid, func, literal
from sqlalchemy.orm import QueryableAttribute

from otonari.core.clock import JAPAN_TIME_ZONE
from otonari.core.i18n import translate
from otonari.notifications.models import Notification
from otonari.notifications.schemas import NotificationResponse

MAX_PREVIEW_LENGTH = 120


@dataclass(frozen=True)
class TextKey:
    """A placeholder value that is itself a locale key."""

    key: str | ColumnElement[str]


def truncate_preview(text: str) -> str:
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[:MAX_PREVIEW_LENGTH]}…"


def to_expression(value: object) -> ColumnElement[Any]:
    if isinstance(value, QueryableAttribute):
        return value.expression
    if isinstance(value, ColumnElement):
        return value
    # jsonb_build_object needs typed parameters. SQLAlchemy types neither None, a StrEnum nor asyncpg's UUID.
    if isinstance(value, UUID):
        return literal(value, Uuid)
    return literal(value, Text) if isinstance(value, str | None) else literal(value)


def build_json_object(values: dict[str, Any]) -> ColumnElement[Any]:
    return func.jsonb_build_object(*map(to_expression, chain.from_iterable(values.items())))


def encode_text_value(value: object) -> ColumnElement[Any]:
    if isinstance(value, TextKey):
        return build_json_object({"key": value.key})
    match to_expression(value).type:
        case DateTime():
            return build_json_object({"datetime": value})
        case Date():
            return build_json_object({"date": value})
        case _:
            return build_json_object({"text": value})


def format_day(day: date, language: str) -> str:
    return format_skeleton("MMMEd", day, locale=language.split("-")[0])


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
