from uuid import UUID

from otonari.core.clock import get_now
from otonari.gateways.room import JOIN_LINK_LIFETIME, JoinLink


class FakeRoomGateway:
    def create_join_link(self, room_id: UUID, user_id: UUID) -> JoinLink:
        return JoinLink(ice_servers=[], expires_at=get_now() + JOIN_LINK_LIFETIME)
