from otonari.notifications.meeting_alerts import send_meeting_alerts
from tests.support.access import ALL_ROLES, AccessRule
from tests.support.dates import format_relative_date
from tests.support.jobs import run_job_to_completion
from tests.support.notifications import list_notifications
from tests.support.records import create_worker_record


async def build_read_request(scenario):
    await create_worker_record(scenario.staff, arrivalDate=format_relative_date(-100))
    await run_job_to_completion(scenario.factory.runtime, send_meeting_alerts)
    [notification] = await list_notifications(scenario.staff, "meeting_overdue")
    return {"path": f"/notifications/{notification['id']}/read"}


ACCESS_RULES = [
    AccessRule("GET /notifications", ALL_ROLES, None),
    AccessRule("GET /notifications/unread-count", ALL_ROLES, None),
    AccessRule("POST /notifications/read", ALL_ROLES, None),
    AccessRule("POST /notifications/{notification_id}/read", ALL_ROLES, build_read_request),
    AccessRule("GET /notification-settings", ALL_ROLES, None),
    AccessRule("PATCH /notification-settings", ALL_ROLES, None),
    AccessRule("POST /push-tokens", ALL_ROLES, None),
]
