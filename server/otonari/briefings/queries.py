from sqlalchemy import Select, select

from otonari.attachments.models import Attachment
from otonari.briefings.models import Briefing
from otonari.cases.queries import select_case_records
from otonari.users.models import User

ATTACHMENT_PARENT_TYPE = "briefing"


def select_visible_briefings(user: User) -> Select[Briefing]:
    return select_case_records(Briefing, user)


def select_unsigned_briefings(user: User) -> Select[Briefing]:
    return select_visible_briefings(user).where(Briefing.signed_on.is_(None))


def select_signed_sheets(briefing: Briefing) -> Select[Attachment]:
    return select(Attachment).where(
        Attachment.parent_id == briefing.id, Attachment.parent_type == ATTACHMENT_PARENT_TYPE
    )
