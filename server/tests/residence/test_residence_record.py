import pytest
from sqlalchemy import text

from otonari.core.orm import Base
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.printing import fetch_ledger
from tests.support.residence import CARD_NUMBER, save_residence_record


@pytest.fixture
def path(worker):
    return f"/workers/{worker.id}/residence"


async def dump_database(runtime):
    """Return every row of every table as text."""
    statement = " UNION ALL ".join(f"SELECT t::text FROM {name} AS t" for name in Base.metadata.tables)
    async with runtime.engine.connect() as connection:
        return "\n".join(await connection.scalars(text(statement)))


async def test_response_masks_the_card_number(staff, worker, path):
    await save_residence_record(staff, worker.id)

    assert await staff.get_json(path) == {
        "workerId": worker.id,
        "cardName": "NGUYEN THI LAN",
        "birthDate": "1999-04-02",
        "sex": "female",
        "maskedCardNumber": "••••••••78CD",
        "cardExpiryDate": "2090-05-31",
    }


async def test_database_dump_contains_no_readable_card_number(runtime, staff, worker):
    await save_residence_record(staff, worker.id, cardName="DUMPED NAME")
    await fetch_ledger(staff, worker.id)

    dump = await dump_database(runtime)

    assert "DUMPED NAME" in dump
    assert CARD_NUMBER not in dump


async def test_response_forbids_http_caching(staff, path):
    assert (await staff.get(path)).headers["cache-control"] == "no-store"


async def test_card_number_is_normalized(staff, worker):
    await save_residence_record(staff, worker.id, cardNumber="ａｂ １２３４５６７８ cd")

    assert CARD_NUMBER in await fetch_ledger(staff, worker.id)


async def test_omitted_card_number_is_kept(staff, worker, path):
    await save_residence_record(staff, worker.id)

    assert (await staff.patch_json(path, {"sex": "male"}))["maskedCardNumber"] == "••••••••78CD"


async def test_null_removes_the_card_number(staff, worker, path):
    await save_residence_record(staff, worker.id)

    assert (await staff.patch_json(path, {"cardNumber": None}))["maskedCardNumber"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("cardNumber", "123456789012"), ("cardNumber", "AB1234CD"), ("birthDate", "2099-01-01")],
)
async def test_invalid_value_names_its_field(staff, path, field, value):
    assert get_invalid_fields(await staff.patch(path, {field: value})) == [field]


async def test_concurrent_edit_is_a_conflict(staff, worker, path):
    await save_residence_record(staff, worker.id)

    response = await staff.patch(path, {"cardName": "NEW", "baseValues": {"cardName": "OLD"}})

    assert get_rejection(response) == (409, "edit_conflict")


async def test_changed_encryption_key_is_reported(runtime, monkeypatch, staff, worker, path):
    await save_residence_record(staff, worker.id)
    monkeypatch.setattr(runtime.settings, "encryption_key", "x" * 32)

    assert get_rejection(await staff.get(path)) == (503, "card_number_undecryptable")


async def test_data_export_has_the_masked_record(staff, worker):
    record = await save_residence_record(staff, worker.id)

    assert (await worker.get_json("/me/export"))["records"]["residence"] == [record]
