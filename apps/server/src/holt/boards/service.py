import hashlib
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import (
    Permission,
    build_board_not_found_error,
    lock_board,
    require_permission,
)
from holt.boards.initial_content import insert_initial_content
from holt.boards.record_copy import copy_records
from holt.boards.schemas import DuplicateBoardRequest
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.board import Board, DeletedBoard
from holt.models.member import Member, Role
from holt.photos.storage import copy_live_photos, delete_board_photos
from holt.sync.schemas.operations import Operation


def _hash_board_id(board_id: UUID) -> bytes:
    return hashlib.sha256(board_id.bytes).digest()


async def insert_board(
    context: AppContext, session: AsyncSession, board_id: UUID, owner_id: UUID, title: str
) -> Board | None:
    """Returns None when the owner already has this board. Does not commit."""
    now = context.services.clock()
    board = await session.scalar(
        insert(Board)
        .values(
            id=board_id,
            owner_id=owner_id,
            title=title,
            created_at=now,
            updated_at=now,
            updated_by=owner_id,
        )
        .on_conflict_do_nothing(index_elements=[Board.id])
        .returning(Board)
    )
    # Read after the insert, which waits for a concurrent deletion to commit.
    if await session.get(DeletedBoard, _hash_board_id(board_id)):
        raise build_board_not_found_error(board_id)
    if board is None:
        await require_permission(session, board_id, owner_id, Permission.MANAGE)
    else:
        session.add(Member(board_id=board_id, user_id=owner_id, role=Role.OWNER))
    return board


async def create_board_with_operations(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    owner_id: UUID,
    title: str,
    operations: Sequence[Operation],
) -> None:
    """Commits `session` with the board and all its content, or raises and commits nothing.

    No socket can be in the room yet, so no change set is built or broadcast.
    """
    board = await insert_board(context, session, board_id, owner_id, title)
    if board is None:
        raise ApiError(ErrorCode.CONFLICT, f"board {board_id} already exists")
    await insert_initial_content(session, board, operations)
    await session.commit()


async def duplicate_board(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    request: DuplicateBoardRequest,
) -> None:
    await require_permission(session, board_id, user_id, Permission.MANAGE)
    # The caller chose `request.id`, and must not write into the photos of an existing board.
    if await session.get(Board, request.id) is not None:
        await require_permission(session, request.id, user_id, Permission.MANAGE)
        return
    photos = await copy_live_photos(context.services.photo_store, session, board_id, request.id)

    async with context.bulk_semaphore:
        source = await lock_board(session, board_id, user_id, Permission.MANAGE)
        title = source.title if request.title is None else request.title
        copy = await insert_board(context, session, request.id, user_id, title)
        if copy is not None:
            copy.gravity_on = source.gravity_on
            await copy_records(session, source, copy)
            session.add_all(photos)
        await session.commit()


async def delete_board_rows(session: AsyncSession, condition: ColumnElement[bool]) -> list[UUID]:
    """Deletes the matching boards and retires their ids, which it returns. Does not commit."""
    board_ids = list(await session.scalars(delete(Board).where(condition).returning(Board.id)))
    session.add_all(DeletedBoard(id_hash=_hash_board_id(board_id)) for board_id in board_ids)
    return board_ids


async def delete_board(
    context: AppContext, session: AsyncSession, board_id: UUID, user_id: UUID
) -> None:
    await lock_board(session, board_id, user_id, Permission.MANAGE)
    await delete_board_rows(session, Board.id == board_id)
    await session.commit()
    await context.broadcaster.recheck_board(board_id)
    await delete_board_photos(context.services.photo_store, [board_id])
