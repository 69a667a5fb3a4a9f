import asyncio
from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, delete, func, select
from starlette.datastructures import UploadFile

from otonari.attachments import file_types, storage
from otonari.attachments.models import Attachment
from otonari.attachments.queries import get_visible_attachment
from otonari.attachments.rules import AttachmentRule, get_attachment_rule
from otonari.attachments.schemas import AttachmentCreate, AttachmentUpdate
from otonari.audit.service import record_audit_event
from otonari.core.errors import ConflictError, ForbiddenError, InvalidValueError, NotFoundError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import Role, User


async def delete_matching_attachments(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the rows now, and their files once the transaction has committed."""
    statement = delete(Attachment).where(*conditions).returning(Attachment.storage_key)
    storage_keys = (await transaction.scalars(statement)).all()
    settings = transaction.runtime.settings
    transaction.register_after_commit(lambda: asyncio.to_thread(storage.delete_files, settings, storage_keys))


async def delete_parent_attachments(
    transaction: Transaction, parent_type: str, parent_ids: Collection[UUID] | Select[UUID]
) -> None:
    """A service calls this before it deletes the parent records."""
    await delete_matching_attachments(
        transaction, Attachment.parent_type == parent_type, Attachment.parent_id.in_(parent_ids)
    )


async def lock_writable_parent(
    transaction: Transaction, user: User, rule: AttachmentRule, parent_id: UUID
) -> Any:
    """The caller has checked that `user` can read the parent, so a miss is a 403."""
    try:
        return await lock_record(transaction, rule.select_writable(user), parent_id)
    except NotFoundError as error:
        raise ForbiddenError("attachments_read_only") from error


async def lock_attachment(
    transaction: Transaction, user: User, attachment_id: UUID
) -> tuple[Attachment, Any]:
    """Return an attachment that `user` may change, and its parent, whose row lock covers it."""
    attachment = await get_visible_attachment(transaction, user, attachment_id)
    if user.role != Role.STAFF and attachment.uploaded_by_id != user.id:
        raise ForbiddenError("attachments_read_only")
    rule = get_attachment_rule(attachment.parent_type)
    parent = await lock_writable_parent(transaction, user, rule, attachment.parent_id)
    # Another request may have changed or deleted the row while this one waited for the lock.
    return await lock_record(transaction, select(Attachment), attachment_id), parent


def check_staff_only_allowed(user: User, rule: AttachmentRule) -> None:
    if user.role != Role.STAFF or not rule.allows_staff_only:
        raise InvalidValueError("bad_request", field="is_staff_only")


async def check_attachment_count(transaction: Transaction, rule: AttachmentRule, parent_id: UUID) -> None:
    result = await transaction.scalars(
        select(func.count()).where(
            Attachment.parent_type == rule.parent_type, Attachment.parent_id == parent_id
        )
    )
    if result.one() >= rule.max_count:
        raise ConflictError("too_many_attachments", field="file", limit=rule.max_count)


async def publish_attachment_change(
    transaction: Transaction, actor: User, attachment: Attachment, parent: Any, action: str
) -> None:
    rule = get_attachment_rule(attachment.parent_type)
    if rule.get_worker_id:
        worker_id = rule.get_worker_id(parent)
        record_audit_event(transaction, actor, action, attachment.id, worker_id, parent_type=rule.parent_type)
    emit_resource_changed(transaction, rule.get_audience(parent), "attachments")
    if rule.handle_change:
        await rule.handle_change(transaction, actor, parent)


async def build_attachment(user: User, body: AttachmentCreate, upload: UploadFile) -> Attachment:
    rule = get_attachment_rule(body.parent_type)
    if body.is_staff_only:
        check_staff_only_allowed(user, rule)
    signature = await upload.read(file_types.SIGNATURE_LENGTH_BYTES)
    content_type = file_types.detect_content_type(signature, rule.kinds)
    kind = file_types.FILE_TYPES[content_type].kind
    file_types.check_file_size(upload.size or 0, kind)
    return Attachment(
        **body.get_values(),
        uploaded_by_id=user.id,
        file_name=file_types.build_file_name(upload.filename or "", content_type, field="file"),
        kind=kind,
        content_type=content_type,
        storage_key=uuid4(),
    )


async def create_attachment(
    transaction: Transaction, user: User, body: AttachmentCreate, upload: UploadFile
) -> Attachment:
    rule = get_attachment_rule(body.parent_type)
    parent = await lock_writable_parent(transaction, user, rule, body.parent_id)
    attachment = await build_attachment(user, body, upload)
    if rule.replaces_previous:
        await delete_parent_attachments(transaction, rule.parent_type, [body.parent_id])
    await check_attachment_count(transaction, rule, body.parent_id)

    settings = transaction.runtime.settings
    try:
        attachment.size_bytes = await storage.write_files(settings, attachment, upload)
        transaction.add(attachment)
        await transaction.flush()
        await publish_attachment_change(transaction, user, attachment, parent, "attachment_added")
    except BaseException:
        storage.delete_files(settings, [attachment.storage_key])
        raise
    return attachment


async def update_attachment(
    transaction: Transaction, user: User, attachment_id: UUID, body: AttachmentUpdate
) -> None:
    attachment, parent = await lock_attachment(transaction, user, attachment_id)
    check_edit_conflict(attachment, body)
    changes = body.get_changes()
    if body.is_staff_only:
        check_staff_only_allowed(user, get_attachment_rule(attachment.parent_type))
    if body.file_name:
        changes["file_name"] = file_types.build_file_name(
            body.file_name, attachment.content_type, field="file_name"
        )
    if apply_changes(attachment, changes):
        await publish_attachment_change(transaction, user, attachment, parent, "attachment_updated")


async def delete_attachment(transaction: Transaction, user: User, attachment_id: UUID) -> None:
    attachment, parent = await lock_attachment(transaction, user, attachment_id)
    await delete_matching_attachments(transaction, Attachment.id == attachment_id)
    await publish_attachment_change(transaction, user, attachment, parent, "attachment_deleted")
