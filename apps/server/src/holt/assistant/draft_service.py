import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from holt.assistant import schemas
from holt.assistant.attempts import (
    call_assistant,
    charge_attempt,
    release_on_failure,
    reserve_attempt,
)
from holt.assistant.draft_operations import build_draft_operations
from holt.assistant.inputs import InterviewAnswer
from holt.assistant.outputs import DraftOutput
from holt.boards.service import create_board_with_operations
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import AssistantAttempt, RequestKind


async def generate_questions(
    context: AppContext, session: AsyncSession, user_id: UUID, request: schemas.QuestionsRequest
) -> schemas.QuestionsResponse:
    reservation = await reserve_attempt(
        context, session, user_id, request.request_id, RequestKind.INTERVIEW
    )
    if reservation.is_replay:
        attempt = await session.get_one(AssistantAttempt, reservation.attempt_id)
        return schemas.QuestionsResponse(questions=attempt.questions)
    async with release_on_failure(session, reservation):
        output = await call_assistant(
            context, session, context.services.assistant.generate_questions(request.sentence)
        )
        attempt = await charge_attempt(session, reservation)
        attempt.questions = output.questions
        await session.commit()
    return schemas.QuestionsResponse(questions=output.questions)


async def build_draft(
    context: AppContext,
    session: AsyncSession,
    user_id: UUID,
    request: schemas.DraftRequest,
    wait_for_cancellation: Callable[[], Awaitable[None]],
) -> schemas.DraftResponse:
    reservation = await reserve_attempt(
        context, session, user_id, request.request_id, RequestKind.DRAFT
    )
    board_id = reservation.attempt_id
    if reservation.is_replay:
        return schemas.DraftResponse(board_id=board_id)
    answers = [InterviewAnswer(item.question, item.answer) for item in request.answers]
    async with release_on_failure(session, reservation):
        call = context.services.assistant.build_draft(request.sentence, answers)
        draft = await call_assistant(
            context, session, _run_until_cancelled(call, wait_for_cancellation())
        )
        operations = build_draft_operations(
            draft, request.sentence, context.services.clock(), is_landscape=request.is_landscape
        )
        await charge_attempt(session, reservation)
        await create_board_with_operations(
            context, session, board_id, user_id, draft.title, operations
        )
    return schemas.DraftResponse(board_id=board_id)


async def _run_until_cancelled(
    call: Awaitable[DraftOutput], cancellation: Awaitable[None]
) -> DraftOutput:
    """Stopping at once frees the reservation, so that the user can build again straight away."""
    call_task = asyncio.ensure_future(call)
    cancellation_task = asyncio.ensure_future(cancellation)
    try:
        await asyncio.wait({call_task, cancellation_task}, return_when=asyncio.FIRST_COMPLETED)
        if not call_task.done():
            raise ApiError(ErrorCode.ASSISTANT_FAILED, "the client closed the connection")
        return call_task.result()
    finally:
        call_task.cancel()
        cancellation_task.cancel()
