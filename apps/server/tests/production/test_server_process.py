import sys
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.fake_assistant import DRAFT
from tests.support.model_server import build_completion
from tests.support.processes import run_successfully, wait_until_successful
from tests.support.sockets import connect_socket

SERVER_DIRECTORY = Path(__file__).parents[2]
SENTENCE = "A coffee bike at the station"


async def assert_main_flow_works(deployment):
    deployment.model_server.reply = build_completion(DRAFT.model_dump_json())
    async with deployment.start_server() as client:
        dev_login = await client.post("/dev/login", json={"email": "owner@example.com"})
        dev_inbox = await client.get("/dev/inbox")
        await deployment.sign_in(client)
        await client.post("/api/v1/draft/build", json={"sentence": SENTENCE, "answers": []})
        boards = (await client.get("/api/v1/boards")).json()["boards"]
        receipt = await client.post(
            "/api/v1/billing/receipts", json={"receipt": f"sandbox:monthly:{uuid4()}"}
        )

    assert [board["title"] for board in boards] == ["Coffee bike"]
    assert (dev_login.status_code, dev_inbox.status_code) == (404, 404)
    assert receipt.json()["code"] == "invalid_receipt"


async def test_production_entry_signs_in_and_builds_board(deployment):
    await assert_main_flow_works(deployment)


@pytest.mark.integration
async def test_wheel_works_outside_checkout(deployment, tmp_path):
    await run_successfully(
        "poetry", "build", "--format=wheel", f"--output={tmp_path}", cwd=SERVER_DIRECTORY
    )
    await run_successfully(sys.executable, "-m", "venv", tmp_path / "venv")
    await run_successfully(tmp_path / "venv/bin/pip", "install", *tmp_path.glob("*.whl"))
    deployment.command = [str(tmp_path / "venv/bin/holt")]

    await assert_main_flow_works(deployment)

    del deployment.environment["SECRET_KEY"]
    exit_code, output = await deployment.run_command("start")
    assert (exit_code, "SECRET_KEY: Field required" in output) == (1, True)


async def test_debug_log_is_json_without_tokens_addresses_or_board_text(deployment):
    deployment.environment["LOG_LEVEL"] = "debug"
    async with deployment.start_server() as client:
        link_token = await deployment.sign_in(client)
        await client.get(f"/sign-in/{link_token}")
        await client.get(f"/unknown/{link_token}?token={link_token}")
        await client.post("/api/v1/boards", json={"id": str(uuid4()), "title": SENTENCE})
        session_token = client.headers["Authorization"].removeprefix("Bearer ")
        socket_url = f"ws://{client.base_url.netloc.decode()}/socket.io/?EIO=4&transport=websocket"
        async with connect_socket(socket_url, {"token": session_token}):
            pass

    assert "/sign-in/{token}" in [entry.get("route") for entry in deployment.parse_log()]
    for secret in (link_token, session_token[-15:], "owner@example.com", SENTENCE):
        assert secret not in deployment.read_log()


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_address"), [("", "127.0.0.1"), ('["127.0.0.1"]', "192.0.2.2")]
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    deployment, trusted_proxies, expected_address
):
    deployment.environment["TRUSTED_PROXIES"] = trusted_proxies
    async with deployment.start_server() as client:
        await client.get("/health/live", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    (entry,) = (entry for entry in deployment.parse_log() if entry.get("route") == "/health/live")
    assert entry["client_address"] == expected_address


async def test_sigterm_lets_request_in_progress_finish(deployment):
    async def stream_body_across_shutdown():
        yield b'{"email": '
        # Answered after the first request's headers were read, since it was sent later.
        await client.get("/health/live")
        deployment.process.terminate()
        await wait_until_successful(assert_shutdown_started, AssertionError)
        yield b'"owner@example.com"}'

    async def assert_shutdown_started():
        assert "Waiting for connections to close" in deployment.read_log()

    async with deployment.start_server() as client:
        response = await client.post(
            "/api/v1/auth/email",
            content=stream_body_across_shutdown(),
            headers={"Content-Type": "application/json"},
        )
        exit_code = await deployment.process.wait()

    assert (response.status_code, exit_code) == (204, 0)


async def test_operator_grants_plan(deployment):
    async with deployment.start_server() as client:
        await deployment.sign_in(client)

        await deployment.run_command("grant-plan", "Owner@example.com", "--until", "2100-01-01")

        assert (await client.get("/api/v1/account")).json()["plan"] == "paid"
