from datetime import timedelta

import pytest
import time_machine
from django.conf import settings
from django.utils import timezone

from sootline.jobs.services import reminders
from sootline.jobs.tasks import send_reminders
from sootline.jobs.tests.api import advance_job, post_action, put_promised_date
from sootline.jobs.tests.factories import get_future_date, update_job
from sootline.notifications.models import Notification

pytestmark = pytest.mark.usefixtures("start_clock_at_noon")


def send_reminders_after(*, hours):
    with time_machine.travel(timezone.now() + timedelta(hours=hours)):
        send_reminders()


def list_reminders():
    rows = Notification.objects.filter(kind__endswith="_reminder").order_by("created_at")
    return [(row.kind, row.recipient) for row in rows]


@pytest.mark.parametrize(
    ("status", "hours", "kind", "recipient_fixture"),
    [
        ("Submitted", 24, "approval_reminder", "admin_user"),
        ("CentreSelected", 24, "acceptance_reminder", "technician"),
        ("Delivered", 72, "closure_reminder", "oem_user"),
    ],
)
def test_waiting_job_reminds_whoever_must_act_once(
    status, hours, kind, recipient_fixture, create_job, request
):
    create_job(status)

    send_reminders_after(hours=hours)
    send_reminders_after(hours=hours + 100)

    assert list_reminders() == [(kind, request.getfixturevalue(recipient_fixture))]


@pytest.mark.parametrize(
    ("status", "hours"),
    [("Submitted", 23), ("CentreSelected", 23), ("Delivered", 71), ("Closed", 500)],
)
def test_no_reminder_is_sent_before_it_is_due(status, hours, create_job):
    create_job(status)

    send_reminders_after(hours=hours)

    assert list_reminders() == []


def test_admin_gets_one_email_for_several_jobs(
    create_job, admin_user, mailoutbox, django_capture_on_commit_callbacks
):
    yesterday = timezone.now() - timedelta(days=1)
    jobs = [update_job(create_job(), status_changed_at=yesterday) for _ in range(2)]

    with django_capture_on_commit_callbacks(execute=True):
        send_reminders()

    [email] = mailoutbox
    assert email.to == [admin_user.email]
    assert all(job.ticket_number in email.body for job in jobs)


def test_transfer_makes_the_new_centre_due_its_own_reminder(
    create_job, technician, technician_client, other_technician
):
    job = create_job("CentreSelected")
    send_reminders_after(hours=24)
    post_action(
        technician_client, job, "transfer", centre_id=other_technician.centre_id, reason="x"
    )

    send_reminders_after(hours=25)

    assert [recipient for _, recipient in list_reminders()] == [technician, other_technician]


def test_passed_promise_reminds_both_sides_once_across_stages(
    create_job, technician, technician_client, oem_user
):
    job = update_job(create_job("Accepted"), promised_date=get_future_date(-1))

    send_reminders()
    advance_job(technician_client, job, "Logistics")
    send_reminders()

    assert len(list_reminders()) == 2
    assert set(list_reminders()) == {
        ("overdue_reminder", technician),
        ("overdue_reminder", oem_user),
    }


def test_new_promise_gets_its_own_reminder(create_job, technician_client, oem_user):
    job = update_job(create_job("Accepted"), promised_date=get_future_date(-1))
    send_reminders()
    put_promised_date(technician_client, job, days=1, reason="Oven repair")

    send_reminders_after(hours=48)

    assert list_reminders().count(("overdue_reminder", oem_user)) == 2


def test_one_run_covers_more_jobs_than_a_batch(create_job, monkeypatch):
    monkeypatch.setattr(reminders, "BATCH_SIZE", 2)
    for _ in range(3):
        create_job()

    send_reminders_after(hours=24)

    assert len(list_reminders()) == 3


def test_beat_schedules_the_task():
    assert settings.CELERY_BEAT_SCHEDULE["send-reminders"]["task"] == send_reminders.name
