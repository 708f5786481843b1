from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.accounts.plans import lock_user
from holt.auth.apple_client import revoke_refresh_token
from holt.boards.service import delete_board_rows
from holt.context import AppContext
from holt.models.auth import Identity, SignInChallenge
from holt.models.board import Board
from holt.models.invitation import Invitation
from holt.models.user import User
from holt.photos.storage import delete_board_photos
from holt.sync.members import change_members, erase_user_content, list_user_board_ids


async def _revoke_apple_tokens(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    refresh_tokens = await session.scalars(
        select(Identity.refresh_token).where(Identity.user_id == user_id)
    )
    await session.commit()
    for refresh_token in filter(None, refresh_tokens):
        await revoke_refresh_token(context.settings, context.services.clock(), refresh_token)


async def delete_user(context: AppContext, session: AsyncSession, user: User) -> None:
    """Apple's token is revoked first: if that fails, nothing is deleted and the user can retry."""
    await _revoke_apple_tokens(context, session, user.id)
    # The user's row is locked before the boards, in the same order as an assistant request.
    await lock_user(session, user.id)
    # Deleting the user clears author columns, which a concurrent edit would write back.
    board_ids = await list_user_board_ids(session, user.id)
    async with change_members(context, session, board_ids) as boards:
        await erase_user_content(session, boards, user.id, context.services.clock())
        owned_board_ids = await delete_board_rows(session, Board.owner_id == user.id)
        await session.execute(delete(Invitation).where(Invitation.email == user.email))
        await session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
        await session.execute(delete(User).where(User.id == user.id))
    await context.broadcaster.recheck_user(user.id)
    await delete_board_photos(context.services.photo_store, owned_board_ids)
