from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, require_permission
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.board import Board, LinkAccess, generate_link_token
from holt.models.invitation import Invitation
from holt.models.member import Member, Role
from holt.models.user import User
from holt.sharing.links import ROLE_BY_LINK_ACCESS, build_join_url
from holt.sharing.schemas import AssignableRole, PendingInvitation, Sharing, SharingMember
from holt.sync.members import change_members


async def load_sharing(
    context: AppContext, session: AsyncSession, board_id: UUID, user_id: UUID
) -> Sharing:
    await require_permission(session, board_id, user_id, Permission.MANAGE)
    board = await session.get_one(Board, board_id)
    members = await session.execute(
        select(User.id, User.display_name, User.email, Member.role, Member.is_from_link)
        .join(Member, Member.user_id == User.id)
        .where(Member.board_id == board_id)
        .order_by(Member.role != Role.OWNER, Member.created_at, User.id)
    )
    invitations = await session.execute(
        select(Invitation.id, Invitation.email, Invitation.role)
        .filter_by(board_id=board_id, accepted_by=None)
        .order_by(Invitation.created_at, Invitation.email)
    )
    is_link_on = board.link_access is not LinkAccess.OFF
    return Sharing(
        link_access=board.link_access,
        link_url=build_join_url(context.settings, board.link_token) if is_link_on else None,
        members=[SharingMember.model_validate(row) for row in members.mappings()],
        invitations=[PendingInvitation.model_validate(row) for row in invitations.mappings()],
    )


async def change_link_access(
    context: AppContext, session: AsyncSession, board_id: UUID, user_id: UUID, access: LinkAccess
) -> None:
    async with change_members(context, session, [board_id]):
        await require_permission(session, board_id, user_id, Permission.MANAGE)
        board = await session.get_one(Board, board_id)
        board.link_access = access
        link_members = (Member.board_id == board_id) & Member.is_from_link
        if access is LinkAccess.OFF:
            board.link_token = generate_link_token()
            await session.execute(delete(Member).where(link_members))
        else:
            role = ROLE_BY_LINK_ACCESS[access]
            await session.execute(update(Member).where(link_members).values(role=role))


async def _load_non_owner(session: AsyncSession, board_id: UUID, member_id: UUID) -> Member:
    member = await session.get(Member, (board_id, member_id))
    if member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"member {member_id} was not found")
    if member.role is Role.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "the owner's membership cannot be changed or removed")
    return member


async def assign_role(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    member_id: UUID,
    role: AssignableRole,
) -> None:
    async with change_members(context, session, [board_id]):
        await require_permission(session, board_id, user_id, Permission.MANAGE)
        member = await _load_non_owner(session, board_id, member_id)
        member.role = Role(role)
        member.is_from_link = False


async def delete_membership(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    member_id: UUID,
    permission: Permission,
) -> None:
    """`permission` is what `user_id` needs: MANAGE to remove someone, READ to leave."""
    async with change_members(context, session, [board_id]):
        await require_permission(session, board_id, user_id, permission)
        await session.delete(await _load_non_owner(session, board_id, member_id))
        # A pending invitation to the same address would restore the membership at sign-in.
        member_email = select(User.email).where(User.id == member_id).scalar_subquery()
        await session.execute(
            delete(Invitation).where(
                Invitation.board_id == board_id,
                (Invitation.accepted_by == member_id) | (Invitation.email == member_email),
            )
        )
