"""A deterministic, rule-based assistant for development without a model server."""

from collections.abc import Sequence

from dev.assistant import answers, drafts, plans, suggestions
from holt.assistant.inputs import BoardContent, InterviewAnswer, SuggestionContext
from holt.assistant.outputs import (
    AnswerOutput,
    DraftOutput,
    PlanOutput,
    QuestionsOutput,
    SuggestionOutput,
)


class StandInAssistant:
    disclosure = "Stand-in assistant: simple rules, not an AI model."
    content_token_budget = 16_000

    async def generate_questions(self, sentence: str) -> QuestionsOutput:
        return drafts.generate_questions(sentence)

    async def build_draft(self, sentence: str, answers: Sequence[InterviewAnswer]) -> DraftOutput:
        return drafts.build_draft(sentence, answers)

    async def generate_suggestion(self, context: SuggestionContext) -> SuggestionOutput:
        return suggestions.generate_suggestion(context)

    async def answer_question(self, question: str, board: BoardContent) -> AnswerOutput:
        return answers.answer_question(question, board)

    async def generate_plan(self, board: BoardContent) -> PlanOutput:
        return plans.generate_plan(board)
