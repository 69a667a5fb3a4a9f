from uuid import UUID

from sqlalchemy import literal, update
from sqlalchemy.dialects.postgresql import insert

from otonari.announcements import queries
from otonari.announcements.models import Announcement, AnnouncementRecipient
from otonari.announcements.schemas import AnnouncementCreate
from otonari.audit.service import record_audit_event
from otonari.cases.events import emit_case_changed
from otonari.core.clock import get_now
from otonari.core.errors import InvalidValueError
from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog
from otonari.core.lookup import get_record
from otonari.core.runtime import Transaction
from otonari.notifications.models import Notification, NotificationCategory
from otonari.notifications.service import NotificationContent, mark_notifications_read, notify
from otonari.notifications.text import TextKey, truncate_preview
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import select_active_staff_ids
from otonari.workers.models import Worker

NOTIFICATION_KIND = "announcement_received"


def build_preview(body: AnnouncementCreate) -> str | TextKey:
    """Return the notification's text. Raise 422 if `body` has neither a known template nor free text."""
    if body.template_key:
        locale_key = f"announcementTemplates.{body.template_key}"
        if locale_key not in load_catalog(DEFAULT_LANGUAGE):
            raise InvalidValueError("bad_request", field="template_key")
        return TextKey(locale_key)
    if not body.body:
        raise InvalidValueError("value_required", field="body")
    return truncate_preview(body.body)


async def create_announcement(
    transaction: Transaction, staff: User, body: AnnouncementCreate
) -> Announcement:
    content = NotificationContent(
        NOTIFICATION_KIND,
        NotificationCategory.ANNOUNCEMENTS,
        route="Announcement",
        params={"announcementId": body.id},
        values={"preview": build_preview(body)},
        actor_id=staff.id,
        deduplication_key=str(body.id),
    )
    announcement = Announcement(
        **body.get_values("audience", "worker_ids"), org_id=staff.org_id, sender_id=staff.id
    )
    transaction.add(announcement)
    await transaction.flush()
    rows = queries.select_addressed_workers(staff, body).with_only_columns(Worker.id, literal(body.id))
    worker_ids = await transaction.scalars(
        insert(AnnouncementRecipient)
        .from_select(["worker_id", "announcement_id"], rows)
        .returning(AnnouncementRecipient.worker_id)
    )
    announcement.recipient_count = len(worker_ids.all())
    if announcement.recipient_count == 0:
        raise InvalidValueError("announcement_without_recipients", field="audience")

    record_audit_event(transaction, staff, "announcement_sent", body.id)
    recipient_ids = queries.select_recipient_ids(body.id)
    staff_ids = select_active_staff_ids(staff.org_id)
    emit_resource_changed(transaction, recipient_ids.union(staff_ids), "announcements", "threads")
    await notify(transaction, recipient_ids, content)
    return announcement


async def mark_announcement_read(transaction: Transaction, worker: User, announcement_id: UUID) -> None:
    announcement = await get_record(
        transaction, queries.select_visible_announcements(worker), announcement_id
    )
    changed_id = await transaction.scalar(
        update(AnnouncementRecipient)
        .where(
            AnnouncementRecipient.announcement_id == announcement_id,
            AnnouncementRecipient.worker_id == worker.id,
            AnnouncementRecipient.read_at.is_(None),
        )
        .values(read_at=get_now())
        .returning(AnnouncementRecipient.worker_id)
    )
    if changed_id is None:
        return
    announcement.read_count = Announcement.read_count + 1
    emit_case_changed(transaction, announcement.org_id, worker.id, "announcements")
    await mark_notifications_read(
        transaction,
        worker,
        Notification.kind == NOTIFICATION_KIND,
        Notification.deduplication_key == str(announcement_id),
    )
