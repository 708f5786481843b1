from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.models.auth import UserSession
from holt.models.user import User
from holt.settings import Settings

SESSION_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class Principal:
    user: User
    session_id: UUID


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")


def _encode_token(settings: Settings, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, _load_key(settings))


def create_session(session: AsyncSession, settings: Settings, now: datetime, user_id: UUID) -> str:
    """Adds a session for the caller to commit, and returns its token."""
    user_session = UserSession(id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    return _encode_token(settings, user_session.id, user_session.expires_at)


async def renew_session(
    session: AsyncSession, settings: Settings, now: datetime, session_id: UUID
) -> str:
    """Earlier tokens stay valid until they expire, so a lost reply signs nobody out."""
    expires_at = now + SESSION_LIFETIME
    await session.execute(
        update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
    )
    return _encode_token(settings, session_id, expires_at)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def authenticate_token(
    session: AsyncSession, settings: Settings, now: datetime, token: str
) -> Principal | None:
    """Returns None for a malformed, forged, expired or revoked token."""
    if not token.isascii():
        return None
    try:
        claims = jwt.decode(
            token,
            _load_key(settings),
            # PyJWT would compare `exp` with the system time instead of `now`.
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        return None
    if claims["exp"] <= now.timestamp():
        return None
    session_id = UUID(claims["sid"])
    user = await session.scalar(select(User).join(UserSession).where(UserSession.id == session_id))
    return None if user is None else Principal(user, session_id)
