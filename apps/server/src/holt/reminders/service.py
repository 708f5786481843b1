from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.accounts.plans import lock_user
from holt.models.board import Board
from holt.models.card import Card, CardKind, CardStatus
from holt.models.member import Member
from holt.models.reminder import IssuedReminder
from holt.models.user import User
from holt.reminders.schedule import (
    MAX_REMINDERS_WITHOUT_VISIT,
    PlannedReminder,
    QuotedCard,
    plan_reminders,
)
from holt.reminders.schemas import Reminder

NOTIFICATION_TITLE = "Quibble is still thinking"


async def _list_quotable_cards(session: AsyncSession, user_id: UUID) -> list[QuotedCard]:
    is_open_question = and_(Card.kind == CardKind.STICKY, Card.status == CardStatus.OPEN)
    rows = await session.execute(
        select(Board.id, Board.title, Card.id, Card.title, is_open_question)
        .join(Member, Member.board_id == Board.id)
        .join(Card, Card.board_id == Board.id)
        .where(
            Member.user_id == user_id,
            Card.deleted_at.is_(None),
            Card.title != "",
            Card.status != CardStatus.DROPPED,
        )
        .order_by(is_open_question.desc(), Card.updated_at.desc(), Card.id)
        .limit(MAX_REMINDERS_WITHOUT_VISIT)
    )
    return [QuotedCard(*row) for row in rows]


async def plan_user_reminders(
    session: AsyncSession, now: datetime, user: User
) -> list[PlannedReminder]:
    """The caller holds the user's row lock, so that no reminder is issued twice."""
    issued_times = await session.scalars(
        select(IssuedReminder.due_at).where(IssuedReminder.user_id == user.id)
    )
    return plan_reminders(
        now=now,
        last_active_at=user.last_active_at,
        interval=timedelta(days=user.reminder_every_days),
        issued_times=issued_times.all(),
        cards=await _list_quotable_cards(session, user.id),
    )


async def release_device_reminders(session: AsyncSession, now: datetime, session_id: UUID) -> None:
    """Forgets the future reminders of a device that has cancelled them."""
    await session.execute(
        delete(IssuedReminder).where(
            IssuedReminder.session_id == session_id, IssuedReminder.due_at > now
        )
    )


async def record_visit(
    session: AsyncSession, now: datetime, user: User, session_id: UUID, can_notify: bool
) -> list[Reminder]:
    """Restarts the schedule, and returns the reminders that the device now has to show."""
    await lock_user(session, user.id)
    user.last_active_at = now
    await release_device_reminders(session, now, session_id)
    is_local = user.reminders_on and can_notify
    planned_reminders = await plan_user_reminders(session, now, user) if is_local else []
    reminders = [
        Reminder(
            id=uuid4(),
            due_at=planned.due_at,
            title=NOTIFICATION_TITLE,
            text=planned.text,
            board_id=planned.card.board_id,
            card_id=planned.card.card_id,
        )
        for planned in planned_reminders
    ]
    session.add_all(
        IssuedReminder(
            id=reminder.id, user_id=user.id, session_id=session_id, due_at=reminder.due_at
        )
        for reminder in reminders
    )
    await session.commit()
    return reminders
