"""Chooses the cards for a prompt when the board exceeds the context budget."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import asdict, replace

from holt.assistant.inputs import (
    BoardContent,
    CardContent,
    ConnectionContent,
    PerspectiveContent,
    PreviousSuggestion,
    SuggestionContext,
)
from holt.assistant.serialization import (
    estimate_token_count,
    serialize_board,
    serialize_card,
    serialize_connection,
)
from holt.assistant.text_matching import extract_terms

_NEIGHBOR_WEIGHT = 0.5
_MIN_CARD_TOKEN_COUNT = 16
_STATUS_PRIORITY = {"decided": 2, "exploring": 1, "open": 0, "dropped": -1}


def select_question_content(board: BoardContent, question: str, token_budget: int) -> BoardContent:
    """Prefer cards that share rare words with `question`, then the cards connected to them."""
    scores = _score_relevance(board.cards, question)
    neighbor_scores: dict[str, float] = defaultdict(float)
    for reference, connections in _index_connections(board).items():
        neighbor_scores[reference] = _NEIGHBOR_WEIGHT * max(
            scores[_get_opposite_endpoint(connection, reference)] for connection in connections
        )
    ranked_cards = sorted(
        _rank_by_importance(board),
        key=lambda card: -(scores[card.reference] + neighbor_scores[card.reference]),
    )
    return _fill_budget(board, ranked_cards, token_budget - estimate_token_count(question))


def select_plan_content(board: BoardContent, token_budget: int) -> BoardContent:
    """Prefer clusters, decisions and cards with many connections."""
    return _fill_budget(board, _rank_by_importance(board), token_budget)


def select_suggestion_content(
    board: BoardContent,
    anchor: CardContent,
    perspective: PerspectiveContent,
    previous_suggestions: Sequence[PreviousSuggestion],
    token_budget: int,
) -> SuggestionContext:
    """Fit the anchor, then `previous_suggestions` (newest first), then the other cards."""
    remaining_token_count = token_budget - estimate_token_count(asdict(perspective))
    included_anchor = _shorten_card(anchor, remaining_token_count // 2)
    remaining_token_count -= estimate_token_count(serialize_card(included_anchor))

    reserved_token_count = remaining_token_count // 3
    included_suggestions = []
    for suggestion in previous_suggestions:
        token_count = estimate_token_count(asdict(suggestion))
        if remaining_token_count - token_count < reserved_token_count:
            break
        remaining_token_count -= token_count
        included_suggestions.append(suggestion)

    neighbors = [card for card in _rank_by_importance(board) if card is not anchor]
    return SuggestionContext(
        perspective,
        included_anchor,
        _fill_budget(board, neighbors, remaining_token_count),
        tuple(included_suggestions),
    )


def _score_relevance(cards: Sequence[CardContent], question: str) -> dict[str, float]:
    question_terms = extract_terms(question)
    matches = {
        card.reference: question_terms & extract_terms(" ".join(card.texts)) for card in cards
    }
    card_counts = Counter(term for terms in matches.values() for term in terms)
    return {
        reference: sum(math.log(1 + len(cards) / card_counts[term]) for term in terms)
        for reference, terms in matches.items()
    }


def _rank_by_importance(board: BoardContent) -> list[CardContent]:
    connections = _index_connections(board)
    return sorted(
        board.cards,
        key=lambda card: (
            card.kind != "cluster",
            -_STATUS_PRIORITY[card.status],
            -len(connections.get(card.reference, ())),
        ),
    )


def _index_connections(board: BoardContent) -> dict[str, list[ConnectionContent]]:
    connections = defaultdict(list)
    for connection in board.connections:
        connections[connection.from_reference].append(connection)
        connections[connection.to_reference].append(connection)
    return connections


def _get_opposite_endpoint(connection: ConnectionContent, reference: str) -> str:
    is_source = connection.from_reference == reference
    return connection.to_reference if is_source else connection.from_reference


def _fill_budget(
    board: BoardContent, ranked_cards: Sequence[CardContent], token_budget: int
) -> BoardContent:
    connections_by_card = _index_connections(board)
    remaining_token_count = token_budget - estimate_token_count(
        serialize_board(BoardContent(board.title, (), unread_card_count=len(ranked_cards)))
    )
    cards: dict[str, CardContent] = {}
    connections: list[ConnectionContent] = []
    whole_card_count = 0
    for card in ranked_cards:
        if remaining_token_count < _MIN_CARD_TOKEN_COUNT:
            break
        included_card = _shorten_card(card, remaining_token_count)
        card_connections = [
            connection
            for connection in connections_by_card.get(card.reference, ())
            if _get_opposite_endpoint(connection, card.reference) in cards
        ]
        token_count = estimate_token_count(serialize_card(included_card)) + sum(
            estimate_token_count(serialize_connection(connection))
            for connection in card_connections
        )
        if token_count > remaining_token_count:
            break
        remaining_token_count -= token_count
        cards[card.reference] = included_card
        connections += card_connections
        whole_card_count += included_card is card
    return BoardContent(
        board.title,
        tuple(cards[card.reference] for card in board.cards if card.reference in cards),
        tuple(connections),
        unread_card_count=len(ranked_cards) - whole_card_count,
    )


def _shorten_card(card: CardContent, token_budget: int) -> CardContent:
    """Halve the notes and checklist until the card fits, or only its title is left."""
    while (card.notes or card.checklist) and (
        estimate_token_count(serialize_card(card)) > token_budget
    ):
        card = replace(
            card,
            notes=card.notes[: len(card.notes) // 2],
            checklist=card.checklist[: len(card.checklist) // 2],
        )
    return card
