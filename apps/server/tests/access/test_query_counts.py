from uuid import uuid4

from holt.models.member import Role
from tests.access.requests import send_request
from tests.access.routes import API, BOARD, ROUTES
from tests.support.accounts import create_account
from tests.support.board_fixtures import add_member
from tests.support.operations import (
    build_card,
    build_card_edit,
    build_comment,
    build_connection,
    build_operation,
    build_stroke,
    create_board,
    create_suggestion,
    send_operations,
)
from tests.support.photos import upload_photo
from tests.support.queries import record_statements
from tests.support.sharing import invite_address

WRITE_PATHS = {f"{API}/account", f"{API}/reminders/schedule"} | {
    f"{BOARD}/{name}" for name in ("chat", "duplicate", "plan", "suggest")
}
REPEATABLE_ROUTES = [
    route
    for route in ROUTES
    if route.path.startswith(API)
    and (route.method == "GET" or (route.path in WRITE_PATHS and route.method != "DELETE"))
]


async def add_one_of_everything(app, owner, board_id, card_id):
    context = app.state.context
    member = await create_account(app, uuid4().hex)
    await add_member(context, board_id, member, Role.EDITOR)
    await invite_address(owner, board_id, f"{uuid4().hex}@example.com")
    await create_board(owner)
    await create_suggestion(context, owner, board_id, card_id)
    photo_key = (await upload_photo(owner, board_id)).json()["key"]
    card = build_card(kind="photo", title="Menu", photoKey=photo_key)
    await send_operations(
        member,
        board_id,
        card,
        build_card_edit(card["recordId"], {"status": "exploring"}, {"status": "open"}),
        build_connection(card_id, card["recordId"]),
        build_operation("checklistItem:upsert", uuid4(), {"cardId": card_id, "text": "Permit"}),
        build_comment(card_id),
        build_stroke(),
    )


async def test_query_counts_do_not_grow_with_rows(
    app, context, owner, board_id, card_id, route_values
):
    async def count_queries():
        counts = {}
        for route in REPEATABLE_ROUTES:
            with record_statements(context) as statements:
                assert (await send_request(owner.client, route, route_values)).is_success, route
            counts[str(route)] = len(statements)
        return counts

    await add_one_of_everything(app, owner, board_id, card_id)
    # A first request can write what later ones only read.
    await count_queries()
    few_row_counts = await count_queries()

    for _ in range(4):
        await add_one_of_everything(app, owner, board_id, card_id)

    assert await count_queries() == few_row_counts
