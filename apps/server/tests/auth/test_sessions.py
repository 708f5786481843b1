import jwt
import pytest

from holt.auth.sessions import create_session


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.mark.parametrize(
    "headers", [{}, build_headers("not-a-token"), {"Authorization": "Basic x"}]
)
async def test_missing_or_malformed_token_is_refused(client, headers):
    response = await client.get("/api/v1/account", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32), "HS256"), (None, "none")]
)
async def test_token_with_another_signature_is_refused(owner, key, algorithm):
    claims = jwt.decode(owner.token, options={"verify_signature": False})

    headers = build_headers(jwt.encode(claims, key, algorithm))

    assert (await owner.client.get("/account", headers=headers)).status_code == 401


async def test_renewed_token_outlives_original(owner, clock):
    clock.advance_time(days=29)
    renewed_token = (await owner.client.post("/auth/refresh")).json()["token"]
    clock.advance_time(days=1)

    assert (await owner.client.get("/account")).status_code == 401
    renewed = await owner.client.get("/account", headers=build_headers(renewed_token))
    assert renewed.status_code == 200


async def test_sign_out_revokes_every_token_of_session(owner):
    renewed_token = (await owner.client.post("/auth/refresh")).json()["token"]

    await owner.client.post("/auth/sign-out")

    for token in (owner.token, renewed_token):
        assert (await owner.client.get("/account", headers=build_headers(token))).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(owner, session, settings, clock):
    other_token = create_session(session, settings, clock(), owner.id)
    await session.commit()

    await owner.client.post("/auth/sign-out")

    response = await owner.client.get("/account", headers=build_headers(other_token))
    assert response.status_code == 200
