"""The real mail gateway against an SMTP port that refuses connections and later accepts them."""

import socket

import pytest

from otonari.gateways.mail import SmtpMailGateway


@pytest.fixture
def smtp_socket(runtime, mail_gateway, monkeypatch):
    """A bound socket that does not listen yet."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        host, port = bound_socket.getsockname()
        settings = runtime.settings.model_copy(
            update={"smtp_host": host, "smtp_port": port, "smtp_security": "none"}
        )
        monkeypatch.setattr(mail_gateway, "send", SmtpMailGateway(settings).send)
        yield bound_socket


async def test_user_signs_in_with_a_second_code_after_smtp_recovers(
    anonymous, staff, smtp_socket, start_smtp_server, mailbox
):
    body = {"email": staff.user["email"]}
    await anonymous.post_json("/auth/email-code", body)

    await start_smtp_server(smtp_socket.dup())
    await anonymous.post_json("/auth/email-code", body)
    session = await anonymous.post_json("/auth/verify", body | {"code": await mailbox.wait_for_code()})

    assert session["user"]["id"] == staff.id
    assert mailbox.messages.empty()
