from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.attachments import send_upload, upload_file
from tests.support.clients import get_rejection

ROTATE_CLOCKWISE = 6


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_sideways_photo(image_format):
    """A geotagged 60x40 photo whose left half is white. Shown upright, that half is on top."""
    image = Image.new("RGB", (60, 40))
    image.paste("white", (0, 0, 30, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (33, 50, 21), ExifTags.GPS.GPSMapDatum: "WGS-84"}
    return encode_image(image, image_format, exif=exif, xmp=b"<datum>WGS-84</datum>", comment="WGS-84")


async def upload_and_download(worker, content, variant="content"):
    attachment = await upload_file(worker, "document", worker.id, content, "photo")
    return (await worker.get(f"/attachments/{attachment['id']}/{variant}")).content


@pytest.mark.parametrize("variant", ["content", "thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_gps_data_is_removed_from_a_photo(worker, image_format, variant):
    content = await upload_and_download(worker, build_sideways_photo(image_format), variant)

    assert dict(Image.open(BytesIO(content)).getexif()) == {}
    assert b"WGS-84" not in content


@pytest.mark.parametrize("variant", ["content", "thumbnail"])
async def test_photo_keeps_its_orientation(worker, variant):
    content = await upload_and_download(worker, build_sideways_photo("JPEG"), variant)

    image = Image.open(BytesIO(content)).convert("L")
    assert image.size == (40, 60)
    assert image.getpixel((20, 5)) > 200 > image.getpixel((20, 55))


@pytest.mark.parametrize(("variant", "expected_width"), [("content", 4096), ("thumbnail", 480)])
async def test_large_photo_is_scaled_down(worker, variant, expected_width):
    content = await upload_and_download(worker, encode_image(Image.new("RGB", (5000, 500)), "JPEG"), variant)

    assert Image.open(BytesIO(content)).width == expected_width


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("1", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("I;16", "PNG"), ("RGBA", "WEBP")],
)
async def test_every_colour_mode_gets_a_thumbnail(worker, mode, image_format):
    content = encode_image(Image.new(mode, (2400, 600)), image_format)

    thumbnail = await upload_and_download(worker, content, "thumbnail")

    assert Image.open(BytesIO(thumbnail)).size == (480, 120)


async def test_small_file_with_too_many_pixels_is_rejected(worker):
    content = encode_image(Image.new("1", (9000, 9000)), "PNG")

    response = await send_upload(worker, "document", worker.id, content, "a.png")

    assert get_rejection(response) == (422, "image_too_large")
