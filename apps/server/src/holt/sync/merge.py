"""Last write wins per field. Times are seconds since the Unix epoch."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

# Merging x and y separately could leave a card where nobody put it.
POSITION_FIELDS = ("x", "y")


@dataclass(frozen=True)
class FieldEdit:
    fields: Mapping[str, Any]
    previous_fields: Mapping[str, Any]
    edit_time: float
    is_undo: bool = False


@dataclass
class MergeResult:
    accepted: dict[str, Any] = field(default_factory=dict)
    # Field name → the value that lost a concurrent edit: the stored one if the name is in
    # `accepted`, and otherwise the incoming one.
    conflicting: dict[str, Any] = field(default_factory=dict)


def correct_edit_time(edited_at: float, sent_at: float, now: float) -> float:
    """Moves a device's time onto the server's clock."""
    return max(0.0, min(now, edited_at + (now - sent_at)))


def group_field_names(fields: Mapping[str, Any]) -> list[list[str]]:
    position = [name for name in POSITION_FIELDS if name in fields]
    return [position, *([name] for name in fields if name not in POSITION_FIELDS)]


def merge_fields(
    stored: Mapping[str, Any], stored_edit_times: Mapping[str, float], edit: FieldEdit
) -> MergeResult:
    result = MergeResult()
    for names in group_field_names(edit.fields):
        incoming = {name: edit.fields[name] for name in names}
        current = {name: stored[name] for name in names}
        if incoming == current:
            continue
        if all(item in edit.previous_fields.items() for item in current.items()):
            result.accepted |= incoming
        elif edit.is_undo:
            continue
        elif edit.edit_time >= max(stored_edit_times.get(name, 0.0) for name in names):
            result.accepted |= incoming
            result.conflicting |= current
        else:
            result.conflicting |= incoming
    return result
