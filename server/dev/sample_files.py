"""Generated files for seeds and tests."""

from io import BytesIO
from uuid import UUID

from PIL import Image, ImageDraw
from starlette.datastructures import UploadFile

from otonari.attachments.models import Attachment
from otonari.attachments.schemas import AttachmentCreate
from otonari.attachments.service import create_attachment
from otonari.core.runtime import Transaction
from otonari.users.models import User


def draw_scan(title: str, file_format: str = "JPEG") -> bytes:
    """Return an A4 page with an ASCII `title`, ruled lines and a seal, in a Pillow `file_format`."""
    page = Image.new("RGB", (620, 877), "#FDFCF8")
    draw = ImageDraw.Draw(page)
    draw.text((310, 110), title, fill="#0F172A", anchor="mm", font_size=34)
    for index, top in enumerate(range(190, 700, 34)):
        draw.rounded_rectangle((70, top, 550 - index % 4 * 45, top + 9), 4, fill="#CBD5E1")
    draw.ellipse((460, 730, 540, 810), outline="#DC2626", width=5)
    output = BytesIO()
    page.save(output, file_format)
    return output.getvalue()


async def attach_file(
    transaction: Transaction, user: User, parent_type: str, parent_id: UUID, file_name: str, content: bytes
) -> Attachment:
    body = AttachmentCreate(parent_type=parent_type, parent_id=parent_id)
    upload = UploadFile(BytesIO(content), size=len(content), filename=file_name)
    return await create_attachment(transaction, user, body, upload)
