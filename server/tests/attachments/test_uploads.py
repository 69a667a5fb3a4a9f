from io import BytesIO
from urllib.parse import quote
from uuid import uuid4

import pytest
from openpyxl import Workbook

from otonari.core.middleware import BYTES_PER_MEGABYTE
from tests.support.attachments import (
    JPEG_BYTES,
    MP4_BYTES,
    PDF_BYTES,
    build_upload_request,
    list_stored_files,
    send_upload,
    upload_file,
)
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.records import create_task

LIMIT_BYTES = 25 * BYTES_PER_MEGABYTE

REJECTED_FILES = {
    "empty": (b"", "a.pdf", (422, "file_empty")),
    "one byte too large": (PDF_BYTES.ljust(LIMIT_BYTES + 1), "a.pdf", (413, "file_too_large")),
    "program named as a PDF": (b"MZ" + bytes(500), "a.pdf", (422, "file_type_unsupported")),
    "HTML named as a photo": (b"<html></html>", "a.jpg", (422, "file_type_unsupported")),
    "PDF named as a photo": (PDF_BYTES, "a.jpg", (422, "file_type_mismatch")),
    "PDF named as a program": (PDF_BYTES, "a.exe", (422, "file_type_mismatch")),
    "truncated photo": (JPEG_BYTES[:2000], "a.jpg", (422, "image_unreadable")),
    "video where none is accepted": (MP4_BYTES, "a.mp4", (422, "file_type_unsupported")),
}


@pytest.mark.parametrize("case_name", REJECTED_FILES)
async def test_bad_file_is_rejected_and_stores_no_file(runtime, worker, case_name):
    content, file_name, expected_rejection = REJECTED_FILES[case_name]
    earlier_files = list_stored_files(runtime)

    response = await send_upload(worker, "document", worker.id, content, file_name)

    assert get_rejection(response) == expected_rejection
    assert list_stored_files(runtime) == earlier_files


async def test_file_at_the_limit_is_accepted(worker):
    attachment = await upload_file(worker, "document", worker.id, PDF_BYTES.ljust(LIMIT_BYTES), "a.pdf")

    assert attachment["sizeBytes"] == LIMIT_BYTES


async def test_video_may_exceed_the_limit_of_other_files(staff, worker):
    task = await create_task(staff, worker.id)

    attachment = await upload_file(staff, "task", task["id"], MP4_BYTES.ljust(LIMIT_BYTES * 2), "a.mp4")

    assert attachment["kind"] == "video"


async def test_declared_length_over_the_video_limit_is_rejected(staff, worker):
    request = build_upload_request("task", (await create_task(staff, worker.id))["id"], MP4_BYTES, "a.mp4")

    response = await staff.post(**request, headers={"Content-Length": str(201 * BYTES_PER_MEGABYTE)})

    assert response.json()["message"] == "This file is too large. The limit is 200 MB."


async def test_spreadsheet_is_accepted(worker):
    content = BytesIO()
    Workbook().save(content)

    attachment = await upload_file(worker, "document", worker.id, content.getvalue(), "shifts.xlsx")

    assert attachment["contentType"].endswith("spreadsheetml.sheet")


@pytest.mark.parametrize(
    ("client_name", "expected_name"),
    [
        ("雇用契約書（令和９年）.pdf", "雇用契約書（令和９年）.pdf"),
        ("カ\u3099イト\u3099.PDF", "ガイド.PDF"),
        ("../../plans\\plan.pdf", "plan.pdf"),
        ("a\r\n\x00\u202eb.pdf", "ab.pdf"),
        ("Contract v1.2", "Contract v1.2.pdf"),
        ("あ" * 300 + ".pdf", "あ" * 196 + ".pdf"),
    ],
)
async def test_file_name_is_kept_in_a_safe_form(worker, client_name, expected_name):
    attachment = await upload_file(worker, "document", worker.id, PDF_BYTES, client_name)

    assert attachment["fileName"] == expected_name


async def test_converted_photo_gets_its_real_extension(worker):
    attachment = await upload_file(worker, "document", worker.id, JPEG_BYTES, "IMG_0001.HEIC")

    assert attachment["fileName"] == "IMG_0001.jpg"


async def test_download_has_the_content_and_the_japanese_name(worker):
    attachment = await upload_file(worker, "document", worker.id, PDF_BYTES, "契約書.pdf")

    response = await worker.get(f"/attachments/{attachment['id']}/content")

    assert response.content == PDF_BYTES
    assert response.headers["content-disposition"] == f"attachment; filename*=utf-8''{quote('契約書.pdf')}"


async def test_video_download_honours_a_range(staff, worker):
    task = await create_task(staff, worker.id)
    attachment = await upload_file(staff, "task", task["id"], MP4_BYTES, "a.mp4")

    response = await worker.get(f"/attachments/{attachment['id']}/content", headers={"Range": "bytes=30-59"})

    assert (response.status_code, response.content) == (206, MP4_BYTES[30:60])


async def test_replayed_upload_stores_nothing_more(runtime, worker):
    request = build_upload_request("document", worker.id) | {"headers": {"Idempotency-Key": "upload-1"}}
    first_response = await worker.post(**request)
    stored_files = list_stored_files(runtime)

    second_response = await worker.post(**request)

    assert second_response.json() == first_response.json()
    assert list_stored_files(runtime) == stored_files


async def test_reused_id_leaves_the_stored_files_unchanged(runtime, worker):
    attachment = await upload_file(worker, "document", worker.id)
    stored_files = list_stored_files(runtime)

    response = await send_upload(worker, "document", worker.id, id=attachment["id"])

    assert get_rejection(response) == (409, "duplicate_record")
    assert list_stored_files(runtime) == stored_files


async def test_upload_uses_no_database_connection_while_its_body_arrives(runtime, worker):
    connection_counts = []

    async def stream_body():
        connection_counts.append(runtime.engine.pool.checkedout())
        yield b"--x--\r\n"

    await worker.post(
        "/attachments",
        params={"parentType": "document", "parentId": worker.id},
        content=stream_body(),
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert connection_counts == [0]


@pytest.mark.parametrize(
    ("content_type", "expected_status"),
    [("multipart/form-data; boundary=x", 400), ("multipart/form-data", 400), ("application/json", 422)],
)
async def test_malformed_body_is_rejected(worker, content_type, expected_status):
    params = {"parentType": "document", "parentId": worker.id}

    response = await worker.post(
        "/attachments", params=params, content=b"not a form", headers={"Content-Type": content_type}
    )

    assert response.status_code == expected_status


async def test_unknown_parent_type_is_rejected(worker):
    assert get_invalid_fields(await send_upload(worker, "invoice", str(uuid4()))) == ["parentType"]


async def test_parent_accepts_a_limited_number_of_files(staff, worker):
    task = await create_task(staff, worker.id)
    for _ in range(20):
        await upload_file(staff, "task", task["id"], MP4_BYTES, "a.mp4")

    assert get_rejection(await send_upload(staff, "task", task["id"])) == (409, "too_many_attachments")
