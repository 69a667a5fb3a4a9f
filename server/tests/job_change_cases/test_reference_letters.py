import pytest

from tests.support.clients import get_invalid_fields
from tests.support.notifications import list_notifications


async def save_letter(staff, case_path, html, **fields):
    return (await staff.patch_json(case_path, {"referenceLetterHtml": html} | fields))["referenceLetterHtml"]


@pytest.mark.parametrize(
    "html",
    [
        "<p>推薦<script>alert(1)</script></p>",
        '<p onclick="alert(1)">推薦</p>',
        '<p>推薦<img src="x" onerror="alert(1)"></p>',
        '<p><a href="javascript:alert(1)">推薦</a></p>',
        '<p>推薦<svg onload="alert(1)"></svg><iframe srcdoc="x"></iframe></p>',
        "<style>p { display: none }</style><p>推薦</p>",
    ],
)
async def test_active_markup_is_removed(staff, case_path, html):
    assert await save_letter(staff, case_path, html) == "<p>推薦</p>"


async def test_only_the_alignment_style_is_kept(staff, case_path):
    html = '<p style="position: fixed; text-align: right">敬具</p>'

    assert await save_letter(staff, case_path, html) == '<p style="text-align:right">敬具</p>'


async def test_japanese_text_and_formatting_survive_a_round_trip(staff, worker, case_path):
    html = (
        '<h1 style="text-align:center">推薦状</h1>'
        "<p>　𠮷田さんは<b>誠実</b>で、<i>丁寧</i>な<u>仕事</u>をします。<br>A &amp; B &lt;株&gt;</p>"
        "<ul><li>品質管理</li></ul><ol><li>日本語Ｎ３</li></ol>"
    )

    await save_letter(staff, case_path, html)

    assert (await worker.get_json(case_path))["referenceLetterHtml"] == html


async def test_letter_without_text_is_stored_as_empty(staff, case_path):
    assert await save_letter(staff, case_path, "<p>&nbsp;<br></p>") == ""


@pytest.mark.parametrize("html", ["あ" * 100_001, "<div>" * 19_000], ids=["length", "depth"])
async def test_letter_over_a_limit_is_rejected(staff, case_path, html):
    response = await staff.patch(case_path, {"referenceLetterHtml": html})

    assert get_invalid_fields(response) == ["referenceLetterHtml"]


async def test_consecutive_offline_edits_do_not_conflict(staff, case_path):
    first_html = '<p style="text-align: right;">First</p>'
    await save_letter(staff, case_path, first_html)

    html = await save_letter(
        staff, case_path, "<p>Second</p>", baseValues={"referenceLetterHtml": first_html}
    )

    assert html == "<p>Second</p>"


async def test_worker_is_notified_of_the_letter_once(staff, worker, case_path):
    await save_letter(staff, case_path, "<p>First</p>")
    await save_letter(staff, case_path, "<p>Second</p>")

    assert len(await list_notifications(worker, "reference_letter_written")) == 1
