"""Each count includes the query that authenticates, and a write's two savepoint statements."""

import pytest

from sootline.jobs.tests.api import get_detail, post_action
from sootline.jobs.tests.factories import complete_qc, get_future_date, list_filters, update_job

MAX_PAGE_BYTES = 20_000


def build_serials(count):
    return [f"AB-{index:04}" for index in range(count)]


@pytest.mark.parametrize("job_count", [1, 5])
@pytest.mark.parametrize(
    "url", ["/api/jobs", "/api/jobs?tab=active&search=MH14", "/api/jobs/counts"]
)
def test_list_takes_2_queries(url, job_count, create_job, oem_client, django_assert_num_queries):
    for _ in range(job_count):
        create_job()

    with django_assert_num_queries(2):
        oem_client.get(url)


@pytest.mark.parametrize("row_count", [1, 10])
@pytest.mark.parametrize("status", ["Submitted", "QualityCheck", "Closed"])
def test_detail_takes_6_queries(
    status, row_count, create_job, admin_client, django_assert_num_queries
):
    job = create_job(status, serials=build_serials(row_count), image_count=row_count)

    with django_assert_num_queries(6):
        get_detail(admin_client, job)


@pytest.mark.parametrize("row_count", [1, 10])
def test_advance_takes_a_fixed_number_of_queries(
    row_count, create_job, technician_client, django_assert_num_queries
):
    job = create_job("Accepted", serials=build_serials(row_count), image_count=row_count)

    with django_assert_num_queries(12):
        post_action(technician_client, job, "advance", to_status="Logistics")


@pytest.mark.parametrize("filter_count", [1, 10])
def test_delivery_adds_only_its_two_updates_to_an_advance(
    filter_count, create_job, technician, technician_client, django_assert_num_queries
):
    job = create_job("QualityCheck", serials=build_serials(filter_count))
    complete_qc(job, technician)

    with django_assert_num_queries(14):
        post_action(technician_client, job, "advance", to_status="Delivery")


@pytest.mark.parametrize(("filter_count", "query_count"), [(1, 17), (10, 18)])
def test_rework_takes_one_more_query_if_it_omits_a_filter(
    filter_count, query_count, create_job, technician_client, django_assert_num_queries
):
    job = create_job("QualityCheck", serials=build_serials(filter_count))
    filter_ids = [job_filter.id for job_filter in list_filters(job)[:9]]

    with django_assert_num_queries(query_count):
        post_action(technician_client, job, "rework", reason="Ash", filter_ids=filter_ids)


def test_staff_list_takes_2_queries(qc_job, technician_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        technician_client.get("/api/jobs?tab=in_progress")


def test_full_page_is_at_most_20_kb(create_job, oem_client):
    for _ in range(26):
        update_job(create_job("Accepted"), promised_date=get_future_date(3))

    response = oem_client.get("/api/jobs")

    assert response.json()["next"]
    assert len(response.content) <= MAX_PAGE_BYTES
