from collections.abc import Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from otonari.core.errors import ConflictError
from otonari.core.schemas import UpdateSchema


def check_edit_conflict(record: object, body: UpdateSchema) -> None:
    """Raise 409 if a stored value differs from both the client's base value and its new value."""
    current_values = {}
    for name, new_value in body.get_changes().items():
        alias = to_camel(name)
        if alias not in body.base_values or not hasattr(record, name):
            continue
        stored_value = to_jsonable_python(getattr(record, name))
        # A form shows null and "" alike, so all empty values compare equal.
        if (stored_value or None) not in (
            body.base_values[alias] or None,
            to_jsonable_python(new_value) or None,
        ):
            current_values[alias] = stored_value
    if current_values:
        error = ConflictError("edit_conflict")
        error.body.current_values = current_values
        raise error


def apply_changes(record: object, changes: Mapping[str, Any]) -> list[str]:
    """Assign `changes` to `record` and return the names of the fields whose value changed."""
    changed_fields = [name for name, value in changes.items() if getattr(record, name) != value]
    for name in changed_fields:
        setattr(record, name, changes[name])
    return changed_fields
