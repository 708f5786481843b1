from uuid import UUID

from sqlalchemy import delete, update

from holt.context import AppContext
from holt.models.member import Member, Role
from holt.sync.members import change_members
from tests.support.accounts import Account


async def set_role(
    context: AppContext, board_id: UUID, account: Account, role: Role | None
) -> None:
    """`None` removes the member."""
    statement = delete(Member) if role is None else update(Member).values(role=role)
    async with context.session_factory() as session, change_members(context, session, [board_id]):
        await session.execute(
            statement.where(Member.board_id == board_id, Member.user_id == account.id)
        )
