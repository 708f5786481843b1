from typing import Protocol
from uuid import UUID


class Broadcaster(Protocol):
    """How services reach open sockets, in every process. Call it after the commit."""

    async def publish_changes(self, board_id: UUID, event: str, changes_json: bytes) -> None:
        """Sends a serialised change set to the board's room."""

    async def recheck_board(self, board_id: UUID) -> None:
        """Applies the stored roles to the sockets in the board's room."""

    async def recheck_user(self, user_id: UUID) -> None:
        """Disconnects the user's sockets whose session has ended."""
