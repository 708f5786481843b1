from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import build_board_not_found_error
from holt.context import AppContext
from holt.limits import MAX_OPERATIONS_PER_REQUEST
from holt.models.board import Board
from holt.sync.apply import BatchContext, apply_operations
from holt.sync.changes import load_changes_json
from holt.sync.schemas.operations import InvalidOperation, Operation
from holt.sync.schemas.records import ChangeSet
from holt.sync.schemas.requests import OperationResult

# The event for a change set that has no single operation type.
CHANGES_EVENT = "changes"

LOCK_BOARD = (
    select(
        Board.id,
        Board.title,
        Board.gravity_on,
        Board.field_edit_times,
        Board.revision,
        Board.fields_revision,
        Board.row_counts,
    )
    .where(Board.id == bindparam("board_id"))
    .with_for_update(key_share=True)
)
UPDATE_BOARD = update(Board).where(Board.id == bindparam("board_id"))


@dataclass(frozen=True)
class Submission:
    results: list[OperationResult]
    changes_json: str

    def parse_changes(self) -> ChangeSet:
        return ChangeSet.model_validate_json(self.changes_json)

    def build_payload(self) -> dict[str, Any]:
        """An `OperationsResponse` for orjson, which embeds the change set without parsing it."""
        results = [result.model_dump(mode="json") for result in self.results]
        return {"results": results, "changes": orjson.Fragment(self.changes_json)}


def get_event_name(operations: Sequence[Operation | InvalidOperation]) -> str:
    types = {item.type for item in operations if not isinstance(item, InvalidOperation)}
    return types.pop() if len(types) == 1 else CHANGES_EVENT


async def submit_operations(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    operations: Sequence[Operation | InvalidOperation],
    *,
    since_revision: int | None = None,
    sent_at: datetime | None = None,
    is_atomic: bool = False,
) -> Submission:
    """Applies `operations` under the board's lock, commits `session` and broadcasts.

    The result holds the changes after `since_revision`, or else this call's own. With
    `is_atomic`, the first refusal is raised and nothing is committed.
    """
    # Read before waiting for the lock, so that the wait does not count as clock error.
    now = context.services.clock()
    await session.flush()
    connection = await session.connection()
    board_row = (await connection.execute(LOCK_BOARD, {"board_id": board_id})).mappings().first()
    if board_row is None:
        raise build_board_not_found_error(board_id)
    previous_revision = board_row["revision"]
    batch = BatchContext(
        board=dict(board_row),
        revision=previous_revision + 1,
        user_id=user_id,
        sent_at=sent_at or now,
        now=now,
        is_atomic=is_atomic,
    )

    # Slices keep an import from holding the event loop. An empty request has its role checked too.
    results: list[OperationResult] = []
    for start in range(0, max(len(operations), 1), MAX_OPERATIONS_PER_REQUEST):
        operation_slice = operations[start : start + MAX_OPERATIONS_PER_REQUEST]
        results += await apply_operations(connection, batch, operation_slice)

    is_changed = batch.board["revision"] != previous_revision
    if is_changed:
        values = {**batch.board, "board_id": board_id, "updated_at": now, "updated_by": user_id}
        await connection.execute(UPDATE_BOARD, values)
    broadcast_json = await load_changes_json(connection, board_id, previous_revision)
    reply_json = broadcast_json
    if since_revision is not None and since_revision != previous_revision:
        reply_json = await load_changes_json(connection, board_id, since_revision)
    await session.commit()

    if is_changed:
        event = get_event_name(operations)
        await context.broadcaster.publish_changes(board_id, event, broadcast_json)
    return Submission(results, reply_json)
