from holt.models.card import Card, ChecklistItem
from holt.sync.handlers.fields import (
    build_initial_values,
    check_unchanged,
    merge_into_row,
    require_fields,
)
from holt.sync.schemas.operations import (
    ChecklistItemUpsertOperation,
)
from holt.sync.working_set import Edit, WorkingSet


def upsert_checklist_item(
    working_set: WorkingSet, operation: ChecklistItemUpsertOperation, edit: Edit
) -> None:
    fields = operation.fields
    item = working_set.find_row(ChecklistItem, operation.record_id)
    if item is not None:
        check_unchanged(item, fields, "card_id")
        merge_into_row(working_set, ChecklistItem, item, operation, edit)
        return
    require_fields(fields, "card_id")
    working_set.require_row(Card, fields["card_id"])
    values = {"text": "", "is_done": False, "sort_order": 0, **build_initial_values(fields, edit)}
    working_set.insert_row(ChecklistItem, operation.record_id, values)
