import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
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
from holt.assistant.card_selection import select_plan_content
from holt.assistant.outputs import SectionOutput
from holt.assistant.plan_sections import finalize_plan, format_plan_text
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import PlanDraft, RequestKind
from holt.models.card import Card, CardStatus


async def load_plan(session: AsyncSession, board_id: UUID, user_id: UUID) -> schemas.PlanResponse:
    await require_permission(session, board_id, user_id, Permission.READ)
    row = await session.scalar(select(PlanDraft).where(PlanDraft.board_id == board_id))
    if row is None:
        return schemas.PlanResponse(plan=None)
    sections = [SectionOutput.model_validate(section) for section in row.sections]
    return schemas.PlanResponse(
        plan=schemas.PlanDraft(
            title=row.title,
            sections=[schemas.PlanSection.model_validate(section) for section in row.sections],
            gaps=row.gaps,
            text=format_plan_text(row.title, sections, row.gaps),
            read_card_count=row.read_card_count,
            unread_card_count=row.unread_card_count,
            has_images=row.has_images,
            board_revision=row.board_revision,
            generated_at=row.generated_at,
        )
    )


async def generate_plan(
    context: AppContext, session: AsyncSession, board_id: UUID, user_id: UUID, request_id: UUID
) -> schemas.PlanResponse:
    await require_permission(session, board_id, user_id, Permission.EDIT)
    reservation = await reserve_attempt(context, session, user_id, request_id, RequestKind.PLAN)
    if not reservation.is_replay:
        async with release_on_failure(session, reservation):
            await _replace_plan(context, session, board_id, reservation)
    return await load_plan(session, board_id, user_id)


async def _replace_plan(
    context: AppContext, session: AsyncSession, board_id: UUID, reservation: Reservation
) -> None:
    assistant = context.services.assistant
    snapshot = await load_board_snapshot(session, board_id, Card.status != CardStatus.DROPPED)
    if not snapshot.content.cards:
        raise ApiError(ErrorCode.NO_CONTENT, f"board {board_id} has no card with text")
    content = await asyncio.to_thread(
        select_plan_content, snapshot.content, assistant.content_token_budget
    )
    output = await call_assistant(context, session, assistant.generate_plan(content))

    await charge_attempt(session, reservation)
    await require_permission(session, board_id, reservation.user_id, Permission.EDIT)
    sections, gaps = finalize_plan(output, snapshot.content)
    values = {
        "title": content.title,
        "sections": [section.model_dump() for section in sections],
        "gaps": gaps,
        "read_card_count": len(snapshot.content.cards) - content.unread_card_count,
        "unread_card_count": content.unread_card_count,
        "has_images": snapshot.has_images,
        "board_revision": snapshot.revision,
        "generated_at": context.services.clock(),
    }
    await session.execute(
        insert(PlanDraft)
        .values(board_id=board_id, **values)
        .on_conflict_do_update(index_elements=[PlanDraft.board_id], set_=values)
    )
    await session.commit()
