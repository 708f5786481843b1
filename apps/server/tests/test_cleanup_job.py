from sqlalchemy import select

from holt.jobs import run_cleanup
from holt.models.auth import SignInChallenge, UserSession


async def test_cleanup_deletes_only_expired_tokens(context, session, client, clock, owner, editor):
    await client.post("/api/v1/auth/email", json={"email": "early@example.com"})
    clock.advance_time(days=29)
    await editor.client.post("/auth/refresh")
    clock.advance_time(days=1)
    await client.post("/api/v1/auth/email", json={"email": "late@example.com"})

    await run_cleanup(context)

    assert (await session.scalars(select(UserSession.user_id))).all() == [editor.id]
    assert (await session.scalars(select(SignInChallenge.email))).all() == ["late@example.com"]
