import asyncio
import json
import os
import random
from itertools import combinations
from unittest.mock import AsyncMock, Mock

import pytest

from holt.boards.service import create_board_with_operations
from holt.imports import router
from holt.imports.operations import build_operations
from holt.imports.parser import parse_file
from holt.layout.geometry import Rectangle
from tests.imports.support import build_node, build_opml, import_content
from tests.support.operations import (
    get_changes,
)

OUTLINE = "# Café\n## Menu\n- Tea\n  - Green\n- Cake\n## Rent\n- Deposit\n  Three months"
CANVAS = json.dumps(
    {
        "nodes": [build_node("a", text="Tea", color="2"), build_node("b", type="group", width=900)],
        "edges": [{"id": "e", "fromNode": "a", "toNode": "b", "label": "in"}],
    }
)
OPML = build_opml("<outline text='Menu' _note='Short'><outline text='&lt;b&gt;Tea'/></outline>")
FUZZ_FRAGMENTS = [
    *(b"", b"\x00", b"\xff", b"\n", b"\t", b'"', b"<", b"&#0;", b"&amp;#xD800;", b"&amp;#0;"),
    *(
        b"\\ud800",
        b"9" * 400,
        b"e999",
        b"-",
        b"null",
        b"[" * 300,
        b"x" * 6_000,
        b"```",
        b"[a](%00)",
    ),
]


async def test_outline_becomes_connected_cards(owner):
    result = (await import_content(owner, OUTLINE, "cafe.md")).json()

    board = await get_changes(owner, result["boardId"])
    assert (board["board"]["title"], len(board["cards"]), len(board["connections"])) == (
        "Café",
        7,
        6,
    )


async def test_outline_cards_do_not_overlap(owner):
    result = (await import_content(owner, OUTLINE, "cafe.md")).json()

    cards = (await get_changes(owner, result["boardId"]))["cards"]
    bounds = [Rectangle(card["x"], card["y"], card["w"], card["h"]) for card in cards]
    assert not any(first.intersects(second) for first, second in combinations(bounds, 2))


async def test_percent_encoded_nul_in_a_link_stays_encoded(owner):
    result = (await import_content(owner, "- [Menu](a%00b)", "cafe.md")).json()

    assert (await get_changes(owner, result["boardId"]))["cards"][0]["title"] == "Menu (a%00b)"


async def test_file_over_5_mb_is_refused(owner):
    response = await import_content(owner, b"a" * 5_000_001, "large.md")

    assert response.json() == {
        "code": "import_refused",
        "message": "This is larger than the 5 MB that Holt can import.",
    }


async def test_at_most_two_imports_run_at_once(owner, monkeypatch):
    running_ids = set()
    running_counts = []

    async def create_board_and_count(context, session, board_id, *arguments):
        running_ids.add(board_id)
        running_counts.append(len(running_ids))
        await create_board_with_operations(context, session, board_id, *arguments)
        running_ids.remove(board_id)

    monkeypatch.setattr(router, "create_board_with_operations", create_board_and_count)

    await asyncio.gather(*(import_content(owner, OUTLINE, "cafe.md") for _ in range(6)))

    assert len(running_counts) == 6
    assert max(running_counts) <= 2


async def test_import_broadcasts_nothing(context, owner, monkeypatch):
    publish_changes = AsyncMock()
    monkeypatch.setattr(context.broadcaster, "publish_changes", publish_changes)

    response = await import_content(owner, OUTLINE, "cafe.md")

    assert (response.status_code, publish_changes.await_count) == (200, 0)


async def test_refused_import_creates_no_board(owner):
    await import_content(owner, OPML[:-10], "cut.opml")

    assert (await owner.client.get("/boards")).json()["boards"] == []


@pytest.mark.parametrize(
    ("file_name", "text"),
    [("a.md", OUTLINE), ("a.canvas", CANVAS), ("a.opml", OPML)],
    ids=["markdown", "canvas", "opml"],
)
async def test_mutated_file_is_imported_or_refused(owner, file_name, text):
    generator = random.Random(7)
    error_codes = set()
    for _ in range(80):
        content = bytearray(text.encode())
        for _ in range(generator.randint(1, 2)):
            start = generator.randrange(len(content))
            content[start : start + generator.randint(0, 2)] = generator.choice(FUZZ_FRAGMENTS)
        error_codes.add((await import_content(owner, bytes(content), file_name)).json().get("code"))

    assert error_codes == {None, "import_refused"}


def test_number_of_random_ids_does_not_grow_with_the_file(clock, monkeypatch):
    board = parse_file("list.md", b"- Idea\n  - Detail\n" * 50)
    urandom = Mock(wraps=os.urandom)
    monkeypatch.setattr(os, "urandom", urandom)

    build_operations(board, clock())

    assert urandom.call_count == 1
