"""Converts every exception to the API's one error format."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from otonari.core.errors import ApiError, ErrorResponse
from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog, translate

UNIQUE_VIOLATION_SQLSTATE = "23505"
# Connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = logging.getLogger(__name__)


def get_sqlstate(error: DBAPIError) -> str:
    return getattr(error.orig, "sqlstate", None) or ""


def translate_validation_error(error: Mapping[str, Any]) -> str:
    is_blank = error["input"] is None or error["type"] == "string_too_short"
    key = "validation.missing" if is_blank else f"validation.{error['type']}"
    if key not in load_catalog(DEFAULT_LANGUAGE):
        key = "validation.invalid"
    return translate(key, **error.get("ctx", {}))


def build_validation_body(errors: Sequence[Mapping[str, Any]]) -> ErrorResponse:
    # A location starts with its source ("body", "query"), which is all that a malformed body has.
    field_errors = {
        ".".join(map(str, error["loc"][1:] or error["loc"])): translate_validation_error(error)
        for error in errors
    }
    return ErrorResponse(
        code="validation_failed", message=translate("errors.validation_failed"), field_errors=field_errors
    )


def build_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_response(422, build_validation_body(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        code = "not_found" if error.status_code == 404 else "bad_request"
        return build_response(error.status_code, ApiError(code).body)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
        if get_sqlstate(error) != UNIQUE_VIOLATION_SQLSTATE:
            raise error
        return build_response(409, ApiError("duplicate_record").body)

    @app.exception_handler(OSError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(asyncpg.InternalClientError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        """A 503 makes the app's outbox retry without limit."""
        logger.error("The database or the attachment directory is unavailable", exc_info=error)
        return build_response(503, ApiError("unavailable").body)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        if error.connection_invalidated or get_sqlstate(error).startswith(TRANSIENT_SQLSTATE_CLASSES):
            return await handle_outage(request, error)
        raise error

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and uvicorn logs it.
        return build_response(500, ApiError("internal_error").body)
