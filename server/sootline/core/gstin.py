"""GSTIN rules. The format is the specification's, which is looser than python-stdnum's."""

import re
import string

from stdnum import luhn

from sootline.core.text import normalize_identifier

GSTIN_PATTERN = r"^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][A-Z0-9]Z[A-Z0-9]$"
STATE_CODES = tuple(f"{code:02}" for code in (*range(1, 25), 26, 27, *range(29, 39), 97))

# Whitespace, the hyphen, and the dashes and minus sign that phone keyboards substitute for it.
SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u2212]")


def normalize_gstin(text: str) -> str:
    return SEPARATORS.sub("", normalize_identifier(text)).upper()


def has_valid_checksum(gstin: str) -> bool:
    return luhn.is_valid(gstin, string.digits + string.ascii_uppercase)
