"""User text. All JSON files of one language form one catalog with dotted keys."""

import json
import re
from collections.abc import Iterator
from contextvars import ContextVar
from functools import cache
from pathlib import Path
from typing import Any, Literal, get_args

Language = Literal["ja", "en", "ja-x-easy", "vi", "id", "my", "fil", "zh", "ne", "km", "th"]

DEFAULT_LANGUAGE = "en"
LOCALES_DIRECTORY = Path(__file__).parents[1] / "locales"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")

request_language: ContextVar[str] = ContextVar("request_language", default=DEFAULT_LANGUAGE)


def flatten_messages(messages: dict[str, Any], prefix: str = "") -> Iterator[tuple[str, str]]:
    for key, value in messages.items():
        if isinstance(value, dict):
            yield from flatten_messages(value, f"{prefix}{key}.")
        else:
            yield f"{prefix}{key}", value


@cache
def load_catalog(language: str) -> dict[str, str]:
    """Return the messages of `language`, over those of its base language and of English."""
    catalog: dict[str, str] = {}
    for directory_name in (DEFAULT_LANGUAGE, language.split("-")[0], language):
        for path in sorted((LOCALES_DIRECTORY / directory_name).rglob("*.json")):
            catalog.update(flatten_messages(json.loads(path.read_bytes())))
    return catalog


def translate(key: str, language: str | None = None, /, **values: object) -> str:
    """Render the message `key` in `language`, which defaults to the request's."""
    template = load_catalog(language or request_language.get())[key]
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), template)


def parse_accept_language(header: str) -> str:
    for item in header.lower().split(","):
        tag = item.split(";")[0].strip()
        for candidate in (tag, tag.split("-")[0]):
            if candidate in get_args(Language):
                return candidate
    return DEFAULT_LANGUAGE
