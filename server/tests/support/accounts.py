import re

from tests.support.clients import parse_success


def read_latest_code(mail_gateway, email):
    return re.search(r"\d{6}", mail_gateway.list_emails(email)[0].body)[0]


async def delete_account(client):
    parse_success(await client.delete("/me"))


async def deactivate_user(admin, client):
    await admin.post_json(f"/users/{client.id}/deactivate")


async def reset_access(factory, staff, worker):
    """Replace the sign-in of `worker`, who has no email, and return the client of the new session."""
    await staff.post_json(f"/workers/{worker.id}/invite")
    return await factory.sign_in(worker.id)
