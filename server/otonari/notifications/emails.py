"""Emails unread notifications to users who are not connected. An email contains their titles only."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, func, or_, select, true, update
from sqlalchemy.orm import aliased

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
# A crash during a batch repeats at most this many emails.
EMAIL_BATCH_SIZE = 25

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


def select_listed_notifications(user_ids: Sequence[UUID]) -> Select[Notification, str | None, str]:
    """Each user's latest pending notifications, newest first, with their email address and language."""
    pending = aliased(Notification)
    latest = (
        select(pending.id)
        .where(pending.user_id == User.id, pending.is_email_pending)
        .order_by(pending.created_at.desc())
        .limit(MAX_LISTED_NOTIFICATIONS)
        .lateral()
    )
    return (
        select(Notification, User.email, User.language)
        .join_from(User, latest, true())
        .join(Notification, Notification.id == latest.c.id)
        .where(User.id.in_(user_ids), User.email.is_not(None))
        .order_by(User.id, Notification.created_at.desc())
    )


async def clear_email_pending(runtime: Runtime, condition: ColumnElement[bool]) -> None:
    async with open_transaction(runtime) as transaction:
        await transaction.execute(
            update(Notification)
            .where(Notification.is_email_pending, condition)
            .values(is_email_pending=False),
            execution_options={"synchronize_session": False},
        )


async def send_digest(runtime: Runtime, email: str, language: str, notifications: list[Notification]) -> None:
    titles = dict.fromkeys(render_notification(item, language).title for item in notifications)
    await runtime.gateways.mail.send(
        email,
        translate("emails.digest.subject", language),
        translate("emails.digest.body", language, titles="\n".join(f"- {title}" for title in titles)),
    )


async def send_digest_batch(runtime: Runtime, user_ids: Sequence[UUID]) -> None:
    async with open_transaction(runtime) as transaction:
        rows = (await transaction.execute(select_listed_notifications(user_ids))).all()
    sent_conditions = []
    for (email, language), user_rows in groupby(rows, key=attrgetter("email", "language")):
        notifications = [row.Notification for row in user_rows]
        newest = notifications[0]
        try:
            await send_digest(runtime, email, language, notifications)
        except Exception:
            logger.exception("Notification email to user %s failed; the next run retries it", newest.user_id)
        else:
            sent_conditions.append(
                (Notification.user_id == newest.user_id) & (Notification.created_at <= newest.created_at)
            )
    await clear_email_pending(runtime, or_(false(), *sent_conditions))


async def send_notification_emails(transaction: Transaction) -> None:
    """Each step commits separately, so that no row stays locked while the SMTP server responds."""
    await clear_email_pending(transaction.runtime, ~build_emailable_condition())
    due_user_ids = await transaction.scalars(select_due_user_ids())
    for user_ids in due_user_ids.partitions(EMAIL_BATCH_SIZE):
        await send_digest_batch(transaction.runtime, user_ids)
