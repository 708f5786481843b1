from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from holt.limits import MAX_DISPLAY_NAME_LENGTH, MAX_REMINDER_INTERVAL_DAYS
from holt.models.user import Plan
from holt.schemas import ApiModel, NonBlankText, Text
from holt.text import collapse_whitespace

DisplayName = Annotated[
    NonBlankText, Field(max_length=MAX_DISPLAY_NAME_LENGTH), AfterValidator(collapse_whitespace)
]


class Allowance(ApiModel):
    remaining: int
    limit: int


class Quota(ApiModel):
    """The free quota. It does not apply while the plan is `paid`."""

    drafts: Allowance
    suggestions: Allowance
    questions: Allowance


class Account(ApiModel):
    id: UUID
    email: str | None = Field(description="Null when Apple or Google gave no trusted address.")
    display_name: str = Field(description="Empty until the user has chosen one.")
    plan: Plan = Field(description="`free` once `planExpiresAt` has passed.")
    plan_expires_at: datetime | None
    quota: Quota
    reminders_on: bool
    reminder_every_days: int


class UpdateAccountRequest(ApiModel):
    """An absent or null field is left unchanged, except that a null `pushToken` clears it."""

    display_name: DisplayName | None = None
    reminders_on: bool | None = None
    reminder_every_days: int | None = Field(default=None, ge=1, le=MAX_REMINDER_INTERVAL_DAYS)
    push_token: Text | None = Field(default=None, max_length=4_096)
