"""Plans that regroup the board's own words by status and cluster."""

from collections.abc import Iterable

from dev.assistant.answers import find_evidence
from dev.assistant.language import detect_language
from dev.assistant.text import end_sentence, shorten_text
from holt.assistant.inputs import BoardContent, CardContent
from holt.assistant.outputs import PlanOutput, SectionOutput

_MAX_SECTION_COUNT = 12


def generate_plan(board: BoardContent) -> PlanOutput:
    language = detect_language(" ".join([board.title, *(card.title for card in board.cards)]))
    phrases = language.phrases
    clusters = {card.reference: card for card in board.cards if card.kind == "cluster"}
    parents = {item.to_reference: item.from_reference for item in board.connections}
    summary = next((cluster.notes for cluster in clusters.values() if cluster.notes), board.title)

    sections: dict[str, list[str]] = {
        phrases["plan_idea"]: [summary],
        phrases["plan_decided"]: [],
        phrases["plan_exploring"]: [],
    }
    for card in board.cards:
        is_statement = card.kind not in ("cluster", "checklist") and not card.is_open_question
        if is_statement and card.title and end_sentence(card.title) != end_sentence(summary):
            cluster_title = _find_cluster_title(card, clusters, parents) or phrases["plan_other"]
            heading = cluster_title if card.status == "open" else phrases[f"plan_{card.status}"]
            sections.setdefault(heading, []).extend([card.title, card.notes])
    sections[phrases["plan_next"]] = [
        entry.text for card in board.cards for entry in card.checklist if not entry.done
    ]

    gaps = [
        topic.gap
        for topic in language.topics
        if topic.is_plan_gap and not find_evidence(topic, board.cards)
    ]
    if not sections[phrases["plan_decided"]]:
        gaps.append(phrases["plan_undecided"])
    outputs = [
        SectionOutput(heading=heading, text=_join_sentences(texts) or phrases["untitled"])
        for heading, texts in sections.items()
        if texts
    ]
    return PlanOutput(sections=outputs[:_MAX_SECTION_COUNT], gaps=gaps)


def _find_cluster_title(
    card: CardContent, clusters: dict[str, CardContent], parents: dict[str, str]
) -> str | None:
    reference = card.reference
    visited = set()
    while reference in parents and reference not in clusters and reference not in visited:
        visited.add(reference)
        reference = parents[reference]
    return clusters[reference].title.strip() if reference in clusters else None


def _join_sentences(texts: Iterable[str]) -> str:
    return shorten_text(" ".join(end_sentence(text) for text in texts if text), 3000)
