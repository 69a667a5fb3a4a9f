"""Generation and hashing of sign-in codes and invite codes."""

import hmac
import re
import secrets
import unicodedata

from otonari.settings import Settings

# Crockford's base 32, which omits I, L, O and U. Twelve characters hold 60 bits.
INVITE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_CHARACTERS = str.maketrans("ILO", "110")


def generate_email_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def generate_invite_code() -> str:
    return "-".join("".join(secrets.choice(INVITE_ALPHABET) for _ in range(4)) for _ in range(3))


def normalize_code(code: str) -> str:
    """Ignore case, character width and separators."""
    ascii_code = unicodedata.normalize("NFKC", code).upper()
    return re.sub(r"[^0-9A-Z]", "", ascii_code).translate(CONFUSABLE_CHARACTERS)


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    return hmac.new(settings.secret_key.encode(), "\n".join(parts).encode(), "sha256").hexdigest()


def hash_invite_code(settings: Settings, code: str) -> str:
    return compute_keyed_hash(settings, "invite", normalize_code(code))


def hash_email_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "email", email, normalize_code(code))
