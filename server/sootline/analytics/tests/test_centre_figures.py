import pytest

from sootline.analytics.tests.api import list_centre_figures, select_fields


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
