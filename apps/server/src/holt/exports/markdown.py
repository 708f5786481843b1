"""Formats a board as one section for each cluster, with its cards as a nested list."""

import re
from collections import defaultdict, deque
from collections.abc import Iterator
from uuid import UUID

from holt.exports.snapshot import ExportedBoard, ExportedCard
from holt.models.card import CardKind, CardStatus
from holt.text import collapse_whitespace

_INLINE_SYNTAX = re.compile(r"[\\`*_\[\]<~]|&(?=#?\w+;)")
_BLOCK_SYNTAX = re.compile(r"^(\d+(?=[.)](?:\s|$))|(?=[#>+=-]))")
# Deeper levels stay at this indentation, so that a long chain's size stays linear.
_MAX_LIST_DEPTH = 20


def _escape_line(text: str) -> str:
    escaped = _INLINE_SYNTAX.sub(r"\\\g<0>", collapse_whitespace(text))
    return _BLOCK_SYNTAX.sub(r"\1\\", escaped)


def _find_parents(board: ExportedBoard) -> dict[UUID, UUID | None]:
    """Returns a spanning forest in which each card hangs under its nearest cluster."""
    neighbors = defaultdict(list)
    for from_id, to_id in board.labels_by_edge:
        neighbors[from_id].append(to_id)
        neighbors[to_id].append(from_id)
    parents: dict[UUID, UUID | None] = {}

    def add_trees(root_ids: list[UUID]) -> None:
        parents.update(dict.fromkeys(root_ids))
        queue = deque(root_ids)
        while queue:
            card_id = queue.popleft()
            for neighbor_id in neighbors[card_id]:
                if neighbor_id not in parents:
                    parents[neighbor_id] = card_id
                    queue.append(neighbor_id)

    add_trees([card_id for card_id, card in board.cards.items() if card.kind == CardKind.CLUSTER])
    target_ids = {to_id for _, to_id in board.labels_by_edge}
    for card_id in sorted(board.cards, key=lambda card_id: card_id in target_ids):
        if card_id not in parents:
            add_trees([card_id])
    return parents


def _format_title(card: ExportedCard) -> str:
    return _escape_line(card.title) or f"Untitled {card.kind}"


class _MarkdownWriter:
    def __init__(self, board: ExportedBoard) -> None:
        self.board = board
        parents = _find_parents(board)
        self.children: dict[UUID | None, list[UUID]] = defaultdict(list)
        for card_id in board.cards:
            self.children[parents[card_id]].append(card_id)
        # Connections that the nesting does not show, or shows without their label.
        self.links: dict[UUID, list[str]] = defaultdict(list)
        for (from_id, to_id), label in board.labels_by_edge.items():
            if label or (parents[to_id] != from_id and parents[from_id] != to_id):
                suffix = f" ({_escape_line(label)})" if label else ""
                self.links[from_id].append(f"→ {_format_title(board.cards[to_id])}{suffix}")

    def format_details(self, card_id: UUID) -> Iterator[str]:
        card = self.board.cards[card_id]
        attributes = [f"#{tag}" for tag in card.tags]
        if card.status != CardStatus.OPEN:
            attributes.insert(0, card.status.capitalize())
        if card.category_index is not None:
            attributes.insert(0, self.board.categories[card.category_index].name)
        if attributes and attributes != [card.title]:
            yield f"*{_escape_line(' · '.join(attributes))}*"
        yield from (_escape_line(line) for line in card.notes.splitlines() if line.strip())
        yield from self.links[card_id]
        for item in card.checklist:
            yield f"- [{'x' if item.is_done else ' '}] {_escape_line(item.text)}"

    def format_list(self, root_ids: list[UUID]) -> str:
        lines = []
        stack = [(card_id, 0) for card_id in reversed(root_ids)]
        while stack:
            card_id, depth = stack.pop()
            indentation = "  " * min(depth, _MAX_LIST_DEPTH)
            lines.append(f"{indentation}- {_format_title(self.board.cards[card_id])}")
            lines.extend(f"{indentation}  {line}" for line in self.format_details(card_id))
            stack.extend((child_id, depth + 1) for child_id in reversed(self.children[card_id]))
        return "\n".join(lines)

    def format_blocks(self) -> Iterator[str]:
        yield f"# {_escape_line(self.board.title) or 'Untitled'}"
        root_ids = self.children[None]
        cards = self.board.cards
        yield self.format_list(
            [card_id for card_id in root_ids if cards[card_id].kind != CardKind.CLUSTER]
        )
        for card_id in root_ids:
            if cards[card_id].kind == CardKind.CLUSTER:
                yield f"## {_format_title(cards[card_id])}"
                yield "\n".join(self.format_details(card_id))
                yield self.format_list(self.children[card_id])


def format_markdown(board: ExportedBoard) -> str:
    return "\n\n".join(filter(None, _MarkdownWriter(board).format_blocks())) + "\n"
