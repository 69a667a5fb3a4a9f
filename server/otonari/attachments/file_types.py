"""The accepted file types. A type comes from the file's bytes, never from what the client declares."""

import unicodedata
from collections.abc import Collection
from pathlib import PureWindowsPath
from typing import NamedTuple

import filetype  # type: ignore[import-untyped]

from otonari.attachments.models import FileKind
from otonari.core.errors import InvalidValueError, TooLargeError
from otonari.core.middleware import BYTES_PER_MEGABYTE

SIGNATURE_LENGTH_BYTES = 8192
MAX_FILE_NAME_LENGTH = 200
SIZE_LIMITS_MB = {FileKind.IMAGE: 25, FileKind.DOCUMENT: 25, FileKind.VIDEO: 200}
# Bidirectional overrides can make one extension look like another.
BIDI_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}


class FileType(NamedTuple):
    kind: FileKind
    # The first is given to a name that has none of them.
    extensions: tuple[str, ...]


OFFICE_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument"
FILE_TYPES = {
    "image/jpeg": FileType(FileKind.IMAGE, ("jpg", "jpeg")),
    "image/png": FileType(FileKind.IMAGE, ("png",)),
    "image/webp": FileType(FileKind.IMAGE, ("webp",)),
    "application/pdf": FileType(FileKind.DOCUMENT, ("pdf",)),
    f"{OFFICE_TYPE_PREFIX}.wordprocessingml.document": FileType(FileKind.DOCUMENT, ("docx",)),
    f"{OFFICE_TYPE_PREFIX}.spreadsheetml.sheet": FileType(FileKind.DOCUMENT, ("xlsx",)),
    f"{OFFICE_TYPE_PREFIX}.presentationml.presentation": FileType(FileKind.DOCUMENT, ("pptx",)),
    "application/msword": FileType(FileKind.DOCUMENT, ("doc",)),
    "application/vnd.ms-excel": FileType(FileKind.DOCUMENT, ("xls",)),
    "video/mp4": FileType(FileKind.VIDEO, ("mp4",)),
    "video/quicktime": FileType(FileKind.VIDEO, ("mov",)),
    "video/webm": FileType(FileKind.VIDEO, ("webm",)),
}


def detect_content_type(signature: bytes, kinds: Collection[FileKind]) -> str:
    """Return the MIME type of a file that starts with `signature`, if its kind is one of `kinds`."""
    if not signature:
        raise InvalidValueError("file_empty", field="file")
    accepted_types = {name: file_type for name, file_type in FILE_TYPES.items() if file_type.kind in kinds}
    content_type: str = filetype.guess_mime(signature)
    if content_type not in accepted_types:
        names = ", ".join(file_type.extensions[0].upper() for file_type in accepted_types.values())
        raise InvalidValueError("file_type_unsupported", field="file", types=names)
    return content_type


def get_size_limit_bytes(*kinds: FileKind) -> int:
    return max(SIZE_LIMITS_MB[kind] for kind in kinds) * BYTES_PER_MEGABYTE


def check_file_size(size_bytes: int, *kinds: FileKind) -> None:
    limit_bytes = get_size_limit_bytes(*kinds)
    if size_bytes > limit_bytes:
        raise TooLargeError("file_too_large", field="file", limit=limit_bytes // BYTES_PER_MEGABYTE)


def is_control_character(character: str) -> bool:
    return (
        unicodedata.category(character) in ("Cc", "Cs")
        or unicodedata.bidirectional(character) in BIDI_CONTROL_CLASSES
    )


def build_file_name(client_name: str, content_type: str, *, field: str) -> str:
    """Return `client_name` without directories or control characters, ending in the extension of its type."""
    # iOS decomposes kana with voicing marks, which other systems then show as two characters.
    characters = unicodedata.normalize("NFC", client_name)
    path = PureWindowsPath("".join(c for c in characters if not is_control_character(c)).strip())
    stem, extension = path.stem, path.suffix.removeprefix(".")
    kind, extensions = FILE_TYPES[content_type]
    if extension.lower() not in extensions:
        claimed_type = filetype.get_type(ext=extension.lower())
        # A picker that converts a photo or a video can leave it its old extension.
        if claimed_type and not claimed_type.mime.startswith(f"{kind}/"):
            raise InvalidValueError("file_type_mismatch", field=field, type=extensions[0].upper())
        stem, extension = (path.stem if claimed_type else path.name), extensions[0]
    return f"{stem[: MAX_FILE_NAME_LENGTH - len(extension) - 1] or kind}.{extension}"
