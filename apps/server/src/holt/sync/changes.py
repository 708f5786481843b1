"""Change sets are serialised by PostgreSQL.

One statement sees one snapshot, and a large board never becomes Python objects on the event loop.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from holt.access.permissions import build_board_not_found_error
from holt.sync.schemas import records
from holt.sync.tables import RECORD_TABLES

CHUNK_BYTES = 256 * 1024

# A board's id and the revision after which its changes are requested.
ChangeSetKey = tuple[UUID, int]

# The member list of the enclosing query's `board`.
MEMBERS_SQL = """
    SELECT users.id, users.display_name AS "displayName", members.role
    FROM members JOIN users ON users.id = members.user_id
    WHERE members.board_id = board.id
    ORDER BY members.created_at, users.id
"""


def build_json_array_sql(select_sql: str) -> str:
    return f"array_to_json(ARRAY(SELECT item FROM ({select_sql}) AS item))"


def build_column_list_sql(schema: type[BaseModel]) -> str:
    expressions = {name: f'"{name}"' for name in schema.model_fields}
    if schema is records.Comment:
        # The stored text is for a restore. Members must not be able to read it meanwhile.
        expressions["text"] = """CASE WHEN deleted_at IS NULL THEN "text" ELSE '' END"""
    return ", ".join(
        f'{expressions[name]} AS "{field.alias}"' for name, field in schema.model_fields.items()
    )


def build_change_set_sql() -> str:
    record_lists = ", ".join(
        build_json_array_sql(
            f"SELECT {build_column_list_sql(table.schema)} FROM {model.__tablename__} "
            "WHERE board_id = board.id AND revision > since_revision ORDER BY revision"
        )
        + f' AS "{to_camel(model.__tablename__)}"'
        for model, table in RECORD_TABLES.items()
    )
    # The subqueries hide the arrays' lengths. PostgreSQL would otherwise plan every call anew,
    # which takes longer than running it.
    return f"""
        SELECT "boardId", "fromRevision", convert_to(CAST(row_to_json(change_set) AS text), 'UTF8')
        FROM (
            SELECT
                board.id AS "boardId",
                (SELECT epoch FROM sync_epoch) AS epoch,
                since_revision AS "fromRevision",
                board.revision,
                CASE WHEN board.fields_revision > since_revision THEN (
                    SELECT item FROM (SELECT {build_column_list_sql(records.Board)}) AS item
                ) END AS board,
                CASE WHEN board.members_revision > since_revision
                    THEN {build_json_array_sql(MEMBERS_SQL)}
                END AS members,
                {record_lists}
            FROM unnest(
                (SELECT CAST(:board_ids AS uuid[])), (SELECT CAST(:since_revisions AS bigint[]))
            ) AS request (board_id, since_revision)
            JOIN boards AS board ON board.id = request.board_id
        ) AS change_set
    """


SELECT_CHANGE_SETS = text(build_change_set_sql())
# OFFSET keeps PostgreSQL from inlining the subquery, and so from building the JSON for each chunk.
SELECT_CHUNKS = text(f"""
    SELECT substr(content, generate_series(1, length(content), :chunk_size), :chunk_size)
    FROM ({build_change_set_sql()} OFFSET 0) AS result (board_id, since_revision, content)
""")


async def load_change_sets(
    connection: AsyncConnection, keys: Collection[ChangeSetKey]
) -> dict[ChangeSetKey, bytes]:
    """Returns a serialised `ChangeSet` for each key whose board exists. The caller checks roles."""
    parameters = {
        "board_ids": [board_id for board_id, _ in keys],
        "since_revisions": [since_revision for _, since_revision in keys],
    }
    result = await connection.execute(SELECT_CHANGE_SETS, parameters)
    return {(board_id, revision): changes_json for board_id, revision, changes_json in result}


async def load_change_set_chunks(
    connection: AsyncConnection, board_id: UUID, since_revision: int
) -> Sequence[bytes]:
    """Returns a serialised `ChangeSet` in parts.

    Copying a large board as one value would block the event loop. The caller checks roles.
    """
    parameters = {
        "board_ids": [board_id],
        "since_revisions": [since_revision],
        "chunk_size": CHUNK_BYTES,
    }
    chunks: Sequence[bytes] = (await connection.scalars(SELECT_CHUNKS, parameters)).all()
    if not chunks:
        raise build_board_not_found_error(board_id)
    return chunks
