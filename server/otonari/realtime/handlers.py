"""Wraps a socket event handler in authentication, validation, a transaction and error handling."""

import logging
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import to_jsonable_python

from otonari.auth.models import AuthSession
from otonari.auth.sessions import authenticate_token
from otonari.core.error_handlers import build_validation_body
from otonari.core.errors import ApiError
from otonari.core.i18n import request_language
from otonari.core.runtime import Runtime, Transaction, open_transaction

PayloadT = TypeVar("PayloadT", bound=BaseModel)

logger = logging.getLogger(__name__)


def register_event_handler(
    runtime: Runtime,
    event: str,
    payload_schema: type[PayloadT],
    handler: Callable[[Transaction, AuthSession, PayloadT], Awaitable[object]],
) -> None:
    """Handle `event` and acknowledge it with {"data": result} or {"error": ErrorResponse}."""

    async def handle_event(
        socket_id: str, payload: object = None, *extra_arguments: object
    ) -> dict[str, Any]:
        token = (await runtime.socket_server.get_session(socket_id))["token"]
        try:
            async with open_transaction(runtime) as transaction:
                session = await authenticate_token(transaction, token)
                request_language.set(session.user.language)
                result = await handler(transaction, session, payload_schema.model_validate(payload))
            return {"data": to_jsonable_python(result)}
        except ApiError as error:
            body = error.body
        except ValidationError as error:
            body = build_validation_body(error.errors())
        except Exception:
            logger.exception("Handler of socket event %s failed", event)
            body = ApiError("internal_error").body
        return {"error": body.model_dump(mode="json", exclude_none=True)}

    runtime.socket_server.on(event, handle_event)
