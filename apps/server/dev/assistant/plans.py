"""Plans that regroup the board's own words by status and cluster."""

from dev.assistant.answers import find_evidence
from dev.assistant.language import detect_language
from dev.assistant.text import end_sentence, shorten_text
from holt.assistant.inputs import BoardContent, CardContent
from holt.assistant.outputs import PlanOutput, SectionOutput

_MAX_SECTION_COUNT = 12
_MAX_GAP_COUNT = 12
_MAX_SECTION_LENGTH = 3000


def generate_plan(board: BoardContent) -> PlanOutput:
    language = detect_language(" ".join([board.title, *(card.title for card in board.cards)]))
    phrases = language.phrases
    clusters = {card.reference: card for card in board.cards if card.kind == "cluster"}
    parents = {item.to_reference: item.from_reference for item in board.connections}
    summary = next((cluster.notes for cluster in clusters.values() if cluster.notes), board.title)

    sections: dict[str, list[str]] = {
        phrases["plan_decided"]: [],
        phrases["plan_exploring"]: [],
        # The clusters of a drafted board keep their drafted order, wherever they lie.
        **{template.title: [] for template in language.cluster_templates},
    }
    gaps = []
    for card in board.cards:
        if card.kind in ("cluster", "checklist") or card.is_open_question or not card.title.strip():
            continue
        if card.status == "open" and card.title.endswith("?"):
            gaps.append(card.title)
        elif end_sentence(card.title) != end_sentence(summary):
            cluster_title = _find_cluster_title(card, clusters, parents) or phrases["plan_other"]
            heading = cluster_title if card.status == "open" else phrases[f"plan_{card.status}"]
            sections.setdefault(heading, []).append(_describe_card(card))
    sections[phrases["plan_next"]] = [
        entry.text for card in board.cards for entry in card.checklist if not entry.done
    ]

    gaps += [
        topic.gap
        for topic in language.topics
        if topic.is_plan_gap and not find_evidence(topic, board.cards)
    ]
    if not sections[phrases["plan_decided"]]:
        gaps.append(phrases["plan_undecided"])
    outputs = [
        SectionOutput(heading=heading, text=_format_list(texts))
        for heading, texts in sections.items()
        if texts
    ]
    summary_text = shorten_text(summary, _MAX_SECTION_LENGTH) or phrases["untitled"]
    outputs.insert(0, SectionOutput(heading=phrases["plan_idea"], text=summary_text))
    return PlanOutput(sections=outputs[:_MAX_SECTION_COUNT], gaps=gaps[:_MAX_GAP_COUNT])


def _find_cluster_title(
    card: CardContent, clusters: dict[str, CardContent], parents: dict[str, str]
) -> str | None:
    reference = card.reference
    visited = set()
    while reference in parents and reference not in clusters and reference not in visited:
        visited.add(reference)
        reference = parents[reference]
    return clusters[reference].title.strip() if reference in clusters else None


def _describe_card(card: CardContent) -> str:
    """Notes that start with an ellipsis continue the title's sentence."""
    notes = end_sentence(card.notes) if card.notes else ""
    return f"{end_sentence(card.title)} {notes}".replace("… …", " ")


def _format_list(texts: list[str]) -> str:
    return "\n".join(f"• {shorten_text(text, 300)}" for text in texts)[:_MAX_SECTION_LENGTH]
