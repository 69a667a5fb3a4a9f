import nh3

MAX_LETTER_LENGTH = 100_000
LETTER_TAGS = {"p", "div", "br", "h1", "h2", "h3", "b", "strong", "i", "em", "u", "ul", "ol", "li"}

letter_cleaner = nh3.Cleaner(
    tags=LETTER_TAGS, attributes={"*": {"style"}}, filter_style_properties={"text-align"}
)
text_cleaner = nh3.Cleaner(tags=set())


def sanitize_letter(html: str) -> str:
    """Keep only the formatting that the editor offers. A letter without text becomes ""."""
    has_text = text_cleaner.clean(html).replace("&nbsp;", "").strip()
    return letter_cleaner.clean(html) if has_text else ""
