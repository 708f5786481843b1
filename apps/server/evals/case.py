"""Evaluation cases, read from the TOML files in `cases/`."""

import re
import tomllib
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict

from holt.assistant.inputs import BoardContent, CardContent, InterviewAnswer


class Case(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str
    board: BoardContent
    task: Literal["questions", "draft", "suggestion", "answer", "plan"]
    # The sentence of a draft, or the question of an answer.
    text: str = ""
    answers: list[InterviewAnswer] = []
    anchor: str = ""
    perspective: str = "SCEPTIC"
    previous_titles: list[str] = []
    # Added to the board for this case alone.
    extra_cards: list[CardContent] = []

    # Every one of these must be cited; an empty list means that nothing may be.
    expected_citations: list[str] | None = None
    # Some gap must match it.
    expected_gap: re.Pattern[str] | None = None
    expected_text: re.Pattern[str] | None = None
    forbidden_text: re.Pattern[str] | None = None


def load_cases() -> list[Case]:
    """Each file holds one board and the cases that use it."""
    cases = []
    for path in sorted((Path(__file__).parent / "cases").glob("*.toml")):
        document = tomllib.loads(path.read_text(encoding="utf-8"))
        cases += [
            Case.model_validate(
                case | {"name": f"{path.stem}/{case['name']}", "board": document["board"]}
            )
            for case in document["cases"]
        ]
    return cases
