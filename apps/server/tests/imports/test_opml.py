import pytest

from holt.imports.document import ImportRefusedError
from holt.imports.parser import parse_file
from tests.imports.support import build_opml, get_nesting, parse_text


def parse_outline(body, prolog=""):
    return parse_text(build_opml(body, prolog), "plan.opml")


def test_nesting_is_kept():
    board = parse_outline("<outline text='Menu'><outline text='Tea'/></outline>")

    assert get_nesting(board) == [("Menu", None), ("Tea", "Menu")]


def test_note_and_url_become_notes():
    board = parse_outline("<outline text='Tea' _note='Loose leaf' url='https://example.com'/>")

    assert board.cards[0].notes == "Loose leaf\n\nhttps://example.com"


@pytest.mark.parametrize(
    ("attribute", "expected_title"),
    [
        ("&lt;b&gt;Green&lt;/b&gt; tea", "Green tea"),
        ("Green&nbsp;tea", "Green tea"),
        ("Green&amp;nbsp;tea", "Green tea"),
        (
            "&lt;a href=&quot;https://example.com&quot;&gt;Tea&lt;/a&gt;",
            "Tea (https://example.com)",
        ),
        ("List&lt;T&gt; where a&lt;b and c&gt;d", "List<T> where a<b and c>d"),
        ("?a=1&amp;copy=2", "?a=1&copy=2"),
    ],
)
def test_html_in_text_becomes_plain_text(attribute, expected_title):
    assert parse_outline(f'<outline text="{attribute}"/>').cards[0].title == expected_title


@pytest.mark.parametrize(
    ("encoding", "title"),
    [("ISO-8859-1", "Café"), ("GBK", "咖啡"), ("UTF-16", "Кофе"), ("UTF-8", "قهوة")],
)
def test_declared_encoding_is_honoured(encoding, title):
    text = build_opml(f"<outline text='{title}'/>", f'<?xml version="1.0" encoding="{encoding}"?>')

    assert parse_file("plan.opml", text.encode(encoding)).cards[0].title == title


def test_pasted_opml_is_recognised_by_content():
    assert parse_text(build_opml("<outline text='Tea'/>"), "Pasted.txt").title == "Plan"


def test_entity_declaration_is_refused():
    with pytest.raises(ImportRefusedError, match="entities"):
        parse_outline("<outline text='&name;'/>", "<!DOCTYPE opml [<!ENTITY name 'value'>]>")


def test_malformed_xml_names_the_line():
    with pytest.raises(ImportRefusedError, match="line 2"):
        parse_outline("\n<outline text='Tea'>")


def test_deep_nesting_is_refused():
    with pytest.raises(ImportRefusedError, match="100 levels"):
        parse_outline("<outline text='a'>" * 5_000 + "</outline>" * 5_000)
