"""Receives the multipart form of a roster request."""

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from otonari.attachments.transfers import MULTIPART_OVERHEAD_BYTES
from otonari.core.errors import ApiError, InvalidValueError, TooLargeError
from otonari.core.middleware import BYTES_PER_MEGABYTE, set_body_limit
from otonari.rosters.schemas import RosterOptions

MAX_FILE_MEGABYTES = 10
MAX_BODY_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE + MULTIPART_OVERHEAD_BYTES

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
    if int(request.headers.get("content-length", 0)) > MAX_BODY_BYTES:
        raise TooLargeError("roster_too_large", field="file", limit=MAX_FILE_MEGABYTES)
    set_body_limit(request, MAX_BODY_BYTES)
    try:
        async with request.form(max_files=1, max_fields=4) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidValueError("value_required", field="file")
            return await upload.read(), parse_options(str(form.get("options", "{}")))
    except (ClientDisconnect, ValueError) as error:
        raise ApiError("bad_request", field="file") from error
