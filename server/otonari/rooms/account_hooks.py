from otonari.core.runtime import Transaction
from otonari.rooms.models import RoomParticipant
from otonari.rooms.presence import remove_participants
from otonari.users.models import User


async def release_user(transaction: Transaction, actor: User, user: User) -> None:
    await remove_participants(transaction, RoomParticipant.user_id == user.id)
