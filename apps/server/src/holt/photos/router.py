from fastapi import APIRouter, Response, UploadFile

from holt.auth.dependencies import CurrentUser
from holt.dependencies import BoardId, Context, DatabaseSession
from holt.errors import ApiError, ErrorCode
from holt.limits import MAX_PHOTO_BYTES
from holt.photos.images import OUTPUT_MEDIA_TYPE
from holt.photos.schemas import PhotoList, PhotoReference, PhotoVariant, UploadedPhoto
from holt.photos.service import (
    list_accessible_photos,
    read_photo,
    store_photo_copy,
    store_uploaded_photo,
)
from holt.sync.schemas.fields import PhotoKey

# The app keeps its own copy per account; a shared HTTP cache would outlive the user's access.
PHOTO_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["photos"])


@router.get("/photos")
async def list_photos(user: CurrentUser, session: DatabaseSession) -> PhotoList:
    """The newest photos on the caller's boards, whose thumbnails the app keeps for offline use."""
    return PhotoList(photos=await list_accessible_photos(session, user.id))


@router.put("/boards/{boardId}/photos/{key}")
async def upload_photo(
    board_id: BoardId,
    key: PhotoKey,
    file: UploadFile,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> UploadedPhoto:
    if file.size is not None and file.size > MAX_PHOTO_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file has {file.size} bytes; maximum is {MAX_PHOTO_BYTES}"
        )
    photo = PhotoReference(board_id=board_id, key=key)
    row = await store_uploaded_photo(context, session, user.id, photo, file.file)
    return UploadedPhoto.model_validate(row, from_attributes=True)


@router.post("/boards/{boardId}/photos/{key}/copy")
async def copy_photo(
    board_id: BoardId,
    key: PhotoKey,
    source: PhotoReference,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> UploadedPhoto:
    """Like an upload, with the content of a photo that the caller can see on any board."""
    photo = PhotoReference(board_id=board_id, key=key)
    row = await store_photo_copy(context, session, user.id, photo, source)
    return UploadedPhoto.model_validate(row, from_attributes=True)


@router.get(
    "/boards/{boardId}/photos/{key}",
    response_class=Response,
    responses={200: {"content": {OUTPUT_MEDIA_TYPE: {}}}},
)
async def get_photo(
    board_id: BoardId,
    key: PhotoKey,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
    variant: PhotoVariant = PhotoVariant.FULL,
) -> Response:
    content = await read_photo(context, session, board_id, user.id, key, variant)
    return Response(content, media_type=OUTPUT_MEDIA_TYPE, headers=PHOTO_HEADERS)
