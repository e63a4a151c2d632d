"""Expected values are worked out from this table, and never by the code under test.

job          submitted    delivered  centre  model   turnaround  filters (kPa, reduction)
plain        5 Oct        10 Oct     first   Tata    4 days      20>5 75%; 10>4 60%
transferred  28 Nov       4 Dec      first   Tata    4 days      16>4 75%
reworked     10 Dec       16 Dec     second  Eicher  5.5 days    20>12, 12>2 90%; 10>7, 7>5 50%
disputed     15 Dec       20 Dec     second  Tata    4 days      20>8 passed, 10>9 failed 55%
not cleaned  1 Jan 00:30  6 Jan      first   Eicher  4 days      cracked; 10>2 80%
open         15 Jan
"""

import pytest
from django.core.management import call_command

from sootline.analytics.models import JobFigures
from sootline.analytics.serializers.figures import AnalyticsSerializer
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import CentrePerformance, JobAction
from sootline.jobs.selectors.performance import MIN_JOB_COUNT
from sootline.jobs.tests.test_response_schema import assert_matches_serializer

SERIALS = ["AB-1001", "AB-1002"]
TATA = {"make": "Tata", "model": "Signa 4825"}


@pytest.fixture
def history(submit_job, oem_user, other_technician):
    plain = submit_job("2026-10-05 10:00", serials=SERIALS, **TATA)
    plain.start_quality_check()
    plain.deliver_results({"AB-1001": build_values(20, 5), "AB-1002": build_values(10, 4)})
    plain.apply_action(JobAction.CLOSE, 48, oem_user)

    transferred = submit_job("2026-11-28 10:00", make="TATA", model="signa-4825")
    transferred.start_quality_check(transferring_user=other_technician)
    transferred.deliver_results({"AB-1001": build_values(16, 4)})

    reworked = submit_job("2026-12-10 10:00", serials=SERIALS, staff_user=other_technician)
    reworked.start_quality_check()
    reworked.record_values(
        {"AB-1001": build_values(20, 12), "AB-1002": build_values(10, 7, "oil_or_coolant")}
    )
    reworked.rework_filters()
    reworked.deliver_results({"AB-1001": build_values(12, 2), "AB-1002": build_values(7, 5)})

    disputed = submit_job("2026-12-15 10:00", staff_user=other_technician, **TATA)
    disputed.start_quality_check()
    disputed.deliver_results({"AB-1001": build_values(20, 8)})
    disputed.dispute_delivery()
    disputed.deliver_results({"AB-1001": build_values(10, 9, "still_restricted")})

    not_cleaned = submit_job("2027-01-01 00:30", serials=SERIALS)
    not_cleaned.start_quality_check()
    not_cleaned.deliver_results({"AB-1001": NOT_CLEANED, "AB-1002": build_values(10, 2)})

    submit_job("2027-01-15 10:00")


def get_analytics(client, **query):
    response = client.get("/api/analytics", query)
    assert response.status_code == 200, response.content
    return response.json()


def list_centre_figures(client, **query):
    return client.get("/api/analytics/centres", query).json()["results"]


def select_fields(rows, *fields):
    return [tuple(row[field] for field in fields) for row in rows]


def test_totals(history, admin_client):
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


def test_a_transferred_job_counts_for_the_centre_that_cleaned_it(
    history, admin_client, centre, other_centre
):
    assert select_fields(
        list_centre_figures(admin_client),
        "id",
        "job_count",
        "turnaround_days",
        "pass_rate_percent",
        "first_round_pass_rate_percent",
        "back_pressure_reduction_percent",
        "dispute_count",
    ) == [
        (str(centre.id), 3, 4, 80, 80, 72.5, 0),
        (str(other_centre.id), 2, 4.75, 66.7, 33.3, 65, 1),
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
    assert analytics["current_month_job_count"] is None
    assert analytics["totals"]["delivered_job_count"] == 3
    assert analytics["totals"]["turnaround_days"] == 4.5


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


def test_centre_manager_lists_only_their_centre(history, centre_manager_client, centre):
    assert select_fields(list_centre_figures(centre_manager_client), "name") == [(centre.name,)]


def test_centre_figures_continue_on_the_next_page(history, admin_client, other_centre):
    first_page = admin_client.get("/api/analytics/centres", {"page_size": 1}).json()

    rows = list_centre_figures(admin_client, cursor=first_page["next"])

    assert select_fields(rows, "id", "job_count") == [(str(other_centre.id), 2)]


@pytest.mark.parametrize(("date_to", "row_count"), [("2026-11-30", 1), ("2026-12-31", 2)])
def test_deactivated_centre_is_listed_only_where_it_has_data(
    history, admin_client, other_centre, date_to, row_count
):
    other_centre.is_active = False
    other_centre.save()

    assert len(list_centre_figures(admin_client, date_to=date_to)) == row_count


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


def test_rebuild_restores_the_figures(history, admin_client):
    expected = get_analytics(admin_client)
    JobFigures.objects.all().delete()

    call_command("rebuild_figures")

    assert get_analytics(admin_client) == expected


def test_rebuild_restores_the_centres_performance(deliver_filter, centre):
    for _ in range(MIN_JOB_COUNT):
        deliver_filter()
    CentrePerformance.objects.all().delete()

    call_command("rebuild_figures")

    assert CentrePerformance.objects.get(centre=centre).usual_turnaround_days == 4


def test_analytics_matches_its_serializer(history, admin_client):
    assert_matches_serializer(get_analytics(admin_client), AnalyticsSerializer)
