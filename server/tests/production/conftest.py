import asyncio
import re
import socket
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP

from dev.database import create_temporary_database


class Mailbox:
    def __init__(self):
        self.messages = asyncio.Queue()
        self.response = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.put_nowait(message_from_bytes(envelope.content, policy=policy.default))
        return self.response

    async def wait_for_code(self):
        message = await asyncio.wait_for(self.messages.get(), 30)
        return re.search(r"\d{6}", message.get_content())[0]


@pytest.fixture(scope="package")
async def production_database_url():
    """A database of its own, because a production server runs the scheduled jobs over all of it."""
    async with create_temporary_database("otonari_test") as url:
        yield url


@pytest.fixture
def read_log(capfd):
    chunks = []

    def read_output():
        chunks.extend(capfd.readouterr())
        return "".join(chunks)

    return read_output


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def start_smtp_server(mailbox):
    """Returns a function that starts aiosmtpd on a loopback port and returns the port."""
    servers = []

    async def start_server(bound_socket=None, **smtp_options):
        listener = bound_socket or socket.create_server(("127.0.0.1", 0))
        loop = asyncio.get_running_loop()
        servers.append(
            await loop.create_server(
                lambda: SMTP(mailbox, hostname="localhost", **smtp_options), sock=listener
            )
        )
        return servers[-1].sockets[0].getsockname()[1]

    yield start_server
    for server in servers:
        server.close()


@pytest.fixture
async def production_environment(production_database_url, start_smtp_server, tmp_path):
    """Settings for the production entry point, with an SMTP server that requires STARTTLS."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    return {
        "DATABASE_URL": production_database_url,
        "SECRET_KEY": "s" * 40,
        "ENCRYPTION_KEY": "e" * 40,
        "ATTACHMENT_DIRECTORY": str(tmp_path / "attachments"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(await start_smtp_server(tls_context=tls_context, require_starttls=True)),
        "MAIL_SENDER": "otonari@example.com",
        "SSL_CERT_FILE": str(tmp_path / "authority.pem"),
    }
