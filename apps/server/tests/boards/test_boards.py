import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from holt.boards.schemas import BoardList
from holt.boards.service import create_board_with_operations
from holt.errors import ApiError
from holt.models.metadata import load_metadata
from holt.sync.builders import build_card_upsert, build_connection_upsert
from tests.support.operations import (
    build_card,
    build_comment,
    build_connection,
    build_operation,
    build_stroke,
    create_board,
    create_record,
    create_suggestion,
    get_changes,
    send_operations,
)
from tests.support.queries import record_statements


async def list_boards(account):
    return (await account.client.get("/boards")).json()["boards"]


async def test_creation_is_idempotent(owner):
    request = {"id": str(uuid4()), "title": "Coffee bike"}

    responses = await asyncio.gather(
        *(owner.client.post("/boards", json=request) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert [board["title"] for board in await list_boards(owner)] == ["Coffee bike"]


async def test_id_of_another_persons_board_is_refused(non_member, board_id):
    response = await non_member.client.post("/boards", json={"id": str(board_id), "title": "Mine"})

    assert response.status_code == 404


async def test_deleted_id_is_refused(owner, board_id):
    await owner.client.delete(f"/boards/{board_id}")

    response = await owner.client.post("/boards", json={"id": str(board_id), "title": "Again"})

    assert (response.status_code, await list_boards(owner)) == (404, [])


async def test_deletion_removes_every_row(context, session, owner, board_id, card_id):
    await create_suggestion(context, owner, board_id, card_id)
    await send_operations(owner, board_id, build_stroke(), build_comment(card_id))

    await owner.client.delete(f"/boards/{board_id}")

    tables = [table for table in load_metadata().sorted_tables if "board_id" in table.c]
    row_counts = {await session.scalar(select(func.count()).select_from(table)) for table in tables}
    assert row_counts == {0}


async def test_list_shows_most_recently_updated_first(clock, owner, board_id):
    clock.advance_time(minutes=1)
    await create_board(owner, "Second")
    clock.advance_time(minutes=1)
    await send_operations(owner, board_id, build_card())

    assert [board["title"] for board in await list_boards(owner)] == ["Coffee bike", "Second"]


async def test_list_shows_role_and_live_content(owner, viewer, board_id, card_id):
    category = build_operation("category:upsert", uuid4(), {"name": "Money", "color": "#C9A227"})
    category_id = await create_record(owner, board_id, category)
    second_id = await create_record(owner, board_id, build_card(categoryId=category_id))
    deleted_id = await create_record(owner, board_id, build_card())
    await send_operations(
        owner,
        board_id,
        build_connection(card_id, second_id),
        build_connection(deleted_id, second_id),
        build_operation("card:delete", deleted_id),
        build_stroke(point_count=100),
    )

    response = await viewer.client.get("/boards")

    (board,) = BoardList.model_validate(response.json(), extra="forbid", by_name=False).boards
    miniature = board.miniature
    assert (board.role, len(board.members)) == ("viewer", 2)
    assert {str(card.id): card.color for card in miniature.cards} == {
        card_id: None,
        second_id: "#C9A227",
    }
    assert (len(miniature.connections), len(miniature.strokes[0].points)) == (1, 12)


async def test_miniature_is_bounded(owner, board_id):
    operations = [build() for build in (build_card, build_stroke) for _ in range(50)]
    await send_operations(owner, board_id, *operations)

    miniature = (await list_boards(owner))[0]["miniature"]

    assert (len(miniature["cards"]), len(miniature["strokes"])) == (32, 16)


async def test_list_query_count_does_not_grow_with_boards(context, owner, board_id):
    with record_statements(context) as few:
        await list_boards(owner)
    for _ in range(5):
        await create_board(owner)

    with record_statements(context) as many:
        await list_boards(owner)

    assert len(many) == len(few)


async def test_duplicate_copies_live_content_under_new_ids(owner, editor, board_id, card_id):
    category = build_operation("category:upsert", uuid4(), {"name": "Money", "color": "#C9A227"})
    category_id = await create_record(owner, board_id, category)
    second_id = await create_record(owner, board_id, build_card(title="B", categoryId=category_id))
    deleted_id = await create_record(owner, board_id, build_card())
    await send_operations(
        owner,
        board_id,
        build_connection(card_id, second_id, "needs"),
        build_connection(card_id, deleted_id),
        build_operation("checklistItem:upsert", uuid4(), {"cardId": card_id, "text": "Permit"}),
        build_operation("card:delete", deleted_id),
        build_stroke(),
    )

    response = await owner.client.post(f"/boards/{board_id}/duplicate")

    copy = await get_changes(owner, response.json()["id"])
    second, first = sorted(copy["cards"], key=lambda card: card["title"])
    assert first["id"] != card_id
    assert UUID(first["id"]).version == 4
    assert second["categoryId"] == copy["categories"][0]["id"]
    assert copy["checklistItems"][0]["cardId"] == first["id"]
    assert [(item["id"], item["label"]) for item in copy["connections"]] == [
        (build_connection(first["id"], second["id"])["recordId"], "needs")
    ]
    assert (len(copy["strokes"]), len(copy["members"])) == (1, 1)


async def test_duplicate_is_idempotent(owner, board_id, card_id):
    request = {"id": str(uuid4()), "title": "Copy"}

    for _ in range(2):
        await owner.client.post(f"/boards/{board_id}/duplicate", json=request)

    assert len((await get_changes(owner, request["id"]))["cards"]) == 1


async def test_board_with_refused_operation_is_not_created(context, owner):
    now = context.services.clock()
    operations = [
        *(build_card_upsert(uuid4(), {"kind": "idea", "x": 0, "y": 0}, now) for _ in range(501)),
        build_connection_upsert(uuid4(), uuid4(), now),
    ]

    with pytest.raises(ApiError):
        async with context.session_factory() as session:
            await create_board_with_operations(context, session, uuid4(), owner.id, "A", operations)

    assert await list_boards(owner) == []
