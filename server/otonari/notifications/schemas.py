from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from otonari.core.pagination import PageQuery
from otonari.core.schemas import UNSET, DateTime, Name, RequestSchema, ResponseSchema, UpdateSchema
from otonari.notifications.models import NotificationCategory


class NotificationListQuery(PageQuery):
    unread: bool = False


class NotificationResponse(ResponseSchema):
    id: UUID
    kind: str
    category: NotificationCategory
    title: str
    body: str
    route: str = Field(description="The screen that shows the record. `params` are its parameters.")
    params: dict[str, Any]
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ResponseSchema):
    unread_count: int = Field(description="Counting stops at 100.")


class ReadAllRequest(RequestSchema):
    until: DateTime = Field(description="`createdAt` of the newest notification that the user has seen.")


class NotificationSettingsResponse(ResponseSchema):
    id: UUID = Field(validation_alias="user_id", description="The user's id.")
    muted_categories: list[NotificationCategory] = Field(default_factory=list)
    email_enabled: bool = True
    reminders_enabled: bool = True


class NotificationSettingsUpdate(UpdateSchema):
    muted_categories: list[NotificationCategory] = Field(default=UNSET, max_length=len(NotificationCategory))
    email_enabled: bool = UNSET
    reminders_enabled: bool = UNSET


class PushTokenCreate(RequestSchema):
    token: Name
