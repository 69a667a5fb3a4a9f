"""Multipart upload parsing and file responses."""

from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import Request
from fastapi.responses import FileResponse
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from otonari.attachments.file_types import check_file_size, get_size_limit_bytes
from otonari.attachments.models import FileKind
from otonari.core.errors import ApiError, InvalidValueError, NotFoundError
from otonari.core.middleware import set_body_limit

MULTIPART_OVERHEAD_BYTES = 16 * 1024

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "fileName": {"type": "string", "description": "Replaces the name of the `file` part."},
    },
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}
}

DOWNLOAD_HEADERS = {
    "Content-Security-Policy": "sandbox",
    "X-Content-Type-Options": "nosniff",
}


@asynccontextmanager
async def receive_file_form(request: Request, limit_bytes: int) -> AsyncIterator[tuple[UploadFile, FormData]]:
    """Stream the `file` part to a temporary file, which is deleted on exit. Yield it and the whole form."""
    set_body_limit(request, limit_bytes + MULTIPART_OVERHEAD_BYTES)
    try:
        form = await request.form(max_files=1, max_fields=4)
    except (ClientDisconnect, ValueError) as error:
        raise ApiError("bad_request", field="file") from error
    try:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidValueError("value_required", field="file")
        yield upload, form
    finally:
        await form.close()


def get_declared_file_size(request: Request) -> int:
    """A lower bound, in bytes, that is known before the body is read."""
    return int(request.headers.get("content-length", 0)) - MULTIPART_OVERHEAD_BYTES


@asynccontextmanager
async def receive_upload(request: Request, kinds: Collection[FileKind]) -> AsyncIterator[UploadFile]:
    check_file_size(get_declared_file_size(request), *kinds)
    async with receive_file_form(request, get_size_limit_bytes(*kinds)) as (upload, form):
        # React Native percent-encodes the name of a file part.
        upload.filename = str(form.get("fileName") or upload.filename)
        yield upload


def build_file_response(path: Path, content_type: str, file_name: str | None = None) -> FileResponse:
    """The response streams the file and honours the Range header."""
    if not path.is_file():
        raise NotFoundError("not_found")
    return FileResponse(path, media_type=content_type, filename=file_name, headers=DOWNLOAD_HEADERS)
