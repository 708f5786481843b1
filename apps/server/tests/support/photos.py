from io import BytesIO
from uuid import UUID, uuid4

from httpx import Response
from PIL import Image

from tests.support.accounts import Account


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_JPEG = encode_image(Image.new("RGB", (8, 6), "teal"))


async def upload_photo(
    account: Account, board_id: UUID, content: bytes = SMALL_JPEG, key: str | None = None
) -> Response:
    return await account.client.put(
        f"/boards/{board_id}/photos/{key or uuid4()}",
        files={"file": ("photo.jpg", content, "image/jpeg")},
    )
