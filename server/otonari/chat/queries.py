from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, func, select, true
from sqlalchemy.orm import aliased

from otonari.buddies.models import BuddyPair
from otonari.buddies.queries import (
    select_buddy_id,
    select_paired_supporter_ids,
    select_paired_worker_ids,
)
from otonari.chat.models import HAS_UNREAD_MESSAGES, Message, Thread, ThreadKind, ThreadMember
from otonari.notifications.queries import MAX_UNREAD_COUNT
from otonari.users.models import Role, User


def build_thread_condition(user: User) -> ColumnElement[bool]:
    if user.role == Role.WORKER:
        return Thread.worker_id == user.id
    if user.role == Role.STAFF:
        return (Thread.staff_id == user.id) | (
            (Thread.kind == ThreadKind.CASE) & (Thread.org_id == user.org_id)
        )
    if user.role == Role.SUPPORTER and user.approved:
        return (Thread.supporter_id == user.id) & Thread.has_active_pairing
    return false()


def select_visible_threads(user: User) -> Select[Thread]:
    return select(Thread).where(build_thread_condition(user))


def select_memberships(user: User) -> Select[ThreadMember]:
    statement = select(ThreadMember).join(ThreadMember.thread)
    return statement.where(ThreadMember.user_id == user.id, build_thread_condition(user))


def select_unread_message_count(user: User) -> Select[int]:
    unread_count = ThreadMember.last_received_sequence_number - ThreadMember.last_read_sequence_number
    statement = select_memberships(user).with_only_columns(unread_count.label("unread_count"))
    counts = statement.where(HAS_UNREAD_MESSAGES).limit(MAX_UNREAD_COUNT).subquery()
    return select(func.coalesce(func.sum(counts.c.unread_count), 0))


def build_access_reset_condition(user: User) -> ColumnElement[bool]:
    """Whoever signs in with a replacement invite must not read the earlier direct messages."""
    if user.access_reset_at is None:
        return true()
    return (Thread.kind == ThreadKind.CASE) | (Message.created_at >= user.access_reset_at)


def select_visible_messages(user: User) -> Select[Message]:
    statement = select(Message).join(Thread, Thread.id == Message.thread_id)
    return statement.where(build_thread_condition(user), build_access_reset_condition(user))


def build_contact_condition(user: User, contact_role: Role) -> ColumnElement[bool]:
    match user.role, contact_role:
        case (Role.WORKER, Role.STAFF) | (Role.STAFF, Role.WORKER):
            return User.org_id == user.org_id
        case Role.WORKER, Role.SUPPORTER:
            return User.id.in_(select_buddy_id(user.id))
        case Role.STAFF, Role.SUPPORTER:
            return User.id.in_(select_paired_supporter_ids(user.org_id))
        case Role.SUPPORTER, Role.WORKER if user.approved:
            return User.id.in_(select_paired_worker_ids(user.id))
        case Role.SUPPORTER, Role.STAFF if user.approved:
            return User.org_id.in_(select_paired_worker_ids(user.id).with_only_columns(BuddyPair.org_id))
        case _:
            return false()


def select_contacts(user: User, contact_role: Role) -> Select[User]:
    """The users of `contact_role` with whom `user` may start a direct thread."""
    return select(User).where(
        User.role == contact_role, User.is_active, build_contact_condition(user, contact_role)
    )


def select_member_thread_ids(user_id: UUID) -> Select[UUID]:
    return select(ThreadMember.thread_id).where(ThreadMember.user_id == user_id)


def select_peer_ids(user_id: UUID) -> Select[UUID]:
    """The members of the threads of which `user_id` is a member."""
    peers = aliased(ThreadMember)
    return select(peers.user_id).where(peers.thread_id.in_(select_member_thread_ids(user_id)))
