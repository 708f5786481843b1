"""Guarantees a plan's shape, whatever the model wrote."""

from collections.abc import Sequence

from holt.assistant.inputs import BoardContent
from holt.assistant.outputs import PlanOutput, SectionOutput
from holt.assistant.text_matching import normalize_text

GAPS_HEADING = "Open gaps"
_NO_GAPS_TEXT = "None found in the cards that were read."


def finalize_plan(output: PlanOutput, board: BoardContent) -> tuple[list[SectionOutput], list[str]]:
    """Return the sections and the gaps, which include every open question on `board`."""
    sections = []
    gaps = [card.title for card in board.cards if card.is_open_question] + output.gaps
    for section in output.sections:
        if normalize_text(section.heading).rstrip(":") == normalize_text(GAPS_HEADING):
            gaps += [line.lstrip("-•* ") for line in section.text.splitlines()]
        else:
            sections.append(section)
    unique_gaps: dict[str, str] = {}
    for gap in gaps:
        if gap.strip():
            unique_gaps.setdefault(normalize_text(gap), gap)
    return sections, list(unique_gaps.values())


def format_plan_text(title: str, sections: Sequence[SectionOutput], gaps: Sequence[str]) -> str:
    gap_lines = "\n".join(f"• {gap}" for gap in gaps) or _NO_GAPS_TEXT
    paragraphs = [f"{section.heading}\n{section.text}" for section in sections]
    return "\n\n".join([title, *paragraphs, f"{GAPS_HEADING}\n{gap_lines}"])
