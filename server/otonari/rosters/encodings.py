import math
import re

import charset_normalizer

from otonari.core.errors import InvalidValueError

# In order of precedence, because accented UTF-8 is often valid CP932 too.
ENCODINGS = ["utf_16", "utf_8", "cp932"]
# In CP932, two or more kana or JIS level 1 kanji with no Latin letter beside them.
JAPANESE_WORD_PATTERN = re.compile(rb"(?<![A-Za-z])(?:[\x82\x83\x88-\x97][\x40-\xfc]){2,}(?![A-Za-z])")


def decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise InvalidValueError("roster_unknown_encoding", field="file")
    # Other code pages are often valid CP932: "Renée" in Windows-1252 would be imported as "Ren馥".
    if match.encoding == "cp932" and not JAPANESE_WORD_PATTERN.search(content):
        raise InvalidValueError("roster_unknown_encoding", field="file")
    return str(match)
