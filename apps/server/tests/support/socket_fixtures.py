from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AsyncExitStack
from uuid import UUID

import pytest
from fastapi import FastAPI

from tests.support.accounts import Account
from tests.support.sockets import SocketClient, connect_socket, serve_app


@pytest.fixture
async def socket_url(app: FastAPI) -> AsyncIterator[str]:
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def open_socket(socket_url: str) -> AsyncIterator[Callable[..., Awaitable[SocketClient]]]:
    """Connects an account, and joins `board_id` when one is given."""
    async with AsyncExitStack() as stack:

        async def open_socket(
            account: Account, board_id: UUID | None = None, url: str = socket_url
        ) -> SocketClient:
            client = await stack.enter_async_context(connect_socket(url, {"token": account.token}))
            if board_id is not None:
                assert "code" not in await client.join_board(board_id)
            return client

        yield open_socket
