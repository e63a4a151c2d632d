from string import Formatter

import pytest

from sootline.notifications.models import Language, Notification, NotificationKind
from sootline.notifications.push.catalogues import CATALOGUES
from sootline.notifications.push.messages import build_push_message, format_body


def list_placeholders(template):
    return sorted(name for _, name, _, _ in Formatter().parse(template) if name)


@pytest.mark.parametrize("kind", NotificationKind)
def test_hindi_template_has_the_english_placeholders(kind):
    hindi_template = CATALOGUES["hi"].body_templates[kind]
    english_template = CATALOGUES["en"].body_templates[kind]

    assert list_placeholders(hindi_template) == list_placeholders(english_template)


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "Now expected back by Thu, 14 Jan. Kiln repair."),
        ("hi", "अब वापसी गुरु, 14 जनवरी तक होगी। Kiln repair."),
    ],
)
def test_promised_date_is_written_in_words(language, expected_body):
    parameters = {"promised_date": "2027-01-14", "reason": "Kiln repair."}

    body = format_body(NotificationKind.JOB_PROMISED_DATE_CHANGED, parameters, language=language)

    assert body == expected_body


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "Transferred from Chakan to Hosur. Kiln is full"),
        ("hi", "Chakan से Hosur को ट्रांसफ़र हुआ। Kiln is full"),
    ],
)
def test_transfer_names_both_centres(language, expected_body):
    parameters = {"former_centre_name": "Chakan", "centre_name": "Hosur", "reason": "Kiln is full"}

    body = format_body(NotificationKind.JOB_TRANSFERRED, parameters, language=language)

    assert body == expected_body


@pytest.mark.parametrize(
    ("comment_text", "expected_body"),
    [("Use {gate} 2", "Ravi: Use {gate} 2"), ("", "Ravi sent a photo.")],
)
def test_comment_body_holds_its_text_or_mentions_the_photo(comment_text, expected_body):
    parameters = {"author_name": "Ravi", "comment_text": comment_text}

    assert format_body(NotificationKind.JOB_COMMENTED, parameters, language="en") == expected_body


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", NotificationKind)
def test_message_of_every_kind_fits_a_payload_at_the_input_limits(kind, language):
    parameters = {
        "ticket_number": "DPF-2027-000131",
        "vehicle_registration": "क" * 40,
        "organisation_name": "क" * 200,
        "centre_name": "क" * 120,
        "former_centre_name": "क" * 120,
        "failed_serials": ", ".join(["A" * 30] * 10),
        "author_name": "क" * 120,
        "comment_text": "क" * 2000,
        "promised_date": "2027-01-14",
        # Combining marks, which some truncation functions do not count.
        "reason": "{reason}क" + "\u094d" * 1990,
    }
    notification = Notification(kind=kind, parameters=parameters)

    message = build_push_message(notification, language=language, unread_count=1)

    assert 0 < len(f"{message.title}{message.body}".encode()) < 3000
