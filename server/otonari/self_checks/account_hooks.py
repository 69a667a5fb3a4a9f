from sqlalchemy import select

from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.self_checks.models import SelfCheck
from otonari.self_checks.queries import select_visible_self_checks
from otonari.self_checks.schemas import SelfCheckResponse
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    """Notify each worker whose open self-check has `user` as its sole reader."""
    worker_ids = select(SelfCheck.worker_id).where(
        SelfCheck.org_id == user.org_id, SelfCheck.sole_reader_id == user.id, SelfCheck.meeting_id.is_(None)
    )
    content = NotificationContent("self_check_reader_left", NotificationCategory.MEETINGS, route="SelfCheck")
    await notify(transaction, worker_ids, content)


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    return {
        "selfChecks": await export_records(transaction, select_visible_self_checks(user), SelfCheckResponse)
    }
