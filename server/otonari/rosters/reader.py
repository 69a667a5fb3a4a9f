from otonari.core.errors import InvalidValueError
from otonari.rosters.tables import Table
from otonari.rosters.text_reader import read_text_table
from otonari.rosters.workbook_reader import read_workbook_table

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both an .xls file and a password-protected xlsx file.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
# PDF, PNG, JPEG, and the HTML or XML that some systems export under the name .xls.
OTHER_FORMAT_SIGNATURES = (b"%PDF", b"\x89PNG", b"\xff\xd8\xff", b"<?xml", b"<html", b"<!DOCTYPE", b"<table")


def read_table(content: bytes, sheet_index: int | None) -> Table:
    """Choose the reader by the file's content, because its name and media type are often wrong."""
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_table(content, sheet_index)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        code = "roster_password_protected" if ENCRYPTED_STREAM_NAME in content else "roster_legacy_format"
        raise InvalidValueError(code, field="file")
    if content.startswith(OTHER_FORMAT_SIGNATURES):
        raise InvalidValueError("roster_unsupported_format", field="file")
    return read_text_table(content)
