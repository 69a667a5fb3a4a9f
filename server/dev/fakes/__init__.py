from dev.fakes.mail import FakeMailGateway
from dev.fakes.push import FakePushGateway
from dev.fakes.room import FakeRoomGateway
from otonari.gateways import Gateways


def create_fake_gateways() -> Gateways:
    return Gateways(mail=FakeMailGateway(), push=FakePushGateway(), room=FakeRoomGateway())
