"""The production entry point as a child process, with a local SMTP server and model server."""

import asyncio
import json
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from signal import SIGTERM
from subprocess import STDOUT
from typing import Any

from httpx import AsyncClient, TransportError

from tests.support.model_server import ModelServer
from tests.support.processes import run_program, start_process, wait_until_successful
from tests.support.smtp_server import SmtpServer


@dataclass
class Deployment:
    command: list[str]
    directory: Path
    environment: dict[str, str]
    smtp_server: SmtpServer
    model_server: ModelServer
    process: asyncio.subprocess.Process | None = None

    async def run_command(self, *arguments: str) -> tuple[int, str]:
        return await run_program(
            *self.command, *arguments, cwd=self.directory, env=self.environment
        )

    @asynccontextmanager
    async def start_server(self) -> AsyncIterator[AsyncClient]:
        base_url = f"http://127.0.0.1:{self.environment['SERVER_PORT']}"
        with (self.directory / "server.log").open("ab") as log_file:
            async with (
                start_process(
                    *self.command,
                    "start",
                    stop_signal=SIGTERM,
                    cwd=self.directory,
                    env=self.environment,
                    stdout=log_file,
                    stderr=STDOUT,
                ) as process,
                AsyncClient(base_url=base_url, timeout=60, trust_env=False) as client,
            ):
                self.process = process

                async def check_readiness() -> None:
                    assert process.returncode is None, self.read_log()
                    (await client.get("/health/ready")).raise_for_status()

                await wait_until_successful(check_readiness, TransportError)
                yield client

    def read_log(self) -> str:
        return (self.directory / "server.log").read_text()

    def parse_log(self) -> list[dict[str, Any]]:
        return [json.loads(line) for line in self.read_log().splitlines()]

    async def sign_in(self, client: AsyncClient) -> str:
        """Authorises `client` through the emailed link, and returns the link's token."""
        await client.post("/api/v1/auth/email", json={"email": "owner@example.com"})
        text = self.smtp_server.messages[-1].get_body(["plain"]).get_content()
        (link_token,) = re.findall(r"https://holt.example.com/sign-in/(\S+)", text)
        response = await client.post("/api/v1/auth/email/link", json={"token": link_token})
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return link_token
