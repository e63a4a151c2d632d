"""The backup and restore commands of docs/deployment.md."""

import pytest

from tests.deployment.installation import BUCKET
from tests.deployment.scenarios import Users, download_image
from tests.deployment.service import run_command, start_services

pytestmark = [pytest.mark.integration, pytest.mark.xdist_group("deployment")]


@pytest.fixture(scope="module")
def restored_users(deployment, users, delivered_job):
    """The users, connected to a process that runs on a restored database and bucket."""
    store, programs = deployment.store, deployment.postgresql.programs
    dump_path, files_directory = deployment.directory / "dump", deployment.directory / "files"
    source_url = deployment.environment["DATABASE_URL"]
    run_command([programs / "pg_dump", "--format=custom", "--file", dump_path, source_url])
    store.run_rclone("copy", f"store:{BUCKET}", files_directory)

    database_url = deployment.postgresql.create_database("restored")
    restore_options = ["--no-owner", "--single-transaction", "--dbname", database_url]
    run_command([programs / "pg_restore", *restore_options, dump_path])
    store.run_rclone("copy", files_directory, "store:restored")

    process = deployment.create_api_process(DATABASE_URL=database_url, S3_BUCKET="restored")
    try:
        start_services(process)
        yield Users(*(user.connect_to(process) for user in vars(users).values()))
    finally:
        process.stop_process()


def test_restored_job_has_its_history(restored_users, delivered_job):
    job = restored_users.oem.get(f"/jobs/{delivered_job['id']}")

    assert job["events"] == delivered_job["events"]


@pytest.mark.parametrize("field", ["url", "thumbnail_url"])
def test_restored_photos_equal_the_originals(users, restored_users, delivered_job, field):
    images = delivered_job["images"]

    restored = [download_image(restored_users.oem, image, field).content for image in images]

    assert restored[0].startswith(b"\xff\xd8")
    assert restored == [download_image(users.oem, image, field).content for image in images]


def test_restored_report_equals_the_original(users, restored_users, delivered_job):
    path = f"/jobs/{delivered_job['id']}/report"

    report = restored_users.oem.send_request("GET", path).content

    assert report.startswith(b"%PDF-")
    assert report == users.oem.send_request("GET", path).content


def test_ticket_numbers_continue_after_a_restore(restored_users, delivered_job):
    assert restored_users.submit_job()["ticket_number"] > delivered_job["ticket_number"]
