from dataclasses import dataclass
from uuid import UUID

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from holt.auth.sessions import create_session
from holt.context import AppContext
from holt.models.user import User


@dataclass(frozen=True)
class Account:
    """A signed-in user. The client's paths are relative to /api/v1."""

    id: UUID
    email: str
    token: str
    client: AsyncClient


async def create_account(app: FastAPI, name: str) -> Account:
    context: AppContext = app.state.context
    now = context.services.clock()
    email = f"{name.lower()}@example.com"
    user = User(email=email, display_name=name, created_at=now, last_active_at=now)
    async with context.session_factory() as session:
        session.add(user)
        await session.flush()
        token = create_session(session, context.settings, now, user.id)
        await session.commit()
    client = AsyncClient(
        transport=ASGITransport(app),
        base_url="http://holt.test/api/v1",
        headers={"Authorization": f"Bearer {token}"},
    )
    return Account(id=user.id, email=email, token=token, client=client)
