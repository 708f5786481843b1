import json
from itertools import combinations

import pytest

from holt.imports.document import ImportRefusedError
from holt.imports.placement import compute_card_bounds
from tests.imports.support import build_node, get_nesting, parse_text


def parse_canvas(nodes, edges=()):
    return parse_text(json.dumps({"nodes": nodes, "edges": edges, "unknown": 1}), "plan.canvas")


def test_first_line_is_the_title_and_the_rest_is_notes():
    card = parse_canvas([build_node("a", text="## **Menu**\n\nTea and `cake`")]).cards[0]

    assert (card.title, card.notes) == ("Menu", "Tea and cake")


def test_file_and_link_nodes_name_their_target():
    board = parse_canvas(
        [
            build_node("a", type="file", file="notes/menu.md", subpath="#Tea"),
            build_node("b", type="link", url="https://example.com"),
        ]
    )

    assert [card.title for card in board.cards] == ["notes/menu.md#Tea", "https://example.com"]


def test_node_belongs_to_the_smallest_enclosing_group():
    board = parse_canvas(
        [
            build_node("outer", type="group", label="Outer", width=900, height=900),
            build_node("inner", type="group", label="Inner", width=400, height=400),
            build_node("a", text="Tea", x=10, y=10),
        ]
    )

    assert get_nesting(board) == [("Outer", None), ("Inner", "Outer"), ("Tea", "Inner")]


def test_colours_become_categories():
    board = parse_canvas(
        [build_node("a", color="1"), build_node("b", color="#0af"), build_node("c", color=1)]
    )

    assert [board.categories[card.category_index].color for card in board.cards] == [
        "#C8553D",
        "#00AAFF",
        "#C8553D",
    ]


def test_edge_to_missing_node_is_skipped_with_a_warning():
    board = parse_canvas([build_node("a")], [{"fromNode": "a", "toNode": "missing"}])

    assert board.labels_by_edge == {}
    assert board.warnings == ["1 connection was left out for not joining two different cards."]


def test_parallel_edges_keep_both_labels():
    edges = [{"fromNode": "a", "toNode": "b", "label": label} for label in ("yes", "maybe")]

    assert parse_canvas([build_node("a"), build_node("b")], edges).labels_by_edge == {
        (0, 1): "yes / maybe"
    }


def test_cards_taller_than_their_nodes_do_not_overlap():
    board = parse_canvas(
        [build_node(index, text="Title\n" + "word " * 40, y=index * 70) for index in range(4)]
    )

    assert not any(
        first.intersects(second)
        for first, second in combinations(compute_card_bounds(board.cards), 2)
    )


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ('{"nodes": [', "line 1"),
        ('{"name": "package"}', "no nodes"),
        ('{"nodes": [{"id": "a"}]}', r"nodes\.0\.x"),
        (json.dumps({"nodes": [build_node("a"), build_node("a")]}), "same id"),
        (json.dumps({"nodes": [build_node("a", x=float("nan"))]}), r"nodes\.0\.x"),
        (json.dumps({"nodes": [build_node("a", text="\0")]}), r"nodes\.0\.text"),
        (json.dumps({"nodes": [build_node("a", text="\ud800")]}), "valid JSON Canvas"),
    ],
)
def test_invalid_document_is_refused_with_its_cause(text, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        parse_text(text, "plan.canvas")


def test_validation_stops_at_the_first_invalid_node():
    with pytest.raises(ImportRefusedError) as refusal:
        parse_canvas([{}] * 1_000)

    assert refusal.value.__cause__.error_count() == 5


def test_separated_cards_stay_within_the_coordinate_limit():
    nodes = [build_node(index, y=10_000_000) for index in range(2)]
    board = parse_canvas([*nodes, build_node("group", type="group", y=-10_000_000)])

    assert [bounds.y for bounds in compute_card_bounds(board.cards)] == [1e7, 1e7, -1e7]
