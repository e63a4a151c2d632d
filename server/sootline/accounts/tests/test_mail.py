from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from sootline.accounts.mail.delivery import RETRY_DELAY
from sootline.accounts.mail.messages import SUBJECTS
from sootline.accounts.models import EmailKind, OutgoingEmail
from sootline.accounts.tasks import delete_expired_records, send_due_emails, send_email
from sootline.accounts.tests.clients import get_mailed_code, post_reset, post_reset_request
from sootline.accounts.tests.factories import OemUserFactory
from sootline.core.tests.concurrency import run_concurrently

NAME_WITH_MARKUP = "R&D <b>मालवा</b>\nBcc: x@example.com"
REASON_WITH_MARKUP = '{{ code }} "quoted"'


def fail_smtp(error):
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)


def post_decision(client, organisation, decision, reason="Wrong GSTIN"):
    body = {"gstin": organisation.gstin, "reason": reason}
    return client.post(f"/api/organisations/{organisation.id}/{decision}", body)


def test_every_kind_has_a_subject():
    assert set(SUBJECTS) == set(EmailKind)


@pytest.mark.parametrize(
    ("is_pending", "decision", "expected_subject"),
    [
        (True, "approve", "Your Sootline account is approved"),
        (True, "reject", "Your Sootline account was not approved"),
        (False, "revoke", "Your Sootline account is no longer approved"),
    ],
)
def test_decision_is_mailed_to_active_users(
    admin_client, outbox, is_pending, decision, expected_subject
):
    owner = OemUserFactory(organisation__pending=is_pending)
    OemUserFactory(organisation=owner.organisation, is_active=False)

    post_decision(admin_client, owner.organisation, decision)

    assert [(message.to, message.subject) for message in outbox] == [
        ([owner.email], expected_subject)
    ]


@pytest.fixture
def rejection_with_markup(admin_client, outbox):
    owner = OemUserFactory(organisation__pending=True, organisation__name=NAME_WITH_MARKUP)
    post_decision(admin_client, owner.organisation, "reject", REASON_WITH_MARKUP)
    return outbox[0]


def test_users_text_arrives_verbatim(rejection_with_markup):
    assert NAME_WITH_MARKUP in rejection_with_markup.body
    assert REASON_WITH_MARKUP in rejection_with_markup.body


def test_users_text_changes_no_header(rejection_with_markup):
    message = rejection_with_markup.message()

    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)


def test_sent_mail_leaves_no_row(oem_user, outbox):
    post_reset_request(oem_user.email)

    assert not OutgoingEmail.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_mail_is_sent_later_when_the_broker_is_down(oem_user, mailoutbox):
    with patch.object(send_email, "delay", side_effect=OperationalError):
        assert post_reset_request(oem_user.email).status_code == 204

    send_due_emails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (ConnectionRefusedError(), 1),
        (TimeoutError(), 1),
        (SMTPDataError(451, b"Try again later"), 1),
        (SMTPRecipientsRefused({"a@example.com": (450, b"Greylisted")}), 1),
        (SMTPRecipientsRefused({"a@example.com": (550, b"No such user")}), 0),
    ],
)
def test_failure_is_retried_unless_the_recipient_is_refused_permanently(
    oem_user, outbox, time_machine, error, expected_count
):
    with fail_smtp(error):
        post_reset_request(oem_user.email)
    time_machine.move_to(timezone.now() + RETRY_DELAY)

    send_due_emails()

    assert len(outbox) == expected_count


def test_retry_waits_for_its_delay(oem_user, outbox):
    with fail_smtp(ConnectionRefusedError()):
        post_reset_request(oem_user.email)

    send_due_emails()

    assert outbox == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_undeliverable_row_is_kept_for_7_days(oem_user, time_machine, age_days, expected_count):
    post_reset_request(oem_user.email)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    delete_expired_records()

    assert OutgoingEmail.objects.count() == expected_count


def test_reset_code_is_valid_after_a_long_outage(oem_user, outbox, time_machine):
    with fail_smtp(ConnectionRefusedError()):
        post_reset_request(oem_user.email)
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    send_due_emails()

    assert post_reset(oem_user.email, get_mailed_code(outbox[0])).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_parallel_workers_send_a_row_once(mailoutbox):
    OutgoingEmail.objects.create(kind=EmailKind.PASSWORD_CHANGED, recipient="asha@example.com")

    run_concurrently([send_due_emails] * 4)

    assert len(mailoutbox) == 1
