"""Turns a draft into operations. The server chooses every id, colour and position."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from holt.assistant.outputs import DraftOutput
from holt.category_colors import DISTINCT_CATEGORY_COLORS
from holt.layout.card_size import estimate_card_size
from holt.layout.tree_layout import TreeNode, layout_landscape_tree, layout_tree
from holt.models.card import CardKind
from holt.sync.builders import build_card_upsert, build_category_upsert, build_connection_upsert
from holt.sync.schemas.fields import CardFields, CategoryFields
from holt.sync.schemas.operations import Operation

# Wider than the default, so that a question stays readable when the board is zoomed out.
_STICKY_WIDTH = 184


@dataclass(frozen=True)
class _DraftCard:
    kind: CardKind
    title: str
    notes: str = ""
    category_id: UUID | None = None
    parent_index: int | None = None
    width: float | None = None


def build_draft_operations(
    draft: DraftOutput, sentence: str, now: datetime, *, is_landscape: bool
) -> list[Operation]:
    category_ids = {cluster.category: uuid4() for cluster in draft.clusters}
    operations: list[Operation] = [
        build_category_upsert(
            category_id,
            CategoryFields(name=name, color=DISTINCT_CATEGORY_COLORS[index], sort_order=index),
            now,
        )
        for index, (name, category_id) in enumerate(category_ids.items())
    ]

    cards = _list_cards(draft, sentence, category_ids)
    card_ids = [uuid4() for _ in cards]
    nodes = [
        TreeNode(
            estimate_card_size(card.kind, card.title, card.notes, width=card.width),
            card.parent_index,
        )
        for card in cards
    ]
    points = layout_landscape_tree(nodes) if is_landscape else layout_tree(nodes)
    for card_id, card, node, point in zip(card_ids, cards, nodes, points, strict=True):
        fields = CardFields(
            kind=card.kind,
            title=card.title,
            notes=card.notes,
            category_id=card.category_id,
            x=point.x,
            y=point.y,
            width=node.size.width,
            height=node.size.height,
        )
        operations.append(build_card_upsert(card_id, fields, now))
        if card.parent_index is not None:
            operations.append(build_connection_upsert(card_ids[card.parent_index], card_id, now))
    return operations


def _list_cards(
    draft: DraftOutput, sentence: str, category_ids: dict[str, UUID]
) -> list[_DraftCard]:
    cards = [_DraftCard(CardKind.CLUSTER, draft.title, sentence)]
    for cluster in draft.clusters:
        category_id = category_ids[cluster.category]
        cluster_index = len(cards)
        cards.append(_DraftCard(CardKind.CLUSTER, cluster.title, "", category_id, parent_index=0))
        cards += [
            _DraftCard(CardKind.IDEA, idea.title, idea.notes, category_id, cluster_index)
            for idea in cluster.ideas
        ]
        cards.append(
            _DraftCard(
                CardKind.STICKY, cluster.question, parent_index=cluster_index, width=_STICKY_WIDTH
            )
        )
    return cards
