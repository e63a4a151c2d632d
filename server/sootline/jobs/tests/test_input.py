"""Values as people type them."""

from uuid import uuid4

import pytest

from sootline.core.tests.assertions import assert_error, get_errors
from sootline.jobs.tests.api import patch_filter


def build_filters(*serials):
    return [{"id": uuid4(), "serial": serial, "type": "DPF"} for serial in serials]


@pytest.mark.parametrize(
    ("serial", "expected"),
    [
        (" ab-1234 ", "AB-1234"),
        ("AB\u20131234", "AB-1234"),
        ("00012345", "00012345"),
        ("12E5", "12E5"),
        ("\u200eAB-१२३४", "AB-1234"),
    ],
)
def test_serial_is_normalised(serial, expected, oem_client, submission):
    response = oem_client.post("/api/jobs", submission | {"filters": build_filters(serial)})

    assert response.json()["filters"][0]["serial"] == expected


@pytest.mark.parametrize("serial", ["ABC", "A" * 31, "AB/1234", "AB 1234", "straße"])
def test_invalid_serial_is_refused(serial, oem_client, submission):
    response = oem_client.post("/api/jobs", submission | {"filters": build_filters("AB-1", serial)})

    assert_error(response, 400, "invalid_serial", "filters.1.serial")


def test_duplicate_serial_is_named(oem_client, submission):
    filters = build_filters("AB-1234", "CD-5678", "ab-1234")

    response = oem_client.post("/api/jobs", submission | {"filters": filters})

    assert_error(response, 400, "duplicate_serial", "filters.2.serial")


@pytest.mark.parametrize(("filter_count", "expected_status"), [(0, 400), (10, 201), (11, 400)])
def test_job_has_1_to_10_filters(filter_count, expected_status, oem_client, submission):
    filters = build_filters(*(f"AB-{index:04}" for index in range(filter_count)))

    response = oem_client.post("/api/jobs", submission | {"filters": filters})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("image_count", "code"), [(0, "min_length"), (11, "max_length")])
def test_job_has_1_to_10_images(image_count, code, oem_client, submission):
    image_ids = [uuid4() for _ in range(image_count)]

    response = oem_client.post("/api/jobs", submission | {"image_ids": image_ids})

    assert_error(response, 400, code, "image_ids")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1,25,000", 125000), ("125,000", 125000), (" 125000 ", 125000), ("0", 0), (125000, 125000)],
)
def test_odometer_is_parsed(text, expected, oem_client, submission):
    response = oem_client.post("/api/jobs", submission | {"odometer_km": text})

    assert response.json()["odometer_km"] == expected


@pytest.mark.parametrize(
    ("field", "text", "code"),
    [
        ("odometer_km", "12,5", "invalid"),
        ("odometer_km", "-5", "invalid"),
        ("odometer_km", -5, "min_value"),
        ("odometer_km", 10**12, "max_value"),
        ("year", 2999, "max_value"),
        ("year", 23, "min_value"),
    ],
)
def test_invalid_whole_number_is_refused(field, text, code, oem_client, submission):
    assert_error(oem_client.post("/api/jobs", submission | {field: text}), 400, code, field)


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("weight_before_kg", "14.620", "14.620"),
        ("weight_before_kg", "12,5", "12.500"),
        ("weight_before_kg", "14.6200", "14.620"),
        ("weight_before_kg", 100, "100.000"),
        ("back_pressure_before_kpa", ".8", "0.800"),
    ],
)
def test_measurement_is_parsed(field, text, expected, technician_client, job_filter):
    assert patch_filter(technician_client, job_filter, **{field: text}).json()[field] == expected


@pytest.mark.parametrize(
    ("field", "text", "code"),
    [
        ("weight_before_kg", "14.6.2", "invalid"),
        ("weight_before_kg", "0", "min_value"),
        ("weight_before_kg", "14.6201", "max_decimal_places"),
        ("weight_before_kg", "14620", "max_whole_digits"),
        ("back_pressure_before_kpa", "1e3", "invalid"),
        ("back_pressure_before_kpa", "NaN", "invalid"),
    ],
)
def test_invalid_measurement_is_refused(field, text, code, technician_client, job_filter):
    response = patch_filter(technician_client, job_filter, **{field: text})

    assert get_errors(response) == [(field, code)]
