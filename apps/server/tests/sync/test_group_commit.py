import asyncio
from uuid import uuid4

from holt.sync.apply import OperationBatch
from holt.sync.builders import build_card_upsert
from holt.sync.group_commit import GroupCommitter
from tests.support.operations import (
    get_changes,
    get_only_record,
)


def submit_cards(context, board_id, accounts):
    committer = GroupCommitter(context, is_large_room=lambda _board_id: False)
    now = context.services.clock()
    batches = [
        OperationBatch(
            user_id=account.id,
            operations=[build_card_upsert(uuid4(), {"kind": "idea", "x": 0, "y": 0}, now)],
            sent_at=now,
            received_at=now,
        )
        for account in accounts
    ]
    submissions = (committer.submit_batch(board_id, batch) for batch in batches)
    return asyncio.gather(*submissions, return_exceptions=True)


async def test_simultaneous_batches_share_one_revision(context, owner, editor, board_id):
    await submit_cards(context, board_id, [owner, editor, owner])

    changes = await get_changes(owner, board_id)
    assert (changes["revision"], len(changes["cards"])) == (2, 3)


async def test_each_batch_keeps_its_own_role(context, owner, viewer, non_member, board_id):
    refusal, forbidden, accepted = await submit_cards(
        context, board_id, [non_member, viewer, owner]
    )

    assert refusal.code == "not_found"
    assert (forbidden.results[0].error_code, accepted.results[0].error_code) == ("forbidden", None)
    assert (await get_only_record(owner, board_id, "cards"))["createdBy"] == str(owner.id)


async def test_failed_transaction_answers_every_batch(context, owner):
    errors = await submit_cards(context, uuid4(), [owner, owner])

    assert [error.code for error in errors] == ["not_found", "not_found"]
