import logging

import pytest

from sootline.core.logs import RedactingFormatter


def format_message(message, exc_info=None):
    return RedactingFormatter().format(
        logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    )


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("GET /api/images/ab.file:1v:c-D_e 200", "GET /api/images/[redacted] 200"),
        ("at redis://:p@ss@cache:6379/0", "at redis://:[redacted]@cache:6379/0"),
        ("at postgres://app:secret@db/jobs", "at postgres://app:[redacted]@db/jobs"),
        ("DETAIL:  Key (token)=(abc) already exists.", "DETAIL:  Key (token)=[redacted]"),
        ("DETAIL:  Failing row contains (1, argon2).", "DETAIL:  Failing row contains [redacted]"),
        ("at redis://cache:6379/0 for a@example.com", "at redis://cache:6379/0 for a@example.com"),
    ],
)
def test_formatter_redacts_only_secrets(message, expected):
    assert format_message(message) == expected


def test_formatter_redacts_the_traceback():
    error = ConnectionError("redis://:secret@cache")

    assert "secret" not in format_message("Failed", (ConnectionError, error, None))
