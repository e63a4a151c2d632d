import pytest

from sootline.core.tests.assertions import assert_error, get_errors
from sootline.jobs.tests.api import get_detail, patch_filter, post_action, post_report
from sootline.jobs.tests.factories import (
    PASSING_VALUES,
    add_after_image,
    complete_filter,
    list_filters,
)

NOT_CLEANED = {
    "is_not_cleaned": True,
    "failure_reason": "cracked",
    "back_pressure_before_kpa": "1.200",
    "weight_before_kg": "14.820",
}


@pytest.fixture
def save_values(technician_client, job_filter):
    return lambda **values: patch_filter(technician_client, job_filter, **values)


def test_partial_saves_accumulate(save_values):
    save_values(weight_before_kg="14.820")

    body = save_values(weight_after_kg="14.550").json()

    assert (body["weight_before_kg"], body["weight_after_kg"]) == ("14.820", "14.550")


def test_results_are_computed(save_values):
    body = save_values(**PASSING_VALUES).json()

    assert (body["back_pressure_reduction_percent"], body["mass_removed_grams"]) == (74.1, 270)


def test_save_records_the_technician(save_values, technician):
    assert save_values(qc_pass=True).json()["checked_by_name"] == technician.name


@pytest.mark.parametrize("status", ["Logistics", "Delivery", "Disputed"])
def test_values_are_locked_outside_processing_and_quality_check(
    status, create_job, technician_client
):
    job_filter = list_filters(create_job(status))[0]

    response = patch_filter(technician_client, job_filter, weight_before_kg="15")

    assert_error(response, 409, "qc_locked")


def test_filter_of_another_job_returns_404(qc_job, create_job, technician_client):
    other_filter = list_filters(create_job("Processing"))[0]

    response = technician_client.patch(f"/api/jobs/{qc_job.id}/filters/{other_filter.id}", {})

    assert_error(response, 404, "not_found")


def test_stale_version_returns_409(save_values):
    save_values(version=1, weight_before_kg="14.820")

    assert_error(save_values(version=1, weight_before_kg="15"), 409, "version_conflict")


def test_after_above_before_needs_confirmation(save_values):
    response = save_values(weight_before_kg="14", weight_after_kg="15")

    assert_error(response, 400, "after_above_before", "weight_after_kg")


def test_confirmed_increase_is_not_questioned_again(save_values):
    save_values(weight_before_kg="14", weight_after_kg="15", is_increase_confirmed=True)

    assert save_values(qc_pass=True).json()["weight_after_kg"] == "15.000"


def test_failure_needs_a_reason(save_values):
    assert_error(save_values(qc_pass=False), 400, "failure_reason_required", "failure_reason")


def test_pass_clears_the_failure_reason(save_values):
    save_values(qc_pass=False, failure_reason="melted")

    assert save_values(qc_pass=True).json()["failure_reason"] is None


class TestNotCleaned:
    def test_copies_the_before_values(self, save_values):
        body = save_values(**NOT_CLEANED, weight_after_kg="13").json()

        assert (body["back_pressure_after_kpa"], body["weight_after_kg"]) == ("1.200", "14.820")

    def test_is_a_failure_without_a_reduction(self, save_values):
        body = save_values(**NOT_CLEANED).json()

        assert (body["qc_pass"], body["back_pressure_reduction_percent"]) == (False, None)

    def test_needs_a_reason(self, save_values):
        response = save_values(is_not_cleaned=True)

        assert_error(response, 400, "failure_reason_required", "failure_reason")

    def test_cannot_pass(self, save_values):
        response = save_values(**NOT_CLEANED, qc_pass=True)

        assert_error(response, 400, "not_cleaned_cannot_pass", "qc_pass")

    def test_removing_the_mark_clears_the_copied_values(self, save_values):
        save_values(**NOT_CLEANED)

        assert save_values(is_not_cleaned=False).json()["weight_after_kg"] is None

    def test_reaches_delivery(self, ready_job, save_values, technician_client):
        save_values(**NOT_CLEANED)
        post_report(technician_client, ready_job)

        response = post_action(technician_client, ready_job, "advance", to_status="Delivery")

        assert response.json()["filters"][0]["is_not_cleaned"]


class TestDeliveryRequirements:
    @pytest.fixture
    def deliver_job(self, technician_client, qc_job):
        return lambda: post_action(technician_client, qc_job, "advance", to_status="Delivery")

    def test_refusal_names_the_filter_without_values(
        self, qc_job, technician, technician_client, deliver_job
    ):
        first_filter, second_filter = list_filters(qc_job)
        complete_filter(first_filter, technician)
        add_after_image(second_filter, technician)
        post_report(technician_client, qc_job)

        response = deliver_job()

        assert_error(response, 422, "missing_qc_values", "filters.AB-1002")
        assert "AB-1002" in response.json()["errors"][0]["detail"]

    def test_refusal_lists_everything_missing(self, save_values, deliver_job):
        save_values(**PASSING_VALUES)

        assert get_errors(deliver_job()) == [
            ("filters.AB-1001", "missing_after_image"),
            ("filters.AB-1002", "missing_qc_values"),
            ("filters.AB-1002", "missing_after_image"),
            ("report", "missing_report"),
        ]

    def test_refusal_writes_no_event(self, qc_job, deliver_job):
        deliver_job()

        assert qc_job.events.latest("sequence").to_status == "QualityCheck"

    def test_detail_lists_what_is_missing(self, qc_job, job_filter, technician, technician_client):
        complete_filter(job_filter, technician)

        requirements = get_detail(technician_client, qc_job)["missing_requirements"]

        assert [(row["code"], row["serial"]) for row in requirements] == [
            ("missing_qc_values", "AB-1002"),
            ("missing_after_image", "AB-1002"),
            ("missing_report", None),
        ]

    def test_changed_value_outdates_the_report(self, ready_job, save_values, deliver_job):
        save_values(weight_after_kg="14.500")

        assert_error(deliver_job(), 422, "outdated_report", "report")

    def test_new_image_outdates_the_report(self, ready_job, job_filter, technician, deliver_job):
        add_after_image(job_filter, technician)

        assert_error(deliver_job(), 422, "outdated_report", "report")

    def test_unchanged_values_keep_the_report_current(self, ready_job, save_values, deliver_job):
        save_values(**PASSING_VALUES)

        assert deliver_job().status_code == 200
