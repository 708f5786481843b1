import re
from collections import defaultdict

from pydantic import ValidationError

from holt import limits
from holt.errors import build_validation_error
from holt.formats.json_canvas import (
    CanvasCard,
    CanvasCategory,
    CanvasDocument,
    CanvasNode,
    format_node_text,
    parse_node_text,
)
from holt.imports.document import (
    ImportedBoard,
    ImportedCard,
    ImportRefusedError,
    check_count,
    join_paragraphs,
)
from holt.layout.geometry import Point, Size
from holt.models.card import CardKind

# The format's six preset colours, as the nearest of the app's category colours.
_PRESET_CATEGORIES = {
    "1": CanvasCategory(name="Red", color="#C8553D"),
    "2": CanvasCategory(name="Orange", color="#D9822B"),
    "3": CanvasCategory(name="Yellow", color="#C9A227"),
    "4": CanvasCategory(name="Green", color="#3F9463"),
    "5": CanvasCategory(name="Cyan", color="#2A9D94"),
    "6": CanvasCategory(name="Purple", color="#7B66B5"),
}
_HEX_COLOR = re.compile(r"#([0-9A-F]{3}|[0-9A-F]{6})")
_MIN_CARD_WIDTH = 160
_MAX_CARD_WIDTH = 340
# A group's cluster sits above the group's frame, where other apps draw its label.
_CLUSTER_OFFSET = 72
# Bounds the comparison of every node with every group.
_MAX_GROUP_COUNT = 1_000


def _validate_document(text: str) -> CanvasDocument:
    try:
        document = CanvasDocument.model_validate_json(text)
    except ValidationError as error:
        cause = build_validation_error(error.errors()).message.removeprefix(": ")
        raise ImportRefusedError(f"This isn’t a valid JSON Canvas file. {cause}.") from error
    if not document.model_fields_set:
        raise ImportRefusedError("This is JSON, but not a JSON Canvas file: it has no nodes.")
    return document


def _get_category_index(board: ImportedBoard, node: CanvasNode) -> int | None:
    color = str(node.color).upper()
    category = _PRESET_CATEGORIES.get(color)
    if match := _HEX_COLOR.fullmatch(color):
        digits = match[1] if len(match[1]) == 6 else "".join(digit * 2 for digit in match[1])
        category = CanvasCategory(name=f"#{digits}", color=f"#{digits}")
    if category is None:
        return None
    colors = [existing.color.upper() for existing in board.categories]
    if category.color in colors:
        return colors.index(category.color)
    check_count(len(colors) + 1, limits.MAX_CATEGORIES_PER_BOARD, "colours")
    board.categories.append(category)
    return len(colors)


def _get_title_and_notes(node: CanvasNode) -> tuple[str, str]:
    target = node.url or (node.file or "") + (node.subpath or "")
    if target:
        return target, join_paragraphs(node.label or "", node.text or "")
    return parse_node_text(join_paragraphs(node.label or "", node.text or ""))


def _build_card(board: ImportedBoard, node: CanvasNode) -> ImportedCard:
    title, notes = _get_title_and_notes(node)
    is_group = node.type == "group"
    return ImportedCard(
        title=title,
        notes=notes,
        kind=CardKind.CLUSTER if is_group else CardKind.IDEA,
        category_index=_get_category_index(board, node),
        position=Point(node.x, node.y - _CLUSTER_OFFSET if is_group else node.y),
        width=min(max(node.width, _MIN_CARD_WIDTH), _MAX_CARD_WIDTH),
    )


def _restore_coordinate(saved_value: float | None, node_value: float) -> float:
    return node_value if saved_value is None or round(saved_value) != node_value else saved_value


def _restore_length(saved_value: float | None, node_value: float) -> float:
    return saved_value or min(max(node_value, 1), limits.MAX_CARD_SIZE)


def _restore_card(board: ImportedBoard, node: CanvasNode, saved: CanvasCard) -> ImportedCard:
    """Rebuilds a card that Holt exported. What another app has changed since then wins."""
    title, notes, checklist = saved.title, saved.notes, saved.checklist
    if title is None or node.text != format_node_text(title, notes, checklist):
        title, notes = _get_title_and_notes(node)
        checklist = []
    index = saved.category_index
    is_color_unchanged = (
        index is not None
        and index < len(board.categories)
        and board.categories[index].color == node.color
    )
    return ImportedCard(
        title=title,
        notes=notes,
        kind=CardKind.IDEA if saved.kind == CardKind.PHOTO else saved.kind,
        status=saved.status,
        tags=saved.tags,
        category_index=index if is_color_unchanged else _get_category_index(board, node),
        shape_type=saved.shape_type,
        checklist=checklist,
        position=Point(_restore_coordinate(saved.x, node.x), _restore_coordinate(saved.y, node.y)),
        exact_size=Size(
            _restore_length(saved.width, node.width), _restore_length(saved.height, node.height)
        ),
    )


def _assign_groups(board: ImportedBoard, nodes: list[CanvasNode]) -> None:
    """Makes the smallest group that encloses a node its parent."""
    groups = sorted(
        (node.width * node.height, index, node.x, node.y, node.x + node.width, node.y + node.height)
        for index, node in enumerate(nodes)
        if node.type == "group"
    )
    if len(groups) > _MAX_GROUP_COUNT:
        raise ImportRefusedError(
            f"This has more than the {_MAX_GROUP_COUNT:,} groups that Holt can import."
        )
    for card, node in zip(board.cards, nodes, strict=True):
        x, y, width, height = node.x, node.y, node.width, node.height
        for area, index, left, top, right, bottom in groups:
            is_inside = left <= x and top <= y and x + width <= right and y + height <= bottom
            if is_inside and area > width * height:
                card.parent_index = index
                break


def _add_edges(board: ImportedBoard, document: CanvasDocument) -> None:
    indices_by_id: dict[str, int] = {}
    for index, node in enumerate(document.nodes):
        if indices_by_id.setdefault(str(node.id), index) != index:
            raise ImportRefusedError(f"Two nodes have the same id, “{str(node.id)[:40]}”.")
    labels_by_edge: dict[tuple[int, int], list[str | None]] = defaultdict(list)
    skipped_count = 0
    for edge in document.edges:
        from_index = indices_by_id.get(str(edge.from_node))
        to_index = indices_by_id.get(str(edge.to_node))
        if from_index is None or to_index is None or from_index == to_index:
            skipped_count += 1
            continue
        labels_by_edge[from_index, to_index].append(edge.label)
    board.labels_by_edge = {
        edge: " / ".join(dict.fromkeys(filter(None, labels)))
        for edge, labels in labels_by_edge.items()
    }
    if skipped_count:
        subject = "1 connection was" if skipped_count == 1 else f"{skipped_count} connections were"
        board.warnings.append(f"{subject} left out for not joining two different cards.")


def parse_json_canvas(text: str) -> ImportedBoard:
    document = _validate_document(text)
    check_count(len(document.edges), limits.MAX_CONNECTIONS_PER_BOARD, "connections")
    board = ImportedBoard()
    if document.holt:
        check_count(len(document.holt.categories), limits.MAX_CATEGORIES_PER_BOARD, "categories")
        board.title = document.holt.title
        board.categories = document.holt.categories
    for node in document.nodes:
        board.add_card(
            _restore_card(board, node, node.holt) if node.holt else _build_card(board, node)
        )
    _assign_groups(board, document.nodes)
    _add_edges(board, document)
    return board
