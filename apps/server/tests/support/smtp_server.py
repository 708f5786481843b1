import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.handlers import Message
from aiosmtpd.smtp import SMTP


@dataclass
class SmtpServer:
    port: int = 0
    messages: list[EmailMessage] = field(default_factory=list)
    # The SMTP reply that refuses every recipient.
    recipient_refusal: str | None = None


class RecordingHandler(Message):
    """Its base class adds the envelope as the X-MailFrom and X-RcptTo headers."""

    def __init__(self, server: SmtpServer) -> None:
        super().__init__()
        self._server = server

    async def handle_RCPT(self, _smtp, _session, envelope, address, _options) -> str:  # noqa: N802
        if self._server.recipient_refusal:
            return self._server.recipient_refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    def handle_message(self, message) -> None:
        content = message.as_bytes(policy=policy.compat32.clone(max_line_length=None))
        self._server.messages.append(message_from_bytes(content, policy=policy.default))


@asynccontextmanager
async def start_smtp_server() -> AsyncIterator[SmtpServer]:
    server = SmtpServer()
    listener = await asyncio.get_running_loop().create_server(
        lambda: SMTP(RecordingHandler(server), hostname="localhost"), "127.0.0.1", 0
    )
    async with listener:
        server.port = listener.sockets[0].getsockname()[1]
        yield server
