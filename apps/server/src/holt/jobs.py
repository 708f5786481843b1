"""Scheduled work. Every process runs it; PostgreSQL locks keep each item to one of them."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select

from holt.assistant.attempts import ATTEMPT_RETENTION
from holt.context import AppContext
from holt.models.assistant import AssistantAttempt
from holt.models.auth import SignInChallenge, UserSession
from holt.models.reminder import IssuedReminder
from holt.models.user import User
from holt.photos.cleanup import delete_orphaned_photos
from holt.reminders.job import send_due_reminders

# An arbitrary key in PostgreSQL's namespace of advisory locks.
CLEANUP_LOCK_KEY = 4_658_001


async def delete_expired_rows(context: AppContext) -> None:
    now = context.services.clock()
    async with context.session_factory.begin() as session:
        await session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= now))
        await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
        await session.execute(
            delete(AssistantAttempt).where(AssistantAttempt.created_at < now - ATTEMPT_RETENTION)
        )
        # A reminder from before the last visit no longer affects the schedule.
        await session.execute(
            delete(IssuedReminder).where(
                IssuedReminder.user_id == User.id, IssuedReminder.due_at <= User.last_active_at
            )
        )


async def run_cleanup(context: AppContext) -> None:
    async with context.session_factory.begin() as lock_session:
        if await lock_session.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_KEY))):
            await delete_expired_rows(context)
            await delete_orphaned_photos(context)


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[AsyncIOScheduler]:
    # Cron triggers, because an interval would restart with every deployment.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(send_due_reminders, "cron", minute="*/10", args=[context])
    scheduler.add_job(run_cleanup, "cron", hour=3, minute=5, args=[context])
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
