"""Builds and sends operations as the app does."""

from typing import Any
from uuid import UUID, uuid4, uuid5

from holt.context import AppContext
from holt.sync.builders import build_suggestion_new
from holt.sync.submit import submit_operations
from tests.support.accounts import Account

Json = dict[str, Any]

# The time of `FakeClock`.
NOW = "2027-01-10T09:00:00Z"


def build_operation(
    operation_type: str, record_id: object, fields: Json | None = None, **extra: object
) -> Json:
    return {
        "id": str(uuid4()),
        "type": operation_type,
        "recordId": str(record_id),
        "editedAt": NOW,
        "fields": fields or {},
        **extra,
    }


def build_card(**fields: object) -> Json:
    return build_operation("card:upsert", uuid4(), {"kind": "idea", "x": 0, "y": 0, **fields})


def build_card_edit(card_id: str, fields: Json, previous_fields: Json, **extra: object) -> Json:
    return build_operation("card:upsert", card_id, fields, previousFields=previous_fields, **extra)


def build_connection(from_card_id: str, to_card_id: str, label: str | None = None) -> Json:
    fields = {"fromCardId": from_card_id, "toCardId": to_card_id, "label": label}
    return build_operation("connection:upsert", uuid5(UUID(from_card_id), to_card_id), fields)


def build_stroke(point_count: int = 2) -> Json:
    points = [{"x": index + 0.25, "y": -index, "pressure": 0.5} for index in range(point_count)]
    return build_operation("stroke:append", uuid4(), {"points": points, "color": "ink", "width": 3})


def build_comment(card_id: str, text: str = "Why?") -> Json:
    return build_operation("comment:add", uuid4(), {"cardId": card_id, "text": text})


def build_reaction(card_id: str, user_id: UUID, is_active: bool = True) -> Json:
    fields = {"cardId": card_id, "emoji": "🔥", "isActive": is_active}
    return build_operation("reaction:set", uuid5(UUID(card_id), f"{user_id}:🔥"), fields)


def build_request(*operations: Json, **extra: object) -> Json:
    return {"sinceRevision": 0, "sentAt": NOW, "operations": operations, **extra}


async def send_operations(
    account: Account, board_id: UUID, *operations: Json, **extra: object
) -> list[str | None]:
    """Returns each operation's error code."""
    response = await account.client.post(
        f"/boards/{board_id}/operations", json=build_request(*operations, **extra)
    )
    assert response.status_code == 200, response.text
    return [result["errorCode"] for result in response.json()["results"]]


async def create_record(account: Account, board_id: UUID, operation: Json) -> str:
    assert await send_operations(account, board_id, operation) == [None]
    return operation["recordId"]


async def create_board(account: Account, title: str = "Other") -> UUID:
    board_id = uuid4()
    response = await account.client.post("/boards", json={"id": str(board_id), "title": title})
    assert response.status_code == 201, response.text
    return board_id


async def create_suggestion(
    context: AppContext, account: Account, board_id: UUID, anchor_card_id: str
) -> str:
    operation = build_suggestion_new(
        uuid4(),
        {
            "anchor_card_id": UUID(anchor_card_id),
            "perspective_id": uuid4(),
            "perspective_name": "Sceptic",
            "title": "Who buys when it rains?",
            "notes": "Five dry mornings.",
            "offset_x": 240,
            "offset_y": 0,
        },
        context.services.clock(),
    )
    async with context.session_factory() as session:
        await submit_operations(context, session, board_id, account.id, [operation], is_atomic=True)
    return str(operation.record_id)


async def get_changes(account: Account, board_id: UUID, since_revision: int = 0) -> Json:
    response = await account.client.get(
        f"/boards/{board_id}/changes", params={"sinceRevision": since_revision}
    )
    assert response.status_code == 200, response.text
    return response.json()


async def get_only_record(account: Account, board_id: UUID, table: str) -> Json:
    (record,) = (await get_changes(account, board_id))[table]
    return record
