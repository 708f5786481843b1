from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import AwareDatetime, Field, StrictBool

from holt.schemas import ApiModel
from holt.sync.schemas.fields import (
    BoardFields,
    CardFields,
    CategoryFields,
    ChecklistItemFields,
    CommentFields,
    ConnectionFields,
    Point,
    ReactionFields,
    StrokeFields,
    SuggestionFields,
)


class BaseOperation(ApiModel):
    id: UUID
    record_id: UUID
    edited_at: AwareDatetime
    # A factory keeps the default out of OpenAPI, where it would make the generated field required.
    is_undo: StrictBool = Field(default_factory=bool)


class BoardUpdateOperation(BaseOperation):
    """`recordId` is the board's id."""

    type: Literal["board:update"]
    fields: BoardFields
    previous_fields: BoardFields = Field(default_factory=BoardFields)


class CardUpsertOperation(BaseOperation):
    type: Literal["card:upsert"]
    fields: CardFields
    previous_fields: CardFields = Field(default_factory=CardFields)


class CardDeleteOperation(BaseOperation):
    """With `isUndo`, it is skipped when the card no longer matches `previousFields`."""

    type: Literal["card:delete"]
    previous_fields: CardFields = Field(default_factory=CardFields)


class CategoryUpsertOperation(BaseOperation):
    type: Literal["category:upsert"]
    fields: CategoryFields
    previous_fields: CategoryFields = Field(default_factory=CategoryFields)


class ChecklistItemUpsertOperation(BaseOperation):
    type: Literal["checklistItem:upsert"]
    fields: ChecklistItemFields
    previous_fields: ChecklistItemFields = Field(default_factory=ChecklistItemFields)


class ConnectionUpsertOperation(BaseOperation):
    """`recordId` is uuid5(fromCardId, toCardId). Sending both endpoints revives a deleted one."""

    type: Literal["connection:upsert"]
    fields: ConnectionFields
    previous_fields: ConnectionFields = Field(default_factory=ConnectionFields)


class StrokeAppendOperation(BaseOperation):
    type: Literal["stroke:append"]
    fields: StrokeFields


class CommentAddOperation(BaseOperation):
    type: Literal["comment:add"]
    fields: CommentFields


class ReactionSetOperation(BaseOperation):
    """`recordId` is uuid5(cardId, "userId:emoji")."""

    type: Literal["reaction:set"]
    fields: ReactionFields


class SuggestionAcceptOperation(BaseOperation):
    """The new card takes the suggestion's id, and `fields` is its top-left corner."""

    type: Literal["suggestion:accept"]
    fields: Point


class SuggestionDismissOperation(BaseOperation):
    type: Literal["suggestion:dismiss"]


class DeleteOperation(BaseOperation):
    type: Literal[
        "category:delete",
        "checklistItem:delete",
        "comment:delete",
        "conflictingValue:delete",
        "connection:delete",
        "stroke:delete",
    ]


class RestoreOperation(BaseOperation):
    type: Literal[
        "card:restore",
        "category:restore",
        "checklistItem:restore",
        "comment:restore",
        "connection:restore",
        "stroke:restore",
    ]


class SuggestionNewOperation(BaseOperation):
    """Only the server submits it."""

    type: Literal["suggestion:new"]
    fields: SuggestionFields


class InvalidOperation(ApiModel):
    """What remains of an operation that failed validation, so that it is refused on its own."""

    id: UUID


ClientOperation = Annotated[
    BoardUpdateOperation
    | CardUpsertOperation
    | CardDeleteOperation
    | CategoryUpsertOperation
    | ChecklistItemUpsertOperation
    | ConnectionUpsertOperation
    | StrokeAppendOperation
    | CommentAddOperation
    | ReactionSetOperation
    | SuggestionAcceptOperation
    | SuggestionDismissOperation
    | DeleteOperation
    | RestoreOperation,
    Field(discriminator="type"),
]

CLIENT_OPERATION_TYPES: list[str] = [
    operation_type
    for model in get_args(get_args(ClientOperation)[0])
    for operation_type in get_args(model.model_fields["type"].annotation)
]

Operation = ClientOperation | SuggestionNewOperation

UpsertOperation = (
    BoardUpdateOperation
    | CardUpsertOperation
    | CategoryUpsertOperation
    | ChecklistItemUpsertOperation
    | ConnectionUpsertOperation
)
