from uuid import uuid4

import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import get_detail, post_action, upload_image

TRANSPORT = {
    "carrier": "Gati",
    "docket_number": "GT-88213",
    "challan_number": "DC/27/0042",
    "eway_bill_number": "331001234567",
}


@pytest.fixture
def advance_with_shipment(technician_client):
    def post_advance(job, to_status, **shipment):
        return post_action(
            technician_client, job, "advance", to_status=to_status, shipment=shipment
        )

    return post_advance


@pytest.fixture
def correct_shipment(technician_client):
    def patch_shipment(job, to_status, **values):
        event = job.events.get(to_status=to_status)
        return technician_client.patch(f"/api/jobs/{job.id}/events/{event.id}/shipment", values)

    return patch_shipment


def get_last_shipment(response):
    return response.json()["events"][-1]["shipment"]


def list_receipt_image_ids(response):
    return [image["id"] for image in response.json()["images"] if image["kind"] == "receipt"]


def test_oem_sees_the_shipment_in_the_timeline(create_job, advance_with_shipment, oem_client):
    job = create_job("Accepted")

    advance_with_shipment(job, "Logistics", **TRANSPORT)

    shipment = get_detail(oem_client, job)["events"][-1]["shipment"]
    assert shipment == TRANSPORT | {"receiver_name": "", "corrected_at": None}


def test_blank_details_record_no_shipment(create_job, advance_with_shipment):
    response = advance_with_shipment(
        create_job("Accepted"), "Logistics", carrier=" ", eway_bill_number=""
    )

    assert get_last_shipment(response) is None


def test_eway_bill_number_is_read_as_printed(create_job, advance_with_shipment):
    response = advance_with_shipment(
        create_job("Accepted"), "Logistics", eway_bill_number="3310 0123 4567"
    )

    assert get_last_shipment(response)["eway_bill_number"] == "331001234567"


def test_short_eway_bill_number_is_refused(create_job, advance_with_shipment):
    response = advance_with_shipment(create_job("Accepted"), "Logistics", eway_bill_number="3310")

    assert_error(response, 400, "invalid_eway_bill_number", "shipment.eway_bill_number")


def test_detail_of_another_stage_refuses_the_move(create_job, advance_with_shipment, oem_client):
    job = create_job("Logistics")

    assert_error(
        advance_with_shipment(job, "Processing", carrier="Gati"), 400, "not_applicable", "carrier"
    )
    assert get_detail(oem_client, job)["status"] == "Logistics"


def test_delivered_records_the_receiver_and_a_photo(
    create_job, advance_with_shipment, technician_client
):
    job = create_job("Delivery")
    image_id = upload_image(technician_client, job, "receipt")

    response = advance_with_shipment(
        job, "Delivered", receiver_name="Asha", receiver_image_id=image_id
    )

    assert get_last_shipment(response)["receiver_name"] == "Asha"
    assert list_receipt_image_ids(response) == [image_id]


def test_missing_receiver_photo_is_named(create_job, advance_with_shipment):
    response = advance_with_shipment(create_job("Delivery"), "Delivered", receiver_image_id=uuid4())

    assert_error(response, 400, "missing_image", "receiver_image_id")


def test_correction_keeps_the_other_details(create_job, advance_with_shipment, correct_shipment):
    job = create_job("Accepted")
    advance_with_shipment(job, "Logistics", **TRANSPORT)

    shipment = get_last_shipment(correct_shipment(job, "Logistics", docket_number="GT-88231"))

    assert (shipment["carrier"], shipment["docket_number"]) == ("Gati", "GT-88231")


@pytest.mark.parametrize(("carrier", "is_corrected"), [("Gati", False), ("VRL", True)])
def test_only_a_change_is_marked_as_a_correction(
    carrier, is_corrected, create_job, advance_with_shipment, correct_shipment
):
    job = create_job("Accepted")
    advance_with_shipment(job, "Logistics", carrier="Gati")

    shipment = get_last_shipment(correct_shipment(job, "Logistics", carrier=carrier))

    assert bool(shipment["corrected_at"]) is is_corrected


def test_new_receiver_photo_replaces_the_old(create_job, correct_shipment, technician_client):
    job = create_job("Delivered")
    old_id, new_id = (upload_image(technician_client, job, "receipt") for _ in range(2))
    correct_shipment(job, "Delivered", receiver_image_id=old_id)

    response = correct_shipment(job, "Delivered", receiver_image_id=new_id)

    assert list_receipt_image_ids(response) == [new_id]


def test_repeated_correction_keeps_the_photo(create_job, correct_shipment, technician_client):
    job = create_job("Delivered")
    image_id = upload_image(technician_client, job, "receipt")
    correct_shipment(job, "Delivered", receiver_image_id=image_id)

    response = correct_shipment(job, "Delivered", receiver_image_id=image_id)

    assert list_receipt_image_ids(response) == [image_id]


def test_null_removes_the_receiver_photo(create_job, correct_shipment, technician_client):
    job = create_job("Delivered")
    correct_shipment(
        job, "Delivered", receiver_image_id=upload_image(technician_client, job, "receipt")
    )

    assert list_receipt_image_ids(correct_shipment(job, "Delivered", receiver_image_id=None)) == []


def test_closed_job_takes_no_correction(create_job, correct_shipment):
    assert_error(
        correct_shipment(create_job("Closed"), "Logistics", carrier="VRL"), 409, "job_locked"
    )


def test_staff_can_edit_the_three_events_that_move_filters(create_job, technician_client):
    events = get_detail(technician_client, create_job("Delivered"))["events"]

    editable_statuses = [event["to_status"] for event in events if event["can_edit_shipment"]]

    assert editable_statuses == ["Logistics", "Delivery", "Delivered"]
