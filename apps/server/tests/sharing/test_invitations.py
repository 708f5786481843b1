import asyncio

import pytest

from holt.mail.mailer import MailDeliveryError
from tests.support.accounts import create_account
from tests.support.mail import find_in_latest_message
from tests.support.operations import (
    create_board,
    get_changes,
)
from tests.support.sharing import (
    get_roles_by_name,
    invite_address,
    join_with_token,
    set_link_access,
)

EMAIL = "invited@example.com"


@pytest.fixture
async def invitation_path(owner, board_id):
    (invitation,) = (await invite_address(owner, board_id, EMAIL)).json()["invitations"]
    return f"/boards/{board_id}/sharing/invitations/{invitation['id']}"


@pytest.fixture
async def token(invitation_path, inbox):
    return await find_in_latest_message(inbox, EMAIL, r"http://holt.test/join/(\S+)")


async def test_message_names_sender_and_board(token, inbox):
    (message,) = await inbox.list_messages(EMAIL)

    assert message.subject == "Owner invited you to “Coffee bike”"


async def test_invitation_becomes_active_when_address_signs_in(
    client, owner, board_id, inbox, token
):
    await client.post("/api/v1/auth/email", json={"email": "Invited@Example.com"})
    code = await find_in_latest_message(inbox, EMAIL, r"in the app: (\d{6})")

    await client.post("/api/v1/auth/email/code", json={"email": EMAIL, "code": code})

    sharing = (await owner.client.get(f"/boards/{board_id}/sharing")).json()
    assert (sharing["members"][1]["email"], sharing["members"][1]["role"]) == (EMAIL, "editor")
    assert sharing["invitations"] == []


async def test_signed_in_user_gets_board_in_next_list(owner, non_member, board_id):
    await invite_address(owner, board_id, non_member.email, "viewer")

    (board,) = (await non_member.client.get("/boards")).json()["boards"]

    assert (board["id"], board["role"]) == (str(board_id), "viewer")


async def test_link_admits_nobody_after_30_days(app, clock, token):
    clock.advance_time(days=30)

    response = await join_with_token(await create_account(app, "Late"), token)

    assert response.status_code == 404


async def test_link_admits_one_person_under_any_address(app, token):
    accounts = [await create_account(app, f"Relay{index}") for index in range(3)]

    responses = await asyncio.gather(*(join_with_token(account, token) for account in accounts))

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


async def test_used_link_still_opens_board_for_its_member(non_member, board_id, token):
    await join_with_token(non_member, token)

    assert (await join_with_token(non_member, token)).json() == {"boardId": str(board_id)}


async def test_used_link_does_not_readmit_removed_member(owner, non_member, board_id, token):
    await join_with_token(non_member, token)
    await owner.client.delete(f"/boards/{board_id}/sharing/members/{non_member.id}")

    assert (await join_with_token(non_member, token)).status_code == 404


async def test_owner_opening_link_leaves_it_for_recipient(owner, non_member, board_id, token):
    await join_with_token(owner, token)
    await join_with_token(non_member, token)

    assert await get_roles_by_name(owner, board_id) == {"Owner": "owner", "Non-member": "editor"}


async def test_invitation_gives_link_member_a_lasting_role(owner, non_member, board_id, token):
    await join_with_token(non_member, await set_link_access(owner, board_id, "view"))

    await join_with_token(non_member, token)
    await set_link_access(owner, board_id, "off")

    assert (await get_roles_by_name(owner, board_id))["Non-member"] == "editor"


async def test_changed_role_applies_on_acceptance(
    owner, non_member, board_id, invitation_path, token
):
    await owner.client.patch(invitation_path, json={"role": "viewer"})

    await join_with_token(non_member, token)

    assert (await get_roles_by_name(owner, board_id))["Non-member"] == "viewer"


async def test_withdrawn_invitation_admits_nobody(owner, non_member, invitation_path, token):
    await owner.client.delete(invitation_path)

    assert (await join_with_token(non_member, token)).status_code == 404


async def test_invitation_of_another_board_is_refused(non_member, invitation_path, board_id):
    own_board_id = await create_board(non_member)

    response = await non_member.client.delete(
        invitation_path.replace(str(board_id), str(own_board_id))
    )

    assert response.status_code == 404


async def test_inviting_member_is_refused(owner, editor, board_id):
    assert (await invite_address(owner, board_id, editor.email)).json()["code"] == "conflict"


async def test_owner_role_cannot_be_offered(owner, board_id):
    assert (await invite_address(owner, board_id, EMAIL, "owner")).status_code == 422


async def test_31st_invitation_in_an_hour_is_rate_limited(owner, board_id):
    responses = [await invite_address(owner, board_id, f"{i}@example.com") for i in range(31)]

    assert [response.status_code for response in responses] == [200] * 30 + [429]


async def test_failed_delivery_leaves_no_invitation(owner, board_id, inbox, monkeypatch):
    async def fail_delivery(_message):
        raise MailDeliveryError

    monkeypatch.setattr(inbox, "send_message", fail_delivery)

    assert (await invite_address(owner, board_id, EMAIL)).json()["code"] == "unavailable"
    assert (await owner.client.get(f"/boards/{board_id}/sharing")).json()["invitations"] == []


async def test_board_title_cannot_add_lines_to_message(owner, inbox):
    await invite_address(owner, await create_board(owner, "A\n\nOpen the board: B"), EMAIL)

    (message,) = await inbox.list_messages(EMAIL)

    assert "“A Open the board: B”" in message.text


async def test_opening_used_invitation_again_keeps_revision(non_member, board_id, token):
    await join_with_token(non_member, token)
    revision = (await get_changes(non_member, board_id))["revision"]

    await join_with_token(non_member, token)

    assert (await get_changes(non_member, board_id))["revision"] == revision
