"""Delivers committed notifications: `notify` updates the badge, and the push gateway alerts."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from otonari.auth.models import AuthSession
from otonari.core.clock import get_now
from otonari.core.i18n import translate
from otonari.core.runtime import Runtime, open_transaction
from otonari.notifications.models import Notification, NotificationSettings
from otonari.notifications.queries import IS_MUTED
from otonari.notifications.schemas import NotificationResponse
from otonari.notifications.text import render_notification
from otonari.realtime.service import emit_to_sessions
from otonari.users.models import User

DELIVERY_BATCH_SIZE = 500
INBOX_ROUTE = "Notifications"

logger = logging.getLogger(__name__)


async def send_push(
    runtime: Runtime, user_id: UUID, language: str, notification: NotificationResponse, total_count: int
) -> None:
    """Push `notification`, as a summary if the user received `total_count` > 1 of its kind at once."""
    body = notification.body
    data = notification.model_dump(mode="json", include={"id", "route", "params", "created_at"})
    if total_count > 1:
        body = translate("pushSummary", language, body=body, count=total_count - 1)
        data |= {"route": INBOX_ROUTE, "params": {}}
    try:
        await runtime.gateways.push.send(user_id, notification.title, body, data)
    except Exception:
        logger.exception("PushGateway.send failed for notification %s", notification.id)


async def deliver_batch(runtime: Runtime, counts_by_id: dict[UUID, int]) -> None:
    valid_session_ids = select(func.array_agg(AuthSession.id)).where(
        AuthSession.user_id == User.id, AuthSession.expires_at > get_now()
    )
    async with open_transaction(runtime) as transaction:
        result = await transaction.execute(
            select(Notification, User.language, IS_MUTED, valid_session_ids.scalar_subquery())
            .join(User, User.id == Notification.user_id)
            .outerjoin(NotificationSettings, NotificationSettings.user_id == User.id)
            .where(Notification.id.in_(counts_by_id))
        )
        rows = result.all()
    for notification, language, is_muted, session_ids in rows:
        response = render_notification(notification, language)
        await emit_to_sessions(runtime, session_ids or [], "notify", response)
        if not is_muted:
            await send_push(runtime, notification.user_id, language, response, counts_by_id[notification.id])


async def deliver_notifications(runtime: Runtime, deliveries: Sequence[tuple[UUID, int]]) -> None:
    """`deliveries` holds, for each recipient, the id of one new notification and the count of all."""
    for offset in range(0, len(deliveries), DELIVERY_BATCH_SIZE):
        await deliver_batch(runtime, dict(deliveries[offset : offset + DELIVERY_BATCH_SIZE]))
