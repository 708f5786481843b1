import pytest

from tests.support.sharing import get_roles_by_name, join_with_token, set_link_access


@pytest.mark.parametrize(("access", "expected_role"), [("view", "viewer"), ("edit", "editor")])
async def test_link_grants_its_role(owner, non_member, board_id, access, expected_role):
    token = await set_link_access(owner, board_id, access)

    response = await join_with_token(non_member, token)

    assert response.json() == {"boardId": str(board_id)}
    assert (await get_roles_by_name(owner, board_id))["Non-member"] == expected_role


async def test_link_member_follows_links_current_role(owner, editor, non_member, board_id):
    await join_with_token(non_member, await set_link_access(owner, board_id, "edit"))

    await set_link_access(owner, board_id, "view")

    assert await get_roles_by_name(owner, board_id) == {
        "Owner": "owner",
        "Editor": "editor",
        "Non-member": "viewer",
    }


async def test_turning_link_off_removes_link_members(owner, editor, non_member, board_id):
    await join_with_token(non_member, await set_link_access(owner, board_id, "view"))

    assert await set_link_access(owner, board_id, "off") is None
    assert await get_roles_by_name(owner, board_id) == {"Owner": "owner", "Editor": "editor"}


async def test_assigned_role_outlives_link(owner, non_member, board_id):
    await join_with_token(non_member, await set_link_access(owner, board_id, "view"))
    await owner.client.patch(
        f"/boards/{board_id}/sharing/members/{non_member.id}", json={"role": "editor"}
    )

    await set_link_access(owner, board_id, "off")

    assert (await get_roles_by_name(owner, board_id))["Non-member"] == "editor"


async def test_old_link_fails_after_rotation(owner, non_member, board_id):
    old_token = await set_link_access(owner, board_id, "edit")
    await set_link_access(owner, board_id, "off")
    new_token = await set_link_access(owner, board_id, "edit")

    assert (await join_with_token(non_member, old_token)).status_code == 404
    assert (await join_with_token(non_member, new_token)).status_code == 200


async def test_link_changes_no_assigned_role(owner, viewer, board_id):
    token = await set_link_access(owner, board_id, "edit")

    await join_with_token(owner, token)
    await join_with_token(viewer, token)

    assert await get_roles_by_name(owner, board_id) == {"Owner": "owner", "Viewer": "viewer"}


async def test_browser_page_is_identical_for_active_and_unknown_token(client, owner, board_id):
    token = await set_link_access(owner, board_id, "view")

    active_page = await client.get(f"/join/{token}")
    unknown_page = await client.get("/join/unknown")

    assert active_page.text.replace(token, "unknown") == unknown_page.text
