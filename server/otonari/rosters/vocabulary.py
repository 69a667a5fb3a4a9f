"""Countries, languages and sexes by the names that rosters use. Names come from CLDR, through Babel."""

import re
from functools import cache
from typing import get_args

from babel import Locale
from babel.core import get_global

from otonari.core.i18n import DEFAULT_LANGUAGE, Language
from otonari.rosters.headers import normalize_label
from otonari.workers.schemas import COUNTRY_CODES

ROSTER_LOCALES = (Locale("en"), Locale("ja"))
LANGUAGES: tuple[str, ...] = get_args(Language)

# Names that CLDR lacks, for the countries that send most workers.
COUNTRY_ALIASES = {
    "BD": "Bangladeshi, バングラディシュ",
    "CN": "Chinese, PRC, 中華人民共和国",
    "HK": "Hong Kong, 香港",
    "ID": "Indonesian",
    "IN": "Indian",
    "KH": "Cambodian",
    "KR": "Korea, Korean, 大韓民国",
    "LA": "Lao, Laotian, Lao PDR",
    "LK": "Sri Lankan",
    "MM": "Myanmar, Burma, Burmese, ミャンマー, ビルマ",
    "MN": "Mongolian",
    "NP": "Nepali, Nepalese",
    "PH": "Filipino, Filipina, Philippine",
    "PK": "Pakistani",
    "TH": "Thai",
    "TW": "Taiwanese",
    "UZ": "Uzbek",
    "VN": "Vietnamese, ヴェトナム",
}
LANGUAGE_ALIASES = {
    "fil": "Tagalog, tl, タガログ語, フィリピン語",
    "id": "Bahasa Indonesia",
    "ja-x-easy": "Easy Japanese, やさしい日本語, やさしいにほんご",
    "km": "Cambodian, カンボジア語",
    "my": "Myanmar, ビルマ語",
    "zh": "Mandarin, 简体中文",
}
SEX_ALIASES = {"female": "female, f, woman, 女, 女性", "male": "male, m, man, 男, 男性"}
# The words around a country's short name in its formal name or in a nationality, after normalize_label.
COUNTRY_AFFIX_PATTERN = re.compile(
    r"^\w*(republic|kingdom|union)of(the)?|^the|(連邦|人民|民主|社会主義){0,3}(共和国|王国)$|(国籍|国|籍|人)$"
)


def index_aliases(aliases_by_code: dict[str, str]) -> dict[str, str]:
    return {
        normalize_label(alias): code
        for code, aliases in aliases_by_code.items()
        for alias in aliases.split(",")
    }


SEX_INDEX = index_aliases(SEX_ALIASES)


@cache
def build_country_index() -> dict[str, str]:
    index = {
        alias.lower(): codes[0]
        for alias, codes in get_global("territory_aliases").items()
        if len(alias) == 3 and alias.isalpha() and len(codes) == 1 and codes[0] in COUNTRY_CODES
    }
    for code in COUNTRY_CODES:
        names = [code, *(locale.territories[code] for locale in ROSTER_LOCALES)]
        index |= dict.fromkeys(map(normalize_label, names), code)
    # In a roster, "NA" means "not available" more often than Namibia.
    del index["na"]
    return index | index_aliases(COUNTRY_ALIASES)


@cache
def build_language_index() -> dict[str, str]:
    index: dict[str, str] = {}
    for code in LANGUAGES:
        locales = (*ROSTER_LOCALES, Locale(code.split("-")[0]))
        names = [code, *(locale.languages.get(code, code) for locale in locales)]
        index |= dict.fromkeys(map(normalize_label, names), code)
    return index | index_aliases(LANGUAGE_ALIASES)


def find_country_code(text: str) -> str | None:
    index, label = build_country_index(), normalize_label(text)
    labels = (label, label.removesuffix("籍"), COUNTRY_AFFIX_PATTERN.sub("", label))
    return next((index[candidate] for candidate in labels if candidate in index), None)


def find_language_code(text: str) -> str | None:
    return build_language_index().get(normalize_label(text))


def find_sex(text: str) -> str | None:
    return SEX_INDEX.get(normalize_label(text))


def get_default_language(country_code: str) -> str:
    language: str = get_global("likely_subtags").get(f"und_{country_code}", "").split("_")[0]
    return language if language in LANGUAGES else DEFAULT_LANGUAGE
