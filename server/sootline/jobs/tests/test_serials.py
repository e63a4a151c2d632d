from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import get_detail


def get_warnings(client, *serials, **query):
    return client.get("/api/jobs/serial-warnings", {"serial": serials, **query})


def get_earlier_cleanings(client, job):
    return get_detail(client, job)["filters"][0]["earlier_cleanings"]


class TestSerialWarnings:
    def test_names_a_job_of_the_same_organisation(self, create_job, oem_client, centre):
        job = create_job("Accepted")

        assert get_warnings(oem_client, "AB-1001", "ZZ-9999").json() == [
            {"serial": "AB-1001", "ticket_number": job.ticket_number, "centre_name": centre.name}
        ]

    def test_hides_the_job_of_another_organisation(self, create_job, other_oem_client):
        create_job("Accepted")

        assert get_warnings(other_oem_client, "AB-1001").json() == [
            {"serial": "AB-1001", "ticket_number": None, "centre_name": None}
        ]

    def test_ignores_a_closed_job(self, create_job, oem_client):
        create_job("Closed")

        assert get_warnings(oem_client, "AB-1001").json() == []

    def test_ignores_the_job_that_is_being_edited(self, create_job, oem_client):
        job = create_job()

        assert get_warnings(oem_client, "AB-1001", job_id=job.id).json() == []

    def test_reads_a_serial_as_typed(self, create_job, oem_client):
        create_job()

        assert get_warnings(oem_client, " ab\u20131001 ").json()[0]["serial"] == "AB-1001"

    def test_refuses_an_unapproved_organisation(self, oem_client, organisation):
        organisation.status = "Pending"
        organisation.save()

        assert_error(get_warnings(oem_client, "AB-1001"), 403, "organisation_not_approved")

    def test_takes_2_queries(self, create_job, oem_client, django_assert_num_queries):
        create_job()

        with django_assert_num_queries(2):
            get_warnings(oem_client, "AB-1001", "AB-1002")


class TestEarlierCleanings:
    def test_counts_only_delivered_jobs(self, create_job, admin_client):
        for status in ("Closed", "Delivered", "Processing", "Cancelled"):
            create_job(status)

        assert get_earlier_cleanings(admin_client, create_job())["count"] == 2

    def test_gives_the_latest_delivery(self, create_job, admin_client):
        create_job("Closed")
        delivery_event = get_detail(admin_client, create_job("Delivered"))["events"][-1]

        cleanings = get_earlier_cleanings(admin_client, create_job())

        assert cleanings["last_delivered_at"] == delivery_event["occurred_at"]

    def test_omits_the_cleanings_of_another_organisation(
        self, create_job, oem_client, other_oem_user
    ):
        create_job("Closed", oem_user=other_oem_user)

        cleanings = get_earlier_cleanings(oem_client, create_job())

        assert cleanings == {"count": 0, "last_delivered_at": None}


class TestOpenJobWarning:
    def get_warning(self, client, job):
        return get_detail(client, job)["filters"][0]["other_open_job"]

    def test_names_a_job_that_the_user_may_see(self, create_job, oem_client, centre):
        other_job = create_job("Processing")

        warning = self.get_warning(oem_client, create_job())

        assert warning == {"ticket_number": other_job.ticket_number, "centre_name": centre.name}

    def test_is_bare_for_another_organisations_job(self, create_job, oem_client, other_oem_user):
        create_job("Processing", oem_user=other_oem_user)

        warning = self.get_warning(oem_client, create_job())

        assert warning == {"ticket_number": None, "centre_name": None}

    def test_ignores_a_closed_job(self, create_job, oem_client):
        create_job("Closed")

        assert self.get_warning(oem_client, create_job()) is None
