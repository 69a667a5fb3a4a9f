"""Production entry point: uvicorn otonari.main:app"""

from pydantic import ValidationError

from otonari.app import create_app
from otonari.core.garbage_collection import configure_garbage_collection
from otonari.core.logs import configure_logging
from otonari.gateways import Gateways
from otonari.gateways.mail import SmtpMailGateway
from otonari.gateways.room import SelfHostedRoomGateway
from otonari.gateways.socket_push import SocketPushGateway
from otonari.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings (see .env.example):\n" + "\n".join(problems)) from error


configure_logging()
settings = load_settings()
gateways = Gateways(
    mail=SmtpMailGateway(settings), push=SocketPushGateway(), room=SelfHostedRoomGateway(settings)
)
app = create_app(settings, gateways)
configure_garbage_collection()
