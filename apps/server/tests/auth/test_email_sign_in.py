import asyncio

import pytest
from sqlalchemy import text

from tests.support.mail import find_in_latest_message

EMAIL = "new@example.com"


async def request_message(client, email=EMAIL):
    return await client.post("/api/v1/auth/email", json={"email": email})


async def send_code(client, code, email=EMAIL):
    return await client.post("/api/v1/auth/email/code", json={"email": email, "code": code})


async def send_token(client, token):
    return await client.post("/api/v1/auth/email/link", json={"token": token})


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.fixture
async def code(client, inbox):
    await request_message(client)
    return await find_in_latest_message(inbox, EMAIL, r"in the app: (\d{6})\n")


@pytest.fixture
async def token(code, inbox):
    return await find_in_latest_message(inbox, EMAIL, r"http://holt.test/sign-in/(\S+)")


async def test_code_creates_account_without_display_name(client, code):
    result = (await send_code(client, code)).json()

    response = await client.get(
        "/api/v1/account", headers={"Authorization": f"Bearer {result['token']}"}
    )
    assert response.json() == result["account"]
    assert (result["account"]["email"], result["account"]["displayName"]) == (EMAIL, "")


async def test_fetching_link_does_not_use_it_up(client, token):
    page = await client.get(f"/sign-in/{token}")

    assert f'href="holt://sign-in/{token}"' in page.text
    assert (await send_token(client, token)).status_code == 200


async def test_used_code_ends_both_credentials(client, code, token):
    await send_code(client, code)

    assert (await send_code(client, code)).json()["code"] == "invalid_credentials"
    assert (await send_token(client, token)).json()["code"] == "invalid_credentials"


async def test_parallel_requests_redeem_one_message_once(client, code, token):
    responses = await asyncio.gather(
        *(send_token(client, token) for _ in range(3)), *(send_code(client, code) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_credentials_expire_after_15_minutes(client, clock, code, token):
    clock.advance_time(minutes=15)

    assert (await send_code(client, code)).status_code == 400
    assert (await send_token(client, token)).status_code == 400


async def test_credentials_are_stored_hashed(session, code, token):
    row = (
        await session.execute(text("SELECT token_hash, code_hash FROM sign_in_challenges"))
    ).one()

    assert token.encode() not in row.token_hash
    assert code.encode() not in row.code_hash


async def test_five_wrong_attempts_end_code_but_not_link(client, code, token):
    await asyncio.gather(*(send_code(client, build_wrong_code(code)) for _ in range(5)))

    assert (await send_code(client, code)).status_code == 400
    assert (await send_token(client, token)).status_code == 200


async def test_code_is_refused_for_another_address(client, code):
    assert (await send_code(client, code, "other@example.com")).status_code == 400


async def test_earlier_code_survives_resend(client, code):
    await request_message(client)

    assert (await send_code(client, code)).status_code == 200


async def test_sixth_send_is_rate_limited(client, inbox):
    responses = [await request_message(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert len(await inbox.list_messages()) == 5


async def test_sends_are_limited_per_client_address(client, settings):
    settings.requests_per_address_per_minute = 2

    responses = [await request_message(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_answer_is_identical_for_known_and_unknown_address(client, owner):
    known = await request_message(client, owner.email)
    unknown = await request_message(client)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_address_ignores_case_and_surrounding_spaces(client, inbox, owner):
    await request_message(client, "  OWNER@Example.com ")
    code = await find_in_latest_message(inbox, "owner@example.com", r"in the app: (\d{6})")

    response = await send_code(client, code, "Owner@example.COM ")

    assert response.json()["account"]["id"] == str(owner.id)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "owner",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com,b@example.com",
        "=?utf-8?q?b?=@example.com",
        "a\x00@example.com",
    ],
)
async def test_invalid_address_is_refused(client, email):
    assert (await request_message(client, email)).json()["code"] == "invalid_request"
