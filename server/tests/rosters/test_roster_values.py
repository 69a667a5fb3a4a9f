import pytest

from otonari.rosters.vocabulary import find_country_code, find_language_code, get_default_language
from tests.support.dates import format_relative_date
from tests.support.rosters import preview_rows


@pytest.mark.parametrize(
    "text",
    [
        "vn",
        "VNM",
        "Viet Nam",
        "Việt Nam",
        "Vietnamese",
        "ﾍﾞﾄﾅﾑ",
        "ベトナム人",
        "ベトナム社会主義共和国",
        "Socialist Republic of Viet Nam",
    ],
)
def test_names_of_one_country(text):
    assert find_country_code(text) == "VN"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("中国籍", "CN"), ("インド", "IN"), ("モンゴル国", "MN"), ("Myanmar", "MM"), ("N/A", None)],
)
def test_names_of_other_countries(text, expected):
    assert find_country_code(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("ベトナム語", "vi"), ("Tagalog", "fil"), ("Tiếng Việt", "vi"), ("EN", "en")]
)
def test_language_names(text, expected):
    assert find_language_code(text) == expected


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [
        ("VN", "vi"),
        ("ID", "id"),
        ("MM", "my"),
        ("PH", "fil"),
        ("CN", "zh"),
        ("NP", "ne"),
        ("KH", "km"),
        ("TH", "th"),
        ("LK", "en"),
    ],
)
def test_language_defaults_from_nationality(country_code, expected):
    assert get_default_language(country_code) == expected


@pytest.mark.parametrize(
    ("heading", "text", "expected_code"),
    [
        ("arrival date", "2026-02-30", "cell_invalid_date"),
        ("last meeting", format_relative_date(30), "cell_date_in_future"),
        ("language", "Klingon", "cell_unknown_language"),
        ("email", "rina.example.com", "cell_invalid_value"),
        ("phone", "9.01E+09", "cell_invalid_value"),
        ("card number", "12", "cell_invalid_value"),
        ("supervisor", "Nguy?n", "cell_unreadable_text"),
        ("employer", "#REF!", "cell_unreadable_text"),
        ("employer", "x" * 201, "cell_too_long"),
    ],
)
async def test_bad_value_is_a_row_error(staff, heading, text, expected_code):
    [row] = await preview_rows(staff, f"name,nationality,{heading}\nRina,ID,{text}\n")

    assert [error["code"] for error in row["errors"]] == [expected_code]


async def test_row_lists_all_of_its_errors(staff):
    [row] = await preview_rows(staff, "name,nationality\n,Atlantis\n")

    assert {error["field"]: error["code"] for error in row["errors"]} == {
        "display_name": "value_required",
        "nationality": "cell_unknown_country",
    }


async def test_ambiguous_date_error_names_the_row_and_column(staff):
    [row] = await preview_rows(staff, "name,nationality,Entry date\nRina,ID,05/06/2026\n")

    assert row["errors"][0]["message"].startswith("Row 2, column C (Entry date): “05/06/2026” could be")


async def test_placeholder_is_an_empty_value(staff):
    [row] = await preview_rows(staff, "氏名,国籍,前回面談日,メール\nRina,ID,未実施,－\n")

    assert (row["worker"]["importedLastMeetingDate"], row["worker"]["email"]) == (None, None)


async def test_leading_zero_of_a_mobile_number_is_restored(staff):
    [row] = await preview_rows(staff, "name,nationality,phone\nRina,ID,9012345678\n")

    assert row["worker"]["phone"] == "09012345678"


async def test_preview_shows_the_meeting_due_date(staff):
    [row] = await preview_rows(
        staff, "name,nationality,arrival,last meeting\nRina,ID,2024-03-15,2025-11-30\n"
    )

    assert row["meetingDueDate"] == "2026-02-28"
