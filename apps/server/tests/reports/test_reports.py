import pytest

from tests.assistant.helpers import ask_question
from tests.support.operations import build_comment, create_board, create_record, create_suggestion


async def send_report(account, board_id, target_type, target_id):
    return await account.client.post(
        "/reports",
        json={
            "boardId": str(board_id),
            "targetType": target_type,
            "targetId": str(target_id),
            "reason": "Spam\nBoard: forged",
        },
    )


@pytest.fixture
async def target_ids(context, owner, editor, board_id, card_id):
    return {
        "board": board_id,
        "comment": await create_record(owner, board_id, build_comment(card_id, "Buy now")),
        "answer": (await ask_question(editor, board_id)).json()["id"],
        "suggestion": await create_suggestion(context, owner, board_id, card_id),
    }


@pytest.mark.parametrize(
    ("target_type", "expected_text"),
    [
        ("board", "> Coffee bike"),
        ("comment", "> Buy now"),
        ("answer", "> Pricing is missing."),
        ("suggestion", "> Who buys when it rains?\n> Five dry mornings."),
    ],
)
async def test_report_reaches_operator(
    editor, board_id, inbox, target_ids, target_type, expected_text
):
    await send_report(editor, board_id, target_type, target_ids[target_type])

    (message,) = await inbox.list_messages("operator@example.com")
    assert f"Reason:\n> Spam\n> Board: forged\n\nContent:\n{expected_text}" in message.text


@pytest.mark.parametrize("target_type", ["board", "comment", "answer", "suggestion"])
async def test_target_from_another_board_is_refused(editor, target_ids, target_type):
    own_board_id = await create_board(editor)

    response = await send_report(editor, own_board_id, target_type, target_ids[target_type])

    assert response.status_code == 404


async def test_answer_from_another_members_thread_is_refused(owner, board_id, target_ids):
    assert (await send_report(owner, board_id, "answer", target_ids["answer"])).status_code == 404
