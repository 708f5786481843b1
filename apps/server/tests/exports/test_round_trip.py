import json
import random
from uuid import uuid4

import pytest

from holt.boards.service import create_board_with_operations
from holt.sync.builders import (
    build_card_upsert,
    build_category_upsert,
    build_checklist_item_upsert,
    build_connection_upsert,
)
from tests.imports.support import import_content
from tests.support.operations import (
    build_card,
    create_record,
    get_changes,
)

WORDS = ["tea", "# 咖啡", "**قهوة**", "👨‍👩‍👧", "<b>", "\n", " ", "- [x]", "&nbsp;", "\\"]
CARD_FIELDS = ("kind", "title", "notes", "status", "tags", "x", "y", "w", "h")


def generate_operations(generator, now):
    def generate_text():
        return "".join(generator.choices(WORDS, k=generator.randint(0, 4)))

    category_ids = [uuid4() for _ in range(3)]
    card_ids = [uuid4() for _ in range(12)]
    for category_id in category_ids:
        fields = {"name": generate_text(), "color": generator.choice(["#C8553D", "#3e8fb8"])}
        yield build_category_upsert(category_id, fields, now)
    for card_id in card_ids:
        fields = {
            "kind": generator.choice(["idea", "sticky", "cluster", "checklist"]),
            "title": generate_text(),
            "notes": generate_text(),
            "status": generator.choice(["open", "exploring", "decided", "dropped"]),
            "tags": generator.sample(WORDS, generator.randint(0, 2)),
            "category_id": generator.choice([None, *category_ids]),
            "x": generator.uniform(-400, 400),
            "y": generator.uniform(-400, 400),
        }
        yield build_card_upsert(card_id, fields, now)
        if fields["kind"] == "checklist":
            yield build_checklist_item_upsert(
                uuid4(), {"card_id": card_id, "text": generate_text(), "is_done": True}, now
            )
    for from_id, to_id in dict.fromkeys(tuple(generator.sample(card_ids, 2)) for _ in range(15)):
        yield build_connection_upsert(from_id, to_id, now, generate_text() or None)


def describe_board(board):
    """Returns the board's content without its ids."""
    categories = {item["id"]: (item["name"], item["color"]) for item in board["categories"]}
    items = {item["cardId"]: (item["text"], item["done"]) for item in board["checklistItems"]}
    cards = {
        card["id"]: repr(
            [
                *(card[name] for name in CARD_FIELDS),
                categories.get(card["categoryId"]),
                items.get(card["id"]),
            ]
        )
        for card in board["cards"]
    }
    connections = [
        (cards[item["fromCardId"]], cards[item["toCardId"]], item["label"])
        for item in board["connections"]
    ]
    return (
        board["board"]["title"],
        sorted(categories.values()),
        sorted(cards.values()),
        sorted(connections),
    )


async def create_random_board(context, session, owner, seed):
    board_id = uuid4()
    operations = list(generate_operations(random.Random(seed), context.services.clock()))
    await create_board_with_operations(context, session, board_id, owner.id, "Café", operations)
    return board_id


@pytest.mark.parametrize("seed", range(12))
async def test_export_then_import_keeps_the_board(context, session, owner, seed):
    board_id = await create_random_board(context, session, owner, seed)

    exported = await owner.client.get(f"/boards/{board_id}/export?format=canvas")
    copy_id = (await import_content(owner, exported.content, "board.canvas")).json()["boardId"]

    assert describe_board(await get_changes(owner, copy_id)) == describe_board(
        await get_changes(owner, board_id)
    )


async def test_text_edited_in_another_app_wins(context, session, owner):
    board_id = await create_random_board(context, session, owner, 0)
    document = (await owner.client.get(f"/boards/{board_id}/export?format=canvas")).json()
    document["nodes"][0]["text"] = "Edited elsewhere"

    copy_id = (await import_content(owner, json.dumps(document), "board.canvas")).json()["boardId"]

    assert "Edited elsewhere" in [
        card["title"] for card in (await get_changes(owner, copy_id))["cards"]
    ]


async def test_card_at_the_coordinate_limit_is_kept(owner, board_id):
    await create_record(owner, board_id, build_card(x=-10_000_000, y=10_000_000))

    exported = await owner.client.get(f"/boards/{board_id}/export?format=canvas")
    copy_id = (await import_content(owner, exported.content, "board.canvas")).json()["boardId"]

    (card,) = (await get_changes(owner, copy_id))["cards"]
    assert (card["x"], card["y"]) == (-10_000_000, 10_000_000)


async def test_plain_card_stores_its_text_once(owner, board_id):
    await create_record(owner, board_id, build_card(title="Permit", notes="Ask", w=200, h=96))

    document = (await owner.client.get(f"/boards/{board_id}/export?format=canvas")).json()

    assert document["nodes"] == [
        {
            "id": "0",
            "type": "text",
            "x": 0,
            "y": 0,
            "width": 200,
            "height": 117,
            "text": "Permit\n\nAsk",
            "holt": {"height": 96},
        }
    ]


async def test_size_outside_the_card_limits_is_clamped(owner):
    node = {"id": "0", "x": 0, "y": 0, "width": 0, "height": 200_000, "text": "A", "holt": {}}

    response = await import_content(owner, json.dumps({"nodes": [node]}), "board.canvas")

    (card,) = (await get_changes(owner, response.json()["boardId"]))["cards"]
    assert (card["w"], card["h"]) == (1, 100_000)
