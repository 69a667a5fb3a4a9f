import re
import unicodedata

LATIN_DIACRITICS_AND_SPACES = re.compile(r"[\u0300-\u036f\s]")


def normalize_search_text(text: str) -> str:
    """Remove differences of case, character width, spacing and Latin diacritics."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    # Vietnamese "đ" has no Unicode decomposition.
    stripped = LATIN_DIACRITICS_AND_SPACES.sub("", decomposed).replace("đ", "d")
    return unicodedata.normalize("NFC", stripped)
