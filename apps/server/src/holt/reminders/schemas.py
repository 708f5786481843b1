from datetime import datetime
from uuid import UUID

from pydantic import Field

from holt.schemas import ApiModel


class ReminderScheduleRequest(ApiModel):
    can_notify: bool = Field(description="Whether this device may show notifications.")


class Reminder(ApiModel):
    id: UUID
    due_at: datetime
    title: str
    text: str
    board_id: UUID
    card_id: UUID


class ReminderSchedule(ApiModel):
    reminders: list[Reminder]
