import re

from tests.support.attachments import upload_file
from tests.support.clients import parse_success
from tests.support.dates import format_relative_date


def read_latest_code(mail_gateway, email):
    return re.search(r"\d{6}", mail_gateway.list_emails(email)[0].body)[0]


def build_support_end_body(**fields):
    return {"supportEndedOn": format_relative_date(0), "supportEndReason": "went_home"} | fields


async def end_support(staff, worker_id, **fields):
    return await staff.post_json(f"/workers/{worker_id}/end-support", build_support_end_body(**fields))


async def delete_account(client):
    parse_success(await client.delete("/me"))


async def deactivate_user(admin, client):
    await admin.post_json(f"/users/{client.id}/deactivate")


async def upload_photo(client):
    return await upload_file(client, "profile_photo", client.id)


async def list_ids(client, path, **params):
    return [item["id"] for item in await client.get_items(path, **params)]
