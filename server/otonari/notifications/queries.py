from uuid import UUID

from sqlalchemy import Select, any_, func, select

from otonari.notifications.models import Notification, NotificationSettings
from otonari.users.models import User

# A badge shows "99+" from here on.
MAX_UNREAD_COUNT = 100

# Requires an outer join to NotificationSettings.
IS_MUTED = func.coalesce(Notification.category == any_(NotificationSettings.muted_categories), False)


def select_visible_notifications(user: User) -> Select[Notification]:
    statement = select(Notification).where(Notification.user_id == user.id)
    if user.access_reset_at:
        # Earlier notifications quote private messages and consultations.
        statement = statement.where(Notification.created_at >= user.access_reset_at)
    return statement


def select_unread_notification_ids(user: User) -> Select[UUID]:
    statement = select_visible_notifications(user).where(Notification.read_at.is_(None))
    return statement.with_only_columns(Notification.id)


def select_unread_count(user: User) -> Select[int]:
    unread_ids = select_unread_notification_ids(user).limit(MAX_UNREAD_COUNT)
    return select(func.count()).select_from(unread_ids.subquery())
