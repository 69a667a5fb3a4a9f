from dev.database import open_connection
from tests.support.dates import shift_clock
from tests.support.notifications import send_notification
from tests.support.waiting import wait_until

SKIPPED_JOB_MESSAGE = "Skipped job otonari.notifications.emails.send_notification_emails"
IS_EMAILED_SQL = "SELECT NOT is_email_pending FROM notifications WHERE user_id = $1"


async def test_job_that_both_processes_start_runs_once(
    start_cluster, runtime, database_url, staff, mailbox, read_log
):
    with shift_clock(hours=-1):
        await send_notification(runtime, staff)

    async with open_connection(database_url) as connection:
        # The table lock blocks the first process's run until the second process has attempted its own.
        async with connection.transaction():
            await connection.execute("LOCK TABLE notifications")
            start_cluster()
            await wait_until(lambda: SKIPPED_JOB_MESSAGE in read_log())
        await wait_until(lambda: connection.fetchval(IS_EMAILED_SQL, staff.id))

    recipients = [mailbox.messages.get_nowait()["To"] for _ in range(mailbox.messages.qsize())]
    assert recipients.count(staff.user["email"]) == 1
