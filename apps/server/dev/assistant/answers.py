"""Answers that quote matching cards, or name what no card holds."""

from collections.abc import Sequence

from dev.assistant.language import Language, Topic, detect_language
from dev.assistant.text import shorten_text, split_sentences
from holt.assistant.inputs import BoardContent, CardContent
from holt.assistant.outputs import AnswerOutput, CitationOutput
from holt.assistant.text_matching import extract_terms

_MAX_CITATION_COUNT = 3
# Removed from a quote, which gets its own.
_QUOTATION_MARKS = str.maketrans("", "", "“”„«»")


def answer_question(question: str, board: BoardContent) -> AnswerOutput:
    language = detect_language(question)
    keywords = language.extract_keywords(question)
    terms = extract_terms(" ".join(keywords))
    cards = sorted(
        (card for card in board.cards if card.title),
        key=lambda card: -len(terms & extract_terms(" ".join(card.texts))),
    )
    for intent, matching_cards in _group_by_intent(cards).items():
        if language.patterns[intent].search(question) and matching_cards:
            quotes = [(card, card.title) for card in matching_cards]
            return _build_answer(language.phrases[intent], quotes, language)

    topic = next((item for item in language.topics if item.question_pattern.search(question)), None)
    if topic is not None:
        if quotes := find_evidence(topic, cards):
            return _build_answer(topic.found, quotes, language)
        return _build_gap_answer(topic.missing, topic.gap, board, language)

    if members := _find_cluster_members(terms, board, language):
        return _build_answer(language.phrases["found"], members, language)

    quotes = [
        (card, max(sentences, key=lambda sentence: len(terms & extract_terms(sentence))))
        for card in cards
        if terms & extract_terms(" ".join(sentences := _list_sentences(card)))
    ]
    if quotes:
        return _build_answer(language.phrases["found"], quotes, language)
    subject = shorten_text(" ".join(keywords[:4]) or question, 60)
    missing = language.phrases["missing"].format(subject=subject)
    return _build_gap_answer(missing, shorten_text(question, 120), board, language)


def find_evidence(topic: Topic, cards: Sequence[CardContent]) -> list[tuple[CardContent, str]]:
    """Return each card that states something about `topic`, with the sentence that does."""
    quotes = []
    for card in cards:
        sentences = [text for text in _list_sentences(card) if topic.evidence_pattern.search(text)]
        if sentences and card.status != "dropped" and not card.is_open_question:
            quotes.append((card, sentences[0]))
    return quotes


def _find_cluster_members(
    terms: set[str], board: BoardContent, language: Language
) -> list[tuple[CardContent, str]]:
    """Return the ideas under each cluster whose title or drafted category is among `terms`."""
    categories = {template.title: template.category for template in language.cluster_templates}
    cluster_references = {
        card.reference
        for card in board.cards
        if card.kind == "cluster"
        and terms & extract_terms(f"{card.title} {categories.get(card.title, '')}")
    }
    member_references = {
        connection.to_reference
        for connection in board.connections
        if connection.from_reference in cluster_references
    }
    return [
        (card, card.title)
        for card in board.cards
        if card.reference in member_references and card.kind == "idea" and card.title
    ]


def _list_sentences(card: CardContent) -> list[str]:
    return [sentence for text in card.texts for sentence in split_sentences(text)]


def _group_by_intent(cards: Sequence[CardContent]) -> dict[str, list[CardContent]]:
    open_questions = [card for card in cards if card.is_open_question]
    exploring = [card for card in cards if card.status == "exploring"]
    unfinished = [card for card in cards if any(not entry.done for entry in card.checklist)]
    return {
        "weakness": open_questions,
        "decided": [card for card in cards if card.status == "decided"],
        "dropped": [card for card in cards if card.status == "dropped"],
        "next_step": unfinished or exploring or open_questions,
        "summary": [card for card in cards if card.kind == "idea" and card.status != "dropped"],
    }


def _build_answer(
    template: str, quotes: Sequence[tuple[CardContent, str]], language: Language
) -> AnswerOutput:
    cards_by_quote = {shorten_text(quote, 160): card for card, quote in quotes}
    shown = [(card, quote) for quote, card in cards_by_quote.items()][:_MAX_CITATION_COUNT]
    lines = [
        language.phrases["dropped_quote" if card.status == "dropped" else "quote"].format(
            text=text.translate(_QUOTATION_MARKS)
        )
        for card, text in shown
    ]
    return AnswerOutput(
        citations=[
            CitationOutput(card=card.reference, quote=text.rstrip("…")) for card, text in shown
        ],
        answer=template.format(quotes="\n".join(lines)),
        gaps=[],
    )


def _build_gap_answer(text: str, gap: str, board: BoardContent, language: Language) -> AnswerOutput:
    answer = language.phrases["missing_in_part"] if board.unread_card_count else text
    return AnswerOutput(citations=[], answer=answer, gaps=[gap])
