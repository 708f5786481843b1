from typing import Protocol
from uuid import UUID


class PushGateway(Protocol):
    async def send_notification(self, user_id: UUID, text: str, link_url: str) -> None:
        """`link_url` opens the quoted card. A failed delivery raises OSError."""
