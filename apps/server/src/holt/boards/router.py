from typing import Annotated

import orjson
from fastapi import APIRouter, Body, Query, Response
from fastapi.responses import StreamingResponse

from holt.access.permissions import Permission, require_permission
from holt.auth.dependencies import CurrentUser
from holt.boards import service
from holt.boards.schemas import BoardList, BoardSummary, CreateBoardRequest, DuplicateBoardRequest
from holt.boards.summaries import load_board_list_json, load_board_summary_json
from holt.dependencies import BoardId, Context, DatabaseSession
from holt.sharing.joining import activate_invitations
from holt.sync.changes import load_change_set_chunks
from holt.sync.schemas.records import ChangeSet
from holt.sync.schemas.requests import MAX_REVISION, OperationsRequest, OperationsResponse
from holt.sync.submit import submit_operations

DUPLICATE_LIMIT = "120/hour"

router = APIRouter(prefix="/boards", tags=["boards"])


class SerializedJsonResponse(Response):
    media_type = "application/json"


@router.get("", response_model=BoardList)
async def list_boards(context: Context, session: DatabaseSession, user: CurrentUser) -> Response:
    """First accepts the invitations sent to the caller's address since they signed in."""
    await activate_invitations(context, session, user)
    return SerializedJsonResponse(await load_board_list_json(session, user.id))


@router.post("", response_model=BoardSummary, status_code=201)
async def create_board(
    request: CreateBoardRequest, context: Context, session: DatabaseSession, user: CurrentUser
) -> Response:
    """Idempotent on `id`. The id of a deleted board answers `not_found`."""
    await service.insert_board(context, session, request.id, user.id, request.title)
    await session.commit()
    return SerializedJsonResponse(await load_board_summary_json(session, request.id, user.id), 201)


@router.delete("/{boardId}", status_code=204)
async def delete_board(
    board_id: BoardId, context: Context, session: DatabaseSession, user: CurrentUser
) -> None:
    await service.delete_board(context, session, board_id, user.id)


@router.post("/{boardId}/duplicate", response_model=BoardSummary, status_code=201)
async def duplicate_board(
    board_id: BoardId,
    request: Annotated[DuplicateBoardRequest, Body(default_factory=DuplicateBoardRequest)],
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> Response:
    await context.rate_limiter.check_limit(DUPLICATE_LIMIT, "duplicates", user.id)
    await service.duplicate_board(context, session, board_id, user.id, request)
    return SerializedJsonResponse(await load_board_summary_json(session, request.id, user.id), 201)


@router.get("/{boardId}/changes", response_model=ChangeSet)
async def get_changes(
    board_id: BoardId,
    session: DatabaseSession,
    user: CurrentUser,
    since_revision: Annotated[int, Query(alias="sinceRevision", ge=0, le=MAX_REVISION)] = 0,
) -> Response:
    await require_permission(session, board_id, user.id, Permission.READ)
    connection = await session.connection()
    chunks = await load_change_set_chunks(connection, board_id, since_revision)
    return StreamingResponse(chunks, media_type="application/json")


@router.post("/{boardId}/operations", response_model=OperationsResponse)
async def post_operations(
    board_id: BoardId,
    request: OperationsRequest,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> Response:
    submission = await submit_operations(
        context,
        session,
        board_id,
        user.id,
        request.operations,
        since_revision=request.since_revision,
        sent_at=request.sent_at,
    )
    return SerializedJsonResponse(orjson.dumps(submission.build_payload()))
