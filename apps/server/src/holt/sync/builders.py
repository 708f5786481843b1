"""Operations that the server itself submits, for drafts, suggestions and imports.

Each creates its record, and so takes the record's id as its own.
"""

from datetime import datetime
from uuid import UUID

from holt.sync.record_ids import get_connection_id
from holt.sync.schemas.fields import (
    CardFields,
    CategoryFields,
    ChecklistItemFields,
    ConnectionFields,
    SuggestionFields,
)
from holt.sync.schemas.operations import (
    CardUpsertOperation,
    CategoryUpsertOperation,
    ChecklistItemUpsertOperation,
    ConnectionUpsertOperation,
    SuggestionNewOperation,
)


def build_card_upsert(card_id: UUID, fields: CardFields, now: datetime) -> CardUpsertOperation:
    return CardUpsertOperation(
        id=card_id, type="card:upsert", record_id=card_id, edited_at=now, fields=fields
    )


def build_category_upsert(
    category_id: UUID, fields: CategoryFields, now: datetime
) -> CategoryUpsertOperation:
    return CategoryUpsertOperation(
        id=category_id, type="category:upsert", record_id=category_id, edited_at=now, fields=fields
    )


def build_checklist_item_upsert(
    item_id: UUID, fields: ChecklistItemFields, now: datetime
) -> ChecklistItemUpsertOperation:
    return ChecklistItemUpsertOperation(
        id=item_id, type="checklistItem:upsert", record_id=item_id, edited_at=now, fields=fields
    )


def build_connection_upsert(
    from_card_id: UUID, to_card_id: UUID, now: datetime, label: str | None = None
) -> ConnectionUpsertOperation:
    connection_id = get_connection_id(from_card_id, to_card_id)
    return ConnectionUpsertOperation(
        id=connection_id,
        type="connection:upsert",
        record_id=connection_id,
        edited_at=now,
        fields=ConnectionFields(from_card_id=from_card_id, to_card_id=to_card_id, label=label),
    )


def build_suggestion_new(
    suggestion_id: UUID, fields: SuggestionFields, now: datetime
) -> SuggestionNewOperation:
    return SuggestionNewOperation(
        id=suggestion_id,
        type="suggestion:new",
        record_id=suggestion_id,
        edited_at=now,
        fields=fields,
    )
