from uuid import UUID

from holt.errors import ApiError, ErrorCode
from holt.models.card import Card, CardKind, Connection
from holt.models.suggestion import DecisionAction, Suggestion, SuggestionState
from holt.sync.handlers.card import insert_card
from holt.sync.handlers.connection import insert_connection
from holt.sync.handlers.decision import insert_decision
from holt.sync.record_ids import get_connection_id
from holt.sync.schemas.fields import CardFields, ConnectionFields
from holt.sync.schemas.operations import (
    SuggestionAcceptOperation,
    SuggestionDismissOperation,
    SuggestionNewOperation,
)
from holt.sync.working_set import Edit, Row, WorkingSet


def add_suggestion(working_set: WorkingSet, operation: SuggestionNewOperation, edit: Edit) -> None:
    working_set.require_row(Card, operation.fields["anchor_card_id"])
    if working_set.find_row(Suggestion, operation.record_id) is not None:
        raise ApiError(ErrorCode.CONFLICT, f"suggestion {operation.record_id} already exists")
    values = {**operation.fields, "state": SuggestionState.PENDING, "created_at": edit.edited_at}
    working_set.insert_row(Suggestion, operation.record_id, values)


def require_pending_suggestion(working_set: WorkingSet, suggestion_id: UUID) -> Row:
    suggestion = working_set.require_row(Suggestion, suggestion_id)
    if suggestion["state"] is not SuggestionState.PENDING:
        raise ApiError(
            ErrorCode.ALREADY_DECIDED, f"suggestion {suggestion_id} is {suggestion['state']}"
        )
    return suggestion


def accept_suggestion(
    working_set: WorkingSet, operation: SuggestionAcceptOperation, edit: Edit
) -> None:
    suggestion = require_pending_suggestion(working_set, operation.record_id)
    anchor = working_set.require_row(Card, suggestion["anchor_card_id"])
    card_id, title = suggestion["id"], suggestion["title"]
    if working_set.find_row(Card, card_id) is not None:
        raise ApiError(ErrorCode.CONFLICT, f"card {card_id} already exists")
    working_set.check_capacity(Connection)

    card_fields = CardFields(
        kind=CardKind.IDEA,
        title=title,
        notes=suggestion["notes"],
        category_id=anchor["category_id"],
        x=operation.fields["x"],
        y=operation.fields["y"],
    )
    insert_card(working_set, card_id, card_fields, edit)
    endpoints = ConnectionFields(from_card_id=anchor["id"], to_card_id=card_id)
    insert_connection(working_set, get_connection_id(anchor["id"], card_id), endpoints, edit)
    working_set.update_row(Suggestion, suggestion, {"state": SuggestionState.ACCEPTED})
    insert_decision(working_set, edit, DecisionAction.ACCEPTED, card_id, title, suggestion)


def dismiss_suggestion(
    working_set: WorkingSet, operation: SuggestionDismissOperation, edit: Edit
) -> None:
    suggestion = require_pending_suggestion(working_set, operation.record_id)
    working_set.update_row(Suggestion, suggestion, {"state": SuggestionState.DISMISSED})
    anchor_id, title = suggestion["anchor_card_id"], suggestion["title"]
    insert_decision(working_set, edit, DecisionAction.DROPPED, anchor_id, title, suggestion)
