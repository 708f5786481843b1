from sqlalchemy import select

from holt.jobs import run_cleanup
from holt.models.assistant import AssistantAttempt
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


async def test_cleanup_deletes_assistant_attempts_after_a_day(context, session, clock, owner):
    await owner.client.post("/interview/questions", json={"sentence": "A coffee bike."})
    clock.advance_time(hours=25)
    await owner.client.post("/interview/questions", json={"sentence": "A coffee bike."})

    await run_cleanup(context)

    assert (await session.scalars(select(AssistantAttempt.created_at))).all() == [clock.now]
