from dev.sample_files import draw_scan
from tests.support.clients import parse_success

JPEG_BYTES = draw_scan("Photo")
PDF_BYTES = draw_scan("Contract", "PDF")
MP4_BYTES = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(range(256))


def build_upload_request(parent_type, parent_id, content=JPEG_BYTES, file_name="photo.jpg", **params):
    return {
        "path": "/attachments",
        "params": {"parentType": parent_type, "parentId": parent_id} | params,
        "files": {"file": ("upload", content)},
        "data": {"fileName": file_name},
    }


async def send_upload(client, parent_type, parent_id, *args, **kwargs):
    return await client.post(**build_upload_request(parent_type, parent_id, *args, **kwargs))


async def upload_file(client, parent_type, parent_id, *args, **kwargs):
    return parse_success(await send_upload(client, parent_type, parent_id, *args, **kwargs))


def list_stored_files(runtime):
    return {path for path in runtime.settings.attachment_directory.rglob("*") if path.is_file()}


async def upload_photo(client):
    return await upload_file(client, "profile_photo", client.id)
