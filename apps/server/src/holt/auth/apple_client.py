"""Apple's token and revocation endpoints."""

from datetime import datetime, timedelta

import httpx
import jwt
import structlog

from holt.auth.id_tokens import APPLE_ISSUER, PROVIDER_TIMEOUT_SECONDS
from holt.errors import ApiError, ErrorCode
from holt.settings import Settings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = structlog.get_logger()


async def _post_form(
    settings: Settings, now: datetime, path: str, form: dict[str, str]
) -> httpx.Response:
    if settings.apple_private_key is None:
        raise ApiError(ErrorCode.UNAVAILABLE, "APPLE_PRIVATE_KEY is not configured")
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    client_secret = jwt.encode(
        claims,
        jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256"),
        headers={"kid": settings.apple_key_id},
    )
    try:
        async with httpx.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS) as client:
            response = await client.post(
                f"{settings.apple_auth_url}/{path}",
                data={"client_id": settings.apple_client_id, "client_secret": client_secret} | form,
            )
    except httpx.HTTPError as error:
        raise ApiError(ErrorCode.UNAVAILABLE, f"Apple's {path} endpoint is unreachable") from error
    if not response.is_success:
        logger.warning("apple_request_refused", endpoint=path, status_code=response.status_code)
    if response.is_server_error:
        raise ApiError(ErrorCode.UNAVAILABLE, f"Apple's {path} endpoint failed")
    return response


async def exchange_authorization_code(settings: Settings, now: datetime, code: str) -> str:
    """Returns the refresh token."""
    form = {"grant_type": "authorization_code", "code": code}
    response = await _post_form(settings, now, "token", form)
    if not response.is_success:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "authorizationCode was refused")
    return str(response.json()["refresh_token"])


async def revoke_refresh_token(settings: Settings, now: datetime, refresh_token: str) -> None:
    """Apple also answers 200 for a token that was revoked earlier, so a retry is safe."""
    form = {"token": refresh_token, "token_type_hint": "refresh_token"}
    response = await _post_form(settings, now, "revoke", form)
    if not response.is_success:
        raise ApiError(ErrorCode.UNAVAILABLE, f"Apple's revoke answered {response.status_code}")
