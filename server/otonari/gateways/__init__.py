from dataclasses import dataclass

from otonari.gateways.mail import MailGateway
from otonari.gateways.push import PushGateway
from otonari.gateways.room import RoomGateway


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    push: PushGateway
    room: RoomGateway
