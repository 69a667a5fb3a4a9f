"""Uploads while every file write fails part-way, as it does on a full disk."""

import resource
from contextlib import contextmanager
from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.support.attachments import JPEG_BYTES, PDF_BYTES, build_upload_request, list_stored_files
from tests.support.chat import build_photo_request, open_case_thread
from tests.support.clients import get_rejection, parse_success
from tests.support.records import create_task

WRITABLE_BYTES = 1024
CONTENTS = {
    "photo": JPEG_BYTES,
    "document": PDF_BYTES,
    # Above 1 MB, the request body goes to a temporary file first.
    "spooled_document": PDF_BYTES + bytes(2 * 1024 * 1024),
}


@contextmanager
def simulate_full_disk():
    original_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    # An import under the limit would store a truncated .pyc file.
    with patch("sys.dont_write_bytecode", True):
        resource.setrlimit(resource.RLIMIT_FSIZE, (WRITABLE_BYTES, original_limits[1]))
        try:
            yield
        finally:
            resource.setrlimit(resource.RLIMIT_FSIZE, original_limits)


@pytest.fixture(params=CONTENTS)
async def upload_request(request, staff, worker):
    task = await create_task(staff, worker.id)
    headers = {"Idempotency-Key": uuid4().hex}
    return build_upload_request("task", task["id"], CONTENTS[request.param], "scan") | {"headers": headers}


async def test_upload_is_rejected_as_retryable_and_leaves_no_partial_file(runtime, staff, upload_request):
    initial_files = list_stored_files(runtime)

    with simulate_full_disk():
        response = await staff.post(**upload_request)

    assert get_rejection(response) == (503, "unavailable")
    assert list_stored_files(runtime) == initial_files


async def test_retries_after_space_is_freed_store_one_attachment(staff, upload_request):
    with simulate_full_disk():
        await staff.post(**upload_request)

    attachment = parse_success(await staff.post(**upload_request))
    await staff.post(**upload_request)

    assert await staff.get_items("/attachments", **upload_request["params"]) == [attachment]
    assert attachment["sizeBytes"] > WRITABLE_BYTES


async def test_retried_chat_photo_is_stored_once(worker):
    thread_id = await open_case_thread(worker)
    photo_request = build_photo_request(thread_id, id=str(uuid4()))
    with simulate_full_disk():
        first_response = await worker.post(**photo_request)

    message = parse_success(await worker.post(**photo_request))

    assert first_response.status_code == 503
    assert await worker.get_items(f"/threads/{thread_id}/messages") == [message]
