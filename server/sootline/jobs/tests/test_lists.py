import pytest

from sootline.accounts.tests.factories import OemUserFactory
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.api import list_job_ids
from sootline.jobs.tests.factories import complete_filter


@pytest.fixture
def jobs_in_every_status(create_job):
    return [create_job(status, serials=["AB-1001"]) for status in JobStatus]


def list_statuses(client, **query):
    return {row["status"] for row in client.get("/api/jobs", query).json()["results"]}


def test_oem_tabs_split_open_from_closed_jobs(jobs_in_every_status, oem_client):
    closed_statuses = {"Closed", "Cancelled", "Rejected"}

    assert list_statuses(oem_client, tab="closed") == closed_statuses
    assert list_statuses(oem_client, tab="active") == set(JobStatus) - closed_statuses


def test_staff_tabs_group_the_centres_jobs(jobs_in_every_status, technician_client):
    tabs = ("incoming", "in_progress", "done")

    assert [list_statuses(technician_client, tab=tab) for tab in tabs] == [
        {"CentreSelected"},
        {"Accepted", "Logistics", "Processing", "QualityCheck", "Delivery", "Disputed"},
        {"Delivered", "Closed", "Cancelled"},
    ]


def test_counts_match_the_tabs(jobs_in_every_status, oem_client):
    counts = oem_client.get("/api/jobs/counts").json()

    assert counts == {"active": 10, "incoming": 1, "in_progress": 6, "awaiting_approval": 1}


@pytest.mark.parametrize("client_name", ["other_oem_client", "other_technician_client"])
def test_outsider_lists_and_counts_nothing(client_name, request, create_job):
    create_job("Accepted")
    client = request.getfixturevalue(client_name)

    assert list_job_ids(client) == []
    assert not any(client.get("/api/jobs/counts").json().values())


def test_oem_lists_a_colleagues_job(create_job, organisation, oem_client):
    job = create_job(oem_user=OemUserFactory(organisation=organisation))

    assert list_job_ids(oem_client) == [str(job.id)]


def test_approvals_are_listed_oldest_first(create_job, admin_client):
    first_job, _, last_job = create_job(), create_job("Approved"), create_job()

    job_ids = list_job_ids(admin_client, status="Submitted", ordering="created_at")

    assert job_ids == [str(first_job.id), str(last_job.id)]


def test_pages_run_newest_first_and_ignore_a_new_job(create_job, oem_client):
    job_ids = [str(create_job().id) for _ in range(3)]
    first_page = oem_client.get("/api/jobs", {"page_size": 2}).json()
    create_job()

    second_page_ids = list_job_ids(oem_client, cursor=first_page["next"])

    assert [row["id"] for row in first_page["results"]] + second_page_ids == job_ids[::-1]


def test_row_has_the_name_of_its_centre(create_job, admin_client, centre):
    create_job("Accepted")
    create_job("Submitted")

    rows = admin_client.get("/api/jobs").json()["results"]

    assert [row["centre_name"] for row in rows] == [None, centre.name]


def test_staff_row_has_the_name_of_their_centre(qc_job, technician_client, centre):
    assert technician_client.get("/api/jobs").json()["results"][0]["centre_name"] == centre.name


def test_unknown_tab_is_refused(oem_client):
    assert_error(oem_client.get("/api/jobs?tab=open"), 400, "invalid_choice", "tab")


def test_staff_see_how_many_filters_need_qc(job_filter, technician, technician_client):
    complete_filter(job_filter, technician)

    assert technician_client.get("/api/jobs").json()["results"][0]["pending_qc_count"] == 1


def test_oem_does_not_see_qc_progress(qc_job, oem_client):
    assert oem_client.get("/api/jobs").json()["results"][0]["pending_qc_count"] == 0


class TestSearch:
    @pytest.mark.parametrize(
        ("registration", "query"),
        [
            ("MH 12 AB 1234", "mh12ab1234"),
            ("mh-12-ab-1234", "MH 12 AB"),
            ("22 BH 1234 AA", "22bh1234"),
            ("DL1GC1234", "DL 1G C 1234"),
            ("Excavator EX-07", "ex07"),
            ("खुदाई मशीन ४२", "मशीन 42"),
        ],
    )
    def test_finds_a_registration(self, registration, query, create_job, oem_client):
        create_job()
        job = create_job(vehicle_registration=registration)

        assert list_job_ids(oem_client, search=query) == [str(job.id)]

    def test_finds_a_ticket(self, create_job, oem_client):
        job, _ = create_job(), create_job()

        assert list_job_ids(oem_client, search=job.ticket_number.lower()) == [str(job.id)]

    def test_finds_part_of_a_serial(self, create_job, oem_client):
        job, _ = create_job(serials=["AB-1001", "5295609-0417"]), create_job()

        assert list_job_ids(oem_client, search="609\u20130417") == [str(job.id)]

    def test_does_not_match_a_serial_with_only_the_same_ending(self, create_job, oem_client):
        create_job(serials=["AA-1234567890"])

        assert list_job_ids(oem_client, search="BB-1234567890") == []

    def test_does_not_match_across_two_serials(self, create_job, oem_client):
        create_job(serials=["XXXX", "YYYY"])

        assert list_job_ids(oem_client, search="XX YY") == []

    def test_finds_a_company_for_staff(self, qc_job, organisation, technician_client):
        assert list_job_ids(technician_client, search=organisation.name) == [str(qc_job.id)]

    def test_ignores_an_oems_own_company_name(self, qc_job, organisation, oem_client):
        assert list_job_ids(oem_client, search=organisation.name) == []

    def test_treats_wildcards_as_text(self, qc_job, oem_client):
        assert list_job_ids(oem_client, search="%_") == []

    def test_stays_within_the_scope(self, qc_job, other_oem_client):
        assert list_job_ids(other_oem_client, search=qc_job.ticket_number) == []
