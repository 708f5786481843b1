"""A board and one account for each role on it."""

from uuid import UUID

import pytest
from fastapi import FastAPI

from holt.context import AppContext
from holt.models.board import Board
from holt.models.member import Member, Role
from tests.support.accounts import Account, create_account
from tests.support.operations import build_card, create_record


async def add_member(context: AppContext, board_id: UUID, account: Account, role: Role) -> Account:
    async with context.session_factory.begin() as session:
        session.add(Member(board_id=board_id, user_id=account.id, role=role))
    return account


@pytest.fixture
async def owner(app: FastAPI) -> Account:
    return await create_account(app, "Owner")


@pytest.fixture
async def board_id(context: AppContext, owner: Account) -> UUID:
    now = context.services.clock()
    board = Board(owner_id=owner.id, title="Coffee bike", created_at=now, updated_at=now)
    async with context.session_factory.begin() as session:
        session.add(board)
    await add_member(context, board.id, owner, Role.OWNER)
    return board.id


@pytest.fixture
async def editor(app: FastAPI, context: AppContext, board_id: UUID) -> Account:
    return await add_member(context, board_id, await create_account(app, "Editor"), Role.EDITOR)


@pytest.fixture
async def viewer(app: FastAPI, context: AppContext, board_id: UUID) -> Account:
    return await add_member(context, board_id, await create_account(app, "Viewer"), Role.VIEWER)


@pytest.fixture
async def non_member(app: FastAPI) -> Account:
    return await create_account(app, "Non-member")


@pytest.fixture
async def card_id(owner: Account, board_id: UUID) -> str:
    return await create_record(owner, board_id, build_card(title="Market", notes="Saturdays"))
