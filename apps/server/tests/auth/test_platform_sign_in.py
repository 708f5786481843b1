import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.identity_provider import EXPIRY, TEAM_KEY, sign_in_with_provider

pytestmark = pytest.mark.usefixtures("identity_provider")


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize(
    "fault",
    [
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"iss": "https://issuer.example.com"}, id="issuer"),
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="signature"),
        pytest.param({"nonce": "another-nonce"}, id="nonce"),
        pytest.param({"exp": EXPIRY - 301}, id="expiry"),
        pytest.param({"body": {"idToken": "not-a-token"}}, id="format"),
    ],
)
async def test_wrong_id_token_is_refused(client, provider, fault):
    response = await sign_in_with_provider(client, provider, **fault)

    assert response.json()["code"] == "invalid_credentials"


async def test_google_token_with_nonce_needs_that_nonce(client):
    response = await sign_in_with_provider(client, "google", body={"nonce": None})

    assert response.json()["code"] == "invalid_credentials"


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("apple", {"email_verified": True}, True),
        ("apple", {"email_verified": "true"}, True),
        ("apple", {"email_verified": "false"}, False),
        ("google", {"email_verified": True, "hd": "example.com"}, True),
        ("google", {"email_verified": True}, False),
        ("google", {"email_verified": False, "hd": "example.com"}, False),
    ],
)
async def test_only_trusted_address_joins_existing_account(
    client, owner, provider, claims, is_linked
):
    response = await sign_in_with_provider(client, provider, email="Owner@example.com", **claims)

    account = response.json()["account"]
    assert (account["id"] == str(owner.id)) is is_linked
    assert account["email"] == ("owner@example.com" if is_linked else None)


async def test_gmail_address_is_trusted_under_either_issuer_form(client):
    response = await sign_in_with_provider(
        client, "google", iss="accounts.google.com", email="owner@gmail.com"
    )

    assert response.json()["account"]["email"] == "owner@gmail.com"


async def test_identity_is_keyed_on_subject(client):
    first = await sign_in_with_provider(client, "apple", body={"displayName": "Owner"})
    again = await sign_in_with_provider(client, "apple", email="a@example.com", email_verified=True)
    other = await sign_in_with_provider(client, "apple", sub="subject-2")

    assert again.json()["account"] == first.json()["account"]
    assert first.json()["account"]["displayName"] == "Owner"
    assert other.json()["account"]["id"] != first.json()["account"]["id"]


async def test_apple_code_is_exchanged_with_signed_client_secret(client, identity_provider):
    await sign_in_with_provider(client, "apple")

    (form,) = identity_provider.token_forms
    claims = jwt.decode(
        form["client_secret"],
        jwt.Key.load(TEAM_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        options={"verify_exp": False, "verify_iat": False},
    )
    assert (form["code"], claims["iss"], claims["sub"]) == ("code", "TEAM", "app.holt.mobile")


async def test_account_deletion_revokes_apple_token(client, owner, identity_provider):
    await sign_in_with_provider(client, "apple", email=owner.email, email_verified=True)

    await owner.client.delete("/account")

    assert identity_provider.revoked_tokens == ["apple-refresh-token"]


async def test_account_is_kept_when_revocation_fails(client, owner, identity_provider):
    await sign_in_with_provider(client, "apple", email=owner.email, email_verified=True)
    identity_provider.status = 500

    assert (await owner.client.delete("/account")).json()["code"] == "unavailable"
    assert (await owner.client.get("/account")).status_code == 200


async def test_unconfigured_provider_is_hidden_and_refused(client, settings):
    settings.google_client_id = None

    providers = (await client.get("/api/v1/auth/providers")).json()

    assert providers == {"isAppleEnabled": True, "googleClientId": None}
    assert (await sign_in_with_provider(client, "google")).status_code == 404


@pytest.mark.usefixtures("identity_provider")
async def test_name_from_provider_is_put_on_one_line(client):
    response = await sign_in_with_provider(client, "apple", body={"displayName": " New\nOwner "})

    assert response.json()["account"]["displayName"] == "New Owner"
