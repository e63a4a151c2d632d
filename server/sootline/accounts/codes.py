"""Secrets that a person reads and types: mailed codes and temporary passwords."""

import string
from datetime import timedelta

from django.utils.crypto import get_random_string, salted_hmac

RESET_CODE_LIFETIME = timedelta(minutes=15)
MAX_RESET_ATTEMPTS = 5
INVITATION_LIFETIME = timedelta(days=7)

# Omits the characters that are misread as one another: 0, o, 1, i and l.
UNAMBIGUOUS_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def generate_reset_code() -> str:
    return get_random_string(6, string.digits)


def generate_invitation_code() -> str:
    """Return a longer code than a reset's, because it has no attempt limit of its own."""
    return generate_groups(2).upper()


def generate_temporary_password() -> str:
    return generate_groups(3)


def generate_groups(group_count: int) -> str:
    return "-".join(get_random_string(4, UNAMBIGUOUS_ALPHABET) for _ in range(group_count))


def hash_code(*, email: str, code: str) -> str:
    """Bind `code` to `email`. The hash is keyed, since a short code is easy to enumerate."""
    return salted_hmac(
        "mailed-code", f"{email} {normalize_code(code)}", algorithm="sha256"
    ).hexdigest()


def normalize_code(code: str) -> str:
    """Drop case and separators, and convert the digits of any script to ASCII."""
    return "".join(
        str(int(character)) if character.isdecimal() else character.upper()
        for character in code
        if character.isalnum()
    )
