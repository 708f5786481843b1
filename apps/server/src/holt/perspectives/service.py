from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from holt.assistant.inputs import PerspectiveContent
from holt.errors import ApiError, ErrorCode
from holt.models.assistant import Perspective
from holt.perspectives.built_ins import BUILT_IN_PERSPECTIVES, BuiltInPerspectiveId
from holt.perspectives.schemas import (
    BuiltInPerspective,
    CustomPerspective,
    PerspectiveList,
    PerspectiveRequest,
)


async def list_perspectives(session: AsyncSession, user_id: UUID) -> PerspectiveList:
    rows = await session.execute(
        select(Perspective.id, Perspective.name, Perspective.instruction)
        .where(Perspective.owner_id == user_id)
        .order_by(Perspective.created_at, Perspective.id)
    )
    return PerspectiveList(
        built_in=[
            BuiltInPerspective(
                id=BuiltInPerspectiveId(key), name=content.name, instruction=content.instruction
            )
            for key, content in BUILT_IN_PERSPECTIVES.items()
        ],
        custom=[CustomPerspective.model_validate(row, from_attributes=True) for row in rows],
    )


async def load_perspective_content(
    session: AsyncSession, user_id: UUID, perspective_id: UUID
) -> PerspectiveContent:
    if built_in := BUILT_IN_PERSPECTIVES.get(str(perspective_id)):
        return built_in
    perspective = await session.get(Perspective, perspective_id)
    if perspective is None or perspective.owner_id != user_id:
        raise _build_not_found_error(perspective_id)
    return PerspectiveContent(perspective.name, perspective.instruction)


async def save_perspective(
    session: AsyncSession,
    user_id: UUID,
    perspective_id: UUID,
    request: PerspectiveRequest,
    now: datetime,
) -> CustomPerspective:
    if str(perspective_id) in BUILT_IN_PERSPECTIVES:
        raise ApiError(ErrorCode.FORBIDDEN, f"perspective {perspective_id} is built in")
    values = {"name": request.name, "instruction": request.instruction}
    saved_id = await session.scalar(
        insert(Perspective)
        .values(id=perspective_id, owner_id=user_id, created_at=now, **values)
        .on_conflict_do_update(
            index_elements=[Perspective.id], set_=values, where=Perspective.owner_id == user_id
        )
        .returning(Perspective.id)
    )
    if saved_id is None:
        raise _build_not_found_error(perspective_id)
    await session.commit()
    return CustomPerspective(id=saved_id, name=request.name, instruction=request.instruction)


async def delete_perspective(session: AsyncSession, user_id: UUID, perspective_id: UUID) -> None:
    await session.execute(
        delete(Perspective).where(Perspective.id == perspective_id, Perspective.owner_id == user_id)
    )
    await session.commit()


def _build_not_found_error(perspective_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"perspective {perspective_id} was not found")
