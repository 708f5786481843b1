from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str
    html: str | None = None
    unsubscribe_url: str | None = None


class MailDeliveryError(OSError):
    """The mail server was unreachable or refused the message."""


class TransientMailError(MailDeliveryError):
    """The message was certainly not accepted, and a later attempt can succeed."""


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Raises MailDeliveryError when `message` was not accepted for delivery."""
