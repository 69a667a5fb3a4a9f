"""Keyset pagination. A cursor holds the sort values of the previous page's last record."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import BaseModel, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from otonari.core.errors import InvalidValueError
from otonari.core.projection import select_schema_columns
from otonari.core.runtime import Transaction
from otonari.core.schemas import ResponseSchema, Schema, StorableText

ItemT = TypeVar("ItemT", bound=BaseModel)

# Narrows the Python types whose range exceeds their column's.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, StorableText],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
}


class PageQuery(Schema):
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@cache
def get_cursor_adapter(python_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(CURSOR_VALUE_TYPES.get(python_type, python_type) for python_type in python_types)
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, sort_columns: Sequence[QueryableAttribute[Any]]) -> tuple[Any, ...]:
    adapter = get_cursor_adapter(tuple(column.type.python_type for column in sort_columns))
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidValueError("bad_request", field="cursor") from error


def encode_cursor(record: object, sort_columns: Sequence[QueryableAttribute[Any]]) -> str:
    return urlsafe_b64encode(to_json([getattr(record, column.key) for column in sort_columns])).decode()


def select_page(
    statement: Select[Any],
    query: PageQuery,
    sort_columns: Sequence[QueryableAttribute[Any]],
    *,
    descending: bool = False,
) -> Select[Any]:
    """Select the page and one more record, whose presence shows that a next page exists."""
    if query.cursor:
        sort_key, cursor_values = tuple_(*sort_columns), decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < cursor_values if descending else sort_key > cursor_values)
    ordering = [column.desc() if descending else column for column in sort_columns]
    return statement.order_by(*ordering).limit(query.limit + 1)


def build_page(
    records: Sequence[Any],
    query: PageQuery,
    item_schema: type[ItemT],
    sort_columns: Sequence[QueryableAttribute[Any]],
    build_item: Callable[[Any], object],
) -> Page[ItemT]:
    """`records` is the result of select_page."""
    has_next_page = len(records) > query.limit
    page_schema: type[Page[ItemT]] = Page[item_schema]  # type: ignore[valid-type]
    return page_schema(
        items=list(map(build_item, records[: query.limit])),
        next_cursor=encode_cursor(records[query.limit - 1], sort_columns) if has_next_page else None,
    )


async def fetch_page(
    transaction: Transaction,
    statement: Select[Any],
    query: PageQuery,
    item_schema: type[ItemT],
    sort_columns: Sequence[QueryableAttribute[Any]],
    *,
    descending: bool = False,
    build_item: Callable[[Any], ItemT] | None = None,
) -> Page[ItemT]:
    """`sort_columns` must be non-null attributes of the selected model, unique in combination."""
    records = await transaction.scalars(select_page(statement, query, sort_columns, descending=descending))
    return build_page(
        records.all(), query, item_schema, sort_columns, build_item or item_schema.model_validate
    )


async def fetch_column_page(
    transaction: Transaction,
    statement: Select[Any],
    query: PageQuery,
    item_schema: type[ItemT],
    sort_columns: Sequence[QueryableAttribute[Any]],
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Like fetch_page, without loading ORM records. `item_schema` must suit select_schema_columns."""
    statement = select_schema_columns(statement, item_schema).add_columns(
        *(column for column in sort_columns if column.key not in item_schema.model_fields)
    )
    result = await transaction.execute(select_page(statement, query, sort_columns, descending=descending))
    names = tuple(result.keys())
    return build_page(
        result.all(), query, item_schema, sort_columns, lambda row: dict(zip(names, row, strict=True))
    )
