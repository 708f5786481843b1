from datetime import datetime, timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import Select, delete, func, select

from holt.context import AppContext
from holt.models.reminder import IssuedReminder
from holt.models.user import User
from holt.reminders.gateway import TransientDeliveryError
from holt.reminders.schedule import MAX_REMINDERS_WITHOUT_VISIT, PlannedReminder
from holt.reminders.service import plan_user_reminders

logger = structlog.get_logger()


def _select_candidate_ids(now: datetime) -> Select[UUID]:
    """Narrows the users to examine; `plan_reminders` makes the decision."""
    issued_count = (
        select(func.count())
        .where(IssuedReminder.user_id == User.id, IssuedReminder.due_at > User.last_active_at)
        .scalar_subquery()
    )
    return select(User.id).where(
        User.reminders_on,
        User.last_active_at + User.reminder_every_days * timedelta(days=1) <= now,
        issued_count < MAX_REMINDERS_WITHOUT_VISIT,
    )


async def _claim_due_reminder(
    context: AppContext, user_id: UUID, claim_id: UUID
) -> PlannedReminder | None:
    """Commits before the send, so that a crash skips a reminder and never repeats it."""
    async with context.session_factory.begin() as session:
        user = await session.scalar(
            select(User)
            .where(User.id == user_id, User.reminders_on)
            .with_for_update(key_share=True, skip_locked=True)
        )
        now = context.services.clock()
        reminders = [] if user is None else await plan_user_reminders(session, now, user)
        if not reminders or reminders[0].due_at > now:
            return None
        session.add(IssuedReminder(id=claim_id, user_id=user_id, due_at=now))
        return reminders[0]


async def _release_claim(context: AppContext, claim_id: UUID) -> None:
    """Makes the reminder due again on the job's next run."""
    async with context.session_factory.begin() as session:
        await session.execute(delete(IssuedReminder).where(IssuedReminder.id == claim_id))


async def _send_due_reminder(context: AppContext, user_id: UUID) -> None:
    claim_id = uuid4()
    reminder = await _claim_due_reminder(context, user_id, claim_id)
    if reminder is None:
        return
    card = reminder.card
    link_url = f"{context.settings.public_url}/boards/{card.board_id}?focusCardId={card.card_id}"
    try:
        await context.services.push_gateway.send_notification(user_id, reminder.text, link_url)
    except OSError as error:
        logger.warning("reminder_delivery_failed", user_id=str(user_id), exc_info=error)
        if isinstance(error, TransientDeliveryError):
            await _release_claim(context, claim_id)


async def send_due_reminders(context: AppContext) -> None:
    async with context.session_factory() as session:
        user_ids = (await session.scalars(_select_candidate_ids(context.services.clock()))).all()
    for user_id in user_ids:
        await _send_due_reminder(context, user_id)
