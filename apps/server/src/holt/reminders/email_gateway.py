from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from holt.database import SessionFactory
from holt.mail.mailer import Mailer, TransientMailError
from holt.mail.messages import build_message
from holt.models.user import User
from holt.reminders.gateway import TransientDeliveryError
from holt.reminders.service import NOTIFICATION_TITLE
from holt.reminders.unsubscribe import build_unsubscribe_url
from holt.settings import Settings


@dataclass(frozen=True)
class EmailPushGateway:
    settings: Settings
    session_factory: SessionFactory
    mailer: Mailer

    async def send_notification(self, user_id: UUID, text: str, link_url: str) -> None:
        async with self.session_factory() as session:
            email = await session.scalar(select(User.email).where(User.id == user_id))
        if email is None:
            return
        message = build_message(
            recipient=email,
            subject=NOTIFICATION_TITLE,
            introduction=text,
            action_label="Open the card",
            action_url=link_url,
            footer="You asked Holt for reminders. They stop by themselves after three.",
            unsubscribe_url=build_unsubscribe_url(self.settings, user_id),
        )
        try:
            await self.mailer.send_message(message)
        except TransientMailError as error:
            raise TransientDeliveryError(f"reminder for user {user_id} was not sent") from error
