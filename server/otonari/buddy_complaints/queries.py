from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from otonari.buddy_complaints.models import BuddyComplaint


def build_suspension_condition(supporter_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return exists().where(BuddyComplaint.supporter_id == supporter_id, BuddyComplaint.reviewed_at.is_(None))
