from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from holt.access.permissions import build_board_not_found_error
from holt.errors import ApiError, ErrorCode
from holt.models.member import Member, Role
from holt.models.sync import AppliedOperation
from holt.sync.handlers.dispatch import apply_operation
from holt.sync.merge import correct_edit_time
from holt.sync.schemas.operations import InvalidOperation, Operation
from holt.sync.schemas.requests import OperationResult
from holt.sync.storage import load_working_set, write_working_set
from holt.sync.working_set import Edit, Row

SELECT_ROLE_AND_OUTCOMES = (
    select(Member.role, AppliedOperation.id, AppliedOperation.error_code)
    .outerjoin(
        AppliedOperation,
        and_(
            AppliedOperation.board_id == Member.board_id,
            AppliedOperation.id == any_(bindparam("operation_ids", type_=ARRAY(Uuid))),
        ),
    )
    .where(Member.board_id == bindparam("board_id"), Member.user_id == bindparam("user_id"))
)
INSERT_OUTCOMES = insert(AppliedOperation)

Outcomes = dict[UUID, ErrorCode | None]


@dataclass(frozen=True, kw_only=True)
class BatchContext:
    # The locked row; `apply_operations` updates it in memory.
    board: Row
    revision: int
    user_id: UUID
    sent_at: datetime
    now: datetime
    # Raises the first refusal instead of reporting it.
    is_atomic: bool


async def load_role_and_outcomes(
    connection: AsyncConnection, batch: BatchContext, operation_ids: list[UUID]
) -> tuple[Role, Outcomes]:
    board_id = batch.board["id"]
    parameters = {"board_id": board_id, "user_id": batch.user_id, "operation_ids": operation_ids}
    rows = (await connection.execute(SELECT_ROLE_AND_OUTCOMES, parameters)).all()
    if not rows:
        raise build_board_not_found_error(board_id)
    outcomes = {
        operation_id: ErrorCode(error_code) if error_code else None
        for _, operation_id, error_code in rows
        if operation_id is not None
    }
    return rows[0].role, outcomes


def get_edit_time(operation: Operation, batch: BatchContext) -> datetime:
    edit_time = correct_edit_time(
        operation.edited_at.timestamp(), batch.sent_at.timestamp(), batch.now.timestamp()
    )
    return datetime.fromtimestamp(edit_time, UTC)


async def apply_operations(
    connection: AsyncConnection,
    batch: BatchContext,
    operations: Sequence[Operation | InvalidOperation],
) -> list[OperationResult]:
    """Applies `operations` in order. An id seen before gets its earlier outcome."""
    role, outcomes = await load_role_and_outcomes(
        connection, batch, [operation.id for operation in operations]
    )
    unapplied_operations = [
        operation
        for operation in operations
        if operation.id not in outcomes and not isinstance(operation, InvalidOperation)
    ]
    working_set = await load_working_set(
        connection, batch.board, batch.revision, unapplied_operations
    )

    new_outcomes: Outcomes = {}
    for operation in unapplied_operations:
        if operation.id in new_outcomes:
            continue
        edit = Edit(operation.id, batch.user_id, role, get_edit_time(operation, batch))
        try:
            apply_operation(working_set, operation, edit)
            new_outcomes[operation.id] = None
        except ApiError as error:
            if batch.is_atomic:
                raise
            new_outcomes[operation.id] = error.code

    await write_working_set(connection, working_set)
    if new_outcomes:
        rows = [
            {"board_id": batch.board["id"], "id": operation_id, "error_code": error_code}
            for operation_id, error_code in new_outcomes.items()
        ]
        await connection.execute(INSERT_OUTCOMES, rows)

    outcomes |= new_outcomes
    return [
        OperationResult(
            id=operation.id, error_code=outcomes.get(operation.id, ErrorCode.INVALID_REQUEST)
        )
        for operation in operations
    ]
