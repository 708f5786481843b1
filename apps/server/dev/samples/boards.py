from contextlib import suppress
from uuid import UUID, uuid5

from dev.samples.coffee_bike import add_coffee_bike
from dev.samples.content import SampleContent
from holt.boards.service import create_board_with_operations
from holt.context import AppContext
from holt.errors import ApiError
from holt.models.card import CardKind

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
COLUMN_WIDTH = 500


def add_outline(content: SampleContent, title: str) -> None:
    outline = OUTLINES[title]
    root_x = (len(outline) - 1) * COLUMN_WIDTH / 2
    root_id = content.add_card(None, kind=CardKind.CLUSTER, title=title, x=root_x, y=0)
    for column_index, ((name, color), card_titles) in enumerate(outline.items()):
        category_id = content.add_category(name, color)
        x = column_index * COLUMN_WIDTH
        cluster_id = content.add_card(
            root_id, kind=CardKind.CLUSTER, title=name, category_id=category_id, x=x, y=180
        )
        for index, card_title in enumerate(card_titles):
            kind = CardKind.STICKY if card_title.endswith("?") else CardKind.IDEA
            content.add_card(
                cluster_id,
                kind=kind,
                title=card_title,
                category_id=category_id,
                x=x - 140 + index * 240,
                y=320,
            )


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
