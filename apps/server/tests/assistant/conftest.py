from uuid import UUID

import pytest

from holt.context import AppContext
from holt.models.user import Plan
from tests.assistant.helpers import add_card, update_user
from tests.support.accounts import Account


@pytest.fixture
async def card_id(owner: Account, board_id: UUID) -> str:
    return await add_card(owner, board_id, "Station exit", notes="4,000 commuters pass by.")


@pytest.fixture
async def subscriber(context: AppContext, owner: Account) -> Account:
    await update_user(context, owner, plan=Plan.PAID)
    return owner
