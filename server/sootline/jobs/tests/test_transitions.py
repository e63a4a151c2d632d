from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from sootline.accounts.models import Organisation
from sootline.centres.tests.factories import CentreFactory
from sootline.core.tests.assertions import assert_error
from sootline.jobs.services.transitions import return_unaccepted_jobs
from sootline.jobs.tests.api import advance_job, get_detail, list_job_ids, post_action
from sootline.notifications.models import Notification


def test_skipped_stage_returns_409(create_job, technician_client):
    response = post_action(
        technician_client, create_job("Accepted"), "advance", to_status="Delivery"
    )

    assert_error(response, 409, "invalid_transition")


def test_stale_from_status_returns_409(create_job, oem_client):
    job = create_job("Approved")

    response = post_action(oem_client, job, "cancel", reason="Mistake", from_status="Submitted")

    assert_error(response, 409, "invalid_transition")


@pytest.mark.parametrize("action", ["reject", "cancel", "rework", "dispute", "decline-dispute"])
def test_action_needs_a_reason(action, create_job, admin_client):
    response = post_action(admin_client, create_job(), action, reason="  ")

    assert_error(response, 400, "blank", "reason")


def test_reason_is_limited_to_2000_characters(create_job, admin_client):
    response = post_action(admin_client, create_job(), "reject", reason="x" * 2001)

    assert_error(response, 400, "max_length", "reason")


def test_event_records_actor_and_note(create_job, technician, technician_client):
    job = create_job("Accepted")

    response = post_action(technician_client, job, "advance", to_status="Logistics", note="Own van")

    event = response.json()["events"][-1]
    assert (event["from_status"], event["to_status"]) == ("Accepted", "Logistics")
    assert (event["actor_name"], event["note"]) == (technician.name, "Own van")


def test_event_stores_the_duration_of_the_stage_it_ends(
    create_job, technician_client, time_machine
):
    time_machine.move_to(timezone.now(), tick=False)
    job = create_job("Accepted")
    time_machine.shift(timedelta(minutes=7))

    advance_job(technician_client, job, "Logistics")

    assert job.events.latest("sequence").stage_duration == timedelta(minutes=7)


def test_transition_notifies_the_creator(create_job, oem_user, technician_client):
    job = create_job("Accepted")
    Notification.objects.all().delete()

    advance_job(technician_client, job, "Logistics")

    assert Notification.objects.get().recipient == oem_user


def test_notification_holds_an_excerpt_of_a_long_reason(create_job, oem_user, admin_client):
    post_action(admin_client, create_job(), "reject", reason="x" * 2000)

    assert oem_user.notifications.get().parameters["reason"] == "x" * 199 + "…"


def test_next_status_names_the_target_of_advance(create_job, technician_client):
    assert get_detail(technician_client, create_job("Disputed"))["next_status"] == "Processing"


def test_milestone_times_match_their_events(create_job):
    job = create_job("Closed")

    times = dict(job.events.values_list("to_status", "occurred_at"))
    assert job.accepted_at == times["Accepted"]
    assert job.first_delivered_at == times["Delivered"]
    assert job.closed_at == times["Closed"]


def test_declined_dispute_keeps_the_first_delivery_time(create_job, admin_client):
    job = create_job("Disputed")
    first_delivered_at = job.first_delivered_at

    post_action(admin_client, job, "decline-dispute", reason="Within limits")

    job.refresh_from_db()
    assert (job.status, job.first_delivered_at) == ("Delivered", first_delivered_at)


def test_pending_organisation_cannot_resubmit(create_job, oem_client):
    job = create_job("Rejected")
    Organisation.objects.update(status="Pending")

    assert_error(post_action(oem_client, job, "resubmit"), 403, "organisation_not_approved")


def test_pending_organisation_continues_its_jobs(create_job, oem_client):
    job = create_job("Delivered")
    Organisation.objects.update(status="Pending")

    assert post_action(oem_client, job, "close").json()["status"] == "Closed"


@pytest.mark.parametrize("flag", ["is_active", "is_accepting_jobs"])
def test_unavailable_centre_cannot_be_selected(flag, create_job, oem_client):
    centre = CentreFactory(**{flag: False})

    response = post_action(oem_client, create_job("Approved"), "select-centre", centre_id=centre.id)

    assert_error(response, 409, "centre_unavailable")


def test_unknown_centre_cannot_be_selected(create_job, oem_client):
    response = post_action(oem_client, create_job("Approved"), "select-centre", centre_id=uuid4())

    assert_error(response, 409, "centre_unavailable")


class TestTransfer:
    @pytest.fixture
    def job(self, create_job):
        return create_job("CentreSelected")

    @pytest.fixture
    def response(self, job, technician_client, other_centre):
        return post_action(
            technician_client, job, "transfer", centre_id=other_centre.id, reason="Kiln is down"
        )

    def test_is_recorded(self, response, centre, other_centre):
        [transfer] = response.json()["transfers"]

        assert transfer["from_centre_name"] == centre.name
        assert transfer["to_centre_name"] == other_centre.name
        assert transfer["reason"] == "Kiln is down"

    def test_makes_the_job_incoming_at_the_target(self, job, response, other_technician_client):
        assert list_job_ids(other_technician_client, tab="incoming") == [str(job.id)]

    def test_ends_the_former_centres_access(self, job, response, technician_client):
        assert technician_client.get(f"/api/jobs/{job.id}").status_code == 404

    def test_leaves_its_actor_no_actions(self, response):
        assert response.json()["allowed_actions"] == []

    def test_to_the_same_centre_is_refused(self, job, technician_client, centre):
        response = post_action(technician_client, job, "transfer", centre_id=centre.id, reason="x")

        assert_error(response, 409, "centre_unavailable")


def test_centre_that_rejects_a_job_loses_access(create_job, technician_client):
    job = create_job("CentreSelected")

    post_action(technician_client, job, "reject", reason="No kiln of this size")

    assert technician_client.get(f"/api/jobs/{job.id}").status_code == 404


def test_deactivation_returns_an_unaccepted_job(create_job, centre, admin_user):
    job = create_job("CentreSelected")

    return_unaccepted_jobs(centre=centre, actor=admin_user)

    job.refresh_from_db()
    assert (job.status, job.centre) == ("Approved", None)


def test_deactivation_leaves_an_accepted_job(create_job, centre, admin_user):
    job = create_job("Accepted")

    return_unaccepted_jobs(centre=centre, actor=admin_user)

    job.refresh_from_db()
    assert (job.status, job.centre) == ("Accepted", centre)
