import os
from pathlib import Path

from sqlalchemy import make_url

from otonari.settings import Settings

DATA_DIRECTORY = Path(__file__).parent / ".data"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///otonari_dev")


def build_dev_settings(database_url: str, attachment_directory: Path | None = None) -> Settings:
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key="development-only-secret-key-0000000",
        encryption_key="development-only-encryption-key-000",
        attachment_directory=attachment_directory or DATA_DIRECTORY / str(make_url(database_url).database),
        smtp_host="localhost",
        mail_sender="otonari@example.com",
    )
