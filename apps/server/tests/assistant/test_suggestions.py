import asyncio
from itertools import combinations
from uuid import UUID, uuid4

from holt.assistant.inputs import PreviousSuggestion, SuggestionContext
from holt.layout.card_size import SUGGESTION_SIZE
from holt.layout.geometry import Rectangle
from tests.assistant.helpers import (
    add_card,
    fetch_remaining_count,
    request_suggestion,
)
from tests.support.accounts import Account
from tests.support.fake_assistant import FakeAssistant
from tests.support.operations import (
    build_connection,
    build_operation,
    create_record,
    get_changes,
)


async def test_suggestion_is_pending_for_every_member_and_adds_no_card(
    owner: Account, viewer: Account, board_id: UUID, card_id: str
) -> None:
    await request_suggestion(owner, board_id, card_id)

    board = await get_changes(viewer, board_id)
    assert [(item["state"], item["perspectiveName"]) for item in board["suggestions"]] == [
        ("pending", "Sceptic")
    ]
    assert len(board["cards"]) == 1


async def test_suggestion_avoids_strokes(owner: Account, board_id: UUID, card_id: str) -> None:
    points = [{"x": x, "y": 250, "pressure": 0.5} for x in (-100, 300)]
    fields = {"points": points, "color": "ink", "width": 3}
    await create_record(owner, board_id, build_operation("stroke:append", uuid4(), fields))

    await request_suggestion(owner, board_id, card_id)

    (suggestion,) = (await get_changes(owner, board_id))["suggestions"]
    bounds = Rectangle(suggestion["offsetX"], suggestion["offsetY"], *SUGGESTION_SIZE)
    assert not bounds.intersects(Rectangle(-100, 250, 400, 0))


async def test_simultaneous_suggestions_get_separate_free_space(
    owner: Account, editor: Account, board_id: UUID, card_id: str
) -> None:
    await asyncio.gather(
        *(request_suggestion(account, board_id, card_id) for account in (owner, editor, owner))
    )

    suggestions = (await get_changes(owner, board_id))["suggestions"]
    bounds = [Rectangle(item["offsetX"], item["offsetY"], *SUGGESTION_SIZE) for item in suggestions]
    bounds.append(Rectangle(0, 0, 200, 110))
    assert len(bounds) == 4
    assert not any(first.intersects(second) for first, second in combinations(bounds, 2))


async def test_assistant_sees_anchor_neighbors_and_earlier_suggestions(
    owner: Account, board_id: UUID, card_id: str, assistant: FakeAssistant
) -> None:
    await create_record(
        owner, board_id, build_connection(await add_card(owner, board_id, "Where"), card_id)
    )
    await add_card(owner, board_id, "Unconnected")
    first = await request_suggestion(owner, board_id, card_id)
    await create_record(
        owner, board_id, build_operation("suggestion:dismiss", first.json()["suggestionId"])
    )

    await request_suggestion(owner, board_id, card_id)

    content = assistant.inputs[-1]
    assert isinstance(content, SuggestionContext)
    assert content.anchor.title == "Station exit"
    assert [card.title for card in content.board.cards] == ["Where"]
    assert content.previous_suggestions == (PreviousSuggestion("Challenge 1", "dismissed"),)


async def test_repeated_suggestion_is_refused_and_uses_no_quota(
    owner: Account, board_id: UUID, card_id: str, assistant: FakeAssistant
) -> None:
    assistant.suggestion_title = "Who buys when it rains?"
    await request_suggestion(owner, board_id, card_id)

    response = await request_suggestion(owner, board_id, card_id)

    assert response.json()["code"] == "assistant_failed"
    assert await fetch_remaining_count(owner, "suggestions") == 9


async def test_anchor_deleted_during_the_call_uses_no_quota(
    owner: Account, board_id: UUID, card_id: str, assistant: FakeAssistant
) -> None:
    assistant.can_reply.clear()
    request = asyncio.create_task(request_suggestion(owner, board_id, card_id))
    await assistant.was_called.wait()
    await create_record(owner, board_id, build_operation("card:delete", card_id))
    assistant.can_reply.set()

    assert (await request).json()["code"] == "not_found"
    assert await fetch_remaining_count(owner, "suggestions") == 10


async def test_card_without_text_is_refused(owner: Account, board_id: UUID) -> None:
    response = await request_suggestion(owner, board_id, await add_card(owner, board_id, " "))

    assert response.json()["code"] == "no_content"


async def test_viewer_cannot_request_suggestion(
    viewer: Account, board_id: UUID, card_id: str
) -> None:
    assert (await request_suggestion(viewer, board_id, card_id)).json()["code"] == "forbidden"


async def test_card_of_another_board_is_not_found(non_member: Account, card_id: str) -> None:
    other_board_id = uuid4()
    await non_member.client.post("/boards", json={"id": str(other_board_id), "title": "Other"})

    response = await request_suggestion(non_member, other_board_id, card_id)

    assert response.json()["code"] == "not_found"
