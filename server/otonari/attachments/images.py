"""Re-encodes photos, which removes their GPS position and all other metadata."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from otonari.core.errors import InvalidValueError

MAX_MEGAPIXELS = 70
# An A4 page keeps 350 dpi, and the bitmap stays below the 100 MB that Android can draw.
MAX_STORED_SIZE = (4096, 4096)
IMAGE_QUALITY = 88
THUMBNAIL_SIZE = (480, 480)
THUMBNAIL_QUALITY = 75
# The entries of Image.info that affect how the pixels look.
RENDERING_INFO_KEYS = ("icc_profile", "transparency")


def decode_upright_image(source: BinaryIO, image_format: str) -> Image.Image:
    try:
        image = Image.open(source, formats=[image_format])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size {image.size} exceeds {MAX_MEGAPIXELS} megapixels")
        # The EXIF orientation is applied to the pixels, since the tag itself is dropped.
        upright_image = ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise InvalidValueError("image_too_large", field="file", limit=MAX_MEGAPIXELS) from error
    except Exception as error:
        # Pillow's decoders and its EXIF parser raise many unrelated types for damaged input.
        raise InvalidValueError("image_unreadable", field="file") from error
    upright_image.info = {key: image.info[key] for key in RENDERING_INFO_KEYS if key in image.info}
    return upright_image


def save_image(image: Image.Image, path: Path, image_format: str, **options: object) -> None:
    """Encode in memory, because Pillow ignores a short write and would truncate `path` on a full disk."""
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    path.write_bytes(buffer.getbuffer())


def write_image(source: BinaryIO, content_type: str, content_path: Path, thumbnail_path: Path) -> None:
    image_format = content_type.removeprefix("image/").upper()
    # Decoding from memory keeps a disk error from being reported as a damaged image.
    image = decode_upright_image(BytesIO(source.read()), image_format)
    image.thumbnail(MAX_STORED_SIZE)
    save_image(
        image, content_path, image_format, quality=IMAGE_QUALITY, icc_profile=image.info.get("icc_profile")
    )

    image.thumbnail(THUMBNAIL_SIZE)
    thumbnail = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    save_image(thumbnail.convert("RGB"), thumbnail_path, "JPEG", quality=THUMBNAIL_QUALITY)
