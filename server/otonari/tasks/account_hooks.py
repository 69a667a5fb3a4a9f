from otonari.core.runtime import Transaction
from otonari.realtime.service import emit_resource_changed
from otonari.tasks.models import SupportTask
from otonari.tasks.service import unassign_open_tasks
from otonari.users.models import Role, User
from otonari.users.queries import select_active_staff_ids


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    if user.role == Role.STAFF:
        await unassign_open_tasks(transaction, SupportTask.assignee_id == user.id)
        emit_resource_changed(transaction, select_active_staff_ids(user.org_id), "tasks")
