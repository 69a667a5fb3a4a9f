from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from otonari.notifications.models import Notification
from otonari.users.models import User

RECIPIENTS = User.__table__.alias("recipients")
UNIQUE_COLUMNS = ("user_id", "kind", "deduplication_key")
REPLACED_COLUMNS = ("created_at", "actor_id", "text_values", "read_at", "is_email_pending")


def build_insert(
    rows: Select[Any], columns: dict[str, Any], *, replaces_duplicate: bool
) -> Select[UUID, int]:
    """Insert a notification per row of `rows`, and select each recipient's count and one of their new ids.

    Each value that is not in `columns` is a bound parameter, named like its column.
    """
    values: dict[str, Any] = {
        column.name: bindparam(column.name, type_=column.type)
        for column in Notification.__table__.columns
        if column.name != "read_at"
    }
    values |= {"id": func.gen_random_uuid(), "user_id": rows.selected_columns[0], **columns}
    active_recipient = select(RECIPIENTS.c.id).where(
        RECIPIENTS.c.id == values["user_id"], RECIPIENTS.c.is_active
    )
    source = rows.with_only_columns(
        *(value.label(name) for name, value in values.items()), maintain_column_froms=True
    ).where(active_recipient.exists(), values["user_id"].is_distinct_from(values["actor_id"]))

    statement = insert(Notification).from_select(list(values), source)
    if replaces_duplicate:
        new_values = {name: statement.excluded[name] for name in REPLACED_COLUMNS}
        statement = statement.on_conflict_do_update(index_elements=UNIQUE_COLUMNS, set_=new_values)
    else:
        statement = statement.on_conflict_do_nothing(index_elements=UNIQUE_COLUMNS)
    stored = statement.returning(Notification.id, Notification.user_id).cte()
    return select(func.array_agg(stored.c.id)[1], func.count()).group_by(stored.c.user_id)


@cache
def get_list_insert(*, replaces_duplicate: bool) -> Select[UUID, int]:
    """The statement for the parameter `user_ids`. Building it costs more than executing it."""
    rows = select(User.id).where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    return build_insert(rows, {}, replaces_duplicate=replaces_duplicate)
