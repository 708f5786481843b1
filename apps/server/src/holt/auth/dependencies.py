from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from holt.auth.sessions import Principal, authenticate_token
from holt.dependencies import Context, DatabaseSession
from holt.errors import ApiError, ErrorCode
from holt.models.user import User

# Reminders are days apart, so `last_active_at` need not cost a write on every request.
ACTIVITY_RESOLUTION = timedelta(hours=1)


async def get_principal(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    context: Context,
    session: DatabaseSession,
) -> Principal:
    now = context.services.clock()
    principal = await authenticate_token(session, context.settings, now, credentials.credentials)
    if principal is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "session token is invalid, expired or revoked")
    if now - principal.user.last_active_at >= ACTIVITY_RESOLUTION:
        principal.user.last_active_at = now
    # Also returns the connection to the pool, so a route starts with no open transaction.
    await session.commit()
    return principal


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]
