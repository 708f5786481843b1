from datetime import timedelta
from uuid import uuid4

import pytest

from holt.billing.service import grant_plan
from tests.support.photos import upload_photo
from tests.support.sharing import invite_address, set_link_access


@pytest.fixture
def accounts(owner, editor, viewer, non_member):
    """The owner comes last, since only the owner's requests can destroy what the others need."""
    return {"non_member": non_member, "viewer": viewer, "editor": editor, "owner": owner}


@pytest.fixture
async def route_values(session, clock, accounts, owner, viewer, board_id, card_id):
    """Arranges a record for each placeholder in `ROUTES`."""
    for account in accounts.values():
        await grant_plan(session, account.email, clock() + timedelta(days=1))
    perspective_id = str(uuid4())
    await owner.client.put(
        f"/perspectives/{perspective_id}", json={"name": "Cook", "instruction": "Cook it"}
    )
    sharing = (await invite_address(owner, board_id, "invited@example.com")).json()
    return {
        "boardId": str(board_id),
        "cardId": card_id,
        "invitationId": sharing["invitations"][0]["id"],
        "key": (await upload_photo(owner, board_id)).json()["key"],
        "memberId": str(viewer.id),
        "perspectiveId": perspective_id,
        "signature": "forged",
        "user_id": str(owner.id),
        "token": await set_link_access(owner, board_id, "view"),
    }
