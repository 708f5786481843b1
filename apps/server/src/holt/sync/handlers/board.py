from holt.errors import ApiError, ErrorCode
from holt.sync.handlers.fields import (
    build_updated_values,
    merge_operation,
)
from holt.sync.schemas.operations import (
    BoardUpdateOperation,
)
from holt.sync.working_set import Edit, WorkingSet


def update_board(working_set: WorkingSet, operation: BoardUpdateOperation, edit: Edit) -> None:
    board = working_set.board
    if operation.record_id != board["id"]:
        raise ApiError(ErrorCode.NOT_FOUND, f"recordId {operation.record_id} is not the board's id")
    accepted = merge_operation(board, operation, edit).accepted
    working_set.update_board(build_updated_values(board, accepted, edit))
