from asyncio import to_thread
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Response

from holt.access.permissions import Permission, require_permission
from holt.auth.dependencies import CurrentUser
from holt.dependencies import BoardId, Context, DatabaseSession
from holt.exports.json_canvas import format_json_canvas
from holt.exports.markdown import format_markdown
from holt.exports.snapshot import build_exported_board, load_board_rows

_FORMATS = {
    "canvas": (format_json_canvas, "application/json", "board.canvas"),
    "markdown": (format_markdown, "text/markdown", "board.md"),
}

router = APIRouter(tags=["exports"])


@router.get("/boards/{boardId}/export", responses={200: {"content": {"text/markdown": {}}}})
async def export_board(
    board_id: BoardId,
    export_format: Annotated[Literal["canvas", "markdown"], Query(alias="format")],
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Response:
    format_board, media_type, file_name = _FORMATS[export_format]
    async with context.bulk_semaphore:
        await require_permission(session, board_id, user.id, Permission.READ)
        rows = await load_board_rows(session, board_id)
        await session.commit()
        content = await to_thread(lambda: format_board(build_exported_board(rows)))
    return Response(
        content,
        media_type=media_type,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
