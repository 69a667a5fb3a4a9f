import aiosmtplib
import httpx
import pytest

from dev.server_process import run_server_process
from otonari.gateways.mail import SmtpMailGateway
from tests.production.commands import create_admin, run_module


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "replace-with-a-random-value-of-32-characters-or-more"),
        ("SMTP_HOST", ""),
    ],
)
def test_server_does_not_start_without_a_required_setting(production_environment, tmp_path, name, value):
    result = run_module(["otonari.main"], production_environment | {name: value}, tmp_path)

    assert result.returncode == 1
    assert name in result.stderr


async def test_first_admin_signs_in_with_a_code_sent_by_smtp(production_environment, mailbox, tmp_path):
    email = create_admin(production_environment, tmp_path)

    with run_server_process(["otonari.main:app"], production_environment) as server:
        async with httpx.AsyncClient(base_url=server.url, timeout=60) as client:
            await client.post("/auth/email-code", json={"email": email})
            code = await mailbox.wait_for_code()
            response = await client.post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["user"]["role"] == "admin"


async def test_mail_is_not_sent_to_a_server_without_tls(runtime, start_smtp_server):
    settings = runtime.settings.model_copy(
        update={"smtp_host": "127.0.0.1", "smtp_port": await start_smtp_server()}
    )

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        await SmtpMailGateway(settings).send("lan@example.com", "Subject", "Body")
