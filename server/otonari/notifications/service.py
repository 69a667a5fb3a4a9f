from collections.abc import Collection
from dataclasses import dataclass, field
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, update
from sqlalchemy.dialects.postgresql import insert

from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.notifications.delivery import deliver_notifications
from otonari.notifications.models import Notification, NotificationCategory, NotificationSettings
from otonari.notifications.queries import select_unread_notification_ids
from otonari.notifications.schemas import NotificationSettingsUpdate
from otonari.notifications.statements import build_insert, get_list_insert
from otonari.notifications.text import encode_json_object, encode_text_value
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import UserIds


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


def build_column_values(content: NotificationContent) -> dict[str, Any]:
    text_values = {name: encode_text_value(value) for name, value in content.values.items()}
    return {
        "created_at": get_now(),
        "kind": content.kind,
        "category": content.category,
        "route": content.route,
        "params": encode_json_object(content.params),
        "text_values": encode_json_object(text_values),
        "actor_id": content.actor_id,
        "worker_id": content.worker_id,
        "deduplication_key": content.deduplication_key,
        "is_email_pending": True,
    }


async def store_notifications(
    transaction: Transaction, statement: Select[UUID, int], parameters: dict[str, Any]
) -> None:
    result = await transaction.execute(statement, parameters)
    deliveries = [(notification_id, count) for notification_id, count in result]
    transaction.register_after_commit(partial(deliver_notifications, transaction.runtime, deliveries))


async def notify_per_row(transaction: Transaction, rows: Select[Any], content: NotificationContent) -> None:
    """Store one notification per row of `rows` in one statement, and deliver them after the commit.

    `rows` selects the recipient's id, and `content` may hold columns of the tables that it reads.
    The actor and inactive users are skipped.
    """
    values = build_column_values(content)
    columns = {name: value for name, value in values.items() if isinstance(value, SQLColumnExpression)}
    constants = {name: value for name, value in values.items() if name not in columns}
    statement = build_insert(rows, columns, replaces_duplicate=content.replaces_duplicate)
    await store_notifications(transaction, statement, constants)


async def notify(transaction: Transaction, user_ids: UserIds, content: NotificationContent) -> None:
    """Notify each of `user_ids` once, except the actor and inactive users."""
    # One more query costs less than building an insert around `user_ids`.
    recipient_ids = user_ids if isinstance(user_ids, Collection) else await transaction.scalars(user_ids)
    statement = get_list_insert(replaces_duplicate=content.replaces_duplicate)
    await store_notifications(
        transaction, statement, build_column_values(content) | {"user_ids": list(recipient_ids)}
    )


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
