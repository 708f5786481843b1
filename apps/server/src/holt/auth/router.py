from fastapi import APIRouter, Depends

from holt.auth.apple_client import exchange_authorization_code
from holt.auth.challenges import redeem_code, redeem_token, send_challenge
from holt.auth.dependencies import CurrentPrincipal
from holt.auth.id_tokens import verify_apple_token, verify_google_token
from holt.auth.schemas import (
    AppleSignInRequest,
    CodeSignInRequest,
    GoogleSignInRequest,
    LinkSignInRequest,
    SessionToken,
    SignInEmailRequest,
    SignInProviders,
    SignInResult,
)
from holt.auth.service import complete_sign_in, get_or_create_user, resolve_identity
from holt.auth.sessions import renew_session, revoke_session
from holt.dependencies import Context, DatabaseSession, check_address_limit
from holt.reminders.service import release_device_reminders

router = APIRouter(prefix="/auth", tags=["auth"])
ADDRESS_LIMIT = [Depends(check_address_limit)]


@router.get("/providers")
async def get_sign_in_providers(context: Context) -> SignInProviders:
    return SignInProviders(
        is_apple_enabled=context.settings.apple_client_id is not None,
        google_client_id=context.settings.google_client_id,
    )


@router.post("/email", status_code=204, dependencies=ADDRESS_LIMIT)
async def send_sign_in_email(
    request: SignInEmailRequest, context: Context, session: DatabaseSession
) -> None:
    await send_challenge(context, session, request.email)


@router.post("/email/code", dependencies=ADDRESS_LIMIT)
async def sign_in_with_code(
    request: CodeSignInRequest, context: Context, session: DatabaseSession
) -> SignInResult:
    await redeem_code(context, session, request.email, request.code)
    user = await get_or_create_user(session, context.services.clock(), request.email)
    return await complete_sign_in(context, session, user)


@router.post("/email/link", dependencies=ADDRESS_LIMIT)
async def sign_in_with_link(
    request: LinkSignInRequest, context: Context, session: DatabaseSession
) -> SignInResult:
    email = await redeem_token(context, session, request.token)
    user = await get_or_create_user(session, context.services.clock(), email)
    return await complete_sign_in(context, session, user)


@router.post("/apple", dependencies=ADDRESS_LIMIT)
async def sign_in_with_apple(
    request: AppleSignInRequest, context: Context, session: DatabaseSession
) -> SignInResult:
    settings, now = context.settings, context.services.clock()
    identity = await verify_apple_token(
        settings, now, request.id_token, request.nonce, request.display_name or ""
    )
    refresh_token = await exchange_authorization_code(settings, now, request.authorization_code)
    user = await resolve_identity(session, now, identity, refresh_token)
    return await complete_sign_in(context, session, user)


@router.post("/google", dependencies=ADDRESS_LIMIT)
async def sign_in_with_google(
    request: GoogleSignInRequest, context: Context, session: DatabaseSession
) -> SignInResult:
    now = context.services.clock()
    identity = await verify_google_token(context.settings, now, request.id_token, request.nonce)
    user = await resolve_identity(session, now, identity, refresh_token=None)
    return await complete_sign_in(context, session, user)


@router.post("/refresh")
async def refresh_session(
    principal: CurrentPrincipal, context: Context, session: DatabaseSession
) -> SessionToken:
    now = context.services.clock()
    token = await renew_session(session, context.settings, now, principal.session_id)
    await session.commit()
    return SessionToken(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(principal: CurrentPrincipal, context: Context, session: DatabaseSession) -> None:
    await release_device_reminders(session, context.services.clock(), principal.session_id)
    await revoke_session(session, principal.session_id)
    await session.commit()
    await context.broadcaster.recheck_user(principal.user.id)
