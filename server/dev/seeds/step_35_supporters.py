from typing import NamedTuple

from dev.seeding import DevLogin, get_relative_time, get_user_by_name
from dev.seeds.step_10_organisations import SEEDED_ADMIN_ID, build_user
from otonari.core.runtime import Transaction
from otonari.supporters.models import ApprovalStatus, SupporterProfile
from otonari.users.models import Role, User


class SupporterSeed(NamedTuple):
    display_name: str
    email: str
    language: str
    area: str
    languages: list[str]
    approved: bool = True


SUPPORTERS = [
    SupporterSeed("高橋 茂", "supporter.takahashi@example.com", "ja", "松山市 道後", ["ja"]),
    SupporterSeed("Michiko Ono", "supporter.ono@example.com", "en", "Matsuyama", ["ja", "en", "id"]),
    SupporterSeed("Hiroshi Kondo", "supporter.kondo@example.com", "en", "Imabari", ["ja", "zh"]),
    SupporterSeed("Fumiko Abe", "supporter.waiting@example.com", "en", "Toon", ["ja", "en"], False),
    SupporterSeed("渡部 正", "supporter.watanabe@example.com", "ja", "伊予市", ["ja", "vi"], False),
    SupporterSeed("Isamu Noda", "supporter.new@example.com", "en", "", [], False),
]

DEV_LOGINS = [
    DevLogin("supporter.takahashi@example.com", "Supporter: in Japanese"),
    DevLogin("supporter.new@example.com", "Supporter: not yet approved"),
]


def build_profile(user: User, area: str, languages: list[str]) -> SupporterProfile:
    profile = SupporterProfile(user=user, area=area, languages=languages)
    if user.approved:
        profile.approval_status = ApprovalStatus.APPROVED
        profile.review_note = "Driving licence checked in person at the community centre."
        profile.reviewed_by_id = SEEDED_ADMIN_ID
        profile.reviewed_at = get_relative_time(-300, 11)
    return profile


async def seed_records(transaction: Transaction) -> None:
    first_supporter = await get_user_by_name(transaction, "Kazuko Tanaka")
    transaction.add(build_profile(first_supporter, "Matsuyama", ["ja", "en"]))
    for index, seed in enumerate(SUPPORTERS):
        user = build_user(
            Role.SUPPORTER,
            seed.display_name,
            seed.email,
            seed.language,
            phone=f"090-0000-011{index}",
            approved=seed.approved,
        )
        transaction.add(build_profile(user, seed.area, seed.languages))
    await transaction.flush()
