from dataclasses import dataclass, field
from uuid import UUID


@dataclass(frozen=True)
class Notification:
    user_id: UUID
    text: str
    link_url: str


@dataclass
class RecordingPushGateway:
    notifications: list[Notification] = field(default_factory=list)

    async def send_notification(self, user_id: UUID, text: str, link_url: str) -> None:
        self.notifications.append(Notification(user_id, text, link_url))
