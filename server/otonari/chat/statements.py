"""The writes of every message. They are cached, because building one costs more than executing it."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert

from otonari.chat.models import Message, Thread, ThreadMember
from otonari.chat.schemas import MessageResponse

# One bound parameter per column of Message.
MESSAGE: dict[str, Any] = {
    column.name: bindparam(f"message_{column.name}", type_=column.type)
    for column in Message.__table__.columns
}


def build_message_parameters(message: MessageResponse) -> dict[str, Any]:
    return {parameter.key: getattr(message, name) for name, parameter in MESSAGE.items()}


@cache
def get_message_insert() -> Select[UUID]:
    """Insert the message and advance its thread's counter. It selects no row if the id is already stored."""
    inserted = (
        insert(Message)
        .values(MESSAGE)
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(Message.thread_id)
        .cte()
    )
    updated = (
        update(Thread)
        .where(Thread.id == inserted.c.thread_id)
        .values(last_sequence_number=MESSAGE["sequence_number"])
        .returning(Thread.id)
        .cte()
    )
    return select(updated.c.id)


@cache
def get_member_upsert() -> Select[UUID]:
    """Move the thread to the top of the lists of its members and of `user_ids`, and select all of them.

    The sender has read the whole thread, and a new member everything before this message.
    """
    sequence_number = MESSAGE["sequence_number"]
    members = (
        select(ThreadMember.user_id)
        .where(ThreadMember.thread_id == MESSAGE["thread_id"])
        .union(select(func.unnest(bindparam("user_ids", type_=ARRAY(Uuid)))))
        .subquery()
    )
    latest_values = {
        "last_message_at": MESSAGE["created_at"],
        "last_received_sequence_number": sequence_number,
    }

    def build_read_mark(user_id: Any, default: Any) -> dict[str, Any]:
        return {
            "last_read_sequence_number": case(
                (user_id == MESSAGE["sender_id"], sequence_number), else_=default
            )
        }

    new_values = {
        "thread_id": MESSAGE["thread_id"],
        "user_id": members.c.user_id,
        **latest_values,
        **build_read_mark(members.c.user_id, sequence_number - 1),
    }
    upserted = (
        insert(ThreadMember)
        .from_select(list(new_values), select(*new_values.values()))
        .on_conflict_do_update(
            index_elements=["thread_id", "user_id"],
            set_=latest_values
            | build_read_mark(ThreadMember.user_id, ThreadMember.last_read_sequence_number),
        )
        .returning(ThreadMember.user_id)
        .cte()
    )
    return select(upserted.c.user_id)
