"""Converts an ORM record to a dict, which Pydantic validates several times faster than its attributes."""

from collections.abc import Callable
from functools import cache
from operator import attrgetter
from typing import Any

from pydantic import AliasPath, BaseModel

from otonari.core.orm import Base


@cache
def list_field_sources(model: type, schema: type[BaseModel]) -> list[tuple[str, str, Callable[[Base], Any]]]:
    """Return the name, dotted attribute path and getter of each field of `schema` that `model` provides."""
    sources: list[tuple[str, str, Callable[[Base], Any]]] = []
    for name, field in schema.model_fields.items():
        alias = field.validation_alias or name
        keys = list(map(str, alias.path if isinstance(alias, AliasPath) else [alias]))
        if hasattr(model, keys[0]):
            path = ".".join(keys)
            sources.append((name, path, attrgetter(path)))
    return sources


def read_record_values(record: Base, schema: type[BaseModel]) -> dict[str, Any]:
    # SQLAlchemy keeps loaded attributes in __dict__. Reading them there skips its Python descriptors.
    loaded_values = vars(record)
    return {
        name: loaded_values[path] if path in loaded_values else get_value(record)
        for name, path, get_value in list_field_sources(type(record), schema)
    }
