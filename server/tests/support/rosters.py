"""Builds roster files, and sends them to the API."""

import io
import json

from openpyxl import Workbook, load_workbook

from tests.support.clients import parse_success


def create_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def send_roster(staff, path, content, **options):
    file_content = content.encode() if isinstance(content, str) else content
    return await staff.post(
        path, files={"file": ("roster", file_content)}, data={"options": json.dumps(options)}
    )


async def preview_roster(staff, content, **options):
    return parse_success(await send_roster(staff, "/roster-imports/preview", content, **options))


async def preview_rows(staff, content, **options):
    return (await preview_roster(staff, content, **options))["rows"]


async def import_roster(staff, content, **options):
    return parse_success(await send_roster(staff, "/roster-imports", content, **options))


async def download_export(client, name, language="en", **params):
    response = await client.get(f"/exports/{name}", params=params, headers={"Accept-Language": language})
    assert response.is_success, response.text
    return response.content


def read_sheet(content, sheet_name):
    """Return each row as {heading: value}."""
    headings, *rows = load_workbook(io.BytesIO(content))[sheet_name].values
    return [dict(zip(headings, row, strict=True)) for row in rows]
