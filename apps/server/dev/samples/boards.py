from contextlib import suppress
from uuid import UUID, uuid5

from dev.samples.coffee_bike import add_coffee_bike
from dev.samples.content import SampleContent
from holt.boards.service import create_board_with_operations
from holt.context import AppContext
from holt.errors import ApiError
from holt.layout.card_size import estimate_card_size
from holt.layout.tree_layout import TreeNode, layout_tree
from holt.models.card import CardKind
from holt.sync.schemas.fields import CardFields

SAMPLE_EMAIL = "sample@example.com"

# Board title → (category name, colour) → card titles. A question becomes a sticky.
OUTLINES = {
    "Allotment year": {
        ("Beds", "#3F9463"): ["Beans along the fence", "Is the north bed too shaded?"],
        ("Water", "#3E8FB8"): ["Two barrels off the shed roof", "Who waters in August?"],
    },
    "Lighthouse novel": {
        ("Characters", "#7B66B5"): ["The last keeper", "Why does the inspector stay?"],
        ("Plot", "#C8553D"): ["The lamp fails in chapter three", "A logbook with a missing page"],
        ("Setting", "#2A9D94"): ["One winter, one rock", "Which decade is it?"],
    },
}


def add_outline(content: SampleContent, title: str) -> None:
    cards: list[tuple[CardFields, int | None]] = [
        ({"kind": CardKind.CLUSTER, "title": title}, None)
    ]
    for (name, color), card_titles in OUTLINES[title].items():
        category_id = content.add_category(name, color)
        cluster_index = len(cards)
        cards.append(({"kind": CardKind.CLUSTER, "title": name, "category_id": category_id}, 0))
        for card_title in card_titles:
            kind = CardKind.STICKY if card_title.endswith("?") else CardKind.IDEA
            fields = CardFields(kind=kind, title=card_title, category_id=category_id)
            cards.append((fields, cluster_index))

    nodes = [
        TreeNode(estimate_card_size(fields["kind"], fields["title"]), parent_index)
        for fields, parent_index in cards
    ]
    card_ids: list[UUID] = []
    for (fields, parent_index), point in zip(cards, layout_tree(nodes), strict=True):
        fields["x"], fields["y"] = point
        parent_id = None if parent_index is None else card_ids[parent_index]
        card_ids.append(content.add_card(parent_id, **fields))


async def create_sample_boards(context: AppContext, user_id: UUID) -> None:
    now = context.services.clock()
    contents = {title: SampleContent(now) for title in [*OUTLINES, "Coffee bike"]}
    for title in OUTLINES:
        add_outline(contents[title], title)
    add_coffee_bike(contents["Coffee bike"], user_id)
    for title, content in contents.items():
        # The id is fixed, so a board that an earlier login created or the user deleted is refused.
        board_id = uuid5(user_id, title)
        with suppress(ApiError):
            async with context.session_factory() as session:
                await create_board_with_operations(
                    context, session, board_id, user_id, title, content.operations
                )
