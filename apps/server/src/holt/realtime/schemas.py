from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, with_config
from typing_extensions import TypedDict

from holt import limits
from holt.models.member import Role
from holt.schemas import WIRE_CONFIG, ApiModel, Text
from holt.sync.schemas.fields import Coordinate, Point, StrokeColor, StrokePoint, StrokeWidth
from holt.sync.schemas.requests import OperationsRequest


class SocketAuth(ApiModel):
    token: Text


class RoomRequest(ApiModel):
    """The payload of `join` and `leave`. A socket is in one room, so a join replaces the last."""

    board_id: UUID


class JoinResponse(ApiModel):
    board_id: UUID
    role: Role
    epoch: UUID
    revision: int


class SocketOperationsRequest(OperationsRequest):
    """The payload of an event that is named after an operation type."""

    board_id: UUID


@with_config(WIRE_CONFIG)
class DraggedCard(TypedDict):
    id: UUID
    x: Coordinate
    y: Coordinate


@with_config(WIRE_CONFIG)
class StrokeProgress(TypedDict):
    """The points added to a stroke in progress since the previous message."""

    id: UUID
    color: StrokeColor
    width: StrokeWidth
    start_index: Annotated[int, Field(strict=True, ge=0, le=1_000_000)]
    points: Annotated[list[StrokePoint], Field(max_length=limits.MAX_PRESENCE_POINT_COUNT)]


class CursorRequest(ApiModel):
    board_id: UUID
    pointer: Point | None
    dragged_cards: list[DraggedCard] = Field(
        default_factory=list, max_length=limits.MAX_PRESENCE_CARD_COUNT
    )
    stroke: StrokeProgress | None = None


class CursorEvent(CursorRequest):
    user_id: UUID


class PresenceLeaveEvent(ApiModel):
    board_id: UUID
    user_id: UUID


class AccessChangedEvent(ApiModel):
    board_id: UUID
    role: Role | None = Field(description="Null when access has ended or the board is deleted.")


SOCKET_MODELS: list[type[BaseModel]] = [
    SocketAuth,
    RoomRequest,
    JoinResponse,
    SocketOperationsRequest,
    CursorRequest,
    CursorEvent,
    PresenceLeaveEvent,
    AccessChangedEvent,
]
