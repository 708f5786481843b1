"""Board summaries, serialised by PostgreSQL in one statement however many boards there are."""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import build_board_not_found_error
from holt.sync.changes import MEMBERS_SQL, build_json_array_sql

MINIATURE_CARD_COUNT = 32
MINIATURE_CONNECTION_COUNT = 48
MINIATURE_STROKE_COUNT = 16

SAMPLED_CARD_IDS_SQL = f"""
    SELECT id FROM cards WHERE board_id = board.id AND deleted_at IS NULL
    ORDER BY revision LIMIT {MINIATURE_CARD_COUNT}
"""
CARDS_SQL = """
    SELECT id, kind, x, y, width AS w, height AS h, (
        SELECT color FROM categories WHERE id = cards.category_id AND deleted_at IS NULL
    ) AS color
    FROM cards WHERE id = ANY(sample.card_ids)
"""
CONNECTIONS_SQL = f"""
    SELECT from_card_id AS "fromCardId", to_card_id AS "toCardId" FROM connections
    WHERE to_card_id = ANY(sample.card_ids) AND deleted_at IS NULL
        AND array_position(sample.card_ids, from_card_id) IS NOT NULL
    LIMIT {MINIATURE_CONNECTION_COUNT}
"""
STROKES_SQL = f"""
    SELECT sampled_points AS points, color FROM strokes
    WHERE board_id = board.id AND deleted_at IS NULL
    ORDER BY revision LIMIT {MINIATURE_STROKE_COUNT}
"""
# OFFSET 0 keeps the planner from inlining the sample, which would compute it once per use.
SUMMARIES_SQL = f"""
    SELECT
        board.id, board.title, board.owner_id AS "ownerId", membership.role, board.revision,
        board.updated_at AS "updatedAt", board.updated_by AS "updatedBy",
        {build_json_array_sql(MEMBERS_SQL)} AS members,
        (
            SELECT json_build_object(
                'cards', {build_json_array_sql(CARDS_SQL)},
                'connections', {build_json_array_sql(CONNECTIONS_SQL)},
                'strokes', {build_json_array_sql(STROKES_SQL)}
            )
            FROM (SELECT ARRAY({SAMPLED_CARD_IDS_SQL}) AS card_ids OFFSET 0) AS sample
        ) AS miniature
    FROM members AS membership JOIN boards AS board ON board.id = membership.board_id
    WHERE membership.user_id = :user_id
"""
BOARDS_SQL = build_json_array_sql(f"{SUMMARIES_SQL} ORDER BY board.updated_at DESC, board.id")
SELECT_BOARD_LIST = text(f"""
    SELECT CAST(json_build_object('epoch', epoch, 'boards', {BOARDS_SQL}) AS text)
    FROM sync_epoch
""")
SELECT_BOARD_SUMMARY = text(f"""
    SELECT CAST(row_to_json(summary) AS text)
    FROM ({SUMMARIES_SQL} AND board.id = :board_id) AS summary
""")


async def load_board_list_json(session: AsyncSession, user_id: UUID) -> str:
    result = await session.execute(SELECT_BOARD_LIST, {"user_id": user_id})
    board_list_json: str = result.scalar_one()
    return board_list_json


async def load_board_summary_json(session: AsyncSession, board_id: UUID, user_id: UUID) -> str:
    summary_json: str | None = await session.scalar(
        SELECT_BOARD_SUMMARY, {"board_id": board_id, "user_id": user_id}
    )
    if summary_json is None:
        raise build_board_not_found_error(board_id)
    return summary_json
