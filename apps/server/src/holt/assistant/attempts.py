"""The lifecycle of one assistant call: reserve quota, call the model, then charge or release.

A service reserves, and unless the reservation is a replay, does the rest inside
`release_on_failure`. It charges in the transaction that stores the result.
"""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.accounts.free_quota import charge_free_quota
from holt.accounts.plans import is_subscriber, lock_user
from holt.assistant.interface import AssistantError, AssistantRefusalError
from holt.assistant.quota import check_quota
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import AssistantAttempt, AttemptState, RequestKind

T = TypeVar("T")

logger = structlog.get_logger()

# Time beyond the model's timeout for reading the board and storing the result.
_RESERVATION_MARGIN = timedelta(seconds=15)
# How long a request id is remembered.
ATTEMPT_RETENTION = timedelta(days=1)
_POLL_INTERVAL_SECONDS = 0.25


@dataclass(frozen=True)
class Reservation:
    attempt_id: UUID
    user_id: UUID
    # The request id has already completed, and its result has the id `attempt_id`.
    is_replay: bool


async def reserve_attempt(
    context: AppContext, session: AsyncSession, user_id: UUID, request_id: UUID, kind: RequestKind
) -> Reservation:
    """While another call with `request_id` is in progress, wait for its outcome."""
    while True:
        reservation = await _try_reserve_attempt(context, session, user_id, request_id, kind)
        await session.commit()
        if reservation is not None:
            return reservation
        await asyncio.sleep(_POLL_INTERVAL_SECONDS)


async def _try_reserve_attempt(
    context: AppContext, session: AsyncSession, user_id: UUID, request_id: UUID, kind: RequestKind
) -> Reservation | None:
    user = await lock_user(session, user_id)
    now = context.services.clock()
    attempts = await _load_recent_attempts(context, session, user_id)
    for attempt in attempts:
        if attempt.request_id != request_id or attempt.state is AttemptState.FAILED:
            continue
        if attempt.kind is not kind:
            message = f"requestId {request_id} belongs to a {attempt.kind} request"
            raise ApiError(ErrorCode.CONFLICT, message)
        is_completed = attempt.state is AttemptState.COMPLETED
        return Reservation(attempt.id, user_id, is_replay=True) if is_completed else None

    check_quota(user, kind, attempts, now)
    attempt = AssistantAttempt(
        user_id=user_id,
        request_id=request_id,
        kind=kind,
        state=AttemptState.RESERVED,
        uses_free_quota=not is_subscriber(user, now),
        created_at=now,
    )
    session.add(attempt)
    await session.flush()
    return Reservation(attempt.id, user_id, is_replay=False)


async def _load_recent_attempts(
    context: AppContext, session: AsyncSession, user_id: UUID
) -> Sequence[AssistantAttempt]:
    """First releases the reservations that a stopped process left behind."""
    now = context.services.clock()
    is_own = AssistantAttempt.user_id == user_id
    timeout = timedelta(seconds=context.settings.assistant_timeout_seconds)
    await session.execute(
        update(AssistantAttempt)
        .where(
            is_own,
            AssistantAttempt.state == AttemptState.RESERVED,
            AssistantAttempt.created_at < now - timeout - _RESERVATION_MARGIN,
        )
        .values(state=AttemptState.FAILED)
    )
    attempts = await session.scalars(
        select(AssistantAttempt)
        .where(is_own, AssistantAttempt.created_at >= now - ATTEMPT_RETENTION)
        .order_by(AssistantAttempt.created_at)
        .execution_options(populate_existing=True)
    )
    return attempts.all()


@asynccontextmanager
async def release_on_failure(
    session: AsyncSession, reservation: Reservation
) -> AsyncIterator[None]:
    try:
        yield
    except Exception:
        await session.rollback()
        await session.execute(
            update(AssistantAttempt)
            .where(
                AssistantAttempt.id == reservation.attempt_id,
                AssistantAttempt.state == AttemptState.RESERVED,
            )
            .values(state=AttemptState.FAILED)
        )
        await session.commit()
        raise


async def call_assistant(context: AppContext, session: AsyncSession, call: Awaitable[T]) -> T:
    """Await `call` under the timeout, holding no transaction or database connection."""
    await session.commit()
    timeout_seconds = context.settings.assistant_timeout_seconds
    try:
        async with asyncio.timeout(timeout_seconds):
            return await call
    except TimeoutError:
        logger.warning("assistant_timed_out", timeout_seconds=timeout_seconds)
        message = f"the assistant did not reply within {timeout_seconds} s"
        raise ApiError(ErrorCode.ASSISTANT_TIMEOUT, message) from None
    except AssistantRefusalError as error:
        raise ApiError(ErrorCode.ASSISTANT_REFUSED, str(error)) from error
    except AssistantError as error:
        logger.warning("assistant_failed", cause=str(error))
        raise ApiError(ErrorCode.ASSISTANT_FAILED, "the assistant gave no usable reply") from error


async def charge_attempt(session: AsyncSession, reservation: Reservation) -> AssistantAttempt:
    """Mark the attempt completed and charge it, without committing."""
    user = await lock_user(session, reservation.user_id)
    attempt = await session.get(AssistantAttempt, reservation.attempt_id, populate_existing=True)
    if attempt is None or attempt.state is not AttemptState.RESERVED:
        message = f"the reservation of attempt {reservation.attempt_id} expired"
        raise ApiError(ErrorCode.ASSISTANT_TIMEOUT, message)
    attempt.state = AttemptState.COMPLETED
    if attempt.uses_free_quota:
        charge_free_quota(user, attempt.kind)
    await session.flush()
    return attempt
