"""Writes from a phone's queue, which can arrive twice or long after they were made."""

from functools import partial
from uuid import uuid4

import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import (
    advance_job,
    get_detail,
    patch_filter,
    post_action,
    post_after_image,
)
from sootline.jobs.tests.factories import PASSING_VALUES, complete_qc, list_filters


@pytest.fixture
def send_values(technician_client, job_filter):
    return partial(
        patch_filter, technician_client, job_filter, version=1, round_number=1, **PASSING_VALUES
    )


@pytest.fixture
def send_image(technician_client, job_filter):
    return partial(post_after_image, technician_client, job_filter, id=uuid4(), round_number=1)


@pytest.fixture
def start_rework(technician_client, qc_job):
    return partial(post_action, technician_client, qc_job, "rework", reason="Still restricted")


def test_repeated_values_keep_the_version(send_values):
    send_values()

    assert send_values().json()["version"] == 2


def test_repeated_writes_keep_the_report_current(
    send_values, send_image, qc_job, technician, technician_client
):
    send_values()
    send_image()
    complete_qc(qc_job, technician)

    send_values()
    send_image()

    assert get_detail(technician_client, qc_job)["report"]["is_outdated"] is False


def test_repeated_writes_succeed_after_delivery(
    send_values, send_image, qc_job, technician, technician_client
):
    send_values()
    send_image()
    complete_qc(qc_job, technician)
    advance_job(technician_client, qc_job, "Delivery")

    assert (send_values().status_code, send_image().status_code) == (200, 200)


def test_repeated_values_leave_a_later_round_empty(send_values, start_rework):
    send_values()
    start_rework()

    body = send_values().json()

    assert (body["round_number"], body["weight_before_kg"]) == (2, None)


def test_repeated_image_stays_in_its_round(send_image, start_rework):
    send_image()
    start_rework()

    response = send_image()

    assert (response.status_code, response.json()["round_number"]) == (200, 1)


def test_late_values_get_409_after_a_rework(send_values, start_rework):
    start_rework()

    assert_error(send_values(), 409, "round_changed")


def test_late_image_gets_409_after_a_rework(send_image, start_rework):
    start_rework()

    assert_error(send_image(), 409, "round_changed")


def test_late_values_are_saved_if_only_another_filter_was_reworked(
    send_values, start_rework, qc_job
):
    start_rework(filter_ids=[list_filters(qc_job)[1].id])

    assert send_values().json()["qc_pass"] is True
