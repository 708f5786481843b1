import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, lock_board, require_permission
from holt.assistant import schemas
from holt.assistant.attempts import (
    call_assistant,
    charge_attempt,
    release_on_failure,
    reserve_attempt,
)
from holt.assistant.board_snapshot import load_board_snapshot
from holt.assistant.card_selection import select_suggestion_content
from holt.assistant.inputs import PreviousSuggestion, SuggestionContext
from holt.assistant.outputs import SuggestionOutput
from holt.assistant.suggestion_placement import find_suggestion_offset, load_anchor
from holt.assistant.text_matching import normalize_text
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import RequestKind
from holt.models.card import Card, Connection
from holt.models.suggestion import Suggestion
from holt.perspectives.service import load_perspective_content
from holt.sync.builders import build_suggestion_new
from holt.sync.schemas.fields import SuggestionFields
from holt.sync.submit import submit_operations


async def generate_suggestion(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    request: schemas.SuggestRequest,
) -> schemas.SuggestResponse:
    await require_permission(session, board_id, user_id, Permission.EDIT)
    reservation = await reserve_attempt(
        context, session, user_id, request.request_id, RequestKind.SUGGESTION
    )
    suggestion_id = reservation.attempt_id
    if reservation.is_replay:
        return schemas.SuggestResponse(suggestion_id=suggestion_id, changes=None)

    assistant = context.services.assistant
    async with release_on_failure(session, reservation):
        content = await _load_content(
            session, board_id, user_id, request, assistant.content_token_budget
        )
        output = await call_assistant(context, session, assistant.generate_suggestion(content))
        _check_is_new(output, content)

        await charge_attempt(session, reservation)
        # The lock keeps simultaneous suggestions from choosing the same free space.
        await lock_board(session, board_id, user_id, Permission.EDIT)
        offset = await find_suggestion_offset(session, board_id, request.card_id)
        fields = SuggestionFields(
            anchor_card_id=request.card_id,
            perspective_id=request.perspective_id,
            perspective_name=content.perspective.name,
            title=output.title,
            notes=output.notes,
            offset_x=offset.x,
            offset_y=offset.y,
        )
        operation = build_suggestion_new(suggestion_id, fields, context.services.clock())
        submission = await submit_operations(
            context, session, board_id, user_id, [operation], is_atomic=True
        )
    return schemas.SuggestResponse(suggestion_id=suggestion_id, changes=submission.parse_changes())


async def _load_content(
    session: AsyncSession,
    board_id: UUID,
    user_id: UUID,
    request: schemas.SuggestRequest,
    token_budget: int,
) -> SuggestionContext:
    perspective = await load_perspective_content(session, user_id, request.perspective_id)
    await load_anchor(session, board_id, request.card_id)
    snapshot = await load_board_snapshot(session, board_id, _filter_neighborhood(request.card_id))
    anchor = next(
        (
            card
            for card in snapshot.content.cards
            if snapshot.card_ids[card.reference] == request.card_id
        ),
        None,
    )
    if anchor is None:
        raise ApiError(ErrorCode.NO_CONTENT, f"card {request.card_id} has no text")
    rows = await session.execute(
        select(Suggestion.title, Suggestion.state)
        .where(Suggestion.anchor_card_id == request.card_id)
        .order_by(Suggestion.created_at.desc())
    )
    previous = [PreviousSuggestion(title, state) for title, state in rows]
    return await asyncio.to_thread(
        select_suggestion_content, snapshot.content, anchor, perspective, previous, token_budget
    )


def _filter_neighborhood(card_id: UUID) -> ColumnElement[bool]:
    is_live = Connection.deleted_at.is_(None)
    children = select(Connection.to_card_id).where(is_live, Connection.from_card_id == card_id)
    parents = select(Connection.from_card_id).where(is_live, Connection.to_card_id == card_id)
    return or_(
        Card.id == card_id,
        Card.id.in_(children.correlate(None)),
        Card.id.in_(parents.correlate(None)),
    )


def _check_is_new(output: SuggestionOutput, content: SuggestionContext) -> None:
    title = normalize_text(output.title)
    if any(normalize_text(previous.title) == title for previous in content.previous_suggestions):
        raise ApiError(ErrorCode.ASSISTANT_FAILED, "the assistant repeated an earlier suggestion")
