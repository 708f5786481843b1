"""The rule that decides the text and time of reminders, for email and devices alike."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

MAX_REMINDERS_WITHOUT_VISIT = 3


@dataclass(frozen=True)
class QuotedCard:
    board_id: UUID
    board_title: str
    card_id: UUID
    card_title: str
    is_open_question: bool


@dataclass(frozen=True)
class PlannedReminder:
    due_at: datetime
    text: str
    card: QuotedCard


def plan_reminders(
    *,
    now: datetime,
    last_active_at: datetime,
    interval: timedelta,
    issued_times: Sequence[datetime],
    cards: Sequence[QuotedCard],
) -> list[PlannedReminder]:
    """Returns the reminders that remain until the user's next visit, earliest first.

    `issued_times` holds the due time of every reminder that was sent or handed to a device.
    `cards` is ordered by preference.
    """
    if not cards:
        return []
    candidates = [card for card in cards if card.is_open_question] or cards
    issued_count = sum(issued_time > last_active_at for issued_time in issued_times)
    first_due_at = max(now, max([last_active_at, *issued_times]) + interval)
    reminders = []
    for offset in range(MAX_REMINDERS_WITHOUT_VISIT - issued_count):
        card = candidates[(issued_count + offset) % len(candidates)]
        reminders.append(PlannedReminder(first_due_at + offset * interval, _build_text(card), card))
    return reminders


def _build_text(card: QuotedCard) -> str:
    if card.is_open_question:
        return f"Still open on {card.board_title}: “{card.card_title}”"
    return f"You left this on {card.board_title}: “{card.card_title}”. What comes next?"
