import asyncio
from collections.abc import Sequence

from holt.assistant.inputs import BoardContent, InterviewAnswer, SuggestionContext
from holt.assistant.outputs import (
    AnswerOutput,
    ClusterOutput,
    DraftOutput,
    IdeaOutput,
    PlanOutput,
    QuestionsOutput,
    SectionOutput,
    SuggestionOutput,
)

QUESTIONS = ["Why would anyone stop?", "Who finds you first?"]
DRAFT = DraftOutput(
    title="Coffee bike",
    clusters=[
        ClusterOutput(
            title="Where",
            category="Location",
            ideas=[
                IdeaOutput(title="Station exit", notes="Commuters pass early."),
                IdeaOutput(title="Saturday market", notes=""),
            ],
            question="Does the council allow it?",
        ),
        ClusterOutput(
            title="The bike",
            category="Equipment",
            ideas=[IdeaOutput(title="Rent before buying", notes="")],
            question="Where does it sleep?",
        ),
    ],
)


class FakeAssistant:
    """Returns fixed replies and records what it was given."""

    disclosure = "Fixed replies."

    def __init__(self) -> None:
        self.content_token_budget = 4_000
        self.inputs: list[object] = []
        self.error: Exception | None = None
        # Clear it to keep calls in progress.
        self.can_reply = asyncio.Event()
        self.can_reply.set()
        self.was_called = asyncio.Event()
        self.suggestion_title: str | None = None
        self.answer = AnswerOutput(citations=[], answer="Pricing is missing.", gaps=["What price?"])
        self.plan = PlanOutput(
            sections=[SectionOutput(heading="The idea", text="Sell coffee.")], gaps=["No price"]
        )

    async def generate_questions(self, sentence: str) -> QuestionsOutput:
        await self._record_call(sentence)
        return QuestionsOutput(questions=QUESTIONS)

    async def build_draft(self, sentence: str, answers: Sequence[InterviewAnswer]) -> DraftOutput:
        await self._record_call((sentence, answers))
        return DRAFT

    async def generate_suggestion(self, context: SuggestionContext) -> SuggestionOutput:
        await self._record_call(context)
        title = self.suggestion_title or f"Challenge {len(context.previous_suggestions) + 1}"
        return SuggestionOutput(title=title, notes="It rests on dry mornings.")

    async def answer_question(self, question: str, board: BoardContent) -> AnswerOutput:
        await self._record_call(board)
        return self.answer

    async def generate_plan(self, board: BoardContent) -> PlanOutput:
        await self._record_call(board)
        return self.plan

    async def _record_call(self, value: object) -> None:
        self.inputs.append(value)
        self.was_called.set()
        await self.can_reply.wait()
        if self.error is not None:
            raise self.error
