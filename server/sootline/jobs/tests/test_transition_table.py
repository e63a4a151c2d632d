"""The expected transitions are written out here, independently of the service's table."""

from itertools import product

import pytest
from django.db import transaction
from django.utils import timezone

from sootline.jobs.models import JobStatus
from sootline.jobs.tests.api import get_detail, post_action
from sootline.jobs.tests.factories import complete_qc
from sootline.jobs.views.actions import ACTION_SERIALIZERS

ADMIN_CANCEL = {("Cancelled", "admin", "cancel")}
OEM_CANCEL = {("Cancelled", "oem", "cancel")}

# For each status: every (to_status, party, action) that leaves it.
EXPECTED_TRANSITIONS = {
    "Submitted": {("Approved", "admin", "approve"), ("Rejected", "admin", "reject")}
    | OEM_CANCEL
    | ADMIN_CANCEL,
    "Rejected": {("Submitted", "oem", "resubmit")},
    "Approved": {("CentreSelected", "oem", "select_centre")} | OEM_CANCEL | ADMIN_CANCEL,
    "CentreSelected": {
        ("Accepted", "staff", "accept"),
        ("CentreSelected", "staff", "transfer"),
        ("Approved", "staff", "reject"),
    }
    | OEM_CANCEL
    | ADMIN_CANCEL,
    "Accepted": {("Logistics", "staff", "advance")} | ADMIN_CANCEL,
    "Logistics": {("Processing", "staff", "advance")} | ADMIN_CANCEL,
    "Processing": {("QualityCheck", "staff", "advance")} | ADMIN_CANCEL,
    "QualityCheck": {("Delivery", "staff", "advance"), ("Processing", "staff", "rework")}
    | ADMIN_CANCEL,
    "Delivery": {("Delivered", "staff", "advance")} | ADMIN_CANCEL,
    "Delivered": {("Closed", "oem", "close"), ("Disputed", "oem", "dispute")} | ADMIN_CANCEL,
    "Disputed": {("Processing", "staff", "advance"), ("Delivered", "admin", "decline_dispute")}
    | ADMIN_CANCEL,
    "Closed": set(),
    "Cancelled": set(),
}


@pytest.fixture
def clients(oem_client, admin_client, technician_client):
    return {"oem": oem_client, "admin": admin_client, "staff": technician_client}


def list_attempts(centre_id):
    """Return every action with a valid body, and `advance` once for each target status."""
    body = {"reason": "A reason", "centre_id": centre_id}
    return [
        *((action, body) for action in ACTION_SERIALIZERS if action != "advance"),
        *(("advance", {"to_status": status}) for status in JobStatus),
    ]


@pytest.mark.parametrize("status", JobStatus.values)
def test_job_reaches_only_the_statuses_of_the_table(
    status, create_job, clients, technician, other_centre
):
    job = create_job(status)
    if status == "QualityCheck":
        complete_qc(job, technician)

    transitions = set()
    for party, (action, body) in product(clients, list_attempts(other_centre.id)):
        with transaction.atomic():
            response = post_action(clients[party], job, action.replace("_", "-"), **body)
            transaction.set_rollback(True)
        assert response.status_code in (200, 403, 404, 409)
        if response.status_code == 200:
            transitions.add((response.json()["status"], party, action))

    assert transitions == EXPECTED_TRANSITIONS[status]


def list_transitions_that_keep_access():
    """Omit a centre's transfer and rejection, after which its staff get 404."""
    return sorted(
        (status, to_status, party, action)
        for status, rows in EXPECTED_TRANSITIONS.items()
        for to_status, party, action in rows
        if (party, action) not in {("staff", "transfer"), ("staff", "reject")}
    )


@pytest.mark.parametrize(
    ("status", "to_status", "party", "action"), list_transitions_that_keep_access()
)
def test_response_equals_the_stored_job(
    status, to_status, party, action, create_job, clients, technician, other_centre, time_machine
):
    job = create_job(status)
    if status == "QualityCheck":
        complete_qc(job, technician)
    # A signed image URL contains the current time.
    time_machine.move_to(timezone.now(), tick=False)
    body = {"reason": "A reason", "centre_id": other_centre.id, "to_status": to_status}

    response = post_action(clients[party], job, action.replace("_", "-"), **body)

    assert response.json() == get_detail(clients[party], job)


@pytest.mark.parametrize("status", JobStatus.values)
def test_allowed_actions_match_the_table(status, create_job, clients):
    job = create_job(status)
    parties = ["oem", "admin", "staff"] if job.centre_id else ["oem", "admin"]

    allowed_actions = {
        (party, action)
        for party in parties
        for action in get_detail(clients[party], job)["allowed_actions"]
    }

    assert allowed_actions == {(party, action) for _, party, action in EXPECTED_TRANSITIONS[status]}
