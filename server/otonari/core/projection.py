"""Selects a response's fields as columns, for a list whose items would each need several ORM records."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from pydantic import BaseModel
from sqlalchemy import Label, Select
from sqlalchemy.orm import QueryableAttribute, class_mapper

from otonari.core.record_values import list_field_sources


@dataclass(frozen=True)
class Projection:
    columns: list[Label[Any]]
    relationships: list[QueryableAttribute[Any]]


@cache
def get_projection(model: type, schema: type[BaseModel]) -> Projection:
    columns, relationships = [], {}
    for name, path, _ in list_field_sources(model, schema):
        relationship_key, _, key = path.rpartition(".")
        source_model = model
        if relationship_key:
            relationships[relationship_key] = getattr(model, relationship_key)
            source_model = class_mapper(model).relationships[relationship_key].mapper.class_
        columns.append(getattr(source_model, key).label(name))
    return Projection(columns, list(relationships.values()))


def select_schema_columns(statement: Select[Any], schema: type[BaseModel]) -> Select[Any]:
    """Each field of `schema` must be a SQL expression of the selected model or of a required parent."""
    projection = get_projection(statement.column_descriptions[0]["entity"], schema)
    for relationship in projection.relationships:
        statement = statement.join(relationship)
    return statement.with_only_columns(*projection.columns)
