from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from holt.auth.dependencies import CurrentUser
from holt.dependencies import Context, DatabaseSession
from holt.perspectives import service
from holt.perspectives.schemas import CustomPerspective, PerspectiveList, PerspectiveRequest

router = APIRouter(prefix="/perspectives", tags=["perspectives"])

PerspectiveId = Annotated[UUID, Path(alias="perspectiveId")]


@router.get("")
async def list_perspectives(user: CurrentUser, session: DatabaseSession) -> PerspectiveList:
    return await service.list_perspectives(session, user.id)


@router.put("/{perspectiveId}")
async def save_perspective(
    perspective_id: PerspectiveId,
    body: PerspectiveRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> CustomPerspective:
    """Creates or replaces a custom perspective. The client generates the id."""
    now = context.services.clock()
    return await service.save_perspective(session, user.id, perspective_id, body, now)


@router.delete("/{perspectiveId}", status_code=204)
async def delete_perspective(
    perspective_id: PerspectiveId, user: CurrentUser, session: DatabaseSession
) -> None:
    """Past suggestions keep the perspective's name."""
    await service.delete_perspective(session, user.id, perspective_id)
