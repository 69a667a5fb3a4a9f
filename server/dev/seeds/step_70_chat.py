from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.seeding import get_user_by_name
from otonari.announcements.schemas import AnnouncementAudience, AnnouncementCreate
from otonari.announcements.service import create_announcement, mark_announcement_read
from otonari.chat.models import Message, ThreadMember
from otonari.chat.schemas import MessageCreate
from otonari.chat.service import send_message
from otonari.chat.threads import ensure_thread
from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.notifications.models import Notification
from otonari.notifications.service import mark_notifications_read

LAN, SATO, TANAKA = "Nguyễn Thị Lan", "Emi Sato", "Kazuko Tanaka"

# Each thread's users (one for a case thread), and its messages as (sender, hours ago, content).
MESSAGES_BY_USER_NAMES: dict[tuple[str, ...], list[tuple[str, float, dict[str, str]]]] = {
    (LAN,): [
        (SATO, 98, {"body": "Welcome to Matsuyama, Lan! Write to us here at any time, in any language."}),
        (LAN, 97.5, {"phrase_key": "greetings.thank_you"}),
        (LAN, 27, {"body": "What do I need for the city hall?"}),
        (SATO, 26.8, {"phrase_key": "plans.bring_residence_card"}),
        (SATO, 26.7, {"body": "And your passport. I will pick you up at the dormitory at 9:30."}),
        (LAN, 26.5, {"phrase_key": "replies.understood"}),
    ],
    (LAN, TANAKA): [
        (TANAKA, 51, {"phrase_key": "greetings.nice_to_meet_you"}),
        (LAN, 50.6, {"body": "はじめまして。ランです。"}),
        (TANAKA, 2, {"phrase_key": "help.any_trouble"}),
        (LAN, 1.8, {"phrase_key": "help.cannot_read_letter"}),
        (TANAKA, 0.5, {"body": "もってきてね。いっしょに よみましょう。"}),
        (TANAKA, 0.4, {"phrase_key": "plans.see_you_at_station"}),
    ],
    (SATO, TANAKA): [
        (TANAKA, 49, {"body": "I showed Lan the supermarket and the tram stop. She is settling in well."}),
        (SATO, 48, {"phrase_key": "greetings.thank_you"}),
    ],
    ("Sukardi",): [
        (SATO, 22, {"body": "Your regular meeting is due. Could we meet after your shift this week?"}),
        ("Sukardi", 3, {"body": "Yes. I finish at 15:00 every day this week."}),
    ],
    ("Maria Santos", SATO): [("Maria Santos", 1, {"phrase_key": "help.can_we_talk"})],
}

ANNOUNCEMENT_READER_NAMES = ["Sukardi", "Maria Santos", "Siti Rahayu", "Trần Văn Minh"]


async def seed_message(
    transaction: Transaction, thread_id: UUID, sender_name: str, hours_ago: float, content: dict[str, str]
) -> None:
    sender = await get_user_by_name(transaction, sender_name)
    is_thread_notification = Notification.deduplication_key == str(thread_id)
    await mark_notifications_read(transaction, sender, is_thread_notification)
    message = await send_message(transaction, sender, MessageCreate(thread_id=thread_id, **content))
    sent_at = get_now() - timedelta(hours=hours_ago)
    for statement in (
        update(Message).where(Message.id == message.id).values(created_at=sent_at),
        update(ThreadMember).where(ThreadMember.thread_id == thread_id).values(last_message_at=sent_at),
        update(Notification)
        .where(is_thread_notification, Notification.actor_id == sender.id)
        .values(created_at=sent_at),
    ):
        await transaction.execute(statement)


async def seed_announcement(transaction: Transaction) -> None:
    body = AnnouncementCreate(
        audience=AnnouncementAudience.ASSIGNED,
        template_key="heavy_rain",
        body="The shuttle bus will leave the dormitory at 7:15 tomorrow. Please do not cycle.",
    )
    announcement = await create_announcement(transaction, await get_user_by_name(transaction, SATO), body)
    for name in ANNOUNCEMENT_READER_NAMES:
        await mark_announcement_read(transaction, await get_user_by_name(transaction, name), announcement.id)


async def seed_records(transaction: Transaction) -> None:
    for names, messages in MESSAGES_BY_USER_NAMES.items():
        users = [await get_user_by_name(transaction, name) for name in names]
        thread_id = await ensure_thread(transaction, *users)
        for message in messages:
            await seed_message(transaction, thread_id, *message)
    await seed_announcement(transaction)
