"""Arranges boards and calls the assistant's routes."""

from uuid import UUID

from httpx import Response
from sqlalchemy import update

from holt.context import AppContext
from holt.models.user import User
from holt.perspectives.built_ins import BuiltInPerspectiveId
from tests.support.accounts import Account
from tests.support.operations import (
    build_card,
    create_record,
)

SENTENCE = "A coffee bike for commuters in my town."


async def add_card(account: Account, board_id: UUID, title: str, **fields: object) -> str:
    return await create_record(account, board_id, build_card(title=title, **fields))


async def fetch_remaining_count(account: Account, allowance: str) -> int:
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
