from dataclasses import dataclass

from otonari.gateways.mail import MailGateway


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
