"""Matches a roster's column headings to worker fields."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum

from otonari.users.search import normalize_search_text


class RosterField(StrEnum):
    CASE_NUMBER = "case_number"
    DISPLAY_NAME = "display_name"
    NATIONALITY = "nationality"
    LANGUAGE = "language"
    EMAIL = "email"
    PHONE = "phone"
    ARRIVAL_DATE = "arrival_date"
    EMPLOYER_NAME = "employer_name"
    SUPERVISOR_NAME = "supervisor_name"
    LAST_MEETING_DATE = "imported_last_meeting_date"
    RESIDENCE_APP_DATE = "residence_app_date"
    CARD_NAME = "card_name"
    BIRTH_DATE = "birth_date"
    SEX = "sex"
    CARD_NUMBER = "card_number"
    CARD_EXPIRY_DATE = "card_expiry_date"


# Maps a zero-based column index to its field. Only DISPLAY_NAME may have several columns.
ColumnFields = dict[int, RosterField]

REQUIRED_FIELDS = (RosterField.DISPLAY_NAME, RosterField.NATIONALITY)
MAX_HEADING_LENGTH = 200

# When two columns match one field, the one whose alias comes first is used.
HEADING_ALIASES = {
    RosterField.CASE_NUMBER: "case number, case no, ケース番号",
    RosterField.DISPLAY_NAME: """name, full name, worker name, employee name, display name, worker, employee,
        氏名, 名前, お名前, 姓名, 氏名ローマ字, ローマ字氏名, 氏名英字, 英字氏名, 氏名アルファベット,
        外国人氏名, 特定技能外国人の氏名, 従業員名, 従業員氏名, 社員名, 社員氏名, 支援対象者, 対象者氏名""",
    RosterField.NATIONALITY: """nationality, nationality code, citizenship, country, country of origin,
        country code, 国籍, 国籍地域, 国籍又は地域, 出身国, 国名, 国""",
    RosterField.LANGUAGE: "language, preferred language, native language, 言語, 使用言語, 母語, 母国語",
    RosterField.EMAIL: "email, email address, mail, mail address, メール, メールアドレス, Eメール",
    RosterField.PHONE: """mobile, mobile phone, mobile number, phone, phone number, phone no, telephone, tel,
        携帯電話番号, 携帯番号, 携帯電話, 携帯, 電話番号, 電話""",
    RosterField.ARRIVAL_DATE: """arrival date, date of arrival, arrival, arrived, entry date, date of entry,
        入国日, 入国年月日, 来日日, 来日年月日, 上陸日, 上陸年月日, 入国予定日, 来日予定日,
        start date, hire date, 就労開始日, 雇用開始日, 入社日, 入社年月日""",
    RosterField.EMPLOYER_NAME: """employer, employer name, company, company name, 受入れ企業, 受入企業,
        受け入れ企業, 受入企業名, 受入れ機関, 受入機関, 特定技能所属機関, 所属機関, 雇用主, 勤務先,
        会社名, 企業名""",
    RosterField.SUPERVISOR_NAME: "supervisor, supervisor name, 監督者, 監督者名, 監督者氏名, 上司, 上長",
    RosterField.LAST_MEETING_DATE: """last meeting date, last meeting, last interview date, last interview,
        最終面談日, 前回面談日, 直近面談日, 前回の面談日, 最終定期面談日, 前回定期面談日, 面談実施日""",
    RosterField.RESIDENCE_APP_DATE: "residence application date, 在留資格の申請日, 在留資格申請日",
    RosterField.CARD_NAME: "name on residence card, name on card, 在留カードの氏名, 在留カード氏名",
    RosterField.BIRTH_DATE: "date of birth, birth date, birthday, dob, 生年月日, 誕生日",
    RosterField.SEX: "sex, gender, 性別",
    RosterField.CARD_NUMBER: "residence card number, residence card no, card number, 在留カード番号",
    RosterField.CARD_EXPIRY_DATE: """residence card expiry, residence card expiry date, card expiry,
        card expiry date, visa expiry, 在留期限, 在留期間満了日, 在留期間の満了日, 在留カード有効期限""",
}
NAME_PART_ALIASES = "first name, given name, middle name, last name, family name, surname, 姓, 名"
HEADING_PART_SEPARATOR = re.compile(r"[()\[\]【】/\n※]|(?<=[^ -~]) (?=[ -~])|(?<=[ -~]) (?=[^ -~])")


def normalize_label(text: str) -> str:
    """Remove differences of case, width, spacing, diacritics and punctuation."""
    return re.sub(r"[\W_]", "", normalize_search_text(text))


RANKED_FIELD_BY_ALIAS = {
    normalize_label(alias): (rank, field)
    for field, aliases in HEADING_ALIASES.items()
    for rank, alias in enumerate(aliases.split(","))
}
PARTIAL_MATCH_RANK = len(RANKED_FIELD_BY_ALIAS)
NAME_PART_LABELS = set(map(normalize_label, NAME_PART_ALIASES.split(",")))


def match_heading(heading: str) -> tuple[int, RosterField] | None:
    """Return (rank, field). An annotated or bilingual `heading` matches if its parts name only one field."""
    if exact_match := RANKED_FIELD_BY_ALIAS.get(normalize_label(heading)):
        return exact_match
    labels = map(normalize_label, HEADING_PART_SEPARATOR.split(unicodedata.normalize("NFKC", heading)))
    fields = {RANKED_FIELD_BY_ALIAS[label][1] for label in labels if label in RANKED_FIELD_BY_ALIAS}
    return (PARTIAL_MATCH_RANK, fields.pop()) if len(fields) == 1 else None


def match_headings(cells: Sequence[str]) -> ColumnFields:
    headings = {index: cell for index, cell in enumerate(cells) if 0 < len(cell) <= MAX_HEADING_LENGTH}
    matches = [(*match, index) for index, heading in headings.items() if (match := match_heading(heading))]
    column_fields: ColumnFields = {}
    for _rank, field, index in sorted(matches):
        if field not in column_fields.values():
            column_fields[index] = field
    if RosterField.DISPLAY_NAME not in column_fields.values():
        for index, heading in headings.items():
            if normalize_label(heading) in NAME_PART_LABELS:
                column_fields[index] = RosterField.DISPLAY_NAME
    return column_fields


def list_missing_fields(column_fields: ColumnFields) -> list[RosterField]:
    return [field for field in REQUIRED_FIELDS if field not in column_fields.values()]
