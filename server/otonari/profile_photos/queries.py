from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from otonari.attachments.models import Attachment
from otonari.buddies.queries import select_buddy_id, select_paired_worker_ids
from otonari.users.models import Role, User
from otonari.users.queries import DIRECTORY_ROLES

PARENT_TYPE = "profile_photo"


def build_visibility_condition(viewer: User) -> ColumnElement[bool]:
    match viewer.role:
        case Role.ADMIN:
            return User.role.in_(DIRECTORY_ROLES)
        case Role.STAFF:
            return (User.org_id == viewer.org_id) | ((User.role == Role.SUPPORTER) & User.approved)
        case Role.WORKER:
            is_own_staff = (User.org_id == viewer.org_id) & (User.role == Role.STAFF)
            return is_own_staff | User.id.in_(select_buddy_id(viewer.id))
        case Role.SUPPORTER:
            return User.id.in_(select_paired_worker_ids(viewer.id))


def select_photo_owners(viewer: User) -> Select[User]:
    """The users whose photo `viewer` may see."""
    return select(User).where((User.id == viewer.id) | build_visibility_condition(viewer))


def select_visible_photos(viewer: User, user_ids: list[UUID]) -> Select[Attachment]:
    owner_ids = select_photo_owners(viewer).with_only_columns(User.id).where(User.id.in_(user_ids))
    return select(Attachment).where(
        Attachment.parent_type == PARENT_TYPE, Attachment.parent_id.in_(owner_ids)
    )
