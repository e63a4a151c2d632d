from datetime import timedelta

import pytest
from django.utils import timezone

from sootline.core.tests.concurrency import run_concurrently
from sootline.jobs.models import JobAction, JobStatus
from sootline.jobs.services.transitions import transition_job
from sootline.notifications.models import (
    Notification,
    NotificationPreferences,
    PushDevice,
)
from sootline.notifications.push.registry import get_push_backend
from sootline.notifications.tasks import send_due_pushes
from sootline.notifications.tests.factories import create_account_notification, create_device
from sootline.notifications.tests.fake_providers import build_fcm_error, list_pushed_kinds


@pytest.fixture
def device(oem_user):
    return create_device(oem_user)


@pytest.fixture
def notification(oem_user, device):
    return create_account_notification(oem_user, push_due_at=timezone.now())


@pytest.fixture
def send_after(time_machine):
    """Move the clock forward, then run the periodic task."""

    def run_task(**duration):
        time_machine.move_to(timezone.now() + timedelta(**duration))
        send_due_pushes()

    return run_task


def test_transition_is_pushed_to_each_device_after_commit(
    create_job, oem_user, device, fcm, apns, django_capture_on_commit_callbacks
):
    create_device(oem_user, "ios")

    with django_capture_on_commit_callbacks(execute=True):
        job = create_job(JobStatus.APPROVED)

    expected_alert = {
        "title": f"MH 14 HG 0937 · {job.ticket_number}",
        "body": "Approved. Choose a centre for it.",
    }
    assert [push.body["message"]["notification"] for push in fcm.requests] == [expected_alert]
    assert [push.body["aps"]["alert"] for push in apns.requests] == [expected_alert]


def test_accepted_push_is_not_sent_again(notification, fcm, send_after):
    send_due_pushes()
    send_after(hours=1)

    assert len(fcm.requests) == 1


def test_unregistered_token_deletes_the_device(notification, fcm):
    fcm.responses = [build_fcm_error(404, "UNREGISTERED")]

    send_due_pushes()

    assert not PushDevice.objects.exists()


def test_refused_push_is_not_retried(notification, fcm, send_after):
    fcm.responses = [build_fcm_error(400, "INVALID_ARGUMENT")]

    send_due_pushes()
    send_after(hours=1)

    assert len(fcm.requests) == 1


def test_retry_goes_only_to_the_device_that_failed(notification, oem_user, fcm, apns, send_after):
    create_device(oem_user, "ios")
    fcm.responses = [build_fcm_error(503, "UNAVAILABLE")]

    send_due_pushes()
    send_after(seconds=61)

    assert (len(fcm.requests), len(apns.requests)) == (2, 1)


def test_retry_delay_doubles(notification, fcm, send_after):
    fcm.responses = [build_fcm_error(500, "INTERNAL")] * 2
    send_due_pushes()
    send_after(seconds=61)

    send_after(seconds=100)
    early_count = len(fcm.requests)
    send_after(seconds=21)

    assert (early_count, len(fcm.requests)) == (2, 3)


def test_retry_waits_for_retry_after(notification, fcm, send_after):
    fcm.responses = [build_fcm_error(429, "QUOTA_EXCEEDED", {"Retry-After": "600"})]
    send_due_pushes()

    send_after(minutes=9)
    early_count = len(fcm.requests)
    send_after(minutes=2)

    assert (early_count, len(fcm.requests)) == (1, 2)


def test_push_is_dropped_after_a_day(notification, fcm, send_after):
    send_after(hours=25)

    assert fcm.requests == []
    assert Notification.objects.get().push_due_at is None


def test_notification_read_before_its_first_attempt_is_pushed(notification, oem_client, fcm):
    oem_client.post("/api/notifications/read-all")

    send_due_pushes()

    assert len(fcm.requests) == 1


def test_read_notification_is_not_retried(notification, oem_client, fcm, send_after):
    fcm.responses = [build_fcm_error(503, "UNAVAILABLE")]
    send_due_pushes()
    oem_client.post("/api/notifications/read-all")

    send_after(seconds=61)

    assert len(fcm.requests) == 1


def test_expired_session_gets_no_push(notification, oem_user, fcm):
    oem_user.sessions.update(created_at=timezone.now() - timedelta(days=31))

    send_due_pushes()

    assert fcm.requests == []


def test_next_user_of_the_phone_gets_no_pending_push(notification, device, technician_client, fcm):
    registration = {"id": device.id, "platform": "android", "token": device.token}
    technician_client.post("/api/push-devices", registration)

    send_due_pushes()

    assert fcm.requests == []


def test_former_centre_gets_no_pending_push(create_job, technician, other_centre, fcm):
    create_device(technician)
    job = create_job(JobStatus.CENTRE_SELECTED)
    transition_job(
        job_id=job.id,
        actor=technician,
        action=JobAction.TRANSFER,
        centre_id=other_centre.id,
        note="Kiln is full",
    )

    send_due_pushes()

    assert fcm.requests == []


def test_notification_deleted_during_its_push_does_not_stop_the_run(
    notification, oem_user, fcm, monkeypatch
):
    create_account_notification(oem_user, push_due_at=timezone.now())
    backend = get_push_backend("android")
    send_message = backend.send_message

    def delete_and_send(**arguments):
        Notification.objects.filter(id=notification.id).delete()
        send_message(**arguments)

    monkeypatch.setattr(backend, "send_message", delete_and_send)

    send_due_pushes()

    assert len(fcm.requests) == 2


def test_platform_without_credentials_is_skipped(notification):
    send_due_pushes()

    assert Notification.objects.get().push_due_at is None


@pytest.mark.parametrize(
    ("user_fixture", "preference", "expected_kinds"),
    [
        ("oem_user", "is_progress_push_enabled", ["job_approved"]),
        ("oem_user", "is_action_push_enabled", ["job_accepted"]),
        ("centre_manager", "is_progress_push_enabled", ["job_centre_selected"]),
        ("centre_manager", "is_action_push_enabled", ["job_accepted"]),
    ],
)
def test_disabled_job_category_is_not_pushed(
    request, create_job, fcm, user_fixture, preference, expected_kinds
):
    user = request.getfixturevalue(user_fixture)
    create_device(user)
    NotificationPreferences.objects.create(user=user, **{preference: False})
    create_job(JobStatus.ACCEPTED)

    send_due_pushes()

    assert list_pushed_kinds(fcm) == expected_kinds


def test_disabled_account_category_is_not_pushed(notification, oem_user, fcm):
    NotificationPreferences.objects.create(user=oem_user, is_account_push_enabled=False)

    send_due_pushes()

    assert fcm.requests == []


@pytest.mark.django_db(transaction=True)
def test_simultaneous_workers_send_a_push_once(notification, fcm):
    run_concurrently([send_due_pushes] * 4)

    assert len(fcm.requests) == 1
