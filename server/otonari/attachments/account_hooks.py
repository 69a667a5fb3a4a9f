from otonari.attachments.models import Attachment
from otonari.attachments.queries import select_visible_attachments
from otonari.attachments.rules import load_attachment_rules
from otonari.attachments.schemas import AttachmentResponse
from otonari.attachments.service import delete_matching_attachments
from otonari.core.runtime import Transaction
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def erase_user_data(transaction: Transaction, user: User) -> None:
    personal_types = [rule.parent_type for rule in load_attachment_rules().values() if rule.is_personal]
    await delete_matching_attachments(
        transaction, Attachment.uploaded_by_id == user.id, Attachment.parent_type.in_(personal_types)
    )


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    statement = select_visible_attachments(user, "document", user.id)
    return {"documents": await export_records(transaction, statement, AttachmentResponse)}
