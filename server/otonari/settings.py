from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field
from pydantic_settings import BaseSettings, SettingsConfigDict


def reject_placeholder(secret: str) -> str:
    if secret.startswith("replace-"):
        raise ValueError("the placeholder from .env.example must be replaced with a random value")
    return secret


Secret = Annotated[str, Field(min_length=32), AfterValidator(reject_placeholder)]


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: Secret
    encryption_key: Secret
    attachment_directory: Path = Path("attachments")
    redis_url: str | None = Field(default=None, repr=False)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)
    mail_sender: EmailStr

    turn_urls: str | None = None
    turn_secret: Secret | None = None
