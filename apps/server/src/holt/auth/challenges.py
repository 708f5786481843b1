"""Sign-in by email. It never reads the users table, so no answer reveals an account."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.hashing import hash_secret
from holt.limits import SIGN_IN_CODE_LENGTH, SIGN_IN_EXPIRY_MINUTES
from holt.mail.messages import build_message
from holt.models.auth import SignInChallenge

MAX_CODE_ATTEMPTS = 5
# With MAX_CODE_ATTEMPTS, the daily limit bounds guessing at 100 of a million codes a day.
SEND_LIMITS = ("5/15 minutes", "20/day")


def _build_refusal() -> ApiError:
    return ApiError(ErrorCode.INVALID_CREDENTIALS, "code or token is wrong, used or expired")


async def send_challenge(context: AppContext, session: AsyncSession, email: str) -> None:
    settings = context.settings
    for limit in SEND_LIMITS:
        email_hash = hash_secret(settings, "email", email).hex()
        await context.rate_limiter.check_limit(limit, "sign-in mail", email_hash)
    token = secrets.token_urlsafe(32)
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    session.add(
        SignInChallenge(
            email=email,
            token_hash=hash_secret(settings, "sign-in token", token),
            code_hash=hash_secret(settings, "sign-in code", f"{email}:{code}"),
            expires_at=context.services.clock() + timedelta(minutes=SIGN_IN_EXPIRY_MINUTES),
        )
    )
    await session.commit()
    await context.services.mailer.send_message(
        build_message(
            recipient=email,
            subject=f"{code} is your Holt sign-in code",
            introduction="Open this on the phone or tablet where you use Holt.",
            action_label="Sign in to Holt",
            action_url=f"{settings.public_url}/sign-in/{token}",
            code=code,
            footer=(
                f"The link and the code work once, for {SIGN_IN_EXPIRY_MINUTES} minutes. "
                "If you didn’t ask to sign in, you can ignore this message."
            ),
        )
    )


async def redeem_code(context: AppContext, session: AsyncSession, email: str, code: str) -> None:
    """Counts the attempt against every open challenge of `email`. Their links stay usable."""
    challenges = await session.execute(
        update(SignInChallenge)
        .where(
            SignInChallenge.email == email,
            SignInChallenge.expires_at > context.services.clock(),
            SignInChallenge.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=SignInChallenge.attempt_count + 1)
        .returning(SignInChallenge.code_hash)
    )
    code_hash = hash_secret(context.settings, "sign-in code", f"{email}:{code}")
    if not any(hmac.compare_digest(stored, code_hash) for stored in challenges.scalars()):
        await session.commit()
        raise _build_refusal()
    await session.execute(delete(SignInChallenge).where(SignInChallenge.email == email))


async def redeem_token(context: AppContext, session: AsyncSession, token: str) -> str:
    """Returns the address that received `token`, and deletes all of its challenges."""
    token_hash = hash_secret(context.settings, "sign-in token", token)
    recipient = select(SignInChallenge.email).where(
        SignInChallenge.token_hash == token_hash,
        SignInChallenge.expires_at > context.services.clock(),
    )
    deleted = await session.execute(
        delete(SignInChallenge)
        .where(SignInChallenge.email == recipient.scalar_subquery())
        .returning(SignInChallenge.token_hash, SignInChallenge.email)
    )
    # Absent when a parallel request deleted this token's row first.
    email = next((email for stored, email in deleted if stored == token_hash), None)
    if email is None:
        raise _build_refusal()
    return email
