from dev.fakes.mail import FakeMailGateway
from otonari.gateways import Gateways


def create_fake_gateways() -> Gateways:
    return Gateways(mail=FakeMailGateway())
