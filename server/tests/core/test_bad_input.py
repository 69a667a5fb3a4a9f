import pytest

from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.records import build_task_body, build_worker_body


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "   "),
        ("displayName", "x" * 201),
        ("displayName", "Lan\x00"),
        ("nationality", "ZZ"),
        ("language", "xx"),
        ("email", "lan@"),
        ("phone", "call me"),
        ("arrivalDate", "2026-02-30"),
        ("arrivalDate", "9999-12-31"),
        ("unknownField", 1),
    ],
)
async def test_invalid_value_names_its_field(staff, field, value):
    response = await staff.post("/workers", build_worker_body(**{field: value}))

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize("scheduled_at", ["2027-01-10T10:00:00", "0001-01-01T00:00:00+09:00"])
async def test_time_needs_an_offset_and_a_plausible_year(staff, worker, scheduled_at):
    response = await staff.post("/tasks", build_task_body(worker.id, scheduledAt=scheduled_at))

    assert get_invalid_fields(response) == ["scheduledAt"]


async def test_required_field_cannot_be_patched_to_null(staff, worker):
    assert get_invalid_fields(await staff.patch(f"/workers/{worker.id}", {"displayName": None})) == [
        "displayName"
    ]


async def test_length_message_names_the_limit_in_the_request_language(staff):
    response = await staff.post(
        "/workers", build_worker_body(displayName="x" * 201), headers={"Accept-Language": "ja"}
    )

    assert response.json()["fieldErrors"] == {"displayName": "200文字以内で入力してください。"}


async def test_malformed_json_is_rejected(staff):
    response = await staff.post("/workers", content="{", headers={"Content-Type": "application/json"})

    assert get_rejection(response) == (422, "validation_failed")


async def test_malformed_cursor_is_rejected(staff):
    assert get_invalid_fields(await staff.get("/workers?cursor=abc")) == ["cursor"]


async def test_body_over_one_megabyte_is_rejected(staff):
    response = await staff.post("/workers", build_worker_body(displayName="x" * 1_100_000))

    assert get_rejection(response) == (413, "body_too_large")
