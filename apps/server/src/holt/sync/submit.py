from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import build_board_not_found_error
from holt.context import AppContext
from holt.models.board import Board
from holt.sync.apply import OperationBatch, apply_operations
from holt.sync.changes import load_change_sets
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


@dataclass(frozen=True)
class Submission:
    results: list[OperationResult]
    changes_json: bytes

    def parse_changes(self) -> ChangeSet:
        return ChangeSet.model_validate_json(self.changes_json)

    def build_payload(self) -> dict[str, Any]:
        """An `OperationsResponse` for orjson, which embeds the change set without parsing it."""
        results = [result.model_dump(mode="json") for result in self.results]
        return {"results": results, "changes": orjson.Fragment(self.changes_json)}


class WriteResult(NamedTuple):
    previous_revision: int
    is_changed: bool
    # None for a batch whose sender is not a member.
    results_by_batch: list[list[OperationResult] | None]


def get_event_name(batches: Sequence[OperationBatch]) -> str:
    types = {
        operation.type
        for batch in batches
        for operation in batch.operations
        if not isinstance(operation, InvalidOperation)
    }
    return types.pop() if len(types) == 1 else CHANGES_EVENT


async def write_batches(
    session: AsyncSession, board_id: UUID, batches: Sequence[OperationBatch]
) -> WriteResult:
    """Applies `batches` as one revision under the board's lock. Does not commit."""
    await session.flush()
    connection = await session.connection()
    board_row = (await connection.execute(LOCK_BOARD, {"board_id": board_id})).mappings().first()
    if board_row is None:
        raise build_board_not_found_error(board_id)
    board = dict(board_row)
    previous_revision = board["revision"]

    results_by_batch = await apply_operations(connection, board, previous_revision + 1, batches)
    if all(results is None for results in results_by_batch):
        raise build_board_not_found_error(board_id)
    return WriteResult(previous_revision, board["revision"] != previous_revision, results_by_batch)


async def submit_batches(
    context: AppContext, session: AsyncSession, board_id: UUID, batches: Sequence[OperationBatch]
) -> list[Submission | None]:
    """Writes `batches`, commits `session` and broadcasts.

    Returns each batch's submission, or None when its sender is not a member.
    """
    previous_revision, is_changed, results_by_batch = await write_batches(
        session, board_id, batches
    )
    broadcast_key = (board_id, previous_revision)
    reply_keys = [
        broadcast_key
        if batch.since_revision is None or results is None
        else (board_id, batch.since_revision)
        for batch, results in zip(batches, results_by_batch, strict=True)
    ]
    change_sets = await load_change_sets(await session.connection(), {broadcast_key, *reply_keys})
    await session.commit()

    if is_changed:
        event = get_event_name(batches)
        await context.broadcaster.publish_changes(board_id, event, change_sets[broadcast_key])
    return [
        None if results is None else Submission(results, change_sets[key])
        for results, key in zip(results_by_batch, reply_keys, strict=True)
    ]


def require_submission(submission: Submission | None, board_id: UUID) -> Submission:
    if submission is None:
        raise build_board_not_found_error(board_id)
    return submission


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
    """Submits one batch, and commits it together with whatever else `session` holds.

    The result holds the changes after `since_revision`, or else this call's own. With
    `is_atomic`, the first refusal is raised and nothing is committed.
    """
    now = context.services.clock()
    batch = OperationBatch(
        user_id=user_id,
        operations=operations,
        sent_at=sent_at or now,
        received_at=now,
        since_revision=since_revision,
        is_atomic=is_atomic,
    )
    (submission,) = await submit_batches(context, session, board_id, [batch])
    return require_submission(submission, board_id)
