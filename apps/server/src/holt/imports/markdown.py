"""Reads Markdown and indented lists.

Nesting follows indentation alone. CommonMark's block rules would flatten a list without markers,
or a bullet indented by two spaces under a numbered item, and people type both.
"""

import re
from collections import defaultdict
from dataclasses import dataclass

from holt.formats.markup import convert_inline_markdown
from holt.imports.document import ImportedBoard, ImportedCard, check_depth, join_paragraphs
from holt.models.card import CardStatus

_TAB_WIDTH = 4
_FRONT_MATTER = re.compile(r"\A---\n((?:[\w-]+:.*\n)(?:[\w \t-].*\n)*?)---\n")
_SETEXT_HEADING = re.compile(r"^([^\s#*+-].*)\n(?:(={3,})|-{3,})[ \t]*$", re.MULTILINE)
_HEADING = re.compile(r"(#{1,6})\s+(.*)")
_LIST_ITEM = re.compile(r"(?:[-*+•◦▪–]|\d{1,9}[.)])(?:\s+|$)(?:\[([ xX])\]\s+)?(.*)")
_THEMATIC_BREAK = re.compile(r"[-*_](?: ?[-*_]){2,}+")
_FENCES = ("```", "~~~")


@dataclass
class _Ancestor:
    card_index: int
    # A heading's rank is its level minus 7; any other line's rank is its indentation.
    rank: float

    @property
    def is_heading(self) -> bool:
        return self.rank < -0.5


class _OutlineParser:
    def __init__(self) -> None:
        self.board = ImportedBoard()
        self.ancestors: list[_Ancestor] = []
        self.note_lines: dict[int, list[str]] = defaultdict(list)
        self.list_item_indices: set[int] = set()
        self.is_in_fence = False
        self.follows_blank_line = False

    def parse_line(self, line: str) -> None:
        content = line.strip()
        expanded_line = line.expandtabs(_TAB_WIDTH)
        indentation = len(expanded_line) - len(expanded_line.lstrip())
        is_fence = content.startswith(_FENCES) and content[0] not in content.lstrip(content[0])
        if self.ancestors and (is_fence or self.is_in_fence):
            self.is_in_fence ^= is_fence
            self.note_lines[self.ancestors[-1].card_index].append(line.rstrip())
        elif content and not _THEMATIC_BREAK.fullmatch(content):
            self._parse_content(content, indentation)
        self.follows_blank_line = not content

    def _parse_content(self, content: str, indentation: int) -> None:
        if heading := _HEADING.fullmatch(content):
            self._add_card(heading[2].removesuffix(f" {heading[1]}"), len(heading[1]) - 7)
        elif item := _LIST_ITEM.fullmatch(content):
            index = self._add_card(item[2], indentation)
            self.list_item_indices.add(index)
            if item[1] in ("x", "X"):
                self.board.cards[index].status = CardStatus.DECIDED
        elif (owner_index := self._find_note_owner(indentation)) is not None:
            separator = "\n" if self.follows_blank_line else ""
            self.note_lines[owner_index].append(separator + convert_inline_markdown(content))
        else:
            # An unmarked line is the parent of a list at its own indentation.
            self._add_card(content, indentation - 0.5)

    def _find_note_owner(self, indentation: int) -> int | None:
        """Unmarked text belongs to the list item that it is indented under, or to its heading."""
        for ancestor in reversed(self.ancestors):
            is_list_item = ancestor.card_index in self.list_item_indices
            if ancestor.is_heading or (is_list_item and ancestor.rank < indentation):
                return ancestor.card_index
        return None

    def _add_card(self, source: str, rank: float) -> int:
        while self.ancestors and self.ancestors[-1].rank >= rank:
            self.ancestors.pop()
        check_depth(len(self.ancestors) + 1)
        parent_index = self.ancestors[-1].card_index if self.ancestors else None
        title = convert_inline_markdown(source).strip()
        index = self.board.add_card(ImportedCard(title=title, parent_index=parent_index))
        self.ancestors.append(_Ancestor(index, rank))
        return index


def parse_markdown(text: str) -> ImportedBoard:
    front_matter = _FRONT_MATTER.match(text)
    body = text[front_matter.end() :] if front_matter else text
    body = _SETEXT_HEADING.sub(lambda match: f"{'#' if match[2] else '##'} {match[1]}", body)
    parser = _OutlineParser()
    for line in body.split("\n"):
        parser.parse_line(line)

    cards = parser.board.cards
    for index, lines in parser.note_lines.items():
        cards[index].notes = "\n".join(lines).strip()
    if front_matter and cards:
        cards[0].notes = join_paragraphs(cards[0].notes, front_matter[1].strip())
    return parser.board
