import json

from holt.imports.overflow import split_text
from tests.imports.support import build_node, parse_text

EMOJI_SEQUENCE = "👨‍👩‍👧"


def test_split_prefers_a_space():
    assert split_text("green leaf tea", 12) == ("green leaf", "tea")


def test_split_keeps_an_emoji_sequence_whole():
    assert split_text(EMOJI_SEQUENCE * 2, 7) == (EMOJI_SEQUENCE, EMOJI_SEQUENCE)


def test_long_title_continues_in_notes():
    card = parse_text("- " + "x" * 130).cards[0]

    assert (card.title, card.notes) == ("x" * 120, "x" * 10)


def test_long_notes_continue_in_connected_cards():
    board = parse_text("# Essay\n" + "x" * 11_000)

    assert [(card.title, len(card.notes), card.parent_index) for card in board.cards] == [
        ("Essay", 5_000, None),
        ("Essay (continued)", 5_000, 0),
        ("Essay (continued)", 1_000, 0),
    ]


def test_long_label_is_kept_whole_in_notes():
    edge = {"fromNode": "a", "toNode": "b", "label": "x" * 130}
    text = json.dumps({"nodes": [build_node("a"), build_node("b")], "edges": [edge]})

    assert parse_text(text, "plan.canvas").cards[0].notes == "x" * 130
