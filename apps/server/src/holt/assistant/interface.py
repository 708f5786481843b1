from collections.abc import Sequence
from typing import Protocol

from holt.assistant.inputs import BoardContent, InterviewAnswer, SuggestionContext
from holt.assistant.outputs import (
    AnswerOutput,
    DraftOutput,
    PlanOutput,
    QuestionsOutput,
    SuggestionOutput,
)


class AssistantError(Exception):
    """The provider failed or its reply was unusable. The message holds no board content."""


class AssistantRefusalError(AssistantError):
    """The provider declined the request."""


class Assistant(Protocol):
    """Each method raises `AssistantError` on failure. The caller enforces the timeout."""

    @property
    def disclosure(self) -> str:
        """One sentence that tells users what produces the replies."""

    @property
    def content_token_budget(self) -> int:
        """Tokens available for user content in one prompt."""

    async def generate_questions(self, sentence: str) -> QuestionsOutput: ...

    async def build_draft(
        self, sentence: str, answers: Sequence[InterviewAnswer]
    ) -> DraftOutput: ...

    async def generate_suggestion(self, context: SuggestionContext) -> SuggestionOutput: ...

    async def answer_question(self, question: str, board: BoardContent) -> AnswerOutput: ...

    async def generate_plan(self, board: BoardContent) -> PlanOutput: ...
