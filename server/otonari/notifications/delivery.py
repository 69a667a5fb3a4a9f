"""Delivers committed notifications: `notify` updates the badge, and the push gateway alerts."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import JSONB

from otonari.auth.models import AuthSession
from otonari.core.i18n import translate
from otonari.core.runtime import Runtime
from otonari.gateways.push import DeviceToken
from otonari.notifications.models import Notification, NotificationSettings, PushToken
from otonari.notifications.queries import IS_MUTED
from otonari.notifications.schemas import NotificationResponse
from otonari.notifications.text import render_notification
from otonari.realtime.service import VALID_SESSION_IDS, emit_to_sessions, fetch_rows
from otonari.users.models import User

DELIVERY_BATCH_SIZE = 500
INBOX_ROUTE = "Notifications"

# A JSON object with an entry for each valid session of the user. An unregistered device's token is null.
PUSH_TOKENS_BY_SESSION_ID = (
    VALID_SESSION_IDS.outerjoin(PushToken)
    .where(AuthSession.user_id == User.id)
    .with_only_columns(func.jsonb_object_agg(AuthSession.id, PushToken.token, type_=JSONB))
)
DELIVERY_ROWS = (
    select(
        Notification.__table__,
        Notification.actor_name.label("actor_name"),
        Notification.worker_name.label("worker_name"),
        User.language,
        IS_MUTED.label("is_muted"),
        PUSH_TOKENS_BY_SESSION_ID.label("push_tokens_by_session_id"),
    )
    .join_from(Notification, User, User.id == Notification.user_id)
    .outerjoin(NotificationSettings, NotificationSettings.user_id == User.id)
    .where(Notification.id == any_(bindparam("notification_ids", type_=ARRAY(Uuid))))
)

logger = logging.getLogger(__name__)


async def send_push(
    runtime: Runtime,
    user_id: UUID,
    language: str,
    tokens: list[DeviceToken],
    notification: NotificationResponse,
    total_count: int,
) -> None:
    """Push `notification`, as a summary if the user received `total_count` > 1 of its kind at once."""
    body = notification.body
    data = notification.model_dump(mode="json", include={"id", "route", "params", "created_at"})
    if total_count > 1:
        body = translate("pushSummary", language, body=body, count=total_count - 1)
        data |= {"route": INBOX_ROUTE, "params": {}}
    try:
        await runtime.gateways.push.send(user_id, notification.title, body, data=data, tokens=tokens)
    except Exception:
        logger.exception("PushGateway.send failed for notification %s", notification.id)


async def deliver_batch(runtime: Runtime, counts_by_id: dict[UUID, int]) -> None:
    for row in await fetch_rows(runtime, DELIVERY_ROWS, notification_ids=list(counts_by_id)):
        notification = render_notification(row, row.language)
        push_tokens = {UUID(key): token for key, token in (row.push_tokens_by_session_id or {}).items()}
        await emit_to_sessions(runtime, push_tokens.keys(), "notify", notification)
        if not row.is_muted:
            tokens = [DeviceToken(token, session_id) for session_id, token in push_tokens.items() if token]
            await send_push(runtime, row.user_id, row.language, tokens, notification, counts_by_id[row.id])


async def deliver_notifications(runtime: Runtime, deliveries: Sequence[tuple[UUID, int]]) -> None:
    """`deliveries` holds, for each recipient, the id of one new notification and the count of all."""
    for offset in range(0, len(deliveries), DELIVERY_BATCH_SIZE):
        await deliver_batch(runtime, dict(deliveries[offset : offset + DELIVERY_BATCH_SIZE]))
