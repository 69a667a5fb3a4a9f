import re

import nh3

MAX_LETTER_LENGTH = 100_000
LETTER_TAGS = {"p", "div", "br", "h1", "h2", "h3", "b", "strong", "i", "em", "u", "ul", "ol", "li"}

MAX_NESTING_DEPTH = 30
TAG_PATTERN = re.compile(r"<(/?)([a-z!][a-z0-9]*)[^>]*")
TAGS_WITHOUT_END_TAG = {"!", "!doctype", "br", "hr", "img", "li", "p"}

letter_cleaner = nh3.Cleaner(
    tags=LETTER_TAGS, attributes={"*": {"style"}}, filter_style_properties={"text-align"}
)
text_cleaner = nh3.Cleaner(tags=set())


def check_nesting_depth(html: str) -> None:
    """An HTML parser's time and output grow with the square of the number of unclosed tags."""
    open_tags: list[str] = []
    for end_marker, name in TAG_PATTERN.findall(html.lower()):
        if end_marker and name in open_tags:
            open_tags.remove(name)
        elif not end_marker and name not in TAGS_WITHOUT_END_TAG:
            open_tags.append(name)
        if len(open_tags) > MAX_NESTING_DEPTH:
            raise ValueError(f"html must not nest more than {MAX_NESTING_DEPTH} tags")


def sanitize_letter(html: str) -> str:
    """Keep only the formatting that the editor offers. A letter without text becomes ""."""
    check_nesting_depth(html)
    has_text = text_cleaner.clean(html).replace("&nbsp;", "").strip()
    return letter_cleaner.clean(html) if has_text else ""
