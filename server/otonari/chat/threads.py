from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from otonari.chat import queries
from otonari.chat.models import Thread, ThreadKind
from otonari.chat.schemas import ThreadCreate
from otonari.core.errors import InvalidValueError
from otonari.core.lookup import get_record
from otonari.core.runtime import Transaction
from otonari.users.models import User
from otonari.workers.queries import select_visible_workers

THREAD_ID_NAMESPACE = UUID("7c1f6f0e-5b0a-4f43-9d55-3e8a2c6b41d7")


async def ensure_thread(transaction: Transaction, *users: User) -> UUID:
    """Return the id of the direct thread of two users, or of the case thread of one worker."""
    # The id derives from the users, so the primary key prevents a second thread between them.
    thread_id = uuid5(THREAD_ID_NAMESPACE, ":".join(sorted(str(user.id) for user in users)))
    await transaction.execute(
        insert(Thread)
        .values(
            id=thread_id,
            kind=ThreadKind.CASE if len(users) == 1 else ThreadKind.DIRECT,
            org_id=next(user.org_id for user in users if user.org_id),
            **{f"{user.role}_id": user.id for user in users},
        )
        .on_conflict_do_nothing()
    )
    return thread_id


async def open_thread(transaction: Transaction, user: User, body: ThreadCreate) -> UUID:
    if body.case_worker_id and not body.user_id:
        worker = await get_record(transaction, select_visible_workers(user), body.case_worker_id)
        return await ensure_thread(transaction, worker.user)
    if body.user_id and not body.case_worker_id:
        contact_role = (await get_record(transaction, select(User), body.user_id)).role
        contact = await get_record(transaction, queries.select_contacts(user, contact_role), body.user_id)
        return await ensure_thread(transaction, user, contact)
    raise InvalidValueError("bad_request", field="user_id")
