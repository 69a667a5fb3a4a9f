from uuid import UUID

from sqlalchemy import Select, select

from otonari.attachments.models import Attachment
from otonari.attachments.rules import get_attachment_rule
from otonari.core.lookup import get_record
from otonari.core.runtime import Transaction
from otonari.users.models import Role, User


def select_visible_attachments(user: User, parent_type: str, parent_id: UUID) -> Select[Attachment]:
    parents = get_attachment_rule(parent_type).select_readable(user)
    parent_model = parents.column_descriptions[0]["entity"]
    statement = select(Attachment).where(
        Attachment.parent_type == parent_type,
        Attachment.parent_id == parent_id,
        parents.with_only_columns(parent_model.id).where(parent_model.id == parent_id).exists(),
    )
    return statement if user.role == Role.STAFF else statement.where(~Attachment.is_staff_only)


async def get_visible_attachment(transaction: Transaction, user: User, attachment_id: UUID) -> Attachment:
    # The row names its parent type, and so the rule that decides whether `user` may see it.
    attachment = await get_record(transaction, select(Attachment), attachment_id)
    statement = select_visible_attachments(user, attachment.parent_type, attachment.parent_id)
    return await get_record(transaction, statement, attachment_id)
