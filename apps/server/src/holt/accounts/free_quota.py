"""The assistant requests that the free plan includes, counted once per account."""

from holt import limits
from holt.accounts.schemas import Allowance
from holt.models.assistant import RequestKind
from holt.models.user import User

# Request kind → the `User` attribute that counts it, and its limit. Other kinds have no quota.
_COUNTER_AND_LIMIT_BY_KIND = {
    RequestKind.DRAFT: ("drafts_used", limits.FREE_DRAFT_COUNT),
    RequestKind.SUGGESTION: ("free_suggestions_used", limits.FREE_SUGGESTION_COUNT),
    RequestKind.CHAT: ("free_chat_used", limits.FREE_QUESTION_COUNT),
}


def get_allowance(user: User, kind: RequestKind) -> Allowance:
    if kind not in _COUNTER_AND_LIMIT_BY_KIND:
        return Allowance(remaining=0, limit=0)
    counter, limit = _COUNTER_AND_LIMIT_BY_KIND[kind]
    return Allowance(remaining=max(0, limit - getattr(user, counter)), limit=limit)


def charge_free_quota(user: User, kind: RequestKind) -> None:
    if kind in _COUNTER_AND_LIMIT_BY_KIND:
        counter, _ = _COUNTER_AND_LIMIT_BY_KIND[kind]
        setattr(user, counter, getattr(user, counter) + 1)
