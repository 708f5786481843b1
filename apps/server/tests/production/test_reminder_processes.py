import asyncio
import sys
from datetime import timedelta
from pathlib import Path
from subprocess import PIPE
from uuid import uuid4

from holt.clock import get_system_time
from tests.support.operations import build_card, build_request
from tests.support.processes import start_process

SERVER_DIRECTORY = Path(__file__).parents[2]


def start_job_process(deployment):
    return start_process(
        *(sys.executable, "-m", "tests.support.reminder_process"),
        cwd=SERVER_DIRECTORY,
        env=deployment.environment,
        stdin=PIPE,
        stdout=PIPE,
    )


async def run_job(process, now):
    process.stdin.write(f"{now.isoformat()}\n".encode())
    assert await process.stdout.readline() == b"done\n"


async def test_two_processes_email_each_reminder_once(deployment):
    board_id = str(uuid4())
    async with deployment.start_server() as client:
        await deployment.sign_in(client)
        await client.post("/api/v1/boards", json={"id": board_id, "title": "Coffee bike"})
        request = build_request(build_card(kind="sticky", title="Who buys?"))
        await client.post(f"/api/v1/boards/{board_id}/operations", json=request)
        await client.patch("/api/v1/account", json={"remindersOn": True})
    messages = deployment.smtp_server.messages
    messages.clear()
    start_time = get_system_time()
    message_counts = []
    async with start_job_process(deployment) as first, start_job_process(deployment) as second:
        for week in range(5):
            now = start_time + timedelta(weeks=week)
            await asyncio.gather(run_job(first, now), run_job(second, now))
            message_counts.append(len(messages))

    assert message_counts == [0, 1, 2, 3, 3]
    assert "“Who buys?”" in messages[0].get_body(["plain"]).get_content()
    assert messages[0]["List-Unsubscribe"].startswith("<https://holt.example.com/unsubscribe/")
