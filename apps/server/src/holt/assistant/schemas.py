from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from holt import limits
from holt.models.assistant import ChatRole
from holt.schemas import ApiModel, NonBlankText, Text
from holt.sync.schemas.records import ChangeSet

Sentence = Annotated[
    NonBlankText,
    Field(min_length=limits.MIN_SENTENCE_LENGTH, max_length=limits.MAX_SENTENCE_LENGTH),
]


class AssistantInfo(ApiModel):
    disclosure: str = Field(description="Tells users what produces the replies.")


class AssistantRequest(ApiModel):
    request_id: UUID = Field(
        default_factory=uuid4,
        description="A retry with the same id gets the first result and uses no more quota.",
    )


class QuestionsRequest(AssistantRequest):
    sentence: Sentence


class QuestionsResponse(ApiModel):
    questions: list[str]


class DraftAnswer(ApiModel):
    question: Annotated[Text, Field(max_length=limits.MAX_INTERVIEW_QUESTION_LENGTH)]
    answer: Annotated[Text, Field(max_length=limits.MAX_INTERVIEW_ANSWER_LENGTH)] = Field(
        description="Empty when the question was skipped."
    )


class DraftRequest(AssistantRequest):
    sentence: Sentence
    answers: list[DraftAnswer] = Field(max_length=limits.INTERVIEW_QUESTION_COUNT)
    is_landscape: bool = Field(default=False, description="Lays the board out for a wide screen.")


class DraftResponse(ApiModel):
    board_id: UUID


class SuggestRequest(AssistantRequest):
    card_id: UUID
    perspective_id: UUID


class SuggestResponse(ApiModel):
    suggestion_id: UUID
    changes: ChangeSet | None = Field(description="Null for a retry that was already applied.")


class ChatRequest(AssistantRequest):
    question: Annotated[NonBlankText, Field(max_length=limits.MAX_CHAT_QUESTION_LENGTH)]


class ReadCoverage(ApiModel):
    read_card_count: int
    unread_card_count: int = Field(description="Cards that did not fit the context budget.")
    has_images: bool = Field(description="The board has photos or strokes, which are not read.")


class ChatMessage(ReadCoverage):
    id: UUID
    sequence_number: int
    role: ChatRole
    text: str
    cited_card_ids: list[UUID] = Field(description='Empty means "not on your board".')
    gaps: list[str]
    created_at: datetime = Field(alias="at")


class ChatPage(ApiModel):
    messages: list[ChatMessage] = Field(description="Newest first.")
    next_cursor: int | None = Field(description="Pass as `before` to get older messages.")


class PlanSection(ApiModel):
    heading: str
    text: str


class PlanDraft(ReadCoverage):
    title: str
    sections: list[PlanSection]
    gaps: list[str]
    text: str = Field(description='The whole plan as plain text, ending in "Open gaps".')
    board_revision: int = Field(description="The plan is outdated once the board is past it.")
    generated_at: datetime


class PlanResponse(ApiModel):
    plan: PlanDraft | None
