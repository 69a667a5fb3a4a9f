from sqlalchemy import select

from otonari.attachments.models import FileKind
from otonari.attachments.rules import AttachmentRule
from otonari.profile_photos.queries import PARENT_TYPE, select_photo_owners
from otonari.users.models import User

ATTACHMENT_RULES = [
    AttachmentRule(
        parent_type=PARENT_TYPE,
        select_readable=select_photo_owners,
        select_writable=lambda user: select(User).where(User.id == user.id),
        get_audience=lambda user: [user.id],
        kinds=(FileKind.IMAGE,),
        replaces_previous=True,
        is_personal=True,
    )
]
