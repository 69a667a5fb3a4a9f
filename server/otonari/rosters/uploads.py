"""Receives the multipart form of a roster request."""

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from otonari.attachments.transfers import get_declared_file_size, receive_file_form
from otonari.core.errors import TooLargeError
from otonari.core.middleware import BYTES_PER_MEGABYTE
from otonari.rosters.schemas import RosterOptions

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE

ROSTER_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "options": {
            "type": "string",
            "description": "JSON with any of sheetIndex, columnFields, dateOrder, confirmedRowNumbers "
            "and completeArrivalDuties.",
        },
    },
}
ROSTER_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": ROSTER_FORM_SCHEMA}}}
}


def parse_options(text: str) -> RosterOptions:
    try:
        return RosterOptions.model_validate_json(text)
    except ValidationError as error:
        details = [{**detail, "loc": ("body", "options", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


async def receive_roster(request: Request) -> tuple[bytes, RosterOptions]:
    if get_declared_file_size(request) > MAX_FILE_BYTES:
        raise TooLargeError("roster_too_large", field="file", limit=MAX_FILE_MEGABYTES)
    async with receive_file_form(request, MAX_FILE_BYTES) as (upload, form):
        return await upload.read(), parse_options(str(form.get("options", "{}")))
