from collections import Counter
from itertools import combinations
from uuid import uuid4

import pytest

from holt.layout.geometry import Rectangle
from tests.assistant.helpers import SENTENCE, fetch_remaining_count, request_draft
from tests.support.accounts import Account
from tests.support.fake_assistant import QUESTIONS, FakeAssistant
from tests.support.operations import (
    get_changes,
)


async def test_interview_returns_two_questions_and_uses_no_quota(owner: Account) -> None:
    response = await owner.client.post("/interview/questions", json={"sentence": SENTENCE})

    assert response.json() == {"questions": QUESTIONS}
    assert await fetch_remaining_count(owner, "drafts") == 1


async def test_interview_needs_a_draft_left(owner: Account) -> None:
    await request_draft(owner)

    response = await owner.client.post("/interview/questions", json={"sentence": SENTENCE})

    assert response.json()["code"] == "paywall"


@pytest.mark.parametrize("sentence", ["Too short", "x" * 301, " " * 20, "A coffee\0 bike"])
async def test_invalid_sentence_is_refused(owner: Account, sentence: str) -> None:
    response = await request_draft(owner, sentence=sentence)

    assert response.json()["code"] == "invalid_request"


async def test_draft_has_clusters_ideas_questions_and_categories(owner: Account) -> None:
    board = await get_changes(owner, (await request_draft(owner)).json()["boardId"])

    assert Counter(card["kind"] for card in board["cards"]) == {
        "cluster": 3,
        "idea": 3,
        "sticky": 2,
    }
    assert len(board["connections"]) == 7
    assert {category["name"] for category in board["categories"]} == {"Location", "Equipment"}
    assert board["board"]["gravityOn"] is False


async def test_draft_cards_do_not_overlap(owner: Account) -> None:
    board = await get_changes(owner, (await request_draft(owner)).json()["boardId"])

    bounds = [Rectangle(card["x"], card["y"], card["w"], card["h"]) for card in board["cards"]]
    assert not any(first.intersects(second) for first, second in combinations(bounds, 2))


async def test_second_draft_needs_the_paid_plan(owner: Account) -> None:
    await request_draft(owner)

    assert (await request_draft(owner)).json()["code"] == "paywall"


async def test_retry_returns_the_same_board(owner: Account, assistant: FakeAssistant) -> None:
    request_id = str(uuid4())

    first = await request_draft(owner, requestId=request_id)
    second = await request_draft(owner, requestId=request_id)

    assert second.json() == first.json()
    assert len(assistant.inputs) == 1
