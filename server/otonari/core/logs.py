"""JSON logs that carry a request id and hold no token, code or personal data."""

import logging
import sys
from time import perf_counter
from traceback import extract_tb
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger(__name__)


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """The type and stack of an exception and its causes. A message is omitted because it can quote input."""
    descriptions: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error:
        frames = [
            f"{frame.filename}:{frame.lineno} {frame.name}" for frame in extract_tb(error.__traceback__)
        ]
        code = getattr(error, "sqlstate", None) or getattr(error, "errno", None)
        descriptions.append({"type": type(error).__name__, "code": code, "frames": frames})
        error = error.__cause__
    return descriptions


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(),
            foreign_pre_chain=[
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.contextvars.merge_contextvars,
                structlog.stdlib.ExtraAdder(["method", "route", "status", "duration_ms"]),
                structlog.processors.ExceptionRenderer(describe_exception),
            ],
        )
    )
    # Libraries log URLs and client addresses below WARNING.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("otonari").setLevel(logging.INFO)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Logs each request by its route template, because a URL's query can hold a name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            if scope["type"] == "http":
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "path", None),
                    "status": status,
                    "duration_ms": round((perf_counter() - start_time) * 1000, 1),
                }
                logger.info("request", extra=fields)
