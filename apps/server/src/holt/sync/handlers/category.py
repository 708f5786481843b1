from holt.models.card import Category
from holt.sync.handlers.fields import build_initial_values, merge_into_row, require_fields
from holt.sync.schemas.operations import (
    CategoryUpsertOperation,
)
from holt.sync.working_set import Edit, WorkingSet


def upsert_category(
    working_set: WorkingSet, operation: CategoryUpsertOperation, edit: Edit
) -> None:
    category = working_set.find_row(Category, operation.record_id)
    if category is not None:
        merge_into_row(working_set, Category, category, operation, edit)
        return
    require_fields(operation.fields, "name", "color")
    values = {"sort_order": 0, **build_initial_values(operation.fields, edit)}
    working_set.insert_row(Category, operation.record_id, values)
