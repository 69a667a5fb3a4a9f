from datetime import UTC, date, datetime
from typing import get_args
from uuid import UUID

import pytest

from otonari.core.i18n import Language
from otonari.notifications.text import TextKey
from tests.support.clients import get_invalid_fields
from tests.support.notifications import get_unread_count, send_notification


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (date(2027, 3, 1), "Mon 1 Mar"),
        (datetime(2027, 2, 28, 16, 30, tzinfo=UTC), "Mon 1 Mar 01:30"),
        (TextKey("deletedUser"), "Deleted user"),
        ("{{workerName}}", "{{workerName}}"),
        (3, "3"),
    ],
)
async def test_placeholder_is_rendered_by_its_type(runtime, staff, value, expected_text):
    await send_notification(runtime, staff, value)

    [notification] = await staff.get_items("/notifications")

    assert notification["body"] == f"Meet Test staff by {expected_text}."


@pytest.mark.parametrize("language", get_args(Language))
async def test_time_is_formatted_in_every_language(runtime, factory, language):
    user = await factory.create_user("admin", language=language)
    await send_notification(runtime, user, datetime(2027, 3, 1, 1, 0, tzinfo=UTC))

    [notification] = await user.get_items("/notifications")

    assert "10:00" in notification["body"]


async def test_inbox_follows_a_language_change(runtime, staff):
    await send_notification(runtime, staff)

    await staff.patch_json("/me", {"language": "ja"})

    [notification] = await staff.get_items("/notifications")
    assert notification["title"] == "定期面談の期限が近づいています"


async def test_actor_is_not_notified(runtime, staff):
    await send_notification(runtime, staff, actor_id=UUID(staff.id))

    assert await staff.get_items("/notifications") == []


async def test_replacement_makes_a_read_notification_unread(runtime, staff):
    await send_notification(runtime, staff, deduplication_key="key", replaces_duplicate=True)
    [notification] = await staff.get_items("/notifications")
    await staff.post_json(f"/notifications/{notification['id']}/read")

    await send_notification(runtime, staff, "Friday", deduplication_key="key", replaces_duplicate=True)

    [notification] = await staff.get_items("/notifications")
    assert (notification["body"], notification["readAt"]) == ("Meet Test staff by Friday.", None)


async def test_unread_list_omits_a_read_notification(runtime, staff):
    await send_notification(runtime, staff)
    [notification] = await staff.get_items("/notifications", unread=True)

    await staff.post_json(f"/notifications/{notification['id']}/read")

    assert await staff.get_items("/notifications", unread=True) == []


async def test_mark_all_read_skips_a_later_notification(runtime, staff):
    await send_notification(runtime, staff)
    [notification] = await staff.get_items("/notifications")
    await send_notification(runtime, staff)

    await staff.post_json("/notifications/read", {"until": notification["createdAt"]})

    assert await get_unread_count(staff) == 1


async def test_settings_update_keeps_the_other_fields(staff):
    await staff.patch_json("/notification-settings", {"emailEnabled": False})

    settings = await staff.patch_json("/notification-settings", {"mutedCategories": ["tasks"]})

    assert settings == {
        "id": staff.id,
        "mutedCategories": ["tasks"],
        "emailEnabled": False,
        "remindersEnabled": True,
    }


async def test_settings_default_to_everything_enabled(staff):
    settings = await staff.get_json("/notification-settings")

    assert settings == {"id": staff.id, "mutedCategories": [], "emailEnabled": True, "remindersEnabled": True}


async def test_settings_update_rejects_an_unknown_category(staff):
    response = await staff.patch("/notification-settings", {"mutedCategories": ["unknown"]})

    assert get_invalid_fields(response) == ["mutedCategories.0"]
