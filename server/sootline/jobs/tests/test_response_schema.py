"""Responses are built without their serializers, so these tests compare the two."""

import pytest

from sootline.jobs.serializers.comments import CommentSerializer
from sootline.jobs.serializers.detail import JobDetailSerializer
from sootline.jobs.serializers.lists import JobCountsSerializer, JobSummarySerializer
from sootline.jobs.serializers.vehicles import VehicleSerializer
from sootline.jobs.tests.api import (
    advance_job,
    get_detail,
    post_action,
    post_comment,
    put_promised_date,
    upload_image,
)
from sootline.jobs.tests.assertions import assert_matches_serializer
from sootline.jobs.tests.factories import complete_qc


@pytest.mark.parametrize("status", ["Submitted", "QualityCheck", "Closed"])
def test_detail_matches_its_serializer(status, create_job, admin_client):
    create_job("Accepted")

    assert_matches_serializer(get_detail(admin_client, create_job(status)), JobDetailSerializer)


def test_detail_with_a_transfer_matches_its_serializer(create_job, technician_client, other_centre):
    job = create_job("CentreSelected")

    response = post_action(
        technician_client, job, "transfer", centre_id=other_centre.id, reason="x"
    )

    assert_matches_serializer(response.json(), JobDetailSerializer)


def test_detail_with_two_rounds_matches_its_serializer(create_job, technician, technician_client):
    job = create_job("Disputed")
    advance_job(technician_client, job, "Processing")
    complete_qc(job, technician)

    assert_matches_serializer(get_detail(technician_client, job), JobDetailSerializer)


def test_summary_matches_its_serializer(qc_job, oem_client):
    assert_matches_serializer(
        oem_client.get("/api/jobs").json()["results"][0], JobSummarySerializer
    )


def test_counts_match_their_serializer(oem_client):
    assert_matches_serializer(oem_client.get("/api/jobs/counts").json(), JobCountsSerializer)


def test_vehicle_matches_its_serializer(qc_job, oem_client):
    [vehicle] = oem_client.get("/api/vehicles").json()["results"]

    assert_matches_serializer(vehicle, VehicleSerializer)


def test_detail_with_logistics_matches_its_serializer(create_job, technician_client):
    job = create_job("Accepted")
    post_action(technician_client, job, "advance", to_status="Logistics", shipment={"carrier": "x"})

    response = put_promised_date(technician_client, job, days=2)

    assert_matches_serializer(response.json(), JobDetailSerializer)


def test_comment_matches_its_serializer(qc_job, oem_client):
    image_ids = [upload_image(oem_client, qc_job, "comment")]

    response = post_comment(oem_client, qc_job, image_ids=image_ids)

    assert_matches_serializer(response.json(), CommentSerializer)
