"""Follows the backup and restore steps of docs/deployment.md. Needs pg_dump and pg_restore."""

import shutil
from uuid import uuid4

import pytest

from dev.databases import create_temporary_database
from tests.support.operations import build_card, build_request
from tests.support.photos import SMALL_JPEG
from tests.support.processes import run_successfully


@pytest.mark.integration
async def test_device_ahead_of_restored_backup_is_told_to_refetch(deployment, tmp_path):
    environment = deployment.environment
    board_id = str(uuid4())
    board_path = f"/api/v1/boards/{board_id}"

    async def add_card(client, title, since_revision=0):
        request = build_request(build_card(title=title), sinceRevision=since_revision)
        return (await client.post(f"{board_path}/operations", json=request)).json()["changes"]

    async with deployment.start_server() as client:
        await deployment.sign_in(client)
        await client.post("/api/v1/boards", json={"id": board_id, "title": "Coffee bike"})
        await client.put(f"{board_path}/photos/key", files={"file": ("photo.jpg", SMALL_JPEG)})
        await add_card(client, "Before the backup")
        dump_path = tmp_path / "holt.dump"
        await run_successfully(
            "pg_dump", "--format=custom", f"--file={dump_path}", environment["DATABASE_URL"]
        )
        shutil.copytree(environment["PHOTO_DIRECTORY"], tmp_path / "backup")
        await add_card(client, "After the backup")
        device_state = await add_card(client, "Also after the backup")
        authorization = client.headers["Authorization"]

    async with create_temporary_database() as restored_url:
        await run_successfully(
            "pg_restore",
            "--no-owner",
            "--single-transaction",
            f"--dbname={restored_url}",
            dump_path,
        )
        environment |= {"DATABASE_URL": restored_url, "PHOTO_DIRECTORY": str(tmp_path / "backup")}
        assert await deployment.run_command("new-epoch") == (0, "epoch changed\n")
        async with deployment.start_server() as client:
            client.headers["Authorization"] = authorization
            reply = await add_card(client, "Queued on the device", device_state["revision"])
            snapshot = (await client.get(f"{board_path}/changes?sinceRevision=0")).json()
            photo = await client.get(f"{board_path}/photos/key")

    assert reply["epoch"] != device_state["epoch"]
    assert {card["title"] for card in snapshot["cards"]} == {
        "Before the backup",
        "Queued on the device",
    }
    assert photo.status_code == 200
