import pytest
from django.core.management import call_command

from sootline.analytics.serializers.figures import AnalyticsSerializer
from sootline.analytics.tests.api import get_analytics, list_centre_figures, select_fields
from sootline.analytics.tests.scenarios import build_values
from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.assertions import assert_matches_serializer


def test_totals_cover_every_delivered_job(history, admin_client):
    assert get_analytics(admin_client)["totals"] == {
        "delivered_job_count": 5,
        "turnaround_days": 4.3,  # (4 + 4 + 5.5 + 4 + 4) / 5
        "dispute_count": 1,
        "filter_count": 8,
        "passed_count": 6,  # All but the disputed and the cracked filter.
        "pass_rate_percent": 75.0,
        "first_round_pass_rate_percent": 62.5,  # All but two reworked filters and the cracked one.
        "back_pressure_reduction_percent": 69.3,  # (75 + 60 + 75 + 90 + 50 + 55 + 80) / 7
    }


def test_jobs_are_counted_by_their_month_in_india(history, admin_client):
    analytics = get_analytics(admin_client, date_from="2026-09-01")

    assert (analytics["job_count"], analytics["current_month_job_count"]) == (6, 2)
    assert select_fields(analytics["jobs_per_month"], "month", "job_count", "is_current") == [
        ("2026-09-01", 0, False),
        ("2026-10-01", 1, False),
        ("2026-11-01", 1, False),
        ("2026-12-01", 2, False),
        ("2027-01-01", 2, True),
    ]


def test_stage_times_add_up_each_jobs_visits(history, admin_client):
    stages = get_analytics(admin_client)["stages"]

    assert select_fields(stages, "status", "average_days", "job_count") == [
        ("Submitted", 0.25, 5),
        ("Approved", 0.5, 5),
        ("CentreSelected", 0.4, 5),  # (4 * 0.25 + 1 with the transfer) / 5
        ("Accepted", 0.5, 5),
        ("Logistics", 1, 5),
        ("Processing", 1.4, 5),  # Seven visits of a day.
        ("QualityCheck", 0.7, 5),  # Seven visits of half a day.
        ("Delivery", 1.2, 5),  # Six visits of a day.
        ("Delivered", 1.5, 2),  # 2 days until closing, and 1 until the dispute.
        ("Disputed", 0.5, 1),
    ]


def test_failure_reasons_are_those_of_the_latest_rounds(history, admin_client):
    assert get_analytics(admin_client)["failure_reasons"] == [
        {"reason": "cracked", "filter_count": 1},
        {"reason": "still_restricted", "filter_count": 1},
    ]


def test_spellings_of_a_vehicle_model_are_merged(history, admin_client):
    models = get_analytics(admin_client)["vehicle_models"]

    assert select_fields(models, "make", "model", "delivered_job_count", "turnaround_days") == [
        ("Tata", "Signa 4825", 3, 4),
        ("Eicher", "Pro 6028", 2, 4.75),
    ]


def test_range_selects_counts_by_submission_and_results_by_delivery(history, admin_client):
    analytics = get_analytics(admin_client, date_from="2026-12-01", date_to="2026-12-31")

    assert analytics["job_count"] == 2
    assert analytics["totals"]["delivered_job_count"] == 3
    assert analytics["totals"]["turnaround_days"] == 4.5


def test_past_range_has_no_count_for_the_current_month(submit_job, admin_client):
    submit_job("2027-01-15")

    analytics = get_analytics(admin_client, date_from="2026-12-01", date_to="2026-12-31")

    assert analytics["current_month_job_count"] is None


def test_range_includes_the_whole_of_its_last_day(deliver_filter, admin_client):
    deliver_filter("2026-06-01 23:30")

    analytics = get_analytics(admin_client, date_from="2026-06-06", date_to="2026-06-06")

    assert analytics["totals"]["delivered_job_count"] == 1


def test_centre_manager_gets_the_admins_figures_for_their_centre(
    history, admin_client, centre_manager_client, centre
):
    analytics = get_analytics(centre_manager_client)

    assert analytics == get_analytics(admin_client, centre_id=centre.id)
    assert (analytics["job_count"], analytics["totals"]["filter_count"]) == (3, 5)


def test_centre_manager_cannot_ask_for_another_centre(centre_manager_client, other_centre):
    response = centre_manager_client.get("/api/analytics", {"centre_id": other_centre.id})

    assert_error(response, 404, "not_found")


def test_figures_without_data_are_null(admin_client, centre):
    analytics = get_analytics(admin_client)

    fields = ("turnaround_days", "pass_rate_percent", "back_pressure_reduction_percent")
    rows = [analytics["totals"], *list_centre_figures(admin_client)]
    assert select_fields(rows, *fields) == [(None, None, None)] * 2
    assert {stage["average_days"] for stage in analytics["stages"]} == {None}


def test_an_open_round_after_a_dispute_does_not_count(deliver_filter, admin_client):
    job = deliver_filter()
    job.dispute_delivery()
    job.record_values({"AB-1001": build_values(10, 9, "melted")})
    call_command("rebuild_figures")

    assert get_analytics(admin_client)["totals"]["pass_rate_percent"] == 100


def test_a_round_reworked_before_it_had_values_is_a_first_round_failure(submit_job, admin_client):
    job = submit_job("2026-06-01")
    job.start_quality_check()
    job.rework_filters()
    job.deliver_results({"AB-1001": build_values()})

    totals = get_analytics(admin_client)["totals"]

    assert (totals["pass_rate_percent"], totals["first_round_pass_rate_percent"]) == (100, 0)


@pytest.mark.parametrize(
    ("query", "code", "attr"),
    [
        ({"date_from": "2026-02-02", "date_to": "2026-02-01"}, "invalid_date_range", "date_to"),
        ({"date_from": "0026-02-02"}, "min_value", "date_from"),
    ],
)
def test_invalid_range_is_refused(query, code, attr, admin_client):
    assert_error(admin_client.get("/api/analytics", query), 400, code, attr)


def test_analytics_matches_its_serializer(history, admin_client):
    assert_matches_serializer(get_analytics(admin_client), AnalyticsSerializer)
