"""Verification of Apple's and Google's ID tokens against their published keys."""

import asyncio
import hashlib
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any

import jwt

from holt.errors import ApiError, ErrorCode
from holt.mail.addresses import normalize_email
from holt.models.auth import IdentityProvider
from holt.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
PROVIDER_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    # Set only when the provider is an authority for the address.
    trusted_email: str | None
    display_name: str


@cache
def _get_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, timeout=PROVIDER_TIMEOUT_SECONDS)


async def _decode_id_token(
    id_token: str,
    *,
    keys_url: str,
    issuers: list[str],
    audience: str | None,
    nonce: str | None,
    now: datetime,
) -> dict[str, Any]:
    if audience is None:
        raise ApiError(ErrorCode.NOT_FOUND, "this sign-in provider is not configured")
    try:
        key = await asyncio.to_thread(_get_key_client(keys_url).get_signing_key_from_jwt, id_token)
        claims = jwt.decode(
            id_token,
            key,
            algorithms=["RS256"],
            audience=audience,
            issuer=issuers,
            # PyJWT would compare these with the system time instead of `now`.
            options={"require": ["sub", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ApiError(ErrorCode.UNAVAILABLE, "the provider's keys are unreachable") from error
    except jwt.PyJWTError as error:
        reason = type(error).__name__
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, f"idToken was refused: {reason}") from error
    if claims["exp"] <= now.timestamp():
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "idToken has expired")
    if claims.get("nonce") != nonce:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "nonce does not match idToken")
    return claims


def _read_email(claims: dict[str, Any]) -> str | None:
    try:
        return normalize_email(claims.get("email", ""))
    except ValueError:
        return None


async def verify_apple_token(
    settings: Settings, now: datetime, id_token: str, nonce: str, display_name: str
) -> VerifiedIdentity:
    claims = await _decode_id_token(
        id_token,
        keys_url=f"{settings.apple_auth_url}/keys",
        issuers=[APPLE_ISSUER],
        audience=settings.apple_client_id,
        nonce=hashlib.sha256(nonce.encode()).hexdigest(),
        now=now,
    )
    is_trusted = claims.get("email_verified") in (True, "true")
    email = _read_email(claims) if is_trusted else None
    return VerifiedIdentity(IdentityProvider.APPLE, claims["sub"], email, display_name)


async def verify_google_token(
    settings: Settings, now: datetime, id_token: str, nonce: str | None
) -> VerifiedIdentity:
    claims = await _decode_id_token(
        id_token,
        keys_url=settings.google_keys_url,
        issuers=GOOGLE_ISSUERS,
        audience=settings.google_client_id,
        nonce=nonce,
        now=now,
    )
    email = _read_email(claims)
    # Google verified any other address only once, and it may have changed hands since.
    is_gmail = email is not None and email.endswith("@gmail.com")
    is_workspace = claims.get("email_verified") is True and "hd" in claims
    return VerifiedIdentity(
        IdentityProvider.GOOGLE,
        claims["sub"],
        email if is_gmail or is_workspace else None,
        claims.get("name", ""),
    )
