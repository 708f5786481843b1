from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, column, select

from holt.models.metadata import load_metadata
from holt.sync.members import list_user_board_ids
from tests.assistant.helpers import ask_question, request_plan, request_suggestion
from tests.support.accounts import create_account
from tests.support.identity_provider import sign_in_with_provider
from tests.support.operations import (
    build_card,
    build_card_edit,
    build_comment,
    build_connection,
    build_operation,
    build_reaction,
    build_stroke,
    create_board,
    create_record,
    get_changes,
    send_operations,
)
from tests.support.photos import upload_photo
from tests.support.sharing import invite_address, join_with_token, set_link_access

PRIVATE_TEXT = "Private text"


async def dump_tables(session):
    """Returns each table's rows as one string."""
    return {
        name: "\n".join(await session.scalars(select(cast(column(name), Text)).select_from(table)))
        for name, table in load_metadata().tables.items()
    }


async def fill_board(account, board_id, text):
    card, other_card = build_card(title=text), build_card(kind="photo", photoKey="key")
    card_id = card["recordId"]
    operations = [
        card,
        other_card,
        build_connection(card_id, other_card["recordId"]),
        build_operation("category:upsert", uuid4(), {"name": text, "color": "#C8553D", "order": 0}),
        build_operation(
            "checklistItem:upsert", uuid4(), {"cardId": card_id, "text": text, "order": 0}
        ),
        build_stroke(),
        build_comment(card_id, PRIVATE_TEXT),
        build_reaction(card_id, account.id),
        build_card_edit(card_id, {"status": "exploring"}, {"status": "open"}),
        build_card_edit(card_id, {"title": "Concurrent"}, {"title": "Stale"}),
    ]
    assert set(await send_operations(account, board_id, *operations)) == {None}
    (await upload_photo(account, board_id, key="key")).raise_for_status()
    (await request_suggestion(account, board_id, card_id)).raise_for_status()
    (await ask_question(account, board_id, question=PRIVATE_TEXT)).raise_for_status()


@pytest.fixture
async def account(app, owner, board_id):
    account = await create_account(app, "Departing")
    await join_with_token(account, await set_link_access(owner, board_id, "edit"))
    return account


@pytest.mark.usefixtures("identity_provider")
async def test_no_table_or_photo_holds_anything_of_deleted_account(
    client, session, services, account, owner, board_id
):
    own_board_id = await create_board(account, PRIVATE_TEXT)
    await fill_board(account, own_board_id, PRIVATE_TEXT)
    await fill_board(account, board_id, "Shared text")
    await account.client.post(f"/boards/{board_id}/leave")
    await sign_in_with_provider(client, "apple", email=account.email, email_verified=True)
    await client.post("/api/v1/auth/email", json={"email": account.email})
    await invite_address(owner, await create_board(owner), account.email)
    await account.client.patch("/account", json={"remindersOn": True})
    await account.client.post("/reminders/schedule", json={"canNotify": True})
    await account.client.put(
        f"/perspectives/{uuid4()}", json={"name": PRIVATE_TEXT, "instruction": PRIVATE_TEXT}
    )
    await account.client.post("/billing/receipts", json={"receipt": f"sandbox:monthly:{uuid4()}"})
    await request_plan(account, own_board_id)
    identifiers = [str(account.id), account.email, "Departing", str(own_board_id), PRIVATE_TEXT]

    async def find_tables():
        rows_by_table = await dump_tables(session)
        return {name for name, rows in rows_by_table.items() if any(i in rows for i in identifiers)}

    # A new table has to get a row above, or be named here.
    assert set(load_metadata().tables) - await find_tables() == {"deleted_boards", "sync_epoch"}

    assert (await account.client.delete("/account")).status_code == 204

    assert await find_tables() == set()
    photo_directories = {stored.path[:36] for stored in services.photo_store.list_objects()}
    assert photo_directories == {str(board_id)}


async def test_other_boards_keep_cards_and_lose_member_and_comments(account, owner, board_id):
    card_id = await create_record(account, board_id, build_card(title="Shared text"))
    await create_record(account, board_id, build_comment(card_id))
    revision = (await get_changes(owner, board_id))["revision"]

    await account.client.delete("/account")

    changes = await get_changes(owner, board_id, revision)
    assert [member["displayName"] for member in changes["members"]] == ["Owner"]
    assert changes["comments"][0]["deletedAt"] is not None
    assert (await get_changes(owner, board_id))["cards"][0]["title"] == "Shared text"


async def test_deletion_ends_sessions_and_sockets(account, board_id, open_socket):
    socket = await open_socket(account, board_id)

    await account.client.delete("/account")

    await socket.wait_for_disconnect()
    assert (await account.client.get("/account")).status_code == 401


async def test_deletion_locks_board_that_only_has_cards_of_former_member(
    session, account, board_id
):
    await create_record(account, board_id, build_card())
    await account.client.post(f"/boards/{board_id}/leave")

    assert await list_user_board_ids(session, account.id) == [board_id]
