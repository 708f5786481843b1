from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from sqlalchemy.ext.asyncio import AsyncSession

from holt.context import AppContext


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session


# Services commit explicitly. The function scope returns the connection before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

BoardId = Annotated[UUID, Path(alias="boardId")]


async def check_address_limit(request: Request, context: Context) -> None:
    """A dependency for routes that need no session."""
    limit = f"{context.settings.requests_per_address_per_minute}/minute"
    address = request.client.host if request.client else "unknown"
    await context.rate_limiter.check_limit(limit, "client address", address)
