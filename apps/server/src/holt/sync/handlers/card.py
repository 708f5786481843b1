from uuid import UUID, uuid4

from holt.models.card import (
    Card,
    CardKind,
    CardStatus,
    Category,
    ConflictingValue,
)
from holt.models.suggestion import DecisionAction
from holt.sync.handlers.decision import insert_decision
from holt.sync.handlers.fields import (
    build_initial_values,
    build_updated_values,
    merge_operation,
    require_fields,
)
from holt.sync.handlers.photo_limit import check_photo_capacity
from holt.sync.merge import MergeResult
from holt.sync.schemas.fields import CardFields
from holt.sync.schemas.operations import (
    CardDeleteOperation,
    CardUpsertOperation,
    RestoreOperation,
)
from holt.sync.working_set import Edit, Row, WorkingSet

# (width, height). Devices measure the height of a card that holds text.
DEFAULT_SIZE_BY_KIND = {
    CardKind.IDEA: (200.0, 80.0),
    CardKind.STICKY: (150.0, 110.0),
    CardKind.CHECKLIST: (200.0, 120.0),
    CardKind.PHOTO: (240.0, 180.0),
    CardKind.SHAPE: (160.0, 100.0),
    CardKind.CLUSTER: (160.0, 56.0),
}
DECISION_ACTION_BY_STATUS = {
    CardStatus.EXPLORING: DecisionAction.EXPLORED,
    CardStatus.DROPPED: DecisionAction.DROPPED,
}
AUTHOR_COLUMN_BY_TEXT_FIELD = {"title": "title_updated_by", "notes": "notes_updated_by"}


def insert_card(working_set: WorkingSet, card_id: UUID, fields: CardFields, edit: Edit) -> None:
    require_fields(fields, "kind", "x", "y")
    if fields.get("photo_key"):
        check_photo_capacity(working_set)
    width, height = DEFAULT_SIZE_BY_KIND[fields["kind"]]
    values = {
        "title": "",
        "notes": "",
        "category_id": None,
        "tags": [],
        "status": CardStatus.OPEN,
        "width": width,
        "height": height,
        "photo_key": None,
        "shape_type": None,
        "is_pinned": False,
        "created_by": edit.user_id,
        "title_updated_by": edit.user_id,
        "notes_updated_by": edit.user_id,
        "updated_at": edit.edited_at,
        **build_initial_values(fields, edit),
    }
    working_set.insert_row(Card, card_id, values)


def insert_conflicting_values(
    working_set: WorkingSet, card: Row, merge: MergeResult, edit: Edit
) -> None:
    for name, author_column in AUTHOR_COLUMN_BY_TEXT_FIELD.items():
        if not merge.conflicting.get(name):
            continue
        values = {
            "card_id": card["id"],
            "field": name,
            "value": merge.conflicting[name],
            "user_id": card[author_column] if name in merge.accepted else edit.user_id,
            "created_at": edit.edited_at,
        }
        working_set.insert_row(ConflictingValue, uuid4(), values)


def update_card(
    working_set: WorkingSet, card: Row, operation: CardUpsertOperation, edit: Edit
) -> None:
    merge = merge_operation(card, operation, edit)
    if merge.accepted.get("photo_key") and not (card["photo_key"] or card["deleted_at"]):
        check_photo_capacity(working_set)
    insert_conflicting_values(working_set, card, merge, edit)
    if not merge.accepted:
        return
    values = build_updated_values(card, merge.accepted, edit)
    values["updated_at"] = max(card["updated_at"], edit.edited_at)
    for name, author_column in AUTHOR_COLUMN_BY_TEXT_FIELD.items():
        if name in merge.accepted:
            values[author_column] = edit.user_id
    working_set.update_row(Card, card, values)

    action = DECISION_ACTION_BY_STATUS.get(card["status"])
    if action and "status" in merge.accepted and not operation.is_undo:
        insert_decision(working_set, edit, action, card["id"], card["title"])


def upsert_card(working_set: WorkingSet, operation: CardUpsertOperation, edit: Edit) -> None:
    if category_id := operation.fields.get("category_id"):
        working_set.require_row(Category, category_id)
    card = working_set.find_row(Card, operation.record_id)
    if card is None:
        insert_card(working_set, operation.record_id, operation.fields, edit)
    else:
        update_card(working_set, card, operation, edit)


def delete_card(working_set: WorkingSet, operation: CardDeleteOperation, edit: Edit) -> None:
    card = working_set.require_row(Card, operation.record_id)
    is_changed = any(card[name] != value for name, value in operation.previous_fields.items())
    if not (operation.is_undo and is_changed):
        working_set.delete_row(Card, card, edit)


def restore_card(working_set: WorkingSet, operation: RestoreOperation) -> None:
    card = working_set.require_row(Card, operation.record_id)
    if card["photo_key"] and card["deleted_at"]:
        check_photo_capacity(working_set)
    working_set.restore_row(Card, card)
