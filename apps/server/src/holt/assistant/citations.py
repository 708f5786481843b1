from collections.abc import Sequence

from holt.assistant.inputs import BoardContent, CardContent
from holt.assistant.outputs import CitationOutput
from holt.assistant.text_matching import normalize_text

# A shorter quote occurs in almost any card, so it counts only as a whole title or item.
_MIN_QUOTE_LENGTH = 4


def verify_citations(
    citations: Sequence[CitationOutput], board: BoardContent
) -> list[CitationOutput]:
    """Keep one citation per card that was in the prompt and contains the quote."""
    cards = {card.reference: card for card in board.cards}
    verified: dict[str, CitationOutput] = {}
    for citation in citations:
        card = cards.get(citation.card)
        if card is not None and _contains_quote(card, citation.quote):
            verified.setdefault(citation.card, citation)
    return list(verified.values())


def _contains_quote(card: CardContent, quote: str) -> bool:
    normalized_quote = normalize_text(quote)
    texts = [normalize_text(text) for text in card.texts if text.strip()]
    if len(normalized_quote) < _MIN_QUOTE_LENGTH:
        return normalized_quote in texts
    return any(normalized_quote in text for text in texts)
