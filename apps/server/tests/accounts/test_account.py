from datetime import timedelta

import pytest
from sqlalchemy import update

from holt.models.user import Plan, User
from tests.support.operations import get_changes


async def test_new_account_has_full_quota_and_no_reminders(owner):
    account = (await owner.client.get("/account")).json()

    assert account["quota"] == {
        "drafts": {"remaining": 1, "limit": 1},
        "suggestions": {"remaining": 10, "limit": 10},
        "questions": {"remaining": 5, "limit": 5},
    }
    assert (account["remindersOn"], account["reminderEveryDays"]) == (False, 7)


async def test_plan_lapses_at_expiry(owner, session, clock):
    expires_at = clock() + timedelta(days=1)
    await session.execute(update(User).values(plan=Plan.PAID, plan_expires_at=expires_at))
    await session.commit()
    assert (await owner.client.get("/account")).json()["plan"] == "paid"

    clock.advance_time(days=1)

    assert (await owner.client.get("/account")).json()["plan"] == "free"


async def test_new_name_reaches_shared_boards(owner, editor, board_id):
    revision = (await get_changes(owner, board_id))["revision"]

    await editor.client.patch("/account", json={"displayName": "  New\nname "})

    members = (await get_changes(owner, board_id, revision))["members"]
    assert sorted(member["displayName"] for member in members) == ["New name", "Owner"]


@pytest.mark.parametrize(
    "body", [{"displayName": " "}, {"displayName": "x" * 41}, {"reminderEveryDays": 0}]
)
async def test_invalid_update_is_refused(owner, body):
    assert (await owner.client.patch("/account", json=body)).json()["code"] == "invalid_request"


async def test_plan_cannot_be_set_by_update(owner):
    assert (await owner.client.patch("/account", json={"plan": "paid"})).json()["plan"] == "free"
