from datetime import UTC, date, datetime

import pytest
import time_machine

from sootline.accounts.tests.clients import create_api_client
from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import (
    advance_job,
    get_detail,
    list_job_ids,
    post_action,
    put_promised_date,
)
from sootline.jobs.tests.factories import get_future_date, update_job
from sootline.notifications.models import Notification

pytestmark = pytest.mark.usefixtures("start_clock_at_noon")


@pytest.fixture
def promised_job(create_job):
    return update_job(create_job("Accepted"), promised_date=get_future_date(3))


def list_date_notifications():
    return Notification.objects.filter(kind="job_promised_date_changed")


class TestAcceptance:
    @pytest.mark.parametrize("days", [0, 365])
    def test_sets_the_date(self, days, create_job, technician_client):
        job, promised_date = create_job("CentreSelected"), get_future_date(days)

        response = post_action(technician_client, job, "accept", promised_date=promised_date)

        assert response.json()["promised_date"] == promised_date

    @pytest.mark.parametrize(("days", "code"), [(-1, "date_in_past"), (366, "date_too_far")])
    def test_refuses_a_date_out_of_range(self, days, code, create_job, technician_client):
        job = create_job("CentreSelected")

        response = post_action(
            technician_client, job, "accept", promised_date=get_future_date(days)
        )

        assert_error(response, 400, code, "promised_date")

    def test_promises_nothing_by_default(self, create_job, oem_client):
        assert get_detail(oem_client, create_job("Accepted"))["promised_date"] is None


class TestChange:
    def test_is_recorded_with_its_reason(self, promised_job, technician_client):
        response = put_promised_date(technician_client, promised_job, days=5, reason="Oven repair")

        [change] = response.json()["promised_date_changes"]
        assert (change["previous_date"], change["promised_date"], change["reason"]) == (
            get_future_date(3),
            get_future_date(5),
            "Oven repair",
        )

    def test_notifies_the_oem_and_not_its_actor(self, promised_job, technician_client, oem_user):
        put_promised_date(technician_client, promised_job, days=5, reason="Oven repair")

        assert [row.recipient for row in list_date_notifications()] == [oem_user]

    def test_repetition_notifies_once(self, promised_job, technician_client):
        for _ in range(2):
            put_promised_date(technician_client, promised_job, days=5, reason="Oven repair")

        assert list_date_notifications().count() == 1

    def test_needs_a_reason(self, promised_job, technician_client):
        response = put_promised_date(technician_client, promised_job, days=5, reason=" ")

        assert_error(response, 400, "required", "reason")

    def test_first_date_needs_no_reason(self, create_job, technician_client):
        response = put_promised_date(technician_client, create_job("Processing"), days=5)

        assert response.status_code == 200

    @pytest.mark.parametrize("status", ["CentreSelected", "Delivered"])
    def test_is_refused_unless_the_centre_owes_the_filters(
        self, status, create_job, technician_client
    ):
        response = put_promised_date(technician_client, create_job(status), days=5)

        assert_error(response, 409, "job_locked")


class TestOverdue:
    @pytest.mark.parametrize(
        ("status", "days", "is_overdue"),
        [("Delivery", -1, True), ("Delivery", 0, False), ("Delivered", -1, False)],
    )
    def test_row_and_filter_agree(self, status, days, is_overdue, create_job, admin_client):
        job = update_job(create_job(status), promised_date=get_future_date(days))

        assert get_detail(admin_client, job)["is_overdue"] is is_overdue
        assert bool(list_job_ids(admin_client, is_overdue=True)) is is_overdue

    @pytest.mark.parametrize(("minute", "is_overdue"), [(29, False), (30, True)])
    def test_starts_at_midnight_in_india(self, minute, is_overdue, create_job, admin_user):
        job = update_job(create_job("Accepted"), promised_date=date(2026, 1, 1))

        with time_machine.travel(datetime(2026, 1, 1, 18, minute, tzinfo=UTC)):
            client = create_api_client(admin_user)

            assert get_detail(client, job)["is_overdue"] is is_overdue
            assert bool(list_job_ids(client, is_overdue=True)) is is_overdue

    def test_kept_promise_does_not_apply_after_a_dispute(self, create_job, technician_client):
        job = update_job(create_job("Disputed"), promised_date=get_future_date(-1))

        advance_job(technician_client, job, "Processing")

        assert get_detail(technician_client, job)["is_overdue"] is False
