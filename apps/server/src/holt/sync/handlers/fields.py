"""What the handlers of records with editable fields share."""

from collections.abc import Mapping
from typing import Any

from holt.errors import ApiError, ErrorCode
from holt.sync.merge import FieldEdit, MergeResult, merge_fields
from holt.sync.schemas.operations import UpsertOperation
from holt.sync.tables import RecordModel
from holt.sync.working_set import Edit, Row, WorkingSet


def require_fields(fields: Mapping[str, Any], *names: str) -> None:
    missing_names = [name for name in names if name not in fields]
    if missing_names:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"a new record needs fields {missing_names}")


def check_unchanged(row: Row, fields: Mapping[str, Any], *names: str) -> None:
    for name in names:
        if fields.get(name, row[name]) != row[name]:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"field {name} cannot change")


def build_initial_values(fields: Mapping[str, Any], edit: Edit) -> Row:
    edit_times = dict.fromkeys(fields, edit.edited_at.timestamp())
    return {**fields, "field_edit_times": edit_times, "updated_by": edit.user_id}


def merge_operation(row: Row, operation: UpsertOperation, edit: Edit) -> MergeResult:
    field_edit = FieldEdit(
        operation.fields, operation.previous_fields, edit.edited_at.timestamp(), operation.is_undo
    )
    return merge_fields(row, row["field_edit_times"], field_edit)


def build_updated_values(row: Row, accepted: Mapping[str, Any], edit: Edit) -> Row:
    if not accepted:
        return {}
    edit_times = dict(row["field_edit_times"])
    for name in accepted:
        edit_times[name] = max(edit_times.get(name, 0.0), edit.edited_at.timestamp())
    return {**accepted, "field_edit_times": edit_times, "updated_by": edit.user_id}


def merge_into_row(
    working_set: WorkingSet, model: RecordModel, row: Row, operation: UpsertOperation, edit: Edit
) -> None:
    accepted = merge_operation(row, operation, edit).accepted
    working_set.update_row(model, row, build_updated_values(row, accepted, edit))
