"""Everything that an assistant may read. No comment, address or database id fits these types."""

from dataclasses import dataclass


@dataclass(frozen=True)
class InterviewAnswer:
    question: str
    # Empty when the user skipped the question.
    answer: str


@dataclass(frozen=True)
class ChecklistEntry:
    text: str
    done: bool


@dataclass(frozen=True)
class CardContent:
    # A short alias such as "c3", valid for one request.
    reference: str
    kind: str
    title: str
    notes: str = ""
    status: str = "open"
    checklist: tuple[ChecklistEntry, ...] = ()

    @property
    def texts(self) -> tuple[str, ...]:
        return (self.title, self.notes, *(entry.text for entry in self.checklist))

    @property
    def is_open_question(self) -> bool:
        return self.kind == "sticky" and self.status == "open"


@dataclass(frozen=True)
class ConnectionContent:
    from_reference: str
    to_reference: str
    label: str = ""


@dataclass(frozen=True)
class BoardContent:
    title: str
    cards: tuple[CardContent, ...]
    connections: tuple[ConnectionContent, ...] = ()
    # Cards that were left out, or shortened, to fit the context budget.
    unread_card_count: int = 0


@dataclass(frozen=True)
class PerspectiveContent:
    name: str
    instruction: str


@dataclass(frozen=True)
class PreviousSuggestion:
    title: str
    state: str


@dataclass(frozen=True)
class SuggestionContext:
    perspective: PerspectiveContent
    anchor: CardContent
    # The anchor's neighbours, without the anchor.
    board: BoardContent
    previous_suggestions: tuple[PreviousSuggestion, ...] = ()
