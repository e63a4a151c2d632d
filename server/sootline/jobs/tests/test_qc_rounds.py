from uuid import uuid4

import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import advance_job, get_detail, patch_filter, post_action, post_report
from sootline.jobs.tests.factories import complete_filter, complete_qc, list_filters


def list_round_numbers(detail):
    return [row["round_number"] for row in detail["filters"]]


def list_after_image_rounds(detail):
    return [image["round_number"] for image in detail["images"] if image["kind"] == "after"]


@pytest.fixture
def reworked_job(ready_job, job_filter, technician_client):
    """In Processing, with round 2 open for the first filter only."""
    post_action(technician_client, ready_job, "rework", reason="Ash", filter_ids=[job_filter.id])
    return ready_job


@pytest.fixture
def disputed_job(create_job, oem_client):
    """Disputed for its first filter only."""
    job = create_job("Delivered")
    post_action(
        oem_client, job, "dispute", reason="Warning lamp", filter_ids=[list_filters(job)[0].id]
    )
    return job


class TestRework:
    def test_starts_a_round_for_the_named_filter_alone(self, reworked_job, technician_client):
        assert list_round_numbers(get_detail(technician_client, reworked_job)) == [2, 1]

    def test_names_all_filters_by_default(self, ready_job, technician_client):
        response = post_action(technician_client, ready_job, "rework", reason="Ash")

        assert list_round_numbers(response.json()) == [2, 2]

    @pytest.mark.parametrize("named_count", [1, 2])
    def test_makes_each_named_filter_pending(self, named_count, ready_job, technician_client):
        filter_ids = [job_filter.id for job_filter in list_filters(ready_job)[:named_count]]

        response = post_action(
            technician_client, ready_job, "rework", reason="Ash", filter_ids=filter_ids
        )

        assert response.json()["pending_qc_count"] == named_count

    def test_leaves_an_unchecked_filter_pending(self, qc_job, job_filter, technician_client):
        response = post_action(
            technician_client, qc_job, "rework", reason="Ash", filter_ids=[job_filter.id]
        )

        assert response.json()["pending_qc_count"] == 2

    def test_can_be_repeated(self, reworked_job, technician_client):
        advance_job(technician_client, reworked_job, "QualityCheck")

        response = post_action(technician_client, reworked_job, "rework", reason="Ash")

        assert list_round_numbers(response.json()) == [3, 2]

    def test_refuses_an_unknown_filter(self, qc_job, technician_client):
        response = post_action(
            technician_client, qc_job, "rework", reason="x", filter_ids=[uuid4()]
        )

        assert_error(response, 400, "unknown_filter", "filter_ids")

    def test_keeps_the_earlier_values(self, reworked_job, technician_client):
        [earlier_round] = get_detail(technician_client, reworked_job)["filters"][0][
            "earlier_rounds"
        ]

        assert earlier_round["weight_after_kg"] == "14.550"

    def test_needs_its_own_values_image_and_report(self, reworked_job, technician_client):
        requirements = get_detail(technician_client, reworked_job)["missing_requirements"]

        assert [(row["code"], row["serial"]) for row in requirements] == [
            ("missing_qc_values", "AB-1001"),
            ("missing_after_image", "AB-1001"),
            ("outdated_report", None),
        ]

    def test_refuses_a_write_meant_for_the_earlier_round(
        self, reworked_job, job_filter, technician_client
    ):
        response = patch_filter(technician_client, job_filter, version=2, qc_pass=True)

        assert_error(response, 409, "version_conflict")

    def test_finishes_the_earlier_round_unreleased(self, reworked_job, job_filter):
        first_round = job_filter.rounds.get(number=1)

        assert first_round.finished_at is not None
        assert first_round.released_at is None


class TestDispute:
    def test_starts_its_round_when_processing_resumes(self, disputed_job, technician_client):
        advance_job(technician_client, disputed_job, "Processing")

        assert list_round_numbers(get_detail(technician_client, disputed_job)) == [2, 1]

    def test_starts_no_round_if_declined(self, disputed_job, admin_client):
        response = post_action(admin_client, disputed_job, "decline-dispute", reason="In limits")

        assert list_round_numbers(response.json()) == [1, 1]

    def test_starts_rounds_for_the_latest_dispute_only(
        self, disputed_job, admin_client, oem_client, technician_client
    ):
        post_action(admin_client, disputed_job, "decline-dispute", reason="In limits")
        filter_ids = [list_filters(disputed_job)[1].id]
        post_action(oem_client, disputed_job, "dispute", reason="Smoke", filter_ids=filter_ids)

        advance_job(technician_client, disputed_job, "Processing")

        assert list_round_numbers(get_detail(technician_client, disputed_job)) == [1, 2]

    def test_makes_only_its_filter_pending(self, disputed_job, technician_client):
        advance_job(technician_client, disputed_job, "Processing")

        assert get_detail(technician_client, disputed_job)["pending_qc_count"] == 1

    def test_leaves_the_other_filter_locked(self, disputed_job, technician_client):
        advance_job(technician_client, disputed_job, "Processing")

        response = patch_filter(technician_client, list_filters(disputed_job)[1], qc_pass=None)

        assert_error(response, 409, "qc_locked")

    def test_marks_only_its_filter_editable(self, disputed_job, technician_client):
        advance_job(technician_client, disputed_job, "Processing")

        filters = get_detail(technician_client, disputed_job)["filters"]

        assert [row["is_editable"] for row in filters] == [True, False]


class TestOemVisibility:
    def test_results_are_hidden_before_delivery(self, ready_job, oem_client):
        detail = get_detail(oem_client, ready_job)

        assert [row["qc_pass"] for row in detail["filters"]] == [None, None]
        assert (list_after_image_rounds(detail), detail["report"]) == ([], None)

    def test_results_appear_at_delivery(self, create_job, oem_client):
        detail = get_detail(oem_client, create_job("Delivery"))

        assert [row["qc_pass"] for row in detail["filters"]] == [True, True]
        assert (list_after_image_rounds(detail), detail["report"]["revision"]) == ([1, 1], 1)

    def test_cover_image_is_an_intake_image_before_delivery(self, ready_job):
        ready_job.refresh_from_db()

        assert ready_job.cover_image.kind == "intake"

    def test_cover_image_is_an_after_image_from_delivery(self, create_job):
        assert create_job("Delivery").cover_image.kind == "after"

    def test_reworked_round_stays_hidden(
        self, reworked_job, job_filter, technician, technician_client, oem_client
    ):
        complete_filter(job_filter, technician)
        post_report(technician_client, reworked_job)
        advance_job(technician_client, reworked_job, "QualityCheck", "Delivery")

        detail = get_detail(oem_client, reworked_job)

        assert detail["filters"][0]["earlier_rounds"] == detail["earlier_reports"] == []
        assert list_after_image_rounds(detail) == [2, 1]

    def test_only_the_first_round_shows_during_the_second(
        self, disputed_job, technician, technician_client, oem_client
    ):
        advance_job(technician_client, disputed_job, "Processing")
        complete_qc(disputed_job, technician)

        detail = get_detail(oem_client, disputed_job)

        assert list_round_numbers(detail) == list_after_image_rounds(detail) == [1, 1]
        assert detail["report"]["revision"] == 1

    def test_both_rounds_show_after_the_second_delivery(
        self, disputed_job, technician, technician_client, oem_client
    ):
        advance_job(technician_client, disputed_job, "Processing")
        complete_qc(disputed_job, technician)
        advance_job(technician_client, disputed_job, "QualityCheck", "Delivery")

        detail = get_detail(oem_client, disputed_job)

        assert len(detail["filters"][0]["earlier_rounds"]) == len(detail["earlier_reports"]) == 1
        assert list_after_image_rounds(detail) == [1, 2, 1]
