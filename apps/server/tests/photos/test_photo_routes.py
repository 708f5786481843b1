import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from PIL import Image

from holt.models.photo import Photo
from holt.photos import capacity
from holt.photos.cleanup import delete_orphaned_photos
from holt.photos.disk_store import DiskPhotoStore
from tests.support.operations import (
    build_card,
    build_operation,
    create_board,
    create_record,
    send_operations,
)
from tests.support.photos import SMALL_JPEG, encode_image, upload_photo
from tests.support.queries import count_used_connections


def list_paths(services):
    return sorted(stored.path for stored in services.photo_store.list_objects())


async def insert_photos(session, clock, board_id, count):
    session.add_all(
        Photo(board_id=board_id, key=f"key-{index}", width=1, height=1, created_at=clock())
        for index in range(count)
    )
    await session.commit()


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
async def test_viewer_fetches_photo_that_editor_uploaded(editor, viewer, board_id, variant):
    uploaded = await upload_photo(editor, board_id, key="key")

    response = await viewer.client.get(f"/boards/{board_id}/photos/key?variant={variant}")

    assert uploaded.json() == {"key": "key", "width": 8, "height": 6}
    assert (response.headers["content-type"], response.content[8:12]) == ("image/webp", b"WEBP")


async def test_photo_is_unreachable_without_access_to_its_board(owner, non_member, board_id):
    await upload_photo(owner, board_id, key="key")
    own_board_id = await create_board(non_member)

    for path_board_id in (board_id, own_board_id):
        response = await non_member.client.get(f"/boards/{path_board_id}/photos/key")
        assert response.status_code == 404


async def test_list_holds_only_photos_of_callers_boards(owner, viewer, board_id):
    await upload_photo(owner, board_id, key="shared")
    await upload_photo(owner, await create_board(owner), key="private")

    response = await viewer.client.get("/photos")

    assert response.json() == {"photos": [{"boardId": str(board_id), "key": "shared"}]}


async def test_repeated_upload_keeps_first_photo(owner, board_id):
    await upload_photo(owner, board_id, key="key")

    response = await upload_photo(owner, board_id, encode_image(Image.new("RGB", (2, 2))), "key")

    assert response.json()["width"] == 8


@pytest.mark.parametrize(
    ("content", "key", "expected_code"),
    [
        pytest.param(b"text", "key", "invalid_image", id="not-an-image"),
        pytest.param(SMALL_JPEG.ljust(10_000_001), "key", "payload_too_large", id="just-over"),
        pytest.param(SMALL_JPEG.ljust(12_000_000), "key", "payload_too_large", id="far-over"),
        pytest.param(SMALL_JPEG, "..key", "invalid_request", id="key-with-dots"),
    ],
)
async def test_refused_upload_stores_nothing(
    owner, board_id, services, content, key, expected_code
):
    response = await upload_photo(owner, board_id, content, key)

    assert response.json()["code"] == expected_code
    assert list_paths(services) == []


async def test_parallel_uploads_stop_at_200(owner, board_id, session, clock, services):
    await insert_photos(session, clock, board_id, 198)

    responses = await asyncio.gather(*(upload_photo(owner, board_id) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 6
    assert len(list_paths(services)) == 4


async def test_photo_of_deleted_card_does_not_count(owner, board_id, session, clock):
    await insert_photos(session, clock, board_id, 200)
    card_id = await create_record(owner, board_id, build_card(kind="photo", photoKey="key-0"))
    await send_operations(owner, board_id, build_operation("card:delete", card_id))

    assert (await upload_photo(owner, board_id)).status_code == 200


async def test_photo_without_card_takes_no_room_from_a_live_card(owner, board_id, session, clock):
    await insert_photos(session, clock, board_id, 200)
    await create_record(owner, board_id, build_card(kind="photo", photoKey="key"))

    assert (await upload_photo(owner, board_id, key="key")).status_code == 200


async def test_photos_of_deleted_cards_count_towards_stored_limit(owner, board_id, monkeypatch):
    monkeypatch.setattr(capacity, "MAX_STORED_PHOTOS_PER_BOARD", 1)
    await upload_photo(owner, board_id, key="key")
    card_id = await create_record(owner, board_id, build_card(kind="photo", photoKey="key"))
    await send_operations(owner, board_id, build_operation("card:delete", card_id))

    assert (await upload_photo(owner, board_id)).json()["code"] == "limit_exceeded"


async def test_duplicate_keeps_its_photos_after_source_is_deleted(owner, board_id, services):
    await create_record(owner, board_id, build_card(kind="photo", photoKey="key"))
    await upload_photo(owner, board_id, key="key")
    copy_id = uuid4()
    await owner.client.post(f"/boards/{board_id}/duplicate", json={"id": str(copy_id)})

    await owner.client.delete(f"/boards/{board_id}")

    assert list_paths(services) == [f"{copy_id}/key.full.webp", f"{copy_id}/key.thumbnail.webp"]
    assert (await owner.client.get(f"/boards/{copy_id}/photos/key")).status_code == 200


async def test_duplicate_holds_no_connection_while_it_copies_photos(
    context, owner, board_id, monkeypatch
):
    await create_record(owner, board_id, build_card(kind="photo", photoKey="key"))
    await upload_photo(owner, board_id, key="key")
    connection_counts = []
    monkeypatch.setattr(
        DiskPhotoStore,
        "write_object",
        lambda *_arguments: connection_counts.append(count_used_connections(context)),
    )

    await owner.client.post(f"/boards/{board_id}/duplicate")

    assert connection_counts == [0, 0]


async def test_duplicate_writes_no_photo_into_another_board(owner, non_member, board_id, services):
    await create_record(owner, board_id, build_card(kind="photo", photoKey="key"))
    await upload_photo(owner, board_id, key="key")
    other_id = await create_board(non_member)

    response = await owner.client.post(f"/boards/{board_id}/duplicate", json={"id": str(other_id)})

    assert response.status_code == 404
    assert list_paths(services) == [f"{board_id}/key.full.webp", f"{board_id}/key.thumbnail.webp"]


async def test_cleanup_deletes_only_old_orphans(owner, board_id, context, services, clock):
    # The store stamps objects with the system time.
    upload_time = max(clock(), datetime.now(UTC))
    card_id = await create_record(owner, board_id, build_card(kind="photo", photoKey="restorable"))
    await send_operations(owner, board_id, build_operation("card:delete", card_id))
    await upload_photo(owner, board_id, key="restorable")
    await upload_photo(owner, board_id, key="unreferenced")
    services.photo_store.write_object(f"{uuid4()}/no-row.full.webp", b"image")
    services.photo_store.write_object("unrelated/file.txt", b"text")

    clock.now = upload_time
    clock.advance_time(days=31)
    await delete_orphaned_photos(context)

    assert list_paths(services) == [
        f"{board_id}/restorable.full.webp",
        f"{board_id}/restorable.thumbnail.webp",
        "unrelated/file.txt",
    ]


async def test_cleanup_keeps_photo_whose_card_has_not_arrived(owner, board_id, context, clock):
    await upload_photo(owner, board_id, key="key")

    clock.advance_time(days=29)
    await delete_orphaned_photos(context)

    assert (await owner.client.get(f"/boards/{board_id}/photos/key")).status_code == 200


async def test_upload_can_be_repeated_after_store_failure(owner, board_id, services):
    # A file in place of the directory makes every write fail.
    services.photo_store.root_directory.touch()
    assert (await upload_photo(owner, board_id, key="key")).json()["code"] == "unavailable"

    services.photo_store.root_directory.unlink()
    await upload_photo(owner, board_id, key="key")

    assert (await owner.client.get(f"/boards/{board_id}/photos/key")).status_code == 200
