"""The files under `attachment_directory`."""

import asyncio
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from starlette.datastructures import UploadFile

from otonari.attachments.images import write_image
from otonari.attachments.models import Attachment, FileKind
from otonari.settings import Settings

CHUNK_SIZE_BYTES = 1024 * 1024

# A decoded photo takes up to 280 MB, so few are decoded at once.
image_executor = ThreadPoolExecutor(max_workers=2)


def get_content_path(settings: Settings, storage_key: UUID) -> Path:
    return settings.attachment_directory / storage_key.hex[:2] / storage_key.hex


def get_thumbnail_path(settings: Settings, storage_key: UUID) -> Path:
    return get_content_path(settings, storage_key).with_suffix(".thumbnail")


async def write_files(settings: Settings, attachment: Attachment, upload: UploadFile) -> int:
    """Store the content, and the thumbnail of an image. Return the stored content's size in bytes."""
    content_path = get_content_path(settings, attachment.storage_key)
    await aiofiles.os.makedirs(content_path.parent, mode=0o700, exist_ok=True)
    await upload.seek(0)
    if attachment.kind == FileKind.IMAGE:
        thumbnail_path = get_thumbnail_path(settings, attachment.storage_key)
        await asyncio.get_running_loop().run_in_executor(
            image_executor, write_image, upload.file, attachment.content_type, content_path, thumbnail_path
        )
    else:
        async with aiofiles.open(content_path, "wb") as output:
            while chunk := await upload.read(CHUNK_SIZE_BYTES):
                await output.write(chunk)
    return await aiofiles.os.path.getsize(content_path)


def delete_files(settings: Settings, storage_keys: Iterable[UUID]) -> None:
    for storage_key in storage_keys:
        get_content_path(settings, storage_key).unlink(missing_ok=True)
        get_thumbnail_path(settings, storage_key).unlink(missing_ok=True)
