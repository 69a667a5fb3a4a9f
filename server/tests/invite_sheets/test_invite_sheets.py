import html
import re
from typing import get_args

import segno

from otonari.core.i18n import Language
from otonari.invite_sheets import queries
from tests.support.clients import get_rejection
from tests.support.records import create_worker_record


async def create_sheets(staff, scope="not_signed_in", **fields):
    return (await staff.post_json("/invite-sheets", {"scope": scope, **fields}))["html"]


def list_texts(document, class_name):
    return re.findall(rf'<p class="{class_name}">(.*?)</p>', document)


async def test_code_on_each_sheet_signs_in_its_worker(staff, anonymous):
    await create_worker_record(staff, displayName="Rina")
    await create_worker_record(staff, displayName="Budi")
    document = await create_sheets(staff)

    sessions = [
        await anonymous.post_json("/auth/invite", {"code": code}) for code in list_texts(document, "code")
    ]

    assert (
        [session["user"]["displayName"] for session in sessions]
        == list_texts(document, "recipient")
        == ["Rina", "Budi"]
    )


async def test_qr_code_contains_only_the_invite_code(staff):
    await create_worker_record(staff)

    document = await create_sheets(staff)

    [code] = list_texts(document, "code")
    assert segno.make_qr(code, error="q").svg_data_uri(omitsize=True) in html.unescape(document)


async def test_sheet_is_in_the_language_of_its_worker(staff):
    await create_worker_record(staff, language="ja")
    await create_worker_record(staff, language="en")

    document = await create_sheets(staff)

    assert re.findall("<h1>(.*)</h1>", document) == ["Otonari への招待状", "Your invitation to Otonari"]


async def test_every_language_gets_a_sheet(staff):
    for language in get_args(Language):
        await create_worker_record(staff, language=language)

    assert len(list_texts(await create_sheets(staff), "code")) == len(get_args(Language))


async def test_name_is_html_escaped(staff):
    await create_worker_record(staff, displayName="<b>Rina</b>")

    assert list_texts(await create_sheets(staff), "recipient") == ["&lt;b&gt;Rina&lt;/b&gt;"]


async def test_worker_who_has_signed_in_gets_no_sheet(staff, worker):
    response = await staff.post("/invite-sheets", {"scope": "selected", "workerIds": [worker.id]})

    assert get_rejection(response) == (404, "no_invitable_workers")


async def test_uninvited_scope_omits_a_worker_with_a_valid_code(staff):
    invited_worker = await create_worker_record(staff, displayName="Rina")
    await create_worker_record(staff, displayName="Budi")
    await create_sheets(staff, "selected", workerIds=[invited_worker["id"]])

    assert list_texts(await create_sheets(staff, "uninvited"), "recipient") == ["Budi"]


async def test_new_sheet_revokes_the_earlier_code(staff, anonymous):
    await create_worker_record(staff)
    [earlier_code] = list_texts(await create_sheets(staff), "code")

    await create_sheets(staff)

    assert (await anonymous.post("/auth/invite", {"code": earlier_code})).is_client_error


async def test_repeated_request_continues_past_the_sheet_limit(staff, monkeypatch):
    monkeypatch.setattr(queries, "MAX_SHEET_COUNT", 1)
    await create_worker_record(staff, displayName="Rina")
    await create_worker_record(staff, displayName="Budi")

    recipients = [list_texts(await create_sheets(staff), "recipient") for _ in range(2)]

    assert recipients == [["Rina"], ["Budi"]]


async def test_counts_separate_invited_and_signed_in_workers(staff, worker):
    await create_worker_record(staff)
    await create_sheets(staff)
    await create_worker_record(staff)

    counts = await staff.get_json("/invite-sheets/counts")

    assert (counts["uninvited"], counts["notSignedIn"]) == (1, 2)
