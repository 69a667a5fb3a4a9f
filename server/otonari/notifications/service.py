from dataclasses import dataclass, field
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, Uuid, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert

from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.notifications.delivery import deliver_notifications
from otonari.notifications.models import Notification, NotificationCategory, NotificationSettings
from otonari.notifications.queries import select_unread_notification_ids
from otonari.notifications.schemas import NotificationSettingsUpdate
from otonari.notifications.text import build_json_object, encode_text_value, to_expression
from otonari.realtime.service import UserIds, emit_resource_changed
from otonari.users.models import User

RECIPIENTS = User.__table__.alias("recipients")
REPLACED_COLUMNS = ("created_at", "actor_id", "text_values", "read_at", "is_email_pending")


@dataclass(frozen=True)
class NotificationContent:
    """The text is at the locale keys notifications.<kind>.title and notifications.<kind>.body.

    Both may use {{actorName}}, {{workerName}} and the names in `values`, each of which is a string,
    number, date, datetime or TextKey. Emails quote the title, so it must hold no text that a user typed.
    A tap opens the app's screen `route` with `params`.
    """

    kind: str
    category: NotificationCategory
    route: str
    params: dict[str, Any] = field(default_factory=dict)
    values: dict[str, Any] = field(default_factory=dict)
    actor_id: UUID | SQLColumnExpression[Any] | None = None
    worker_id: UUID | SQLColumnExpression[Any] | None = None
    # A user has at most one notification of `kind` with this key. A repeat is dropped,
    # unless `replaces_duplicate` is set.
    deduplication_key: str | SQLColumnExpression[Any] | None = None
    replaces_duplicate: bool = False


def build_column_values(content: NotificationContent) -> dict[str, ColumnElement[Any]]:
    text_values = {name: encode_text_value(value) for name, value in content.values.items()}
    return {
        "id": func.gen_random_uuid(),
        "created_at": to_expression(get_now()),
        "kind": to_expression(content.kind),
        "category": to_expression(content.category),
        "route": to_expression(content.route),
        "params": build_json_object(content.params),
        "text_values": build_json_object(text_values),
        "actor_id": cast(content.actor_id, Uuid),
        "worker_id": cast(content.worker_id, Uuid),
        "deduplication_key": cast(content.deduplication_key, Text),
        "is_email_pending": to_expression(True),
    }


async def notify_per_row(transaction: Transaction, rows: Select[Any], content: NotificationContent) -> None:
    """Store one notification per row of `rows` in one statement, and deliver them after the commit.

    `rows` selects the recipient's id, and `content` may hold columns of the tables that it reads.
    The actor and inactive users are skipped.
    """
    values = {"user_id": rows.selected_columns[0], **build_column_values(content)}
    is_active = (
        select(RECIPIENTS).where(RECIPIENTS.c.id == values["user_id"], RECIPIENTS.c.is_active).exists()
    )
    source = rows.with_only_columns(
        *(value.label(name) for name, value in values.items()), maintain_column_froms=True
    ).where(is_active, values["user_id"].is_distinct_from(values["actor_id"]))

    statement = insert(Notification).from_select(list(values), source)
    unique_columns = ["user_id", "kind", "deduplication_key"]
    if content.replaces_duplicate:
        new_values = {name: statement.excluded[name] for name in REPLACED_COLUMNS}
        statement = statement.on_conflict_do_update(index_elements=unique_columns, set_=new_values)
    else:
        statement = statement.on_conflict_do_nothing(index_elements=unique_columns)

    stored = statement.returning(Notification.id, Notification.user_id).cte()
    result = await transaction.execute(
        select(func.array_agg(stored.c.id)[1], func.count()).group_by(stored.c.user_id)
    )
    deliveries = [(notification_id, count) for notification_id, count in result]
    transaction.register_after_commit(partial(deliver_notifications, transaction.runtime, deliveries))


async def notify(transaction: Transaction, user_ids: UserIds, content: NotificationContent) -> None:
    """Notify each of `user_ids` once, except the actor and inactive users."""
    await notify_per_row(transaction, select(User.id).where(User.id.in_(user_ids)), content)


async def mark_notifications_read(
    transaction: Transaction, user: User, *conditions: ColumnElement[bool]
) -> None:
    changed_ids = await transaction.scalars(
        update(Notification)
        .where(Notification.id.in_(select_unread_notification_ids(user).where(*conditions)))
        .values(read_at=get_now(), is_email_pending=False)
        .returning(Notification.id)
    )
    if changed_ids.first():
        emit_resource_changed(transaction, [user.id], "notifications")


async def update_settings(transaction: Transaction, user: User, body: NotificationSettingsUpdate) -> None:
    values = {"user_id": user.id, **body.get_changes()}
    await transaction.execute(
        insert(NotificationSettings)
        .values(values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    emit_resource_changed(transaction, [user.id], "notification-settings")
