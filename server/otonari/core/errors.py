"""Rejections. Each `code` has a message under "errors" in the locale files."""

from typing import Any

from fastapi import HTTPException
from pydantic.alias_generators import to_camel

from otonari.core.i18n import translate
from otonari.core.schemas import ResponseSchema


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    current_values: dict[str, Any] | None = None


class ApiError(HTTPException):
    status_code = 400

    def __init__(self, code: str, *, field: str | None = None, **message_values: object) -> None:
        """`field` is the snake_case name of the request field that caused the rejection."""
        super().__init__(self.status_code, code)
        message = translate(f"errors.{code}", **message_values)
        field_errors = {to_camel(field): message} if field else None
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidValueError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
