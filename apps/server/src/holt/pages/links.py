"""What a browser shows for an app link. No page reads the database, so none reveals board
content, and a mail scanner that fetches a link does not use it up."""

from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from holt.dependencies import BoardId, Context
from holt.pages.responses import build_page_response
from holt.settings import Settings

router = APIRouter(include_in_schema=False)


def _build_link_page(settings: Settings, path: str, heading: str, description: str) -> HTMLResponse:
    return build_page_response(
        "open_app.html",
        heading=heading,
        description=description,
        app_url=f"holt://{path}",
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )


@router.get("/sign-in/{token}")
async def get_sign_in_page(token: str, context: Context) -> HTMLResponse:
    return _build_link_page(
        context.settings,
        f"sign-in/{quote(token)}",
        "Sign in to Holt",
        "Using Holt on another device? Enter the code from the email there instead.",
    )


@router.get("/join/{token}")
async def get_join_page(token: str, context: Context) -> HTMLResponse:
    return _build_link_page(
        context.settings,
        f"join/{quote(token)}",
        "A board is waiting for you",
        "Someone has shared an idea with you. Open it in Holt on your phone or tablet.",
    )


@router.get("/boards/{boardId}")
async def get_board_page(
    board_id: BoardId,
    context: Context,
    card_id: Annotated[UUID | None, Query(alias="focusCardId")] = None,
) -> HTMLResponse:
    query = "" if card_id is None else f"?focusCardId={card_id}"
    return _build_link_page(
        context.settings,
        f"boards/{board_id}{query}",
        "Back to your board",
        "Open it in Holt on your phone or tablet.",
    )
