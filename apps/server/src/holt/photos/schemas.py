from enum import StrEnum
from uuid import UUID

from holt.schemas import ApiModel
from holt.sync.schemas.fields import PhotoKey


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadedPhoto(ApiModel):
    key: str
    width: int
    height: int


class PhotoReference(ApiModel):
    board_id: UUID
    key: PhotoKey


class PhotoList(ApiModel):
    photos: list[PhotoReference]
