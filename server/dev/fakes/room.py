from otonari.gateways.room import JoinLink, RoomGrant


class FakeRoomGateway:
    def create_join_link(self, grant: RoomGrant) -> JoinLink:
        return JoinLink(
            token=grant.token, expires_at=grant.expires_at, stream_url="/dev/test-stream.mp4", ice_servers=[]
        )
