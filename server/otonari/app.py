from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from otonari.core.discovery import import_modules
from otonari.core.error_handlers import register_error_handlers
from otonari.core.errors import ErrorResponse
from otonari.core.logs import RequestLogMiddleware
from otonari.core.middleware import BodyLimitMiddleware, LanguageMiddleware, NoStoreMiddleware
from otonari.core.runtime import Runtime
from otonari.gateways import Gateways
from otonari.scheduler.service import start_scheduler
from otonari.settings import Settings

ERROR_DESCRIPTIONS: dict[int | str, str] = {422: "Invalid value", "4XX": "Rejection", "5XX": "Server error"}


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    """Build the application from the router.py, sockets.py and jobs.py of every domain package."""
    runtime = Runtime(settings, gateways)
    gateways.push.attach(runtime)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        scheduler = start_scheduler(runtime)
        yield
        scheduler.shutdown()
        await runtime.close()

    app = FastAPI(
        title="Otonari",
        version="0.1.0",
        lifespan=manage_lifespan,
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            status: {"model": ErrorResponse, "description": description}
            for status, description in ERROR_DESCRIPTIONS.items()
        },
    )
    app.state.runtime = runtime
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(LanguageMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for module in import_modules("otonari/*/router.py"):
        app.include_router(module.router)
    for module in import_modules("otonari/*/sockets.py"):
        module.register_socket_handlers(runtime)
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server))
    return app
