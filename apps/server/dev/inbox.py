from collections import deque
from datetime import datetime

from fastapi import APIRouter

from holt.clock import Clock
from holt.mail.mailer import MailMessage
from holt.schemas import ApiModel

MAX_STORED_MESSAGES = 1_000


class InboxMessage(ApiModel):
    to: str
    subject: str
    text: str
    sent_at: datetime


class Inbox:
    """A Mailer that keeps messages in memory instead of sending them."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._messages: deque[InboxMessage] = deque(maxlen=MAX_STORED_MESSAGES)

    async def send_message(self, message: MailMessage) -> None:
        self._messages.appendleft(
            InboxMessage(
                to=message.recipient,
                subject=message.subject,
                text=message.text,
                sent_at=self._clock(),
            )
        )

    async def list_messages(self, to: str | None = None) -> list[InboxMessage]:
        """Returns the newest message first."""
        return [message for message in self._messages if to in (None, message.to)]


def create_inbox_router(inbox: Inbox) -> APIRouter:
    router = APIRouter()
    router.add_api_route("/dev/inbox", inbox.list_messages)
    return router
