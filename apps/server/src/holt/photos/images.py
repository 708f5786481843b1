"""Decoding and re-encoding of uploads. CPU-bound: call from a worker thread."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from PIL.ExifTags import Base
from pillow_heif import register_heif_opener

from holt.errors import ApiError, ErrorCode
from holt.limits import MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_PIXEL_COUNT, THUMBNAIL_EDGE_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
OUTPUT_MEDIA_TYPE = "image/webp"
OUTPUT_QUALITY = 82

register_heif_opener()


@dataclass(frozen=True)
class ProcessedImage:
    full_content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_image(file: BinaryIO) -> ProcessedImage:
    """Returns upright, scaled copies that hold no metadata except the colour profile."""
    try:
        image = _decode_image(file)
    # Pillow's and libheif's decoders report corrupt input with all of these types.
    except (
        OSError,
        IndexError,
        ValueError,
        SyntaxError,
        EOFError,
        RuntimeError,
        Image.DecompressionBombError,
    ) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"file is not a decodable {', '.join(ACCEPTED_FORMATS)} image"
        ) from error
    thumbnail = _scale_down(image, THUMBNAIL_EDGE_PIXELS)
    return ProcessedImage(_encode_image(image), _encode_image(thumbnail), *image.size)


def _decode_image(file: BinaryIO) -> Image.Image:
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    pixel_count = source.width * source.height
    if pixel_count > MAX_PHOTO_PIXEL_COUNT:
        raise ApiError(
            ErrorCode.INVALID_IMAGE,
            f"file has {pixel_count} pixels; maximum is {MAX_PHOTO_PIXEL_COUNT}",
        )
    # Lets the JPEG decoder downscale while decoding; other formats ignore it.
    source.draft(None, (MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS))
    # `convert` would clip 16-bit values instead of scaling them.
    scaled = source.point(lambda value: value / 256) if source.mode == "I;16" else source
    image = scaled.convert("RGBA" if source.has_transparency_data else "RGB")
    image = _scale_down(image, MAX_PHOTO_EDGE_PIXELS)
    # A CMYK or greyscale profile does not describe the converted pixels.
    keeps_profile = source.mode in ("RGB", "RGBA")
    image.info = {"icc_profile": source.info.get("icc_profile") if keeps_profile else None}
    # Only the orientation is passed on: `exif_transpose` re-encodes tags and fails on corrupt ones.
    image.getexif()[Base.Orientation] = source.getexif().get(Base.Orientation)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _scale_down(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    """`Image.thumbnail` rounds the short edge of a very narrow image to 0."""
    scale = min(1, max_edge_pixels / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, reducing_gap=2)


def _encode_image(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(
        output, "WEBP", quality=OUTPUT_QUALITY, method=2, icc_profile=image.info["icc_profile"]
    )
    return output.getvalue()
