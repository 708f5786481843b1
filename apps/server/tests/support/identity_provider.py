"""Apple's and Google's key, token and revocation endpoints, on loopback."""

import hashlib
from dataclasses import dataclass, field
from uuid import uuid4

import jwt
import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

PROVIDER_KEY = rsa.generate_private_key(65537, 2048)
TEAM_KEY = ec.generate_private_key(ec.SECP256R1())
NONCE = "raw-nonce"
# Five minutes after the time of `FakeClock`.
EXPIRY = 1_799_571_900
CLAIMS_BY_PROVIDER = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": "app.holt.mobile",
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    },
    "google": {"iss": "https://accounts.google.com", "aud": "google-client", "nonce": NONCE},
}


@dataclass
class IdentityProvider:
    status: int = 200
    token_forms: list[dict[str, str]] = field(default_factory=list)
    revoked_tokens: list[str] = field(default_factory=list)

    async def get_keys(self, _request: web.Request) -> web.Response:
        key = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
        return web.json_response({"keys": [key | {"kid": "key-1", "alg": "RS256", "use": "sig"}]})

    async def exchange_code(self, request: web.Request) -> web.Response:
        self.token_forms.append(dict(await request.post()))
        return web.json_response({"refresh_token": "apple-refresh-token"}, status=self.status)

    async def revoke_token(self, request: web.Request) -> web.Response:
        self.revoked_tokens.append((await request.post())["token"])
        return web.Response(status=self.status)


@pytest.fixture
async def identity_provider(settings):
    provider = IdentityProvider()
    # Key sets are cached by URL, and a port can be used again.
    prefix = f"/{uuid4()}"
    app = web.Application()
    app.router.add_get(f"{prefix}/keys", provider.get_keys)
    app.router.add_post(f"{prefix}/token", provider.exchange_code)
    app.router.add_post(f"{prefix}/revoke", provider.revoke_token)
    async with TestServer(app) as server:
        settings.apple_auth_url = str(server.make_url(prefix))
        settings.apple_client_id = "app.holt.mobile"
        settings.apple_team_id = "TEAM"
        settings.apple_key_id = "KEY"
        settings.apple_private_key = SecretStr(
            TEAM_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
        )
        settings.google_keys_url = str(server.make_url(f"{prefix}/keys"))
        settings.google_client_id = "google-client"
        yield provider


async def sign_in_with_provider(client, provider, key=PROVIDER_KEY, body=None, **claims):
    payload = CLAIMS_BY_PROVIDER[provider] | {"sub": "subject-1", "exp": EXPIRY} | claims
    id_token = jwt.encode(payload, jwt.Key.load(key, "RS256"), headers={"kid": "key-1"})
    return await client.post(
        f"/api/v1/auth/{provider}",
        json={"idToken": id_token, "nonce": NONCE, "authorizationCode": "code"} | (body or {}),
    )
