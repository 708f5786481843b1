from typing import Annotated

from fastapi import APIRouter, Query, Request

from holt.assistant import chat_service, draft_service, plan_service, schemas, suggestion_service
from holt.auth.dependencies import CurrentUser
from holt.dependencies import BoardId, Context, DatabaseSession

router = APIRouter(tags=["assistant"])


@router.get("/assistant")
async def get_assistant_info(_user: CurrentUser, context: Context) -> schemas.AssistantInfo:
    return schemas.AssistantInfo(disclosure=context.services.assistant.disclosure)


@router.post("/interview/questions")
async def generate_questions(
    body: schemas.QuestionsRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> schemas.QuestionsResponse:
    """Uses no quota, but needs a draft left."""
    return await draft_service.generate_questions(context, session, user.id, body)


@router.post("/draft/build")
async def build_draft(
    body: schemas.DraftRequest,
    request: Request,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> schemas.DraftResponse:
    """Closing the connection before the model replies cancels the draft and uses no quota."""

    async def wait_for_disconnect() -> None:
        while (await request.receive())["type"] != "http.disconnect":
            pass

    return await draft_service.build_draft(context, session, user.id, body, wait_for_disconnect)


@router.post("/boards/{boardId}/suggest")
async def generate_suggestion(
    board_id: BoardId,
    body: schemas.SuggestRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> schemas.SuggestResponse:
    return await suggestion_service.generate_suggestion(context, session, board_id, user.id, body)


@router.get("/boards/{boardId}/chat")
async def list_chat_messages(
    board_id: BoardId,
    user: CurrentUser,
    session: DatabaseSession,
    before: Annotated[int | None, Query(ge=0, lt=2**63)] = None,
) -> schemas.ChatPage:
    """Returns the caller's own thread."""
    return await chat_service.list_messages(session, board_id, user.id, before)


@router.post("/boards/{boardId}/chat")
async def ask_question(
    board_id: BoardId,
    body: schemas.ChatRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> schemas.ChatMessage:
    return await chat_service.ask_question(context, session, board_id, user.id, body)


@router.get("/boards/{boardId}/plan")
async def get_plan(
    board_id: BoardId, user: CurrentUser, session: DatabaseSession
) -> schemas.PlanResponse:
    return await plan_service.load_plan(session, board_id, user.id)


@router.post("/boards/{boardId}/plan")
async def generate_plan(
    board_id: BoardId,
    body: schemas.AssistantRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> schemas.PlanResponse:
    return await plan_service.generate_plan(context, session, board_id, user.id, body.request_id)
