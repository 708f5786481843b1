from enum import StrEnum
from uuid import UUID

from pydantic import Field

from holt.limits import MAX_REPORT_REASON_LENGTH
from holt.schemas import ApiModel, Text


class ReportTargetType(StrEnum):
    BOARD = "board"
    COMMENT = "comment"
    ANSWER = "answer"
    SUGGESTION = "suggestion"


class ReportRequest(ApiModel):
    board_id: UUID
    target_type: ReportTargetType
    target_id: UUID = Field(description="For a board, the same as `boardId`.")
    reason: Text = Field(min_length=1, max_length=MAX_REPORT_REASON_LENGTH)
