from asyncio import to_thread
from urllib.parse import unquote
from uuid import UUID, uuid4

from fastapi import APIRouter, UploadFile

from holt.auth.dependencies import CurrentUser
from holt.boards.service import create_board_with_operations
from holt.dependencies import Context, DatabaseSession
from holt.imports.document import ImportRefusedError
from holt.imports.operations import build_operations
from holt.imports.parser import parse_file
from holt.limits import MAX_IMPORT_BYTES
from holt.schemas import ApiModel

IMPORT_LIMIT = "300/hour"

router = APIRouter(tags=["imports"])


class ImportResult(ApiModel):
    board_id: UUID
    warnings: list[str]


@router.post("/boards/import")
async def import_board(
    file: UploadFile, user: CurrentUser, context: Context, session: DatabaseSession
) -> ImportResult:
    await context.rate_limiter.check_limit(IMPORT_LIMIT, "imports", user.id)
    if file.size is not None and file.size > MAX_IMPORT_BYTES:
        raise ImportRefusedError(
            f"This is larger than the {MAX_IMPORT_BYTES // 10**6} MB that Holt can import."
        )
    # React Native's FormData percent-encodes the file name.
    file_name = unquote(file.filename or "")
    board_id = uuid4()
    async with context.bulk_semaphore:
        board = await to_thread(parse_file, file_name, await file.read())
        operations = await to_thread(build_operations, board, context.services.clock())
        await create_board_with_operations(
            context, session, board_id, user.id, board.title, operations
        )
    return ImportResult(board_id=board_id, warnings=board.warnings)
