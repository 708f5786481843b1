import re
from collections.abc import Callable
from pathlib import PurePath

import webencodings

from holt.imports.clusters import mark_clusters
from holt.imports.document import ImportedBoard, ImportRefusedError
from holt.imports.json_canvas import parse_json_canvas
from holt.imports.markdown import parse_markdown
from holt.imports.opml import parse_opml
from holt.imports.overflow import move_overflowing_text

_DECLARED_ENCODING = re.compile(rb"""\s*<\?xml[^>]{0,100}encoding=["']([\w.:-]{1,40})""")
_JSON_START = re.compile(r'\s*\{\s*["}]')
_XML_START = re.compile(r"\s*<(\?xml|opml|!doctype|html)", re.IGNORECASE)
_TEXT_SUFFIXES = ("", ".txt", ".text", ".md", ".markdown")
_PARSERS_BY_SUFFIX = {
    ".canvas": parse_json_canvas,
    ".json": parse_json_canvas,
    ".opml": parse_opml,
    ".xml": parse_opml,
}
_SUPPORTED_FORMATS = "Holt reads JSON Canvas, OPML, Markdown and indented lists."


def _decode_text(content: bytes) -> str:
    declaration = _DECLARED_ENCODING.match(content)
    encoding = declaration[1].decode() if declaration else "UTF-8"
    try:
        text: str = webencodings.decode(content, encoding, errors="strict")[0]
    except (UnicodeDecodeError, LookupError) as error:
        message = f"This can’t be read as {encoding} text. Save it as UTF-8. {_SUPPORTED_FORMATS}"
        raise ImportRefusedError(message) from error
    if "\0" in text:
        raise ImportRefusedError(f"This isn’t a text file. {_SUPPORTED_FORMATS}")
    return re.sub(r"\r\n?", "\n", text)


def _select_parser(suffix: str, text: str) -> Callable[[str], ImportedBoard]:
    """Content decides first, because pasted text has no meaningful file name."""
    if _JSON_START.match(text):
        return parse_json_canvas
    if _XML_START.match(text):
        return parse_opml
    if suffix in _PARSERS_BY_SUFFIX:
        return _PARSERS_BY_SUFFIX[suffix]
    if suffix in _TEXT_SUFFIXES:
        return parse_markdown
    raise ImportRefusedError(f"Holt can’t import {suffix[:20]} files. {_SUPPORTED_FORMATS}")


def parse_file(file_name: str, content: bytes) -> ImportedBoard:
    """Returns a board whose text fits every field limit, or raises `ImportRefusedError`."""
    path = PurePath(file_name.replace("\0", ""))
    text = _decode_text(content)
    board = _select_parser(path.suffix.lower(), text)(text)
    if not board.cards:
        raise ImportRefusedError("There is nothing in this to import.")

    root_titles = [card.title for card in board.cards if card.parent_index is None]
    is_outline = board.cards[0].position is None
    if is_outline:
        mark_clusters(board)
    board.title = board.title or (
        root_titles[0] if is_outline and len(root_titles) == 1 else path.stem
    )
    move_overflowing_text(board)
    return board
