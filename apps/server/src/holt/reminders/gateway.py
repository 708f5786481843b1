from typing import Protocol
from uuid import UUID


class TransientDeliveryError(OSError):
    """The notification was certainly not delivered, and a later attempt can succeed."""


class PushGateway(Protocol):
    async def send_notification(self, user_id: UUID, text: str, link_url: str) -> None:
        """`link_url` opens the quoted card.

        A failed delivery raises OSError, and is repeated only for TransientDeliveryError.
        """
