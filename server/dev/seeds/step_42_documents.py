from sqlalchemy import select

from dev.sample_files import attach_file, draw_scan
from dev.seeding import get_relative_time, get_user_by_name
from otonari.core.runtime import Transaction
from otonari.tasks.models import SupportTask

# Each document as (file_name, page title, Pillow format, day_offset, is_staff_only).
DOCUMENTS = [
    ("雇用契約書.pdf", "Employment contract", "PDF", -60, False),
    ("Support plan.pdf", "Support plan", "PDF", -58, False),
    ("Dormitory lease.pdf", "Lease", "PDF", -20, True),
    ("Dormitory rules.jpg", "Dormitory rules", "JPEG", -4, False),
]


async def seed_records(transaction: Transaction) -> None:
    staff = await get_user_by_name(transaction, "Emi Sato")
    worker = await get_user_by_name(transaction, "Nguyễn Thị Lan")
    for file_name, title, file_format, day_offset, is_staff_only in DOCUMENTS:
        content = draw_scan(title, file_format)
        document = await attach_file(transaction, staff, "document", worker.id, file_name, content)
        document.created_at = get_relative_time(day_offset, 11)
        document.is_staff_only = is_staff_only

    task_ids = await transaction.scalars(
        select(SupportTask.id).where(
            SupportTask.worker_id == worker.id, SupportTask.template_key == "bank_account"
        )
    )
    content = draw_scan("Account application")
    await attach_file(transaction, staff, "task", task_ids.one(), "Sample application form.jpg", content)
