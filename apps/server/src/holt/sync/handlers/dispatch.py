from typing import assert_never

from holt.access.permissions import Permission, check_permission
from holt.sync.handlers.board import update_board
from holt.sync.handlers.card import delete_card, restore_card, upsert_card
from holt.sync.handlers.category import upsert_category
from holt.sync.handlers.checklist_item import upsert_checklist_item
from holt.sync.handlers.comment import add_comment, delete_comment, restore_comment
from holt.sync.handlers.connection import upsert_connection
from holt.sync.handlers.reaction import set_reaction
from holt.sync.handlers.stroke import append_stroke
from holt.sync.handlers.suggestion import accept_suggestion, add_suggestion, dismiss_suggestion
from holt.sync.schemas.operations import (
    BoardUpdateOperation,
    CardDeleteOperation,
    CardUpsertOperation,
    CategoryUpsertOperation,
    ChecklistItemUpsertOperation,
    CommentAddOperation,
    ConnectionUpsertOperation,
    DeleteOperation,
    Operation,
    ReactionSetOperation,
    RestoreOperation,
    StrokeAppendOperation,
    SuggestionAcceptOperation,
    SuggestionDismissOperation,
    SuggestionNewOperation,
)
from holt.sync.tables import MODEL_BY_RECORD_TYPE, get_record_type
from holt.sync.working_set import Edit, WorkingSet

VIEWER_RECORD_TYPES = frozenset({"comment", "reaction"})


def apply_operation(working_set: WorkingSet, operation: Operation, edit: Edit) -> None:
    """Raises `ApiError` for a refusal, and then leaves `working_set` unchanged."""
    record_type = get_record_type(operation.type)
    if record_type not in VIEWER_RECORD_TYPES:
        check_permission(edit.role, Permission.EDIT)

    match operation:
        case CardUpsertOperation():
            upsert_card(working_set, operation, edit)
        case CardDeleteOperation():
            delete_card(working_set, operation, edit)
        case StrokeAppendOperation():
            append_stroke(working_set, operation, edit)
        case ConnectionUpsertOperation():
            upsert_connection(working_set, operation, edit)
        case BoardUpdateOperation():
            update_board(working_set, operation, edit)
        case CategoryUpsertOperation():
            upsert_category(working_set, operation, edit)
        case ChecklistItemUpsertOperation():
            upsert_checklist_item(working_set, operation, edit)
        case CommentAddOperation():
            add_comment(working_set, operation, edit)
        case ReactionSetOperation():
            set_reaction(working_set, operation, edit)
        case SuggestionNewOperation():
            add_suggestion(working_set, operation, edit)
        case SuggestionAcceptOperation():
            accept_suggestion(working_set, operation, edit)
        case SuggestionDismissOperation():
            dismiss_suggestion(working_set, operation, edit)
        case RestoreOperation(type="card:restore"):
            restore_card(working_set, operation)
        case DeleteOperation(type="comment:delete"):
            delete_comment(working_set, operation, edit)
        case RestoreOperation(type="comment:restore"):
            restore_comment(working_set, operation, edit)
        case DeleteOperation():
            model = MODEL_BY_RECORD_TYPE[record_type]
            working_set.delete_row(model, working_set.require_row(model, operation.record_id), edit)
        case RestoreOperation():
            model = MODEL_BY_RECORD_TYPE[record_type]
            working_set.restore_row(model, working_set.require_row(model, operation.record_id))
        case _:
            assert_never(operation)
