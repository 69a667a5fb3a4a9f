from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fakes import create_fake_gateways
from dev.settings import build_dev_settings, get_database_url
from otonari.app import create_app
from otonari.core.discovery import import_modules
from otonari.core.garbage_collection import configure_garbage_collection
from otonari.gateways.room import SelfHostedRoomGateway
from otonari.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    """The application with fake gateways and the /dev routes."""
    gateways = create_fake_gateways()
    if settings.turn_urls:
        gateways = replace(gateways, room=SelfHostedRoomGateway(settings))
    app = create_app(settings, gateways)
    for module in import_modules("dev/routes/[a-z]*.py"):
        app.include_router(module.router, prefix="/dev", include_in_schema=False)
    return app


def create_preview_server() -> ASGIApp:
    """The dev application, reachable from the browser preview's origin."""
    app = create_dev_app(build_dev_settings(get_database_url()))
    configure_garbage_collection()
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
