import re
from html.entities import html5
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from holt.formats.markup import convert_html
from holt.imports.document import (
    ImportedBoard,
    ImportedCard,
    ImportRefusedError,
    check_depth,
    join_paragraphs,
)
from holt.models.card import CardStatus

_NAMED_ENTITY = re.compile(r"&(\w{2,32};)")
_TARGET_ATTRIBUTES = ("url", "htmlUrl", "xmlUrl")


def _replace_html_entity(match: re.Match[str]) -> str:
    """Outliners write HTML entities such as `&nbsp;`, which XML does not define."""
    characters = html5.get(match[1])
    return "".join(f"&#{ord(character)};" for character in characters) if characters else match[0]


def _parse_xml(text: str) -> Element:
    try:
        root: Element = fromstring(_NAMED_ENTITY.sub(_replace_html_entity, text.lstrip()))
    except DefusedXmlException as error:
        raise ImportRefusedError(
            "This file declares XML entities, which Holt never expands."
        ) from error
    except ParseError as error:
        raise ImportRefusedError(
            f"This isn’t valid OPML: it is damaged or cut off at line {error.position[0]}."
        ) from error
    return root


def _build_card(element: Element, parent_index: int | None) -> ImportedCard:
    text = convert_html(element.get("text") or element.get("title") or "")
    title, _, remainder = text.partition("\n")
    targets = (element.get(name, "") for name in _TARGET_ATTRIBUTES)
    note = convert_html(element.get("_note") or element.get("description") or "")
    is_complete = element.get("_complete") == "true" or element.get("_status") == "checked"
    return ImportedCard(
        title=title.strip(),
        notes=join_paragraphs(remainder.strip(), note, (element.text or "").strip(), *targets),
        status=CardStatus.DECIDED if is_complete else CardStatus.OPEN,
        parent_index=parent_index,
    )


def _add_children(
    board: ImportedBoard, parent: Element, parent_index: int | None, depth: int
) -> None:
    for element in parent.iterfind("{*}outline"):
        check_depth(depth)
        index = board.add_card(_build_card(element, parent_index))
        _add_children(board, element, index, depth + 1)


def parse_opml(text: str) -> ImportedBoard:
    root = _parse_xml(text)
    body = root.find("{*}body")
    if root.tag.rpartition("}")[2] != "opml" or body is None:
        raise ImportRefusedError("This is XML or HTML, but not an OPML outline.")
    board = ImportedBoard(title=convert_html(root.findtext("{*}head/{*}title", "")))
    _add_children(board, body, None, 1)
    return board
