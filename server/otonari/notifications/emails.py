"""Emails unread notifications to users who are not connected. Only titles leave the app."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, update

from otonari.auth.models import AuthSession
from otonari.core.clock import get_now
from otonari.core.i18n import translate
from otonari.core.runtime import Runtime, Transaction, open_transaction
from otonari.notifications.models import Notification, NotificationSettings
from otonari.notifications.queries import IS_MUTED
from otonari.notifications.text import render_notification
from otonari.users.models import User

# Lets a burst of notifications share one email.
EMAIL_DELAY = timedelta(minutes=5)
# A crashed server process leaves its sessions marked as connected, so a connection only postpones.
CONNECTED_EMAIL_DELAY = timedelta(hours=12)
EMAIL_RETRY_PERIOD = timedelta(days=2)
MAX_LISTED_NOTIFICATIONS = 20

logger = logging.getLogger(__name__)


def build_emailable_condition() -> ColumnElement[bool]:
    """A scalar subquery is one index lookup per row.

    PostgreSQL plans EXISTS as a join, which is quadratic if its statistics predate a burst of notifications.
    """
    return (
        select(User.id)
        .outerjoin(NotificationSettings, NotificationSettings.user_id == User.id)
        .where(
            User.id == Notification.user_id,
            Notification.created_at >= func.greatest(get_now() - EMAIL_RETRY_PERIOD, User.access_reset_at),
            User.is_active,
            User.email.is_not(None),
            NotificationSettings.email_enabled.is_not(False),
            ~IS_MUTED,
        )
        .correlate(Notification)
        .scalar_subquery()
        .is_not(None)
    )


def select_due_user_ids() -> Select[UUID]:
    connected_sessions = select(AuthSession.id).where(
        AuthSession.user_id == Notification.user_id, AuthSession.socket_id.is_not(None)
    )
    return (
        select(Notification.user_id)
        .where(
            Notification.is_email_pending,
            Notification.created_at <= get_now() - EMAIL_DELAY,
            ~connected_sessions.exists() | (Notification.created_at <= get_now() - CONNECTED_EMAIL_DELAY),
        )
        .distinct()
    )


async def clear_email_pending(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    await transaction.execute(
        update(Notification).where(Notification.is_email_pending, *conditions).values(is_email_pending=False),
        execution_options={"synchronize_session": False},
    )


async def send_digest(runtime: Runtime, user_id: UUID) -> None:
    async with open_transaction(runtime) as transaction:
        user = await transaction.get_one(User, user_id)
        result = await transaction.scalars(
            select(Notification)
            .where(Notification.user_id == user_id, Notification.is_email_pending)
            .order_by(Notification.created_at.desc())
            .limit(MAX_LISTED_NOTIFICATIONS)
        )
        notifications = result.all()
        if not notifications or not user.email:
            return
        titles = dict.fromkeys(render_notification(item, user.language).title for item in notifications)
        await runtime.gateways.mail.send(
            user.email,
            translate("emails.digest.subject", user.language),
            translate(
                "emails.digest.body", user.language, titles="\n".join(f"- {title}" for title in titles)
            ),
        )
        await clear_email_pending(
            transaction,
            Notification.user_id == user_id,
            Notification.created_at <= notifications[0].created_at,
        )


async def send_notification_emails(transaction: Transaction) -> None:
    """Each step commits separately, so that no row stays locked while the SMTP server responds."""
    async with open_transaction(transaction.runtime) as cleanup_transaction:
        await clear_email_pending(cleanup_transaction, ~build_emailable_condition())
    for user_id in await transaction.scalars(select_due_user_ids()):
        try:
            await send_digest(transaction.runtime, user_id)
        except Exception:
            logger.exception("Notification email to user %s failed; the next run retries it", user_id)
