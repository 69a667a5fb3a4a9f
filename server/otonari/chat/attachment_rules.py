from sqlalchemy import Select

from otonari.attachments.models import FileKind
from otonari.attachments.rules import AttachmentRule
from otonari.chat.models import Message, MessageKind
from otonari.chat.queries import select_visible_messages
from otonari.chat.service import MESSAGE_PARENT_TYPE
from otonari.users.models import User


def select_messages_awaiting_photo(user: User) -> Select[Message]:
    """Matches only inside the transaction of send_photo, so a sent photo cannot be replaced."""
    return select_visible_messages(user).where(
        Message.kind == MessageKind.PHOTO, Message.attachment_id.is_(None)
    )


ATTACHMENT_RULES = [
    AttachmentRule(
        parent_type=MESSAGE_PARENT_TYPE,
        select_readable=select_visible_messages,
        select_writable=select_messages_awaiting_photo,
        # message:new announces the photo.
        get_audience=lambda message: [],
        kinds=(FileKind.IMAGE,),
    )
]
