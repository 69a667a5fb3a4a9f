from sqlalchemy import delete

from otonari.core.runtime import Transaction
from otonari.notifications.models import Notification, NotificationSettings
from otonari.notifications.queries import select_visible_notifications
from otonari.notifications.text import render_notification
from otonari.users.hooks import UserDataExport
from otonari.users.models import User


async def erase_user_data(transaction: Transaction, user: User) -> None:
    await transaction.execute(delete(Notification).where(Notification.user_id == user.id))
    await transaction.execute(delete(NotificationSettings).where(NotificationSettings.user_id == user.id))


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    notifications = await transaction.scalars(
        select_visible_notifications(user).order_by(Notification.created_at)
    )
    return {"notifications": [render_notification(item, user.language) for item in notifications]}
