from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from holt.errors import ApiError, ErrorCode
from holt.models.member import Role
from holt.sync.handlers.dispatch import apply_operation
from holt.sync.merge import correct_edit_time
from holt.sync.schemas.operations import InvalidOperation, Operation
from holt.sync.schemas.requests import OperationResult
from holt.sync.storage import load_working_set, write_working_set
from holt.sync.working_set import Edit, Row

# The limit forces one index lookup per id. Until a fast-growing table is analysed again, the
# planner would answer `id = ANY(…)` by reading the board's whole history.
SELECT_ROLES_AND_OUTCOMES = text("""
    SELECT members.user_id, members.role, outcome.id, outcome.error_code
    FROM members LEFT JOIN (
        unnest((SELECT CAST(:operation_ids AS uuid[]))) AS operation (id) CROSS JOIN LATERAL (
            SELECT id, error_code FROM applied_operations
            WHERE board_id = :board_id AND id = operation.id LIMIT 1
        ) AS outcome
    ) ON true
    WHERE members.board_id = :board_id AND members.user_id = ANY(:user_ids)
""")

Outcomes = dict[UUID, ErrorCode | None]


@dataclass(frozen=True, kw_only=True)
class OperationBatch:
    """The operations of one request."""

    user_id: UUID
    operations: Sequence[Operation | InvalidOperation]
    # By the sender's clock and by the server's; the difference is the sender's clock error.
    sent_at: datetime
    received_at: datetime
    since_revision: int | None = None
    # Raises the first refusal instead of reporting it.
    is_atomic: bool = False


async def load_roles_and_outcomes(
    connection: AsyncConnection, board_id: UUID, batches: Sequence[OperationBatch]
) -> tuple[dict[UUID, Role], Outcomes]:
    parameters = {
        "board_id": board_id,
        "user_ids": [batch.user_id for batch in batches],
        "operation_ids": [operation.id for batch in batches for operation in batch.operations],
    }
    rows = (await connection.execute(SELECT_ROLES_AND_OUTCOMES, parameters)).all()
    outcomes = {
        operation_id: ErrorCode(error_code) if error_code else None
        for _, _, operation_id, error_code in rows
        if operation_id is not None
    }
    return {user_id: Role(role) for user_id, role, _, _ in rows}, outcomes


def build_edit(operation: Operation, batch: OperationBatch, role: Role) -> Edit:
    edit_time = correct_edit_time(
        operation.edited_at.timestamp(), batch.sent_at.timestamp(), batch.received_at.timestamp()
    )
    return Edit(operation.id, batch.user_id, role, datetime.fromtimestamp(edit_time, UTC))


def build_results(batch: OperationBatch, outcomes: Outcomes) -> list[OperationResult]:
    return [
        OperationResult(id=item.id, error_code=outcomes.get(item.id, ErrorCode.INVALID_REQUEST))
        for item in batch.operations
    ]


async def apply_operations(
    connection: AsyncConnection, board: Row, revision: int, batches: Sequence[OperationBatch]
) -> list[list[OperationResult] | None]:
    """Applies `batches` in order, and writes the changed rows, the locked `board` among them.

    Returns each batch's results, or None when its sender is not a member. An operation id seen
    before gets its earlier outcome.
    """
    roles, outcomes = await load_roles_and_outcomes(connection, board["id"], batches)
    edits = [
        (operation, batch)
        for batch in batches
        if batch.user_id in roles
        for operation in batch.operations
        if operation.id not in outcomes and not isinstance(operation, InvalidOperation)
    ]
    working_set = await load_working_set(
        connection, board, revision, [operation for operation, _ in edits]
    )

    outcome_rows = []
    for operation, batch in edits:
        if operation.id in outcomes:
            continue
        try:
            edit = build_edit(operation, batch, roles[batch.user_id])
            apply_operation(working_set, operation, edit)
            outcomes[operation.id] = None
            board["updated_by"] = batch.user_id
        except ApiError as error:
            if batch.is_atomic:
                raise
            outcomes[operation.id] = error.code
        outcome_rows.append(
            {"board_id": board["id"], "id": operation.id, "error_code": outcomes[operation.id]}
        )

    board["updated_at"] = batches[-1].received_at
    await write_working_set(connection, working_set, outcome_rows)
    return [build_results(batch, outcomes) if batch.user_id in roles else None for batch in batches]
