from uuid import UUID

import pytest

from holt.assistant.inputs import BoardContent
from holt.assistant.outputs import PlanOutput, SectionOutput
from tests.assistant.helpers import add_card, request_plan
from tests.support.accounts import Account
from tests.support.fake_assistant import FakeAssistant
from tests.support.operations import (
    get_changes,
)


@pytest.mark.usefixtures("card_id")
async def test_plan_needs_the_paid_plan(owner: Account, board_id: UUID) -> None:
    assert (await request_plan(owner, board_id)).json()["code"] == "paywall"


async def test_plan_ends_with_open_gaps_that_include_unanswered_questions(
    subscriber: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    await add_card(subscriber, board_id, "Where does it sleep?", kind="sticky")
    await add_card(subscriber, board_id, "Is it legal?", kind="sticky", status="decided")
    assistant.plan = PlanOutput(
        sections=[
            SectionOutput(heading="Open Gaps:", text="- No insurance"),
            SectionOutput(heading="The idea", text="Sell coffee."),
        ],
        gaps=["No price", "where does it sleep?"],
    )

    plan = (await request_plan(subscriber, board_id)).json()["plan"]

    assert plan["text"] == (
        "Coffee bike\n\nThe idea\nSell coffee.\n\n"
        "Open gaps\n• Where does it sleep?\n• No price\n• No insurance"
    )


@pytest.mark.usefixtures("card_id")
async def test_dropped_card_is_not_sent(
    subscriber: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    await add_card(subscriber, board_id, "Sell pastries too", status="dropped")

    await request_plan(subscriber, board_id)

    content = assistant.inputs[0]
    assert isinstance(content, BoardContent)
    assert [card.title for card in content.cards] == ["Station exit"]


@pytest.mark.usefixtures("card_id")
async def test_viewer_reads_the_latest_plan(
    subscriber: Account, viewer: Account, board_id: UUID
) -> None:
    await request_plan(subscriber, board_id)
    await add_card(subscriber, board_id, "Saturday market")
    await request_plan(subscriber, board_id)

    plan = (await viewer.client.get(f"/boards/{board_id}/plan")).json()["plan"]

    assert plan["readCardCount"] == 2
    assert plan["boardRevision"] == (await get_changes(viewer, board_id))["revision"]


async def test_empty_board_has_nothing_to_plan(subscriber: Account, board_id: UUID) -> None:
    assert (await request_plan(subscriber, board_id)).json()["code"] == "no_content"
