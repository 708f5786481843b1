from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.accounts.free_quota import get_allowance
from holt.accounts.plans import is_subscriber
from holt.accounts.schemas import Account, Quota, UpdateAccountRequest
from holt.context import AppContext
from holt.models.assistant import RequestKind
from holt.models.member import Member
from holt.models.user import Plan, User
from holt.sync.members import change_members


def build_account(user: User, now: datetime) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        plan=Plan.PAID if is_subscriber(user, now) else Plan.FREE,
        plan_expires_at=user.plan_expires_at,
        quota=Quota(
            drafts=get_allowance(user, RequestKind.DRAFT),
            suggestions=get_allowance(user, RequestKind.SUGGESTION),
            questions=get_allowance(user, RequestKind.CHAT),
        ),
        reminders_on=user.reminders_on,
        reminder_every_days=user.reminder_every_days,
    )


async def _rename_user(
    context: AppContext, session: AsyncSession, user: User, display_name: str
) -> None:
    """Devices cache the name in each board's member list, so those boards get a new revision."""
    user.display_name = display_name
    board_ids = await session.scalars(select(Member.board_id).where(Member.user_id == user.id))
    async with change_members(context, session, board_ids.all()):
        pass


async def update_user(
    context: AppContext, session: AsyncSession, user: User, request: UpdateAccountRequest
) -> None:
    if request.reminders_on is not None:
        user.reminders_on = request.reminders_on
    if request.reminder_every_days is not None:
        user.reminder_every_days = request.reminder_every_days
    if "push_token" in request.model_fields_set:
        user.push_token = request.push_token
    if request.display_name is not None and request.display_name != user.display_name:
        await _rename_user(context, session, user, request.display_name)
    await session.commit()
