from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from otonari.chat import queries
from otonari.chat.models import Message, Thread, ThreadKind
from otonari.chat.schemas import ContactResponse, ThreadCreate, ThreadResponse
from otonari.core.errors import InvalidValueError
from otonari.core.lookup import get_record
from otonari.core.runtime import Transaction
from otonari.users.models import Role, User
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


def find_peer(thread: Thread, user: User) -> ContactResponse | None:
    for role, user_id, name in (
        (Role.WORKER, thread.worker_id, thread.worker_name),
        (Role.STAFF, thread.staff_id, thread.staff_name),
        (Role.SUPPORTER, thread.supporter_id, thread.supporter_name),
    ):
        if user_id and user_id != user.id:
            return ContactResponse(id=user_id, role=role, display_name=name)
    return None


def get_visible_last_message(thread: Thread, user: User) -> Message | None:
    message = thread.last_message
    precedes_reset = message and user.access_reset_at and message.created_at < user.access_reset_at
    return None if precedes_reset and thread.kind == ThreadKind.DIRECT else message


def build_thread_response(thread: Thread, user: User) -> ThreadResponse:
    """Describe `thread`, loaded with queries.get_thread_loaders, as `user` sees it."""
    peer = find_peer(thread, user)
    read_marks = {UUID(user_id): read_mark for user_id, read_mark in (thread.read_marks or {}).items()}
    own_read_mark = read_marks.pop(user.id, thread.last_sequence_number)
    return ThreadResponse(
        id=thread.id,
        kind=thread.kind,
        peer=peer,
        is_closed=thread.is_closed,
        last_message=get_visible_last_message(thread, user),
        unread_count=thread.last_sequence_number - own_read_mark,
        last_read_sequence_number=own_read_mark,
        peer_read_sequence_number=read_marks.get(peer.id, 0) if peer else max(read_marks.values(), default=0),
    )


async def describe_thread(transaction: Transaction, user: User, thread_id: UUID) -> ThreadResponse:
    statement = queries.select_visible_threads(user).options(*queries.get_thread_loaders())
    return build_thread_response(await get_record(transaction, statement, thread_id), user)
