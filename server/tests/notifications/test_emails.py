from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from otonari.core.clock import get_now
from otonari.notifications.emails import send_notification_emails
from tests.support.chat import create_message, open_direct_thread
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import send_notification


async def run_email_job(runtime, delay=timedelta(minutes=6)):
    with time_machine.travel(get_now() + delay):
        await run_job_to_completion(runtime, send_notification_emails)


async def test_notifications_share_one_email_without_message_text(runtime, mail_gateway, staff, worker):
    await create_message(runtime, worker, await open_direct_thread(worker, staff), "Private")
    await send_notification(runtime, staff)

    await run_email_job(runtime)

    [email] = mail_gateway.list_emails(staff.user["email"])
    assert email.body.startswith("- A regular meeting is due soon\n- Message from Test worker\n")
    assert "Private" not in email.body


async def test_notification_is_emailed_once(runtime, mail_gateway, staff):
    await send_notification(runtime, staff)
    await run_email_job(runtime)

    await run_email_job(runtime)

    assert len(mail_gateway.list_emails(staff.user["email"])) == 1


async def test_recent_notification_is_deferred_to_the_next_run(runtime, mail_gateway, staff):
    await send_notification(runtime, staff)

    await run_email_job(runtime, timedelta(minutes=1))

    assert mail_gateway.list_emails(staff.user["email"]) == []


async def test_connected_user_receives_no_email(runtime, mail_gateway, connect_socket, staff):
    await connect_socket(staff)
    await send_notification(runtime, staff)

    await run_email_job(runtime)

    assert mail_gateway.list_emails(staff.user["email"]) == []


async def test_read_notification_is_not_emailed(runtime, mail_gateway, staff):
    await send_notification(runtime, staff)
    await staff.post_json("/notifications/read", {"until": get_now().isoformat()})

    await run_email_job(runtime)

    assert mail_gateway.list_emails(staff.user["email"]) == []


@pytest.mark.parametrize("settings", [{"emailEnabled": False}, {"mutedCategories": ["meetings"]}])
async def test_settings_suppress_the_email(runtime, mail_gateway, staff, settings):
    await staff.patch_json("/notification-settings", settings)
    await send_notification(runtime, staff)

    await run_email_job(runtime)

    assert mail_gateway.list_emails(staff.user["email"]) == []


async def test_email_is_retried_after_an_smtp_failure(runtime, mail_gateway, staff):
    await send_notification(runtime, staff)
    with patch.object(mail_gateway, "send", side_effect=ConnectionError):
        await run_email_job(runtime)

    await run_email_job(runtime)

    assert len(mail_gateway.list_emails(staff.user["email"])) == 1
