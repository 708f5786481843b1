"""Arranges boards and calls the assistant's routes."""

from typing import Any
from uuid import UUID, uuid4, uuid5

from httpx import Response
from sqlalchemy import update

from holt.context import AppContext
from holt.models.user import User
from holt.perspectives.built_ins import BuiltInPerspectiveId
from tests.support.accounts import Account

SENTENCE = "A coffee bike for commuters in my town."
EDITED_AT = "2027-01-10T09:00:00Z"


async def apply_edit(
    account: Account, board_id: UUID, operation_type: str, record_id: object, **fields: object
) -> None:
    operation = {
        "id": str(uuid4()),
        "type": operation_type,
        "recordId": str(record_id),
        "editedAt": EDITED_AT,
        "fields": fields,
    }
    response = await account.client.post(
        f"/boards/{board_id}/operations",
        json={"sinceRevision": 0, "sentAt": EDITED_AT, "operations": [operation]},
    )
    assert response.json()["results"][0]["errorCode"] is None


async def add_card(account: Account, board_id: UUID, title: str, **fields: object) -> str:
    card_id = str(uuid4())
    card = {"kind": "idea", "x": 0, "y": 0, "title": title} | fields
    await apply_edit(account, board_id, "card:upsert", card_id, **card)
    return card_id


async def connect_cards(account: Account, board_id: UUID, from_id: str, to_id: str) -> None:
    connection_id = uuid5(UUID(from_id), to_id)
    await apply_edit(
        account, board_id, "connection:upsert", connection_id, fromCardId=from_id, toCardId=to_id
    )


async def fetch_board(account: Account, board_id: object) -> dict[str, Any]:
    response = await account.client.get(f"/boards/{board_id}/changes", params={"sinceRevision": 0})
    return response.json()


async def fetch_remaining(account: Account, allowance: str) -> int:
    return (await account.client.get("/account")).json()["quota"][allowance]["remaining"]


async def update_user(context: AppContext, account: Account, **values: object) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(update(User).where(User.id == account.id).values(**values))


async def request_draft(account: Account, **body: object) -> Response:
    return await account.client.post(
        "/draft/build", json={"sentence": SENTENCE, "answers": []} | body
    )


async def request_suggestion(
    account: Account, board_id: UUID, card_id: str, **body: object
) -> Response:
    return await account.client.post(
        f"/boards/{board_id}/suggest",
        json={"cardId": card_id, "perspectiveId": BuiltInPerspectiveId.SCEPTIC} | body,
    )


async def ask_question(account: Account, board_id: UUID, **body: object) -> Response:
    return await account.client.post(
        f"/boards/{board_id}/chat", json={"question": "What will it cost?"} | body
    )


async def request_plan(account: Account, board_id: UUID) -> Response:
    return await account.client.post(f"/boards/{board_id}/plan", json={})
