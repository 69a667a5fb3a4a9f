"""Parses a roster file into validated rows. It reads no database."""

from collections.abc import Iterator
from typing import Any, TypeVar

from openpyxl.utils import get_column_letter
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake

from otonari.core.i18n import translate
from otonari.residence.schemas import ResidenceRecordUpdate
from otonari.rosters.cells import DATE_FIELDS, CellError, convert_cell
from otonari.rosters.dates import DateOrder, infer_date_orders
from otonari.rosters.headers import ColumnFields, RosterField, list_missing_fields, match_headings
from otonari.rosters.reader import read_table
from otonari.rosters.rows import Roster, RosterRow
from otonari.rosters.schemas import (
    RosterColumn,
    RosterOptions,
    RosterRowError,
    RosterRowStatus,
)
from otonari.rosters.tables import Table, TableRow
from otonari.rosters.vocabulary import get_default_language
from otonari.workers.schemas import WorkerCreate

FieldTexts = dict[RosterField, str]
SchemaT = TypeVar("SchemaT", bound=BaseModel)

MAX_EXCERPT_LENGTH = 40
DITTO_MARKS = ("〃", "同上")
ERROR_CODE_BY_VALIDATION_TYPE = {"missing": "value_required", "string_too_long": "cell_too_long"}


def extract_texts(row: TableRow, column_fields: ColumnFields) -> FieldTexts:
    texts: FieldTexts = {}
    for index, field in sorted(column_fields.items()):
        if cell := row.get_cell(index):
            texts[field] = f"{texts[field]} {cell}" if field in texts else cell
    return texts


def iterate_texts(table: Table, column_fields: ColumnFields) -> Iterator[tuple[int, FieldTexts]]:
    """Yield (row number, texts), without repeated headers and rows that fill ignored columns only."""
    header_texts = extract_texts(table.header, column_fields)
    previous_texts: FieldTexts = {}
    for row in table.rows:
        texts = {
            field: previous_texts.get(field, "") if text in DITTO_MARKS else text
            for field, text in extract_texts(row, column_fields).items()
        }
        if not texts.items() <= header_texts.items():
            yield row.number, texts
            previous_texts = texts


def describe_columns(table: Table, column_fields: ColumnFields) -> list[RosterColumn]:
    columns = []
    for index in range(max(len(row.cells) for row in (table.header, *table.rows))):
        heading, field = table.header.get_cell(index), column_fields.get(index)
        first_value = next(filter(None, (row.get_cell(index) for row in table.rows)), "")
        if heading or first_value:
            column = RosterColumn(
                index=index,
                letter=get_column_letter(index + 1),
                heading=heading[:MAX_EXCERPT_LENGTH],
                field=field,
                sample=first_value[:MAX_EXCERPT_LENGTH] if field or not heading else "",
            )
            columns.append(column)
    return columns


def build_row_error(
    columns: list[RosterColumn], row_number: int, field: RosterField, code: str, text: str = ""
) -> RosterRowError:
    label = translate(f"exportColumns.{field}")
    column = next((column for column in columns if column.field == field), None)
    if column is None:
        message = translate("errors.roster_missing_column", label=label)
    else:
        problem = translate(f"errors.{code}", value=text[:MAX_EXCERPT_LENGTH])
        message = translate(
            "rosterCell", row=row_number, column=column.letter, label=column.heading or label, problem=problem
        )
    return RosterRowError(code=code, field=field, message=message)


def validate_values(
    schema: type[SchemaT], values: dict[str, Any], error_codes: dict[RosterField, str]
) -> SchemaT | None:
    """Validate the `values` that belong to `schema`. Failures are added to `error_codes`."""
    try:
        return schema.model_validate({name: values[name] for name in values.keys() & schema.model_fields})
    except ValidationError as error:
        for detail in error.errors():
            code = ERROR_CODE_BY_VALIDATION_TYPE.get(detail["type"], "cell_invalid_value")
            error_codes.setdefault(RosterField(to_snake(str(detail["loc"][0]))), code)
        return None


def parse_row(
    number: int,
    texts: FieldTexts,
    columns: list[RosterColumn],
    date_orders: dict[RosterField, set[DateOrder]],
) -> RosterRow:
    values: dict[str, Any] = {}
    error_codes: dict[RosterField, str] = {}
    for field, text in texts.items():
        try:
            if value := convert_cell(field, text, date_orders):
                values[field.value] = value
        except CellError as error:
            error_codes[field] = error.code
    values.setdefault("language", get_default_language(values.get("nationality", "")))
    worker = validate_values(WorkerCreate, values, error_codes)
    has_residence = not values.keys().isdisjoint(ResidenceRecordUpdate.model_fields)
    residence = validate_values(ResidenceRecordUpdate, values, error_codes) if has_residence else None

    if worker and not error_codes:
        return RosterRow(
            number, worker.display_name, RosterRowStatus.NEW, worker, residence, values.get("case_number")
        )
    errors = [
        build_row_error(columns, number, field, code, texts.get(field, ""))
        for field, code in error_codes.items()
    ]
    name_excerpt = texts.get(RosterField.DISPLAY_NAME, "")[:MAX_EXCERPT_LENGTH]
    return RosterRow(number, name_excerpt, RosterRowStatus.INVALID, errors=errors)


def parse_roster(content: bytes, options: RosterOptions) -> Roster:
    table = read_table(content, options.sheet_index)
    column_fields = (
        match_headings(table.header.cells) if options.column_fields is None else options.column_fields
    )
    columns = describe_columns(table, column_fields)
    texts_by_row = dict(iterate_texts(table, column_fields))
    date_orders = {
        field: infer_date_orders(
            (texts.get(field, "") for texts in texts_by_row.values()), options.date_order
        )
        for field in DATE_FIELDS
    }
    return Roster(
        sheet_names=table.sheet_names,
        sheet_index=table.sheet_index,
        columns=columns,
        missing_fields=list_missing_fields(column_fields),
        rows=[parse_row(number, texts, columns, date_orders) for number, texts in texts_by_row.items()],
    )
