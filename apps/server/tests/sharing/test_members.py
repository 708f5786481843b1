from tests.support.operations import build_card, get_changes, send_operations
from tests.support.sharing import get_roles_by_name


async def test_role_change_applies_to_next_edit(owner, editor, board_id):
    await owner.client.patch(
        f"/boards/{board_id}/sharing/members/{editor.id}", json={"role": "viewer"}
    )

    assert await send_operations(editor, board_id, build_card()) == ["forbidden"]


async def test_removal_reaches_other_members_as_a_change(owner, editor, viewer, board_id):
    revision = (await get_changes(viewer, board_id))["revision"]

    await owner.client.delete(f"/boards/{board_id}/sharing/members/{editor.id}")

    members = (await get_changes(viewer, board_id, revision))["members"]
    assert sorted(member["displayName"] for member in members) == ["Owner", "Viewer"]


async def test_member_leaves_board(owner, viewer, board_id):
    response = await viewer.client.post(f"/boards/{board_id}/leave")

    assert response.status_code == 204
    assert await get_roles_by_name(owner, board_id) == {"Owner": "owner"}


async def test_owner_cannot_leave_be_removed_or_be_demoted(owner, board_id):
    member_path = f"/boards/{board_id}/sharing/members/{owner.id}"

    responses = [
        await owner.client.post(f"/boards/{board_id}/leave"),
        await owner.client.delete(member_path),
        await owner.client.patch(member_path, json={"role": "viewer"}),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_refused_change_keeps_revision(owner, editor, board_id):
    revision = (await get_changes(owner, board_id))["revision"]

    await editor.client.put(f"/boards/{board_id}/sharing/link", json={"linkAccess": "edit"})

    assert (await get_changes(owner, board_id))["revision"] == revision
