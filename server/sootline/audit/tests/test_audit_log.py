from datetime import UTC, datetime
from unittest.mock import patch

import pytest
import time_machine
from auditlog.models import LogEntry
from rest_framework.test import APIClient

from sootline.accounts.tests.clients import create_api_client, post_invitation
from sootline.accounts.tests.factories import (
    PASSWORD,
    AdminFactory,
    OrganisationFactory,
    build_registration,
)
from sootline.centres.tests.factories import CentreFactory
from sootline.core.tests.concurrency import run_concurrently


@pytest.fixture
def list_entries(admin_client):
    return lambda **query: admin_client.get("/api/audit-entries", query).json()["results"]


def get_changes(entry):
    return [
        (change["field_label"], change["before"], change["after"]) for change in entry["changes"]
    ]


def list_subject_names(entries):
    return [entry["subject_name"] for entry in entries]


class TestContent:
    def test_employee_change_has_readable_values(
        self, admin_client, list_entries, technician, centre, other_centre
    ):
        changes = {"role": "centre_manager", "centre_id": other_centre.id, "is_active": False}
        admin_client.patch(f"/api/employees/{technician.id}", changes)

        assert get_changes(list_entries()[0]) == [
            ("Role", "Technician", "Centre manager"),
            ("Centre", centre.name, other_centre.name),
            ("Active", "Yes", "No"),
        ]

    def test_rejection_has_its_reason(self, admin_client, list_entries):
        pending = OrganisationFactory(pending=True)
        admin_client.post(f"/api/organisations/{pending.id}/reject", {"reason": "Wrong GSTIN"})

        assert get_changes(list_entries()[0]) == [
            ("Status", "Pending", "Rejected"),
            ("Reason", None, "Wrong GSTIN"),
        ]

    def test_creation_omits_empty_fields(self, admin_client, list_entries):
        admin_client.post("/api/centres", {"name": "South Works", "city": "Xyzzy"})

        fields = [change["field"] for change in list_entries()[0]["changes"]]
        assert fields == ["name", "city", "capacity", "is_active", "is_accepting_jobs"]

    def test_new_employee_has_no_owner_or_password_change(self, list_entries, technician):
        fields = [
            change["field"] for change in list_entries(subject_id=technician.id)[0]["changes"]
        ]

        assert fields == ["name", "email", "phone", "role", "centre", "is_active"]

    def test_account_deletion_is_named(self, list_entries, oem_client):
        oem_client.post("/api/me/delete", {"password": PASSWORD})

        assert get_changes(list_entries()[0])[-1][0] == "Account deleted"

    def test_withdrawn_invitation_is_a_deletion(
        self, oem_user, oem_client, organisation, list_entries
    ):
        invitation_id = post_invitation(oem_user, "nisha@example.com").json()["id"]
        oem_client.delete(f"/api/organisations/{organisation.id}/invitations/{invitation_id}")

        entries = list_entries(subject_type="invitation")
        assert [entry["action"] for entry in entries] == ["delete", "create"]

    def test_resent_invitation_has_its_expiry_in_india_time(self, oem_user, list_entries):
        for day in (1, 2):
            with time_machine.travel(datetime(2026, 1, day, 19, 0, tzinfo=UTC)):
                post_invitation(oem_user, "nisha@example.com")

        assert get_changes(list_entries()[0]) == [
            ("Expires", "9 Jan 2026, 12:30 am", "10 Jan 2026, 12:30 am")
        ]

    def test_password_reset_is_logged_without_values(self, admin_client, list_entries, technician):
        admin_client.post(f"/api/employees/{technician.id}/reset-password")

        assert get_changes(list_entries()[0]) == [("Password", None, None)]

    def test_no_part_of_a_password_hash_is_stored(self, technician):
        assert technician.password[-8:] not in str(list(LogEntry.objects.values()))

    def test_request_that_changes_nothing_logs_nothing(self, admin_client, list_entries, centre):
        admin_client.patch(f"/api/centres/{centre.id}", {"name": centre.name})

        assert [entry["action"] for entry in list_entries(subject_id=centre.id)] == ["create"]

    def test_refused_change_logs_nothing(self, admin_client, list_entries, technician, oem_user):
        admin_client.patch(f"/api/employees/{technician.id}", {"email": oem_user.email})

        assert [entry["action"] for entry in list_entries(subject_id=technician.id)] == ["create"]


class TestActor:
    def test_is_the_tokens_user(self, list_entries, centre_manager, centre_manager_client, centre):
        centre_manager_client.post(f"/api/centres/{centre.id}/intake", {"is_accepting_jobs": False})

        assert list_entries()[0]["actor"]["id"] == str(centre_manager.id)

    def test_of_a_registration_is_the_registrant(self, list_entries):
        APIClient().post("/api/auth/register", build_registration(name="Asha Kulkarni"))

        assert [entry["actor"]["name"] for entry in list_entries()[:2]] == ["Asha Kulkarni"] * 2

    def test_does_not_outlast_its_request(self, admin_client, list_entries, centre):
        admin_client.patch(f"/api/centres/{centre.id}", {"capacity": 5})

        CentreFactory()

        assert list_entries()[0]["actor"] is None

    def test_is_not_set_up_for_a_read_request(self, admin_client):
        with patch("sootline.core.audit.set_actor") as set_actor:
            admin_client.get("/api/employees")

        set_actor.assert_not_called()

    @pytest.mark.django_db(transaction=True)
    def test_parallel_requests_keep_their_own(self):
        admins = AdminFactory.create_batch(6)

        def build_request(admin):
            client = create_api_client(admin)
            return lambda: client.post("/api/centres", {"name": admin.name, "city": "Pune"})

        run_concurrently([build_request(admin) for admin in admins])

        entries = LogEntry.objects.filter(content_type__model="centre")
        assert set(entries.values_list("object_repr", "actor")) == {
            (admin.name, admin.id) for admin in admins
        }


class TestList:
    def test_subject_type_selects_its_subject(
        self, list_entries, admin_user, oem_user, organisation, centre
    ):
        subjects = {
            "employee": admin_user,
            "oem_user": oem_user,
            "organisation": organisation,
            "centre": centre,
        }

        for subject_type, subject in subjects.items():
            assert list_subject_names(list_entries(subject_type=subject_type)) == [subject.name]

    def test_actor_id_selects_that_users_changes(
        self, admin_client, admin_user, list_entries, centre
    ):
        admin_client.patch(f"/api/centres/{centre.id}", {"capacity": 5})

        assert list_subject_names(list_entries(actor_id=admin_user.id)) == [centre.name]

    def test_changed_field_selects_entries_with_that_field(self, list_entries, admin_user, centre):
        assert list_subject_names(list_entries(changed_field="role")) == [admin_user.name]

    def test_search_matches_the_subjects_email(self, list_entries, technician):
        assert list_subject_names(list_entries(search=technician.email.upper())) == [
            technician.name
        ]

    @pytest.mark.parametrize(
        ("query", "expected_count"),
        [
            ({"date_from": "2026-01-01", "date_to": "2026-01-01"}, 1),
            ({"date_to": "2025-12-31"}, 0),
            ({"date_from": "2026-01-02"}, 0),
        ],
    )
    def test_dates_are_inclusive_and_in_india_time(
        self, list_entries, centre, query, expected_count
    ):
        # 00:30 on 1 January in India.
        LogEntry.objects.update(timestamp=datetime(2025, 12, 31, 19, 0, tzinfo=UTC))

        assert len(list_entries(subject_id=centre.id, **query)) == expected_count

    def test_pages_run_newest_first(self, admin_client, list_entries, centre, other_centre):
        first_page = admin_client.get("/api/audit-entries", {"page_size": 1}).json()

        entries = first_page["results"] + list_entries(page_size=1, cursor=first_page["next"])

        assert list_subject_names(entries) == [other_centre.name, centre.name]

    def test_query_count_is_constant(self, admin_client, list_entries, django_assert_num_queries):
        for index in range(3):
            admin_client.post("/api/centres", {"name": f"Works {index}", "city": "Pune"})

        with django_assert_num_queries(2):
            list_entries()
