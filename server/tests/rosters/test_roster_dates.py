from datetime import date

import pytest

from otonari.rosters.dates import AmbiguousDateError, DateOrder, infer_date_orders, parse_date


def parse_first_date(column, chosen_order=None):
    return parse_date(column[0], infer_date_orders(column, chosen_order))


@pytest.mark.parametrize(
    "text",
    [
        "2026-04-01",
        "2026/4/1",
        "２０２６／４／１",
        "2026年4月1日",
        "2026年4月1日（水）",
        "2026年4月1日 水曜日",
        "20260401",
        "R8.4.1",
        "R08/04/01",
        "令8.4.1",
        "令和8年4月1日",
        "㋿8年4月1日",
        "1 Apr 2026",
        "1-Apr-26",
        "Wednesday, April 1st, 2026",
        "2026/4/1 0:00",
        "2026-03-31T15:00:00Z",
        "46113",
    ],
)
def test_spellings_of_one_date(text):
    assert parse_first_date([text]) == date(2026, 4, 1)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("令和元年5月1日", date(2019, 5, 1)),
        ("H31.4.30", date(2019, 4, 30)),
        ("昭和63年1月7日", date(1988, 1, 7)),
        ("5-Mar-75", date(1975, 3, 5)),
    ],
)
def test_earlier_eras_and_centuries(text, expected):
    assert parse_first_date([text]) == expected


@pytest.mark.parametrize(
    "text",
    [
        "2026-02-30",
        "2026-13-01",
        "2026年4月",
        "4月1日",
        "Apr 2026",
        "2026",
        "8.4.1",
        "R0.4.1",
        "2206-04-01",
        "1900/1/0",
        "soon",
        "R" + "9" * 30 + ".1.1",
    ],
)
def test_incomplete_or_impossible_date_is_rejected(text):
    with pytest.raises(ValueError, match=r"date|year"):
        parse_first_date([text])


@pytest.mark.parametrize(
    "column",
    [["03/04/2026"], ["03/04/2026", "2025-11-30"], ["03/04/2026", "30/11/2025", "11/30/2025"], ["26/04/01"]],
)
def test_date_is_ambiguous_unless_its_column_determines_the_order(column):
    with pytest.raises(AmbiguousDateError):
        parse_first_date(column)


@pytest.mark.parametrize(
    ("other_text", "expected"), [("30/11/2025", date(2026, 4, 3)), ("11/30/2025", date(2026, 3, 4))]
)
def test_another_date_in_the_column_determines_the_order(other_text, expected):
    assert parse_first_date(["03/04/2026", other_text]) == expected


def test_equal_day_and_month_are_not_ambiguous():
    assert parse_first_date(["04/04/2026"]) == date(2026, 4, 4)


def test_chosen_order_resolves_an_ambiguous_column():
    assert parse_first_date(["03/04/2026"], DateOrder.MONTH_FIRST) == date(2026, 3, 4)


def test_chosen_order_does_not_override_an_inferred_order():
    assert parse_first_date(["03/04/2026", "30/11/2025"], DateOrder.MONTH_FIRST) == date(2026, 4, 3)
