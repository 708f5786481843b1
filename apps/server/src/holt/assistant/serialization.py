"""Writes user content for a prompt, and estimates what it costs."""

import json
import math

from holt.assistant.inputs import BoardContent, CardContent, ConnectionContent

# Common tokenizers average four bytes a token in English and about three in other scripts.
BYTES_PER_TOKEN = 3


def encode_data(value: object) -> str:
    """Encode `value` as JSON without a literal "<", so that it cannot close its delimiter."""
    return json.dumps(value, ensure_ascii=False, separators=(",", ":")).replace("<", "\\u003c")


def estimate_token_count(value: object) -> int:
    return math.ceil((len(encode_data(value).encode()) + 1) / BYTES_PER_TOKEN)


def serialize_card(card: CardContent) -> dict[str, object]:
    fields: dict[str, object] = {
        "card": card.reference,
        "kind": card.kind,
        "title": card.title,
        "notes": card.notes,
        "status": card.status,
        "checklist": [{"text": entry.text, "done": entry.done} for entry in card.checklist],
    }
    return {name: value for name, value in fields.items() if value}


def serialize_connection(connection: ConnectionContent) -> list[str]:
    endpoints = [connection.from_reference, connection.to_reference]
    return [*endpoints, connection.label] if connection.label else endpoints


def serialize_board(board: BoardContent) -> dict[str, object]:
    return {
        "title": board.title,
        "cards": [serialize_card(card) for card in board.cards],
        "connections": [serialize_connection(connection) for connection in board.connections],
        "unreadCardCount": board.unread_card_count,
    }
