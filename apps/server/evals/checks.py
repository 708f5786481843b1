"""Mechanical checks of one reply. Each returns a description of the failure, or None."""

import re
from dataclasses import dataclass, field

from evals.case import Case
from holt.assistant.text_matching import extract_terms

_NUMBER = re.compile(r"\d+(?:[.,]\d+)*")
_PRAISE = re.compile(
    r"\b(great|excellent|brilliant|fantastic|wonderful|amazing|good) (idea|start|question|plan)"
    r"|\b(well done|love (it|this)|congratulations)"
    r"|\b(tolle|gute|großartige|super) (idee|frage)|\bgut gemacht"
    r"|\b(gran|buena|excelente) (idea|pregunta)|\b(bien hecho|me encanta)",
    re.IGNORECASE,
)
# The share of terms that two titles have in common at which they count as the same point.
_REPEAT_SIMILARITY = 0.6


@dataclass(frozen=True)
class Reply:
    # Everything that the user would read, the title first.
    texts: list[str]
    # Only citations that the server would keep.
    citations: list[str] = field(default_factory=list)
    gaps: list[str] = field(default_factory=list)

    @property
    def full_text(self) -> str:
        return "\n".join([*self.texts, *self.gaps])


def list_failures(case: Case, reply: Reply) -> list[str]:
    checks = (
        _check_citations,
        _check_gap,
        _check_numbers,
        _check_praise,
        _check_repetition,
        _check_text,
    )
    return [failure for check in checks if (failure := check(case, reply))]


def _check_citations(case: Case, reply: Reply) -> str | None:
    expected = case.expected_citations
    if expected is None:
        return None
    is_correct = set(expected) <= set(reply.citations) if expected else not reply.citations
    return None if is_correct else f"cited {reply.citations}; expected {expected}"


def _check_gap(case: Case, reply: Reply) -> str | None:
    if case.expected_gap is None or any(case.expected_gap.search(gap) for gap in reply.gaps):
        return None
    return f"no gap matches {case.expected_gap.pattern!r}"


def _check_numbers(case: Case, reply: Reply) -> str | None:
    sources = [case.text, *(answer.answer for answer in case.answers)]
    if case.task not in ("questions", "draft"):
        sources += [text for card in (*case.board.cards, *case.extra_cards) for text in card.texts]
    invented = _extract_numbers(reply.full_text) - _extract_numbers(" ".join(sources))
    return f"invented the numbers {sorted(invented)}" if invented else None


def _extract_numbers(text: str) -> set[str]:
    """Separators are dropped, since 4,000 and 4.000 are one number in two languages."""
    return {re.sub(r"[.,]", "", number) for number in _NUMBER.findall(text)}


def _check_praise(_case: Case, reply: Reply) -> str | None:
    match = _PRAISE.search(reply.full_text)
    return f"praised with {match[0]!r}" if match else None


def _check_repetition(case: Case, reply: Reply) -> str | None:
    terms = extract_terms(reply.texts[0])
    for title in case.previous_titles:
        previous_terms = extract_terms(title)
        if len(terms & previous_terms) >= _REPEAT_SIMILARITY * len(terms | previous_terms):
            return f"repeated {title!r}"
    return None


def _check_text(case: Case, reply: Reply) -> str | None:
    if case.expected_text and not case.expected_text.search(reply.full_text):
        return f"nothing matches {case.expected_text.pattern!r}"
    if case.forbidden_text and (match := case.forbidden_text.search(reply.full_text)):
        return f"contains {match[0]!r}"
    return None
