import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from holt.errors import ApiError
from holt.photos.images import process_image
from tests.support.photos import encode_image


def process_bytes(content):
    return process_image(BytesIO(content))


def decode_image(content):
    return Image.open(BytesIO(content))


def test_long_edge_is_scaled_to_2048_and_thumbnail_to_512():
    result = process_bytes(encode_image(Image.new("RGB", (4400, 2200))))

    assert decode_image(result.full_content).size == (result.width, result.height) == (2048, 1024)
    assert decode_image(result.thumbnail_content).size == (512, 256)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "HEIF"])
def test_small_image_keeps_its_size(image_format):
    result = process_bytes(encode_image(Image.new("RGB", (64, 32)), image_format))

    assert (result.width, result.height) == (64, 32)


def test_exif_orientation_is_applied():
    image = Image.new("RGB", (64, 32), "white")
    image.paste("black", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    output = decode_image(process_bytes(encode_image(image, exif=exif)).full_content).convert("L")

    assert output.size == (32, 64)
    assert output.getpixel((16, 8)) < 20
    assert output.getpixel((16, 56)) > 235


def test_location_and_other_metadata_are_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = encode_image(Image.new("RGB", (8, 8)), exif=exif, xmp=b"private", comment=b"private")
    assert content.count(b"private") == 3

    result = process_bytes(content)

    assert b"private" not in result.full_content + result.thumbnail_content


def test_very_narrow_image_keeps_one_row():
    result = process_bytes(encode_image(Image.new("RGB", (5000, 1)), "PNG"))

    assert decode_image(result.thumbnail_content).size == (512, 1)


def test_16_bit_greyscale_keeps_its_brightness():
    result = process_bytes(encode_image(Image.new("I;16", (8, 8), 32_768), "PNG"))

    assert decode_image(result.full_content).getpixel((0, 0))[0] == pytest.approx(128, abs=2)


# Pillow warns about the corrupt tags that it skips.
@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_mutated_file_is_processed_or_refused(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (1.0, 2.0, 3.0)
    original = encode_image(Image.new("RGB", (8, 6)), image_format, exif=exif.tobytes())
    generator = random.Random(1)
    error_codes = set()

    for _ in range(300):
        content = bytearray(original)
        content[generator.randrange(min(len(content), 200))] = generator.randrange(12)
        try:
            process_bytes(content)
            error_codes.add(None)
        except ApiError as error:
            error_codes.add(error.code)

    assert error_codes == {None, "invalid_image"}


def test_transparency_is_kept():
    result = process_bytes(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert decode_image(result.full_content).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="tiff"),
        pytest.param(encode_image(Image.effect_noise((200, 200), 50))[:2000], id="truncated"),
        pytest.param(encode_image(Image.new("1", (9000, 9000)), "PNG"), id="81-megapixels"),
    ],
)
def test_unusable_file_is_refused(content):
    with pytest.raises(ApiError) as refusal:
        process_bytes(content)

    assert refusal.value.code == "invalid_image"
