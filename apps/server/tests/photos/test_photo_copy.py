import pytest

from tests.support.operations import create_board
from tests.support.photos import upload_photo


@pytest.fixture(autouse=True)
async def upload_source(owner, board_id):
    await upload_photo(owner, board_id, key="source")


async def copy_photo(account, target_id, source_id, source_key="source"):
    return await account.client.post(
        f"/boards/{target_id}/photos/copy/copy",
        json={"boardId": str(source_id), "key": source_key},
    )


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
async def test_copy_has_the_bytes_of_its_source(viewer, board_id, variant):
    target_id = await create_board(viewer)

    await copy_photo(viewer, target_id, board_id)

    source = await viewer.client.get(f"/boards/{board_id}/photos/source?variant={variant}")
    copy = await viewer.client.get(f"/boards/{target_id}/photos/copy?variant={variant}")
    assert (copy.status_code, copy.content) == (200, source.content)


async def test_copy_needs_access_to_the_source_board(non_member, board_id):
    response = await copy_photo(non_member, await create_board(non_member), board_id)

    assert response.json()["code"] == "not_found"


async def test_copy_of_missing_photo_is_refused(owner, board_id):
    response = await copy_photo(owner, await create_board(owner), board_id, "missing")

    assert response.json()["code"] == "not_found"


async def test_repeated_copy_succeeds_after_source_is_deleted(owner, board_id):
    target_id = await create_board(owner)
    await copy_photo(owner, target_id, board_id)
    await owner.client.delete(f"/boards/{board_id}")

    response = await copy_photo(owner, target_id, board_id)

    assert response.json() == {"key": "copy", "width": 8, "height": 6}
