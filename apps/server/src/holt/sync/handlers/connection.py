from uuid import UUID

from holt.errors import ApiError, ErrorCode
from holt.models.card import Card, Connection
from holt.sync.handlers.fields import (
    build_initial_values,
    check_unchanged,
    merge_into_row,
    require_fields,
)
from holt.sync.record_ids import get_connection_id
from holt.sync.schemas.fields import ConnectionFields
from holt.sync.schemas.operations import ConnectionUpsertOperation
from holt.sync.working_set import Edit, WorkingSet

ENDPOINT_FIELDS = ("from_card_id", "to_card_id")


def insert_connection(
    working_set: WorkingSet, connection_id: UUID, fields: ConnectionFields, edit: Edit
) -> None:
    require_fields(fields, *ENDPOINT_FIELDS)
    from_card_id, to_card_id = fields["from_card_id"], fields["to_card_id"]
    working_set.require_row(Card, from_card_id)
    working_set.require_row(Card, to_card_id)
    if from_card_id == to_card_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"both endpoints are card {from_card_id}")
    expected_id = get_connection_id(from_card_id, to_card_id)
    if connection_id != expected_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"recordId must be {expected_id}")
    values = {"label": None, **build_initial_values(fields, edit)}
    working_set.insert_row(Connection, connection_id, values)


def upsert_connection(
    working_set: WorkingSet, operation: ConnectionUpsertOperation, edit: Edit
) -> None:
    fields = operation.fields
    connection = working_set.find_row(Connection, operation.record_id)
    if connection is None:
        insert_connection(working_set, operation.record_id, fields, edit)
        return
    check_unchanged(connection, fields, *ENDPOINT_FIELDS)
    is_creation = all(name in fields for name in ENDPOINT_FIELDS) and not operation.previous_fields
    if is_creation and connection["deleted_at"] is not None:
        working_set.restore_row(Connection, connection)
    elif is_creation and fields.get("label") is None:
        # Two people drew the same connection; the label that one of them gave it stays.
        return
    merge_into_row(working_set, Connection, connection, operation, edit)
