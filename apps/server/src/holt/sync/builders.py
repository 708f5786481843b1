"""Operations that the server itself submits, for drafts, suggestions and imports."""

from datetime import datetime
from uuid import UUID, uuid4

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
        id=uuid4(), type="card:upsert", record_id=card_id, edited_at=now, fields=fields
    )


def build_category_upsert(
    category_id: UUID, fields: CategoryFields, now: datetime
) -> CategoryUpsertOperation:
    return CategoryUpsertOperation(
        id=uuid4(), type="category:upsert", record_id=category_id, edited_at=now, fields=fields
    )


def build_checklist_item_upsert(
    item_id: UUID, fields: ChecklistItemFields, now: datetime
) -> ChecklistItemUpsertOperation:
    return ChecklistItemUpsertOperation(
        id=uuid4(), type="checklistItem:upsert", record_id=item_id, edited_at=now, fields=fields
    )


def build_connection_upsert(
    from_card_id: UUID, to_card_id: UUID, now: datetime, label: str | None = None
) -> ConnectionUpsertOperation:
    return ConnectionUpsertOperation(
        id=uuid4(),
        type="connection:upsert",
        record_id=get_connection_id(from_card_id, to_card_id),
        edited_at=now,
        fields=ConnectionFields(from_card_id=from_card_id, to_card_id=to_card_id, label=label),
    )


def build_suggestion_new(
    suggestion_id: UUID, fields: SuggestionFields, now: datetime
) -> SuggestionNewOperation:
    return SuggestionNewOperation(
        id=uuid4(), type="suggestion:new", record_id=suggestion_id, edited_at=now, fields=fields
    )
