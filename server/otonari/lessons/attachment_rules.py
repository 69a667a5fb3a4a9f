from sqlalchemy import Select, false

from otonari.attachments.models import FileKind
from otonari.attachments.rules import AttachmentRule
from otonari.lessons.models import Lesson
from otonari.lessons.queries import select_member_ids, select_visible_lessons
from otonari.users.models import Role, User


def select_writable_lessons(user: User) -> Select[Lesson]:
    """Staff and the teacher add materials."""
    lessons = select_visible_lessons(user)
    return lessons.where(false()) if user.role == Role.WORKER else lessons


ATTACHMENT_RULES = [
    AttachmentRule(
        parent_type="lesson",
        select_readable=select_visible_lessons,
        select_writable=select_writable_lessons,
        get_audience=select_member_ids,
        kinds=tuple(FileKind),
    )
]
