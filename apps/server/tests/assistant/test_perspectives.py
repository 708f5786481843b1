from uuid import UUID, uuid4

from holt.perspectives.built_ins import BuiltInPerspectiveId
from tests.assistant.helpers import request_suggestion
from tests.support.accounts import Account
from tests.support.operations import (
    get_changes,
)

INSPECTOR = {"name": "Health inspector", "instruction": "Look for hygiene risks"}


async def create_perspective(account: Account) -> str:
    return (await account.client.put(f"/perspectives/{uuid4()}", json=INSPECTOR)).json()["id"]


async def list_names(account: Account, group: str) -> list[str]:
    return [item["name"] for item in (await account.client.get("/perspectives")).json()[group]]


async def test_lists_four_built_ins(owner: Account) -> None:
    assert await list_names(owner, "builtIn") == [
        "Thinking further",
        "Investor",
        "Customer",
        "Sceptic",
    ]


async def test_saving_again_edits_the_perspective(owner: Account) -> None:
    perspective_id = await create_perspective(owner)

    await owner.client.put(f"/perspectives/{perspective_id}", json=INSPECTOR | {"name": "Mayor"})

    assert await list_names(owner, "custom") == ["Mayor"]


async def test_another_user_cannot_read_change_delete_or_use_it(
    owner: Account, editor: Account, board_id: UUID, card_id: str
) -> None:
    perspective_id = await create_perspective(owner)

    saved = await editor.client.put(f"/perspectives/{perspective_id}", json=INSPECTOR)
    used = await request_suggestion(editor, board_id, card_id, perspectiveId=perspective_id)
    await editor.client.delete(f"/perspectives/{perspective_id}")

    assert (saved.status_code, used.status_code) == (404, 404)
    assert await list_names(editor, "custom") == []
    assert await list_names(owner, "custom") == ["Health inspector"]


async def test_built_in_cannot_be_replaced(owner: Account) -> None:
    path = f"/perspectives/{BuiltInPerspectiveId.SCEPTIC}"

    assert (await owner.client.put(path, json=INSPECTOR)).json()["code"] == "forbidden"


async def test_instruction_over_400_characters_is_refused(owner: Account) -> None:
    body = INSPECTOR | {"instruction": "x" * 401}

    assert (await owner.client.put(f"/perspectives/{uuid4()}", json=body)).status_code == 422


async def test_deleting_keeps_past_suggestions_readable(
    owner: Account, board_id: UUID, card_id: str
) -> None:
    perspective_id = await create_perspective(owner)
    await request_suggestion(owner, board_id, card_id, perspectiveId=perspective_id)

    await owner.client.delete(f"/perspectives/{perspective_id}")

    suggestions = (await get_changes(owner, board_id))["suggestions"]
    assert suggestions[0]["perspectiveName"] == "Health inspector"
    assert await list_names(owner, "custom") == []
