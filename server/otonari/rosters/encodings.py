"""Decodes a text roster. Charset detectors misjudge files whose only non-ASCII text is a few names."""

import codecs
import re

from otonari.core.errors import InvalidValueError

# A whole word, or a long run, of kana and kanji. Windows-1252 decoded as CP932 gives "Ren馥" for "Renée".
JAPANESE_WORD_PATTERN = re.compile(r"\b[ぁ-ヿ一-鿿]+\b|[ぁ-ヿ一-鿿]{4}")
# Other encodings decoded as Windows-1252 give symbols or long runs, and Windows-1258 gives one of ÌÐÒÞìðòý.
NON_WESTERN_PATTERN = re.compile(r"[^\x00-\x7f\xa0’À-ÿ]|[^\x00-\x7f]{3}|[ÌÐÒÞìðòý]")


def decode_if_valid(content: bytes, encoding: str) -> str | None:
    try:
        return content.decode(encoding)
    except UnicodeDecodeError:
        return None


def decode_legacy_text(content: bytes) -> str | None:
    """Return None unless exactly one of CP932 and Windows-1252 gives plausible text. Both may be valid."""
    plausible_texts = []
    if (text := decode_if_valid(content, "cp932")) and JAPANESE_WORD_PATTERN.search(text):
        plausible_texts.append(text)
    if (text := decode_if_valid(content, "cp1252")) and not NON_WESTERN_PATTERN.search(text):
        plausible_texts.append(text)
    return plausible_texts[0] if len(plausible_texts) == 1 else None


def decode_text(content: bytes) -> str:
    has_utf16_mark = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    text = decode_if_valid(content, "utf-16" if has_utf16_mark else "utf-8-sig")
    if text is None:
        text = decode_legacy_text(content)
    if text is None or "\x00" in text:
        raise InvalidValueError("roster_unknown_encoding", field="file")
    return text
