"""Decides whether a user may start another assistant call."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from holt import limits
from holt.accounts.free_quota import get_allowance
from holt.accounts.plans import is_subscriber
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import AssistantAttempt, AttemptState, RequestKind
from holt.models.user import User

_FAIR_USE_WINDOW = timedelta(hours=1)
_FAILURE_WINDOW = timedelta(minutes=10)
_MAX_FAILURE_COUNT = 20


def check_quota(
    user: User, kind: RequestKind, attempts: Sequence[AssistantAttempt], now: datetime
) -> None:
    """Raise `paywall` or `rate_limited`. `attempts` are the user's recent ones, oldest first."""
    if not is_subscriber(user, now):
        _check_free_quota(user, kind, attempts)
    failures = [attempt for attempt in attempts if attempt.state is AttemptState.FAILED]
    others = [attempt for attempt in attempts if attempt.state is not AttemptState.FAILED]
    _check_rate(others, limits.FAIR_USE_REQUESTS_PER_HOUR, _FAIR_USE_WINDOW, now)
    _check_rate(failures, _MAX_FAILURE_COUNT, _FAILURE_WINDOW, now)


def _check_free_quota(user: User, kind: RequestKind, attempts: Sequence[AssistantAttempt]) -> None:
    # An interview uses no quota, but is pointless without a draft left.
    quota_kind = RequestKind.DRAFT if kind is RequestKind.INTERVIEW else kind
    remaining_count = get_allowance(user, quota_kind).remaining
    reserved_count = sum(
        attempt.kind is kind and attempt.state is AttemptState.RESERVED and attempt.uses_free_quota
        for attempt in attempts
    )
    if kind is not RequestKind.INTERVIEW:
        remaining_count -= reserved_count
    if remaining_count <= 0:
        raise ApiError(ErrorCode.PAYWALL, f"the free plan has no {quota_kind} request left")


def _check_rate(
    attempts: Sequence[AssistantAttempt], max_count: int, window: timedelta, now: datetime
) -> None:
    if len(attempts) < max_count:
        return
    retry_at = attempts[-max_count].created_at + window
    if retry_at > now:
        message = f"the limit is {max_count} assistant calls in {window}"
        raise ApiError(ErrorCode.RATE_LIMITED, message, retry_at=retry_at)
