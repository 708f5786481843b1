from uuid import UUID

from holt.settings import Settings


class RealtimeServer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def publish_changes(self, board_id: UUID, event: str, changes_json: str) -> None:
        return

    async def recheck_board(self, board_id: UUID) -> None:
        return

    async def recheck_user(self, user_id: UUID) -> None:
        return
