from otonari.notifications.emails import send_notification_emails
from otonari.notifications.meeting_alerts import send_meeting_alerts
from otonari.notifications.retention import delete_old_notifications
from otonari.scheduler.service import DAILY, EVERY_FIVE_MINUTES, ScheduledJob

JOBS = [
    ScheduledJob(send_meeting_alerts, DAILY),
    ScheduledJob(send_notification_emails, EVERY_FIVE_MINUTES),
    ScheduledJob(delete_old_notifications, DAILY),
]
