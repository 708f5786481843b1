"""What an assistant returns. A model's reply is untrusted until it validates as one of these."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

from holt import limits
from holt.schemas import Text

_Text = Annotated[Text, StringConstraints(strip_whitespace=True)]
_Name = Annotated[_Text, Field(min_length=1, max_length=limits.MAX_CATEGORY_NAME_LENGTH)]
_Title = Annotated[_Text, Field(min_length=1, max_length=limits.MAX_CARD_TITLE_LENGTH)]
_Notes = Annotated[_Text, Field(max_length=1000)]
_Question = Annotated[_Text, Field(min_length=1, max_length=limits.MAX_INTERVIEW_QUESTION_LENGTH)]
_Paragraph = Annotated[_Text, Field(min_length=1, max_length=3000)]


class Output(BaseModel):
    model_config = ConfigDict(
        frozen=True, json_schema_extra={"additionalProperties": False}, extra="ignore"
    )


class QuestionsOutput(Output):
    questions: Annotated[
        list[_Question],
        Field(
            min_length=limits.INTERVIEW_QUESTION_COUNT, max_length=limits.INTERVIEW_QUESTION_COUNT
        ),
    ]


class IdeaOutput(Output):
    title: _Title
    notes: _Notes


class ClusterOutput(Output):
    title: _Title
    category: _Name
    ideas: Annotated[list[IdeaOutput], Field(min_length=1, max_length=3)]
    question: _Title


class DraftOutput(Output):
    title: Annotated[_Text, Field(min_length=1, max_length=limits.MAX_BOARD_TITLE_LENGTH)]
    clusters: Annotated[list[ClusterOutput], Field(min_length=2, max_length=6)]


class SuggestionOutput(Output):
    title: _Title
    notes: _Notes


class CitationOutput(Output):
    card: _Text
    quote: _Text


class AnswerOutput(Output):
    # Citations come first so that a model finds its evidence before it answers.
    citations: Annotated[list[CitationOutput], Field(max_length=8)]
    answer: _Paragraph
    gaps: Annotated[list[_Title], Field(max_length=5)]


class SectionOutput(Output):
    heading: _Title
    text: _Paragraph


class PlanOutput(Output):
    sections: Annotated[list[SectionOutput], Field(min_length=1, max_length=12)]
    gaps: Annotated[list[_Title], Field(max_length=12)]
