import pytest

from sootline.accounts.tests.factories import TechnicianFactory
from sootline.centres.gazetteer import find_city_by_name
from sootline.centres.tests.factories import CentreFactory
from sootline.jobs.models import CentrePerformance, JobStatus
from sootline.jobs.tests.factories import create_job


def list_centres(client, **query):
    return client.get("/api/centres", query).json()["results"]


def list_names(client, **query):
    return [row["name"] for row in list_centres(client, **query)]


@pytest.mark.parametrize("field", ["is_active", "is_accepting_jobs"])
def test_centre_that_takes_no_jobs_is_hidden_from_an_oem(oem_client, centre, field):
    CentreFactory(**{field: False})

    assert list_names(oem_client) == [centre.name]


def test_admin_sees_a_deactivated_centre(admin_client):
    deactivated = CentreFactory(is_active=False)

    assert list_names(admin_client) == [deactivated.name]


@pytest.mark.parametrize("query", [{"search": "works"}, {"search": "HOSUR"}, {"is_active": False}])
def test_list_applies_the_filter(admin_client, centre, query):
    CentreFactory(name="South Works", city="Hosur", is_active=False)

    assert list_names(admin_client, **query) == ["South Works"]


def test_nearest_centre_is_first_and_centres_without_coordinates_are_last(oem_client):
    CentreFactory(name="A", latitude=None, longitude=None)
    CentreFactory(name="B", latitude=None, longitude=None)
    CentreFactory(name="Hosur", latitude=12.73647, longitude=77.83264)
    CentreFactory(name="Pune")

    names = list_names(oem_client, city_id=find_city_by_name("Pune").id)

    assert names == ["Pune", "Hosur", "A", "B"]


def test_staff_get_distances_from_their_own_centre(technician_client, centre):
    CentreFactory(name="A", latitude=centre.latitude + 2, longitude=centre.longitude)
    CentreFactory(name="B", latitude=centre.latitude + 1, longitude=centre.longitude)

    distances = [(row["name"], row["distance_km"]) for row in list_centres(technician_client)]

    assert distances == [(centre.name, 0), ("B", 111.2), ("A", 222.4)]


def test_staff_of_a_centre_without_coordinates_get_no_distances(technician_client, centre):
    centre.latitude = centre.longitude = None
    centre.save()
    CentreFactory()

    assert [row["distance_km"] for row in list_centres(technician_client)] == [None, None]


def test_unknown_city_lists_centres_without_a_distance(oem_client, centre):
    assert [row["distance_km"] for row in list_centres(oem_client, city_id=999_999)] == [None]


@pytest.mark.parametrize(
    ("job_status", "capacity", "expected"),
    [
        (JobStatus.ACCEPTED, 1, "busy"),
        (JobStatus.ACCEPTED, 2, "has_space"),
        (JobStatus.CLOSED, 1, "has_space"),
    ],
)
def test_capacity_status_compares_open_jobs_with_capacity(
    oem_client, job_status, capacity, expected
):
    create_job(job_status, staff_user=TechnicianFactory(centre__capacity=capacity))

    assert list_centres(oem_client)[0]["capacity_status"] == expected


def test_admin_sees_the_open_job_count(admin_client, technician):
    for _ in range(2):
        create_job(JobStatus.ACCEPTED, staff_user=technician)

    assert list_centres(admin_client)[0]["open_job_count"] == 2


def test_open_job_count_is_hidden_from_an_oem(oem_client, technician):
    create_job(JobStatus.ACCEPTED, staff_user=technician)

    assert list_centres(oem_client)[0]["open_job_count"] is None


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(oem_client, row_count, django_assert_num_queries):
    CentreFactory.create_batch(row_count)

    with django_assert_num_queries(3):
        list_centres(oem_client)


@pytest.mark.parametrize("row_count", [1, 10])
def test_admins_list_query_count_is_constant(admin_client, row_count, django_assert_num_queries):
    CentreFactory.create_batch(row_count)

    with django_assert_num_queries(4):
        list_centres(admin_client)


@pytest.mark.parametrize("is_active", [True, False])
def test_only_an_active_employee_staffs_a_centre(admin_client, centre, is_active):
    TechnicianFactory(centre=centre, is_active=is_active)

    assert list_centres(admin_client)[0]["has_active_staff"] is is_active


def test_staff_of_another_centre_do_not_count(admin_client, technician):
    CentreFactory(name="South Works")

    assert list_centres(admin_client, search="South Works")[0]["has_active_staff"] is False


def test_staffing_is_hidden_from_an_oem(oem_client, technician):
    assert list_centres(oem_client)[0]["has_active_staff"] is None


def test_admins_list_pages_newest_first(admin_client, centre, other_centre):
    first_page = admin_client.get("/api/centres", {"page_size": 1}).json()

    assert [row["name"] for row in first_page["results"]] == [other_centre.name]
    assert list_names(admin_client, page_size=1, cursor=first_page["next"]) == [centre.name]


def test_ranked_list_is_never_split_into_pages(oem_client):
    CentreFactory.create_batch(30)

    assert len(list_centres(oem_client)) == 30


def test_figures_are_null_until_the_centre_has_a_performance_row(oem_client, centre, other_centre):
    CentrePerformance.objects.create(centre=centre, usual_turnaround_days=4, pass_rate_percent=92.5)

    figures = {
        row["name"]: (row["usual_turnaround_days"], row["pass_rate_percent"])
        for row in list_centres(oem_client)
    }

    assert figures == {centre.name: (4, 92.5), other_centre.name: (None, None)}
