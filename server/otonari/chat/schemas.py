from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from otonari.chat.models import MessageKind, ThreadKind
from otonari.core.pagination import Page, PageQuery
from otonari.core.schemas import (
    CreateSchema,
    DisplayName,
    Name,
    RequestSchema,
    ResponseSchema,
    ShortText,
    StorableText,
)
from otonari.users.models import Role

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4000), StorableText
]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class MessageCreate(CreateSchema):
    """The payload of message:send. It has either `body` or `phrase_key`."""

    thread_id: UUID
    body: MessageText | None = None
    phrase_key: Name | None = None


class MessageResponse(ResponseSchema):
    id: UUID
    thread_id: UUID
    sequence_number: int
    sender_id: UUID
    sender_name: DisplayName
    kind: MessageKind
    body: str | None = None
    phrase_key: str | None = None
    attachment_id: UUID | None = None
    created_at: datetime


class MessageListQuery(PageQuery):
    after: SequenceNumber | None = Field(default=None, description="Lists later messages, oldest first.")
    before: SequenceNumber | None = None


class MessagePage(Page[MessageResponse]):
    history_version: int = Field(description="Messages fetched under another value must be discarded.")


class ReadMarkUpdate(RequestSchema):
    thread_id: UUID
    sequence_number: SequenceNumber


class ThreadCreate(RequestSchema):
    user_id: UUID | None = Field(default=None, description="The other user of a direct thread.")
    case_worker_id: UUID | None = Field(default=None, description="The worker of a case thread.")


class ContactListQuery(PageQuery):
    role: Role
    search: ShortText = ""


class ContactResponse(ResponseSchema):
    id: UUID
    role: Role
    display_name: DisplayName


class ThreadResponse(ResponseSchema):
    id: UUID
    kind: ThreadKind
    peer: ContactResponse | None = Field(description="Null for the worker of a case thread.")
    is_closed: bool
    last_message: MessageResponse | None
    unread_count: int
    last_read_sequence_number: int
    peer_read_sequence_number: int


class ChatUnreadCounts(ResponseSchema):
    message_count: int = Field(description="The sum over at most 100 threads.")
    announcement_count: int
