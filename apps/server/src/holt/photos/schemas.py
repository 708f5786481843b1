from enum import StrEnum
from uuid import UUID

from holt.schemas import ApiModel


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadedPhoto(ApiModel):
    key: str
    width: int
    height: int


class PhotoReference(ApiModel):
    board_id: UUID
    key: str


class PhotoList(ApiModel):
    photos: list[PhotoReference]
