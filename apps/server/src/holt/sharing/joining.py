from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.board import Board, LinkAccess
from holt.models.invitation import Invitation
from holt.models.member import Member
from holt.models.user import User
from holt.sharing.invitations import TOKEN_LIFETIME, hash_invitation_token
from holt.sharing.links import ROLE_BY_LINK_ACCESS
from holt.sync.members import change_members


def _build_refusal() -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, "token matches no active link or pending invitation")


async def _accept_invitations(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    """A role that the owner has assigned is kept."""
    accepted = await session.execute(
        update(Invitation)
        .where(condition, Invitation.accepted_by.is_(None))
        .values(accepted_by=user_id)
        .returning(Invitation.board_id, Invitation.role)
    )
    rows = [{"board_id": board_id, "user_id": user_id, "role": role} for board_id, role in accepted]
    if rows:
        statement = insert(Member).values(rows)
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=[Member.board_id, Member.user_id],
                set_={"role": statement.excluded.role, "is_from_link": False},
                where=Member.is_from_link.is_(True),
            )
        )


async def activate_invitations(context: AppContext, session: AsyncSession, user: User) -> None:
    """Turns the pending invitations to the user's verified address into memberships."""
    is_addressed_to_user = Invitation.email == user.email
    pending = await session.scalars(
        select(Invitation.board_id).where(is_addressed_to_user, Invitation.accepted_by.is_(None))
    )
    if board_ids := list(pending):
        async with change_members(context, session, board_ids):
            await _accept_invitations(
                session, user.id, is_addressed_to_user & Invitation.board_id.in_(board_ids)
            )


async def join_board(context: AppContext, session: AsyncSession, user: User, token: str) -> UUID:
    """Returns the id of the board. Repeating it as a member changes nothing."""
    await activate_invitations(context, session, user)
    is_active_link = (Board.link_token == token) & (Board.link_access != LinkAccess.OFF)
    if board_id := await session.scalar(select(Board.id).where(is_active_link)):
        await _join_by_link(context, session, board_id, user.id, is_active_link)
        return board_id
    has_token = Invitation.token_hash == hash_invitation_token(context.settings, token)
    if board_id := await session.scalar(select(Invitation.board_id).where(has_token)):
        await _join_by_invitation(context, session, board_id, user.id, has_token)
        return board_id
    raise _build_refusal()


async def _join_by_link(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    is_active_link: ColumnElement[bool],
) -> None:
    if await session.get(Member, (board_id, user_id)) is not None:
        return
    async with change_members(context, session, [board_id]):
        # The owner may have turned the link off before the lock was taken.
        access = await session.scalar(select(Board.link_access).where(is_active_link))
        if access is None:
            raise _build_refusal()
        role = ROLE_BY_LINK_ACCESS[access]
        await session.execute(
            insert(Member)
            .values(board_id=board_id, user_id=user_id, role=role, is_from_link=True)
            .on_conflict_do_nothing()
        )


async def _join_by_invitation(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    has_token: ColumnElement[bool],
) -> None:
    member = await session.get(Member, (board_id, user_id))
    # Someone with an assigned role, such as the owner, leaves the invitation to its recipient.
    if member is not None and not member.is_from_link:
        return
    async with change_members(context, session, [board_id]):
        is_unexpired = Invitation.created_at > context.services.clock() - TOKEN_LIFETIME
        await _accept_invitations(session, user_id, has_token & is_unexpired)
        if await session.get(Member, (board_id, user_id)) is None:
            raise _build_refusal()
