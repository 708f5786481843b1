from uuid import UUID

import pytest

from holt.assistant import chat_service
from holt.assistant.inputs import BoardContent
from holt.assistant.outputs import AnswerOutput, CitationOutput
from holt.context import AppContext
from tests.assistant.helpers import add_card, ask_question
from tests.support.accounts import Account
from tests.support.fake_assistant import FakeAssistant
from tests.support.operations import (
    build_stroke,
    create_record,
)
from tests.support.queries import count_used_connections


def build_answer(card: str, quote: str) -> AnswerOutput:
    return AnswerOutput(citations=[CitationOutput(card=card, quote=quote)], answer="Yes.", gaps=[])


async def test_citation_with_a_real_quote_is_kept(
    owner: Account, board_id: UUID, card_id: str, assistant: FakeAssistant
) -> None:
    assistant.answer = build_answer("c1", "4,000  COMMUTERS")

    assert (await ask_question(owner, board_id)).json()["citedCardIds"] == [card_id]


@pytest.mark.usefixtures("card_id")
@pytest.mark.parametrize(
    ("card", "quote"), [("c1", "9,000 commuters"), ("c2", "Station exit"), ("c1", ""), ("c1", "s")]
)
async def test_unsupported_citation_is_removed(
    owner: Account, board_id: UUID, assistant: FakeAssistant, card: str, quote: str
) -> None:
    assistant.answer = build_answer(card, quote)

    assert (await ask_question(owner, board_id)).json()["citedCardIds"] == []


async def test_card_outside_the_budget_is_counted_and_cannot_be_cited(
    owner: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    await add_card(owner, board_id, "The machine will cost a lot")
    await add_card(owner, board_id, "Saturday market", y=500)
    assistant.content_token_budget = 70
    assistant.answer = build_answer("c2", "Saturday market")

    answer = (await ask_question(owner, board_id)).json()

    assert (answer["readCardCount"], answer["unreadCardCount"]) == (1, 1)
    assert answer["citedCardIds"] == []


async def test_answer_says_when_the_board_has_strokes(owner: Account, board_id: UUID) -> None:
    await create_record(owner, board_id, build_stroke())

    assert (await ask_question(owner, board_id)).json()["hasImages"] is True


async def test_thread_is_private_to_its_asker(
    owner: Account, editor: Account, board_id: UUID
) -> None:
    await ask_question(editor, board_id)

    assert (await owner.client.get(f"/boards/{board_id}/chat")).json()["messages"] == []


async def test_history_is_paged_newest_first(subscriber: Account, board_id: UUID) -> None:
    for index in range(26):
        await ask_question(subscriber, board_id, question=f"Question {index}")
    path = f"/boards/{board_id}/chat"

    first = (await subscriber.client.get(path)).json()
    second = (await subscriber.client.get(path, params={"before": first["nextCursor"]})).json()

    assert first["messages"][1]["text"] == "Question 25"
    assert [item["text"] for item in second["messages"]] == ["Pricing is missing.", "Question 0"]
    assert second["nextCursor"] is None


async def test_viewer_cannot_ask(viewer: Account, board_id: UUID) -> None:
    assert (await ask_question(viewer, board_id)).json()["code"] == "forbidden"


async def test_non_member_cannot_read_history(non_member: Account, board_id: UUID) -> None:
    assert (await non_member.client.get(f"/boards/{board_id}/chat")).status_code == 404


@pytest.mark.usefixtures("card_id")
async def test_no_connection_is_held_while_cards_are_ranked(
    context: AppContext, owner: Account, board_id: UUID, monkeypatch: pytest.MonkeyPatch
) -> None:
    connection_counts = []

    def select_all_cards(board: BoardContent, *_arguments: object) -> BoardContent:
        connection_counts.append(count_used_connections(context))
        return board

    monkeypatch.setattr(chat_service, "select_question_content", select_all_cards)

    await ask_question(owner, board_id)

    assert connection_counts == [0]
