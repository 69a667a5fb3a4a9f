from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from otonari.auth.dependencies import CurrentSession, CurrentUser
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.gateways.push import DeviceToken
from otonari.notifications import queries, service
from otonari.notifications.models import Notification, NotificationSettings
from otonari.notifications.schemas import (
    NotificationListQuery,
    NotificationResponse,
    NotificationSettingsResponse,
    NotificationSettingsUpdate,
    PushTokenCreate,
    ReadAllRequest,
    UnreadCountResponse,
)
from otonari.notifications.text import render_notification

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[NotificationListQuery, Query()], user: CurrentUser, transaction: RequestTransaction
) -> Page[NotificationResponse]:
    statement = queries.select_visible_notifications(user)
    if query.unread:
        statement = statement.where(Notification.read_at.is_(None))
    sort_columns = [Notification.created_at, Notification.id]
    return await fetch_page(
        transaction,
        statement,
        query,
        NotificationResponse,
        sort_columns,
        descending=True,
        build_item=partial(render_notification, language=user.language),
    )


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    user: CurrentUser, transaction: RequestTransaction
) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=await transaction.scalar(queries.select_unread_count(user)))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(
    body: ReadAllRequest, user: CurrentUser, transaction: RequestTransaction
) -> None:
    await service.mark_notifications_read(transaction, user, Notification.created_at <= body.until)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(
    notification_id: UUID, user: CurrentUser, transaction: RequestTransaction
) -> NotificationResponse:
    await service.mark_notifications_read(transaction, user, Notification.id == notification_id)
    notification = await get_record(transaction, queries.select_visible_notifications(user), notification_id)
    return render_notification(notification, user.language)


@router.get("/notification-settings")
async def get_notification_settings(
    user: CurrentUser, transaction: RequestTransaction
) -> NotificationSettingsResponse:
    return NotificationSettingsResponse.model_validate(
        await transaction.get(NotificationSettings, user.id) or {"user_id": user.id}
    )


@router.patch("/notification-settings")
async def update_notification_settings(
    body: NotificationSettingsUpdate, user: CurrentUser, transaction: RequestTransaction
) -> NotificationSettingsResponse:
    await service.update_settings(transaction, user, body)
    return await get_notification_settings(user, transaction)


@router.post("/push-tokens", status_code=204)
async def register_push_token(
    body: PushTokenCreate, session: CurrentSession, transaction: RequestTransaction
) -> None:
    token = DeviceToken(body.token, session.id)
    transaction.register_after_commit(partial(transaction.runtime.gateways.push.register, token))
