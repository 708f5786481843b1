from sqlalchemy import delete

from holt.models.member import Member
from holt.sync.members import change_members, erase_user_content
from tests.support.operations import build_comment, create_record, get_changes


async def test_member_change_sends_complete_list(context, session, owner, editor, viewer, board_id):
    async with change_members(context, session, [board_id]):
        await session.execute(delete(Member).where(Member.user_id == editor.id))

    members = (await get_changes(owner, board_id, since_revision=1))["members"]
    assert members == [
        {"id": str(owner.id), "displayName": "Owner", "role": "owner"},
        {"id": str(viewer.id), "displayName": "Viewer", "role": "viewer"},
    ]


async def test_erased_comment_becomes_empty_tombstone(
    context, session, owner, viewer, board_id, card_id
):
    await create_record(viewer, board_id, build_comment(card_id))

    async with change_members(context, session, [board_id]) as boards:
        await erase_user_content(session, boards, viewer.id, context.services.clock())

    (comment,) = (await get_changes(owner, board_id, since_revision=3))["comments"]
    assert (comment["text"], comment["userId"], comment["deletedAt"] is None) == ("", None, False)
