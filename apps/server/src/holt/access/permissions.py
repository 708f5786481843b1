from enum import Enum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.errors import ApiError, ErrorCode
from holt.models.board import Board
from holt.models.member import Member, Role


class Permission(Enum):
    """The value lists the roles that hold the permission."""

    # Also covers commenting and reacting.
    READ = (Role.OWNER, Role.EDITOR, Role.VIEWER)
    EDIT = (Role.OWNER, Role.EDITOR)
    MANAGE = (Role.OWNER,)


def build_board_not_found_error(board_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"board {board_id} was not found")


def check_permission(role: Role, permission: Permission) -> None:
    if role not in permission.value:
        raise ApiError(ErrorCode.FORBIDDEN, f"role {role} lacks permission {permission.name}")


async def require_permission(
    session: AsyncSession, board_id: UUID, user_id: UUID, permission: Permission
) -> Role:
    """Raises `not_found` for a non-member, who must not learn that the board exists."""
    role = await session.scalar(
        select(Member.role).where(Member.board_id == board_id, Member.user_id == user_id)
    )
    if role is None:
        raise build_board_not_found_error(board_id)
    check_permission(role, permission)
    return role


async def lock_board(
    session: AsyncSession, board_id: UUID, user_id: UUID, permission: Permission
) -> Board:
    """Checks the role once the lock is held, so that a concurrent removal counts."""
    board = await session.scalar(
        select(Board)
        .where(Board.id == board_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if board is None:
        raise build_board_not_found_error(board_id)
    await require_permission(session, board_id, user_id, permission)
    return board
