"""An OpenAI-compatible server on loopback that records requests and sends a prepared reply."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Any

from aiohttp import web
from aiohttp.test_utils import TestServer


def build_completion(
    content: str | None, finish_reason: str = "stop", refusal: str | None = None
) -> dict[str, Any]:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"choices": [{"message": message, "finish_reason": finish_reason}]}


@dataclass
class ModelServer:
    base_url: str = ""
    status: int = 200
    reply: dict[str, Any] = field(default_factory=dict)
    is_hung: bool = False
    was_called: asyncio.Event = field(default_factory=asyncio.Event)
    request_bodies: list[dict[str, Any]] = field(default_factory=list)
    request_headers: list[dict[str, str]] = field(default_factory=list)

    async def handle_completion(self, request: web.Request) -> web.Response:
        self.request_bodies.append(await request.json())
        self.request_headers.append(dict(request.headers))
        self.was_called.set()
        if self.is_hung:
            await asyncio.Event().wait()
        return web.json_response(self.reply, status=self.status)


@asynccontextmanager
async def start_model_server() -> AsyncIterator[ModelServer]:
    model_server = ModelServer()
    app = web.Application()
    app.router.add_post("/v1/chat/completions", model_server.handle_completion)
    async with TestServer(app) as server:
        model_server.base_url = str(server.make_url("/v1"))
        yield model_server
