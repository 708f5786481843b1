import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, require_permission
from holt.assistant import schemas
from holt.assistant.attempts import (
    Reservation,
    call_assistant,
    charge_attempt,
    release_on_failure,
    reserve_attempt,
)
from holt.assistant.board_snapshot import load_board_snapshot
from holt.assistant.card_selection import select_question_content
from holt.assistant.citations import verify_citations
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import ChatMessage, ChatRole, RequestKind

_PAGE_SIZE = 50


async def list_messages(
    session: AsyncSession, board_id: UUID, user_id: UUID, before: int | None
) -> schemas.ChatPage:
    await require_permission(session, board_id, user_id, Permission.READ)
    query = select(ChatMessage).where(
        ChatMessage.board_id == board_id, ChatMessage.user_id == user_id
    )
    if before is not None:
        query = query.where(ChatMessage.sequence_number < before)
    rows = (
        await session.scalars(
            query.order_by(ChatMessage.sequence_number.desc()).limit(_PAGE_SIZE + 1)
        )
    ).all()
    messages = [_convert_message(row) for row in rows[:_PAGE_SIZE]]
    has_more = len(rows) > _PAGE_SIZE
    return schemas.ChatPage(
        messages=messages, next_cursor=messages[-1].sequence_number if has_more else None
    )


async def ask_question(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    request: schemas.ChatRequest,
) -> schemas.ChatMessage:
    await require_permission(session, board_id, user_id, Permission.EDIT)
    reservation = await reserve_attempt(
        context, session, user_id, request.request_id, RequestKind.CHAT
    )
    if not reservation.is_replay:
        async with release_on_failure(session, reservation):
            await _generate_answer(context, session, board_id, reservation, request.question)
    answer = await session.get(ChatMessage, reservation.attempt_id)
    if answer is None or answer.board_id != board_id:
        message = f"requestId {request.request_id} belongs to another board"
        raise ApiError(ErrorCode.CONFLICT, message)
    return _convert_message(answer)


async def _generate_answer(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    reservation: Reservation,
    question: str,
) -> None:
    assistant = context.services.assistant
    snapshot = await load_board_snapshot(session, board_id)
    content = await asyncio.to_thread(
        select_question_content, snapshot.content, question, assistant.content_token_budget
    )
    output = await call_assistant(context, session, assistant.answer_question(question, content))

    await charge_attempt(session, reservation)
    await require_permission(session, board_id, reservation.user_id, Permission.EDIT)
    thread = {
        "board_id": board_id,
        "user_id": reservation.user_id,
        "created_at": context.services.clock(),
    }
    session.add(ChatMessage(role=ChatRole.USER, text=question, **thread))
    # Flushing gives the question the lower sequence number.
    await session.flush()
    session.add(
        ChatMessage(
            id=reservation.attempt_id,
            role=ChatRole.ASSISTANT,
            text=output.answer,
            cited_card_ids=[
                snapshot.card_ids[citation.card]
                for citation in verify_citations(output.citations, content)
            ],
            gaps=list(dict.fromkeys(output.gaps)),
            read_card_count=len(snapshot.content.cards) - content.unread_card_count,
            unread_card_count=content.unread_card_count,
            has_images=snapshot.has_images,
            **thread,
        )
    )
    await session.commit()


def _convert_message(row: ChatMessage) -> schemas.ChatMessage:
    return schemas.ChatMessage.model_validate(row, from_attributes=True)
