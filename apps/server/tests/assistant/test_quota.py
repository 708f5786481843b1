import asyncio
from collections import Counter
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from holt.assistant.interface import AssistantError
from holt.context import AppContext
from holt.models.user import Plan
from tests.assistant.helpers import (
    ask_question,
    fetch_remaining_count,
    request_suggestion,
    update_user,
)
from tests.support.accounts import Account
from tests.support.clock import FakeClock
from tests.support.fake_assistant import FakeAssistant
from tests.support.operations import (
    get_changes,
)


async def test_twenty_parallel_requests_with_one_suggestion_left_yield_one(
    context: AppContext, owner: Account, board_id: UUID, card_id: str
) -> None:
    await update_user(context, owner, free_suggestions_used=9)

    responses = await asyncio.gather(
        *(request_suggestion(owner, board_id, card_id) for _ in range(20))
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 402: 19}
    assert len((await get_changes(owner, board_id))["suggestions"]) == 1
    assert await fetch_remaining_count(owner, "suggestions") == 0


async def test_sixth_question_gets_paywall(owner: Account, board_id: UUID) -> None:
    statuses = [(await ask_question(owner, board_id)).status_code for _ in range(6)]

    assert statuses == [200, 200, 200, 200, 200, 402]


async def test_editor_uses_their_own_quota(owner: Account, editor: Account, board_id: UUID) -> None:
    await ask_question(editor, board_id)

    assert await fetch_remaining_count(editor, "questions") == 4
    assert await fetch_remaining_count(owner, "questions") == 5


async def test_parallel_retries_share_one_call_and_one_charge(
    owner: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    request_id = str(uuid4())

    responses = await asyncio.gather(
        *(ask_question(owner, board_id, requestId=request_id) for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(assistant.inputs) == 1
    assert await fetch_remaining_count(owner, "questions") == 4


async def test_retry_after_a_failure_calls_the_assistant_again(
    owner: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    request_id = str(uuid4())
    assistant.error = AssistantError()
    await ask_question(owner, board_id, requestId=request_id)
    assistant.error = None

    assert (await ask_question(owner, board_id, requestId=request_id)).status_code == 200


async def test_no_transaction_is_open_during_the_call(
    session: AsyncSession, owner: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    assistant.can_reply.clear()
    request = asyncio.create_task(ask_question(owner, board_id))
    await assistant.was_called.wait()

    open_count = await session.scalar(
        text(
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND state = 'idle in transaction'"
        )
    )
    assistant.can_reply.set()
    await request

    assert open_count == 0


async def test_reply_after_its_reservation_expired_is_not_stored_or_charged(
    context: AppContext, owner: Account, board_id: UUID, assistant: FakeAssistant, clock: FakeClock
) -> None:
    await update_user(context, owner, free_chat_used=4)
    assistant.can_reply.clear()
    late_request = asyncio.create_task(ask_question(owner, board_id))
    await assistant.was_called.wait()
    assistant.was_called.clear()
    clock.advance_time(seconds=46)
    next_request = asyncio.create_task(ask_question(owner, board_id))
    await assistant.was_called.wait()

    assistant.can_reply.set()

    responses = await asyncio.gather(late_request, next_request)
    assert [response.status_code for response in responses] == [504, 200]


async def test_subscriber_is_told_when_the_61st_request_is_allowed(
    subscriber: Account, board_id: UUID, clock: FakeClock
) -> None:
    for _ in range(60):
        assert (await ask_question(subscriber, board_id)).status_code == 200
        clock.advance_time(seconds=10)

    refused = await ask_question(subscriber, board_id)
    clock.advance_time(minutes=50)

    assert refused.json()["retryAt"] == "2027-01-10T10:00:00Z"
    assert (await ask_question(subscriber, board_id)).status_code == 200


async def test_failed_calls_use_no_quota_but_are_rate_limited(
    owner: Account, board_id: UUID, assistant: FakeAssistant
) -> None:
    assistant.error = AssistantError()

    codes = [(await ask_question(owner, board_id)).json()["code"] for _ in range(21)]

    assert codes == ["assistant_failed"] * 20 + ["rate_limited"]
    assert await fetch_remaining_count(owner, "questions") == 5


async def test_free_quota_is_untouched_while_subscribed_and_applies_after_the_plan_lapses(
    context: AppContext, owner: Account, board_id: UUID, clock: FakeClock
) -> None:
    expires_at = clock.now + timedelta(minutes=5)
    await update_user(context, owner, plan=Plan.PAID, plan_expires_at=expires_at, free_chat_used=4)
    await ask_question(owner, board_id)
    clock.advance_time(minutes=5)

    statuses = [(await ask_question(owner, board_id)).status_code for _ in range(2)]

    assert statuses == [200, 402]
