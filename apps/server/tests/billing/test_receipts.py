from datetime import timedelta

import pytest
from httpx import Response
from sqlalchemy.ext.asyncio import AsyncSession

from holt.billing.service import grant_plan
from holt.errors import ApiError
from tests.support.accounts import Account
from tests.support.clock import FakeClock

RECEIPT = "sandbox:monthly:1"


async def submit_receipt(account: Account, receipt: str = RECEIPT) -> Response:
    return await account.client.post("/billing/receipts", json={"receipt": receipt})


async def fetch_plan(account: Account) -> str:
    return (await account.client.get("/account")).json()["plan"]


async def test_verified_receipt_sets_the_paid_plan(owner: Account) -> None:
    account = (await submit_receipt(owner)).json()

    assert (account["plan"], account["planExpiresAt"]) == ("paid", "2027-02-09T09:00:00Z")


async def test_unverified_receipt_changes_nothing(owner: Account) -> None:
    assert (await submit_receipt(owner, "forged")).json()["code"] == "invalid_receipt"
    assert await fetch_plan(owner) == "free"


async def test_one_receipt_serves_one_account(owner: Account, non_member: Account) -> None:
    await submit_receipt(owner)

    assert (await submit_receipt(non_member)).json()["code"] == "receipt_in_use"
    assert (await submit_receipt(owner)).status_code == 200
    assert await fetch_plan(non_member) == "free"


async def test_granted_plan_lapses_at_its_expiry(
    session: AsyncSession, owner: Account, clock: FakeClock
) -> None:
    await grant_plan(session, owner.email, clock.now + timedelta(minutes=5))
    plan_before = await fetch_plan(owner)
    clock.advance_time(minutes=5)

    assert (plan_before, await fetch_plan(owner)) == ("paid", "free")


async def test_receipt_does_not_shorten_a_granted_plan(
    session: AsyncSession, owner: Account, clock: FakeClock
) -> None:
    await grant_plan(session, owner.email, clock.now + timedelta(days=365))

    assert (await submit_receipt(owner)).json()["planExpiresAt"] == "2028-01-10T09:00:00Z"


async def test_grant_names_an_unknown_address(session: AsyncSession, clock: FakeClock) -> None:
    with pytest.raises(ApiError, match=r"nobody@example\.com"):
        await grant_plan(session, "nobody@example.com", clock.now)
