"""The queries that decide what an open socket may receive."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, build_board_not_found_error, require_permission
from holt.models.auth import UserSession
from holt.models.board import Board
from holt.models.member import Member, Role
from holt.models.sync import SyncEpoch
from holt.realtime.client import Client
from holt.realtime.schemas import JoinResponse


async def lock_board_for_join(session: AsyncSession, board_id: UUID, user_id: UUID) -> JoinResponse:
    """Until the transaction ends, neither an edit nor a removal can slip past the new socket."""
    result = await session.execute(
        select(Board.revision, select(SyncEpoch.epoch).scalar_subquery())
        .where(Board.id == board_id)
        .with_for_update(read=True)
    )
    row = result.first()
    if row is None:
        raise build_board_not_found_error(board_id)
    revision, epoch = row
    role = await require_permission(session, board_id, user_id, Permission.READ)
    return JoinResponse(board_id=board_id, role=role, epoch=epoch, revision=revision)


async def load_live_session_ids(
    session: AsyncSession, clients: Collection[Client], now: datetime
) -> set[UUID]:
    session_ids = literal([client.session_id for client in clients], ARRAY(Uuid))
    return set(
        await session.scalars(
            select(UserSession.id).where(
                UserSession.id == any_(session_ids), UserSession.expires_at > now
            )
        )
    )


async def load_roles(
    session: AsyncSession, board_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], Role]:
    """Keyed by board id and user id."""
    result = await session.execute(
        select(Member.board_id, Member.user_id, Member.role).where(
            Member.board_id == any_(literal(list(board_ids), ARRAY(Uuid)))
        )
    )
    return {(board_id, user_id): role for board_id, user_id, role in result}
