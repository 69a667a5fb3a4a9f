"""Encrypts residence card numbers with Fernet, under a key derived from ENCRYPTION_KEY."""

import logging
from base64 import urlsafe_b64encode
from hashlib import sha256

from cryptography.fernet import Fernet, InvalidToken

from otonari.core.errors import UnavailableError
from otonari.settings import Settings

UNMASKED_CHARACTER_COUNT = 4

logger = logging.getLogger(__name__)


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(sha256(settings.encryption_key.encode()).digest()))


def encrypt_card_number(settings: Settings, card_number: str | None) -> str | None:
    return create_cipher(settings).encrypt(card_number.encode()).decode() if card_number else None


def decrypt_card_number(settings: Settings, encrypted_card_number: str | None) -> str | None:
    if encrypted_card_number is None:
        return None
    try:
        return create_cipher(settings).decrypt(encrypted_card_number).decode()
    except InvalidToken as error:
        logger.error("ENCRYPTION_KEY differs from the key that encrypted a residence card number")
        raise UnavailableError("card_number_undecryptable") from error


def mask_card_number(card_number: str | None) -> str | None:
    return card_number and card_number[-UNMASKED_CHARACTER_COUNT:].rjust(len(card_number), "•")
