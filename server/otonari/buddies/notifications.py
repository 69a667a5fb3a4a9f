from sqlalchemy import select

from otonari.buddies.models import BuddyPair
from otonari.core.runtime import Transaction
from otonari.notifications.models import NotificationCategory
from otonari.notifications.service import NotificationContent, notify
from otonari.users.models import Role, User
from otonari.users.queries import UserIds
from otonari.workers.models import Worker

# For each notification kind, the roles that receive it and the screen that it opens for them.
ROUTES_BY_KIND = {
    "pair_requested": {Role.SUPPORTER: "SupporterHome"},
    "pair_withdrawn": {Role.SUPPORTER: "SupporterHome"},
    "pair_declined": {Role.STAFF: "BuddyPairing"},
    "pair_started": {Role.STAFF: "BuddyPairing", Role.WORKER: "Buddy"},
    "pair_ended": {Role.STAFF: "BuddyPairing", Role.WORKER: "Buddy", Role.SUPPORTER: "Buddies"},
}


async def notify_pair_change(transaction: Transaction, actor: User, pair: BuddyPair, kind: str) -> None:
    recipient_ids: dict[Role, UserIds] = {
        Role.WORKER: [pair.worker_id],
        Role.SUPPORTER: [pair.supporter_id],
        Role.STAFF: select(User.id)
        .join(Worker, Worker.assigned_staff_id == User.id)
        .where(Worker.id == pair.worker_id),
    }
    for role, route in ROUTES_BY_KIND[kind].items():
        content = NotificationContent(
            f"{kind}_{role}",
            NotificationCategory.COMMUNITY,
            route=route,
            params={"workerId": pair.worker_id} if role == Role.STAFF else {},
            actor_id=actor.id,
            worker_id=pair.worker_id,
        )
        await notify(transaction, recipient_ids[role], content)
