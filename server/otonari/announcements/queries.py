from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import with_expression

from otonari.announcements.models import Announcement, AnnouncementRecipient
from otonari.announcements.schemas import AnnouncementAudience, AnnouncementCreate
from otonari.users.models import Role, User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers


def select_visible_announcements(user: User) -> Select[Announcement]:
    if user.role == Role.STAFF:
        return select(Announcement).where(Announcement.org_id == user.org_id)
    return (
        select(Announcement)
        .join(AnnouncementRecipient)
        .where(AnnouncementRecipient.worker_id == user.id)
        .options(with_expression(Announcement.read_at, AnnouncementRecipient.read_at))
    )


def select_unread_announcement_count(user: User) -> Select[int]:
    return select(func.count()).where(
        AnnouncementRecipient.worker_id == user.id, AnnouncementRecipient.read_at.is_(None)
    )


def select_addressed_workers(staff: User, body: AnnouncementCreate) -> Select[Worker]:
    statement = select_visible_workers(staff).join(Worker.user).where(User.is_active)
    if body.audience == AnnouncementAudience.SELECTED:
        return statement.where(Worker.id.in_(body.worker_ids))
    if body.audience == AnnouncementAudience.ASSIGNED:
        statement = statement.where(Worker.assigned_staff_id == staff.id)
    return statement.where(Worker.employment_status != EmploymentStatus.DEPARTED)


def select_recipient_ids(announcement_id: UUID) -> Select[UUID]:
    return select(AnnouncementRecipient.worker_id).where(
        AnnouncementRecipient.announcement_id == announcement_id
    )


def select_recipients(announcement: Announcement, *, has_read: bool) -> Select[User]:
    read_at = AnnouncementRecipient.read_at
    worker_ids = select_recipient_ids(announcement.id).where(
        read_at.is_not(None) if has_read else read_at.is_(None)
    )
    # The organisation and role let the name index supply the order.
    return select(User).where(
        User.org_id == announcement.org_id, User.role == Role.WORKER, User.id.in_(worker_ids)
    )
