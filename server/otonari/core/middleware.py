from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from otonari.core.errors import TooLargeError
from otonari.core.i18n import parse_accept_language, request_language

BYTES_PER_MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT_BYTES = BYTES_PER_MEGABYTE
BODY_LIMIT_SCOPE_KEY = "otonari.body_limit_bytes"


class LanguageMiddleware:
    """Sets `request_language` from the Accept-Language header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request_language.set(parse_accept_language(Headers(scope=scope).get("accept-language", "")))
        await self.app(scope, receive, send)


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, which a sign-out does not erase."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_uncacheable(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_uncacheable)


def set_body_limit(request: Request, limit_bytes: int) -> None:
    """Replace the default limit. An upload route calls this after authentication, before it reads."""
    request.scope[BODY_LIMIT_SCOPE_KEY] = limit_bytes


class BodyLimitMiddleware:
    """Rejects an oversized body in the API's error format; Starlette's limiter responds in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            limit_bytes = scope.get(BODY_LIMIT_SCOPE_KEY, DEFAULT_BODY_LIMIT_BYTES)
            if received_bytes > limit_bytes:
                raise TooLargeError("body_too_large", limit=limit_bytes // BYTES_PER_MEGABYTE)
            return message

        await self.app(scope, receive_within_limit, send)
