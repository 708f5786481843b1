from uuid import UUID

from holt.models.suggestion import Decision, DecisionAction
from holt.sync.working_set import Edit, Row, WorkingSet


def insert_decision(
    working_set: WorkingSet,
    edit: Edit,
    action: DecisionAction,
    card_id: UUID,
    summary: str,
    suggestion: Row | None = None,
) -> None:
    values = {
        "action": action,
        "card_id": card_id,
        "summary": summary,
        "suggestion_id": suggestion["id"] if suggestion else None,
        "perspective_name": suggestion["perspective_name"] if suggestion else None,
        "by_user_id": edit.user_id,
        "created_at": edit.edited_at,
    }
    # The app shows a provisional decision under the same id until this one arrives.
    working_set.insert_row(Decision, edit.operation_id, values)
