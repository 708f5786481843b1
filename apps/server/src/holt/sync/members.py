from collections.abc import AsyncIterator, Collection, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.context import AppContext
from holt.models.board import Board
from holt.models.comment import Comment, Reaction
from holt.models.member import Member
from holt.models.user import User
from holt.sync.changes import load_change_sets
from holt.sync.submit import CHANGES_EVENT
from holt.sync.tables import RECORD_TABLES


@asynccontextmanager
async def change_members(
    context: AppContext, session: AsyncSession, board_ids: Collection[UUID]
) -> AsyncIterator[dict[UUID, Board]]:
    """Yields the locked boards that exist, each already at its next revision.

    The caller checks roles and changes rows. Leaving the block commits `session`, applies the new
    roles to open sockets and broadcasts the member lists.
    """
    locked_boards = await session.scalars(
        select(Board)
        .where(Board.id.in_(board_ids))
        # A fixed order keeps two callers from deadlocking.
        .order_by(Board.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    boards = {board.id: board for board in locked_boards}
    change_set_keys = [(board.id, board.revision) for board in boards.values()]
    for board in boards.values():
        board.revision += 1
        board.members_revision = board.revision
    await session.flush()

    yield boards

    await session.flush()
    change_sets = await load_change_sets(await session.connection(), change_set_keys)
    await session.commit()
    for board_id in boards:
        await context.broadcaster.recheck_board(board_id)
    for (board_id, _), changes_json in change_sets.items():
        await context.broadcaster.publish_changes(board_id, CHANGES_EVENT, changes_json)


async def list_user_board_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """The boards that have the user as a member, or a record that refers to the user."""
    statement = union(
        select(Member.board_id).where(Member.user_id == user_id),
        *(
            select(model.board_id).where(column == user_id)
            for model in RECORD_TABLES
            for column in model.__table__.c
            if column.references(User.__table__.c.id)
        ),
    )
    return list(await session.scalars(statement))


async def erase_user_content(
    session: AsyncSession, boards: Mapping[UUID, Board], user_id: UUID, now: datetime
) -> None:
    """Turns the user's comments and reactions into empty tombstones, inside `change_members`."""
    erased_values: dict[type[Comment | Reaction], dict[str, str | None]] = {
        Comment: {"text": "", "deleted_by": None},
        Reaction: {"emoji": ""},
    }
    for model, values in erased_values.items():
        await session.execute(
            update(model)
            .where(model.user_id == user_id, model.board_id == Board.id, Board.id.in_(boards))
            .values(user_id=None, deleted_at=now, revision=Board.revision, **values)
            .execution_options(synchronize_session=False)
        )
