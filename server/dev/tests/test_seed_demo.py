from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from dev.demo.directory import CHAKAN, DECCAN
from dev.logins import load_logins
from dev.stand_ins import SELF_CONTAINED_SETTINGS
from sootline.accounts.models import Organisation, User
from sootline.analytics.selectors.filter_list import list_summary_rows
from sootline.jobs.models import STATUSES_WITHOUT_CENTRE, Job, JobStatus, StageEvent
from sootline.jobs.selectors.criteria import build_overdue_condition

pytestmark = [
    pytest.mark.django_db,
    pytest.mark.usefixtures("demo_data"),
    pytest.mark.xdist_group("demo_data"),
]


@pytest.fixture(scope="module")
def demo_data(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seed once for the module, in a transaction that is rolled back after its last test."""
    media_directory = tmp_path_factory.mktemp("media")
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=media_directory, **SELF_CONTAINED_SETTINGS):
            call_command("seed_demo", stdout=StringIO())
        yield
        transaction.set_rollback(True)


@pytest.mark.parametrize("login", load_logins(), ids=lambda login: login.email)
def test_each_login_signs_in_with_its_role(login, anonymous_client):
    credentials = {"email": login.email, "password": login.password}
    access_token = anonymous_client.post("/api/auth/login", credentials).json()["access"]

    response = anonymous_client.get("/api/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["role"] == login.role


def test_first_organisation_has_a_job_in_every_status():
    jobs = Job.objects.filter(organisation__name=DECCAN.name)

    assert {job.status for job in jobs} == set(JobStatus)


def test_first_centre_has_a_job_in_every_status_that_has_a_centre():
    jobs = Job.objects.filter(centre__name=CHAKAN.name)

    assert {job.status for job in jobs} == set(JobStatus) - set(STATUSES_WITHOUT_CENTRE)


def test_exactly_one_job_is_overdue():
    assert Job.objects.filter(build_overdue_condition()).count() == 1


def test_first_organisation_has_filters_that_are_due_soon():
    owner = User.objects.get(email=DECCAN.owner.email)

    assert list_summary_rows(actor=owner, search="", is_due_soon=True).exists()


def test_events_are_in_order_and_in_the_past():
    assert not StageEvent.objects.filter(stage_duration__lt=timedelta()).exists()
    assert not StageEvent.objects.filter(occurred_at__gt=timezone.now()).exists()


def test_exactly_one_gstin_has_a_wrong_check_character():
    flags = [organisation.has_valid_gstin_checksum for organisation in Organisation.objects.all()]

    assert flags.count(False) == 1


def test_database_with_users_is_refused():
    with pytest.raises(CommandError, match="already has users"):
        call_command("seed_demo")
