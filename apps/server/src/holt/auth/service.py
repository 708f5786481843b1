from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from holt.accounts.service import build_account
from holt.auth.id_tokens import VerifiedIdentity
from holt.auth.schemas import SignInResult
from holt.auth.sessions import create_session
from holt.context import AppContext
from holt.limits import MAX_DISPLAY_NAME_LENGTH
from holt.models.auth import Identity
from holt.models.user import User
from holt.sharing.joining import activate_invitations
from holt.text import collapse_whitespace


async def get_or_create_user(session: AsyncSession, now: datetime, email: str | None) -> User:
    """`email` must be verified. None always creates a user."""
    users = await session.scalars(
        insert(User)
        .values(email=email, created_at=now, last_active_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"last_active_at": now})
        .returning(User)
    )
    return users.one()


async def resolve_identity(
    session: AsyncSession, now: datetime, verified: VerifiedIdentity, refresh_token: str | None
) -> User:
    identity = await session.get(Identity, (verified.provider, verified.subject))
    if identity is not None:
        identity.refresh_token = refresh_token
        return await session.get_one(User, identity.user_id)
    user = await get_or_create_user(session, now, verified.trusted_email)
    # A longer name is left empty rather than cut, so the app asks for one.
    if not user.display_name and len(verified.display_name) <= MAX_DISPLAY_NAME_LENGTH:
        user.display_name = collapse_whitespace(verified.display_name)
    session.add(
        Identity(
            provider=verified.provider,
            subject=verified.subject,
            user_id=user.id,
            refresh_token=refresh_token,
        )
    )
    return user


async def complete_sign_in(context: AppContext, session: AsyncSession, user: User) -> SignInResult:
    now = context.services.clock()
    user.last_active_at = now
    token = create_session(session, context.settings, now, user.id)
    await session.commit()
    await activate_invitations(context, session, user)
    return SignInResult(token=token, account=build_account(user, now))
