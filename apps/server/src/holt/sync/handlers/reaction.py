from holt.errors import ApiError, ErrorCode
from holt.models.card import Card
from holt.models.comment import Reaction
from holt.sync.record_ids import get_reaction_id
from holt.sync.schemas.operations import (
    ReactionSetOperation,
)
from holt.sync.working_set import Edit, WorkingSet


def set_reaction(working_set: WorkingSet, operation: ReactionSetOperation, edit: Edit) -> None:
    card_id, emoji = operation.fields["card_id"], operation.fields["emoji"]
    working_set.require_row(Card, card_id)
    # The id includes the user's, so nobody can set another person's reaction.
    expected_id = get_reaction_id(card_id, edit.user_id, emoji)
    if operation.record_id != expected_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"recordId must be {expected_id}")

    reaction = working_set.find_row(Reaction, expected_id)
    is_active = operation.fields["is_active"]
    if reaction is None:
        if is_active:
            values = {"card_id": card_id, "user_id": edit.user_id, "emoji": emoji}
            working_set.insert_row(Reaction, expected_id, values)
    elif is_active:
        working_set.restore_row(Reaction, reaction)
    else:
        working_set.delete_row(Reaction, reaction, edit)
