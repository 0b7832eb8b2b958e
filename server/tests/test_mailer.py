import asyncio

import pytest
from pydantic import AnyUrl

from radstand.mailer import SmtpMailer
from tests.support import get_error

REPLIES = {
    "data": b"354 Continue\r\n",
    "quit": b"221 Closing\r\n",
    "rcpt to:<unknown@example.com>": b"550 No mailbox\r\n",
}


class SmtpServer:
    """Supports no extension, so also not SMTPUTF8."""

    def __init__(self):
        self.commands = []

    async def handle_connection(self, reader, writer):
        writer.write(b"220 Ready\r\n")
        while command := (await reader.readline()).decode().strip().lower():
            self.commands.append(command)
            writer.write(REPLIES.get(command, b"250 OK\r\n"))
            if command == "data":
                await reader.readuntil(b"\r\n.\r\n")
                writer.write(b"250 OK\r\n")
        writer.close()


@pytest.fixture
def smtp_server():
    return SmtpServer()


@pytest.fixture
async def mailer(smtp_server):
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1") as server:
        _, port = server.sockets[0].getsockname()
        yield SmtpMailer(AnyUrl(f"smtp://127.0.0.1:{port}"))


@pytest.mark.parametrize(
    ("email", "expected_command"),
    [
        ("anna@example.com", "rcpt to:<anna@example.com>"),
        ("anna@müller.example.com", "rcpt to:<anna@xn--mller-kva.example.com>"),
    ],
)
async def test_code_is_sent_to_the_ascii_address(
    anonymous_client, smtp_server, email, expected_command
):
    await anonymous_client.post("/auth/code", json={"email": email})

    assert expected_command in smtp_server.commands


async def test_refused_recipient_is_reported(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "unknown@example.com"})

    assert get_error(response) == (503, "mail_not_sent")
