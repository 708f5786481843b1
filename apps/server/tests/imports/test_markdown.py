import pytest

from holt.imports.document import ImportRefusedError
from holt.imports.parser import parse_file
from tests.imports.support import get_nesting, parse_text

EXPECTED_NESTING = [("Café", None), ("Menu", "Café"), ("Tea", "Menu"), ("Rent", "Café")]


@pytest.mark.parametrize(
    "text",
    [
        "- Café\n  - Menu\n    - Tea\n  - Rent\n",
        "* Café\n\t* Menu\n\t\t* Tea\n\t* Rent",
        "1. Café\n  - Menu\n    1) Tea\n  - Rent",
        "Café\n\tMenu\n\t\tTea\n\tRent",
        "Café\n    Menu\n\t\tTea\n\tRent",
        "Café\n- Menu\n  - Tea\n- Rent",
        "\ufeff- Café\r\n\r\n  - Menu  \r\n    - Tea\r\n  - Rent\r\n",
        "- Café\r  - Menu\r    - Tea\r  - Rent",
        "    • Café\n      • Menu\n        • Tea\n      • Rent",
        "-\xa0Café\n\xa0\xa0- Menu\n\xa0\xa0\xa0\xa0- Tea\n\xa0\xa0- Rent",
        "# Café #\n## Menu\n- **Tea**\n\n---\n\n## Rent&nbsp;",
        "Café\n====\n\nMenu\n----\n- Tea\n\nRent\n----",
    ],
)
def test_list_styles_give_the_same_nesting(text):
    assert get_nesting(parse_text(text)) == EXPECTED_NESTING


def test_utf16_with_byte_order_mark_is_read():
    board = parse_file("notes.txt", "Café\n\tMenu\n\t\tTea\n\tRent".encode("utf-16"))

    assert get_nesting(board) == EXPECTED_NESTING


def test_paragraphs_become_notes_of_their_heading():
    board = parse_text("# Café\nOpens at 7.\n\nCloses at 5.\n- Menu")

    assert board.cards[0].notes == "Opens at 7.\n\nCloses at 5."


def test_indented_text_becomes_notes_of_its_list_item():
    assert parse_text("- Menu\n  Short and seasonal").cards[0].notes == "Short and seasonal"


def test_fenced_code_stays_verbatim_in_notes():
    board = parse_text("# Script\n```\n- *not* an item\n```")

    assert [card.notes for card in board.cards] == ["```\n- *not* an item\n```"]


def test_link_keeps_its_target():
    board = parse_text("- See [prices](https://example.com/a)")

    assert board.cards[0].title == "See prices (https://example.com/a)"


def test_ticked_task_is_decided():
    board = parse_text("- [x] Insurance\n- [ ] Licence")

    assert [(card.title, card.status) for card in board.cards] == [
        ("Insurance", "decided"),
        ("Licence", "open"),
    ]


def test_front_matter_is_kept_in_notes():
    assert parse_text("---\ntags: food\n---\n# Café").cards[0].notes == "tags: food"


def test_top_level_branches_become_clusters():
    board = parse_text("- Menu\n  - Tea\n- Rent")

    assert [card.kind for card in board.cards] == ["cluster", "idea", "idea"]


def test_lone_root_names_the_board():
    assert parse_text("# Café\n- Menu").title == "Café"


def test_101_levels_are_refused():
    with pytest.raises(ImportRefusedError, match="100 levels"):
        parse_text("\n".join(f"{' ' * depth}- Item" for depth in range(101)))


def test_10001_items_are_refused():
    with pytest.raises(ImportRefusedError, match="10,000 cards"):
        parse_text("- Item\n" * 10_001)


@pytest.mark.parametrize(
    ("file_name", "content", "cause"),
    [
        ("notes.txt", "Café".encode("cp1252"), "UTF-8"),
        ("notes.txt", b"a\x00b", "text file"),
        ("notes.md", b" \n\n", "nothing"),
        ("table.csv", b"a,b", r"\.csv"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(file_name, content, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        parse_file(file_name, content)
