import asyncio
import json
import re

import httpx

from dev.server_process import run_server_process
from tests.production.commands import create_admin
from tests.support.waiting import wait_until


async def test_log_line_is_json_with_the_request_id(production_environment, read_log):
    with run_server_process(["otonari.main:app"], production_environment) as server:
        response = await asyncio.to_thread(httpx.get, f"{server.url}/health", timeout=60)
        await wait_until(lambda: "/health" in read_log())

    [entry] = [json.loads(line) for line in read_log().splitlines() if "/health" in line]
    assert (entry["request_id"], entry["status"]) == (response.headers["X-Request-ID"], 200)


async def test_log_contains_no_email_code_token_or_search_text(
    production_environment, mailbox, read_log, tmp_path
):
    email = create_admin(production_environment, tmp_path)

    with run_server_process(["otonari.main:app"], production_environment) as server:
        async with httpx.AsyncClient(base_url=server.url, timeout=60) as client:
            await client.post("/auth/email-code", json={"email": email})
            code = await mailbox.wait_for_code()
            token = (await client.post("/auth/verify", json={"email": email, "code": code})).json()["token"]
            await client.get("/supporters?search=Kazuko", headers={"Authorization": f"Bearer {token}"})
        await wait_until(lambda: "/supporters" in read_log())

    assert re.findall(rf"{email}|\b{code}\b|{token}|Kazuko", read_log()) == []


async def test_smtp_failure_is_logged_without_the_recipient(
    production_environment, mailbox, read_log, tmp_path
):
    email = create_admin(production_environment, tmp_path)
    mailbox.response = f"451 Cannot deliver to {email}"

    with run_server_process(["otonari.main:app"], production_environment) as server:
        async with httpx.AsyncClient(base_url=server.url, timeout=60) as client:
            response = await client.post("/auth/email-code", json={"email": email})
        await wait_until(lambda: "SMTPDataError" in read_log())

    assert response.status_code == 204
    assert email not in read_log()
