from collections.abc import AsyncIterator
from uuid import UUID

import pytest

from holt.context import AppContext
from holt.models.user import Plan
from tests.assistant.helpers import add_card, update_user
from tests.support.accounts import Account
from tests.support.model_server import ModelServer, start_model_server


@pytest.fixture
async def model_server() -> AsyncIterator[ModelServer]:
    async with start_model_server() as server:
        yield server


@pytest.fixture
async def card_id(owner: Account, board_id: UUID) -> str:
    return await add_card(owner, board_id, "Station exit", notes="4,000 commuters pass by.")


@pytest.fixture
async def subscriber(context: AppContext, owner: Account) -> Account:
    await update_user(context, owner, plan=Plan.PAID)
    return owner
