from dev.seeding import DevLogin, get_relative_time, get_user_by_name
from otonari.core.runtime import Transaction
from otonari.job_change_cases.schemas import JobCandidate, JobChangeCaseCreate
from otonari.job_change_cases.service import create_case

LETTER_HTML = (
    '<h1 style="text-align:center">推薦状</h1>'
    "<p>採用ご担当者様</p>"
    "<p>当社に勤務する <b>Trần Văn Minh</b> 氏を、ここに推薦いたします。"
    "このたびの退職は第二工場の閉鎖によるもので、本人に責任はありません。</p>"
    "<ul><li>惣菜製造ラインでの加熱調理と衛生管理</li><li>新人3名の指導</li><li>日本語能力試験N3合格</li></ul>"
    "<p>貴社においても必ず力を発揮するものと確信しております。</p>"
    '<p style="text-align:right">Sakura Foods<br>Emi Sato</p>'
)

DEV_LOGINS = [
    DevLogin("minh@example.com", "Worker: changing jobs"),
    DevLogin("staff@example.com", "Open Trần Văn Minh, Job change, Edit, and enter -1 leave days", 9),
]


async def seed_records(transaction: Transaction) -> None:
    body = JobChangeCaseCreate(
        worker_id=(await get_user_by_name(transaction, "Trần Văn Minh")).id,
        reason="closure",
        reason_details="The second factory closes at the end of next month.",
        candidates=[
            JobCandidate(employer="Iyo Confectionery", status="interview"),
            JobCandidate(employer="Imabari Seafoods", status="contacted"),
            JobCandidate(employer="Toon Bakery", status="rejected"),
        ],
        reference_letter_html=LETTER_HTML,
        leave_days_granted=5,
    )
    case = await create_case(transaction, await get_user_by_name(transaction, "Emi Sato"), body)
    case.created_at = get_relative_time(-6, 10)
    case.completed_procedures = ["hello_work"]
