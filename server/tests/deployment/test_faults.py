import signal
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import pytest

from dev.processes import HOST, START_TIMEOUT_SECONDS, wait_until
from sootline.core.tests.assertions import assert_error
from tests.deployment.installation import BUCKET
from tests.deployment.scenarios import (
    ImageUpload,
    create_approved_oem,
    download_image,
    get_event_statuses,
    require_success,
    send_advance,
)
from tests.deployment.service import start_services

pytestmark = [pytest.mark.integration, pytest.mark.xdist_group("deployment")]

POOLED_CONNECTION_COUNT = 10


@contextmanager
def block_requests(deployment, table, send_request, request_count=1, mode="SHARE"):
    """Yield the futures of `request_count` requests, each waiting for a lock on `table`.

    The default `mode` blocks writes only.
    """
    with ThreadPoolExecutor(request_count) as executor, deployment.connect_to_database() as lock:
        lock.execute(f"LOCK TABLE {table} IN {mode} MODE")
        futures = [executor.submit(send_request) for _ in range(request_count)]
        waiting_locks = "SELECT FROM pg_locks WHERE NOT granted AND relation = %s::regclass"
        wait_until(
            lambda: lock.execute(waiting_locks, [table]).rowcount >= request_count,
            timeout_seconds=START_TIMEOUT_SECONDS,
        )
        yield futures
        # Not a commit, which would raise if the test has stopped PostgreSQL.
        lock.close()


def test_upload_killed_while_its_body_arrives_succeeds_on_retry(deployment, users):
    process, upload = deployment.api_processes[0], ImageUpload.create()
    head = (
        f"POST /api/jobs/{upload.job_id}/images HTTP/1.1\r\nHost: {HOST}\r\n"
        "Content-Type: multipart/form-data; boundary=part\r\n"
        "Content-Length: 100000\r\nExpect: 100-continue\r\n\r\n"
    )
    with socket.create_connection((HOST, process.port), START_TIMEOUT_SECONDS) as connection:
        connection.sendall(head.encode())
        assert b"100 Continue" in connection.recv(1024)
        connection.sendall(b"--part\r\n")
        process.stop_process(signal.SIGKILL)

    assert upload.send(users.oem).status_code == 201


def test_upload_killed_between_the_store_and_the_commit_succeeds_on_retry(deployment, users):
    process, upload = deployment.api_processes[0], ImageUpload.create()
    oem = users.oem.connect_to(process)
    with block_requests(deployment, "jobs_jobimage", lambda: upload.send(oem)) as [future]:
        process.stop_process(signal.SIGKILL)
    assert isinstance(future.exception(), httpx.TransportError)

    response = upload.send(users.oem)

    assert response.status_code == 201
    assert download_image(users.oem, response.json()).status_code == 200
    keys = deployment.store.run_rclone("lsf", "--recursive", f"store:{BUCKET}/images")
    assert keys.count(upload.fields["id"]) == 1


def test_transition_killed_before_its_commit_applies_once_on_retry(deployment, users):
    process, job = deployment.api_processes[0], users.create_accepted_job()
    technician = users.technician.connect_to(process)

    # Notifications are written after the job's status and its event.
    with block_requests(
        deployment, "notifications_notification", lambda: send_advance(technician, job, "Logistics")
    ):
        process.stop_process(signal.SIGKILL)

    assert send_advance(users.technician, job, "Logistics").status_code == 200
    assert get_event_statuses(users.oem, job)[-2:] == ["Accepted", "Logistics"]


def test_proxy_returns_503_while_no_process_runs(deployment, users, delivered_job):
    image = delivered_job["images"][0]
    for process in deployment.api_processes:
        process.stop_process(signal.SIGKILL)

    assert_error(download_image(users.oem, image), 503, "server_unavailable")
    assert image["url"].rpartition(":")[2] not in deployment.proxy.read_log()


def test_first_request_after_a_postgresql_restart_succeeds(deployment, users):
    oem = users.oem.connect_to(deployment.api_processes[0])
    # Concurrent requests fill the pool with the connections that the restart will break.
    with block_requests(
        deployment,
        "jobs_job",
        lambda: oem.get("/jobs"),
        POOLED_CONNECTION_COUNT,
        "ACCESS EXCLUSIVE",
    ) as futures:
        pass
    assert all(future.result() for future in futures)

    deployment.postgresql.stop_process()
    start_services(deployment.postgresql)

    assert oem.send_request("GET", "/me").status_code == 200


def test_acknowledged_transition_survives_a_postgresql_crash(deployment, users):
    job = users.create_accepted_job()
    require_success(send_advance(users.technician, job, "Logistics"))

    # SIGQUIT skips the checkpoint, so the next start recovers from the write-ahead log.
    deployment.postgresql.stop_process(signal.SIGQUIT)
    start_services(deployment.postgresql)

    assert get_event_statuses(users.oem, job)[-1] == "Logistics"


def test_transition_cut_off_by_postgresql_returns_503_and_succeeds_later(deployment, users):
    job = users.create_accepted_job()
    with block_requests(
        deployment,
        "notifications_notification",
        lambda: send_advance(users.technician, job, "Logistics"),
    ) as [future]:
        deployment.postgresql.stop_process(signal.SIGQUIT)
    assert_error(future.result(), 503, "database_unavailable")

    start_services(deployment.postgresql)

    assert send_advance(users.technician, job, "Logistics").status_code == 200


def test_request_without_postgresql_returns_503(deployment, users):
    deployment.postgresql.stop_process()

    assert_error(users.oem.send_request("GET", "/jobs"), 503, "database_unavailable")


def test_logged_failure_carries_the_request_id(deployment, users):
    process = deployment.api_processes[0]
    deployment.postgresql.stop_process()

    response = users.oem.connect_to(process).send_request("GET", "/jobs")

    assert f"ERROR [{response.headers['X-Request-ID']}] django.request" in process.read_log()


def test_health_without_postgresql_returns_503(deployment, anonymous):
    deployment.postgresql.stop_process()

    response = anonymous.send_request("GET", "/health")

    assert response.status_code == 503
    assert response.json() == {"database": "unavailable", "redis": "ok"}


def test_health_without_redis_returns_200(deployment, anonymous):
    deployment.redis.stop_process(signal.SIGKILL)

    assert anonymous.get("/health") == {"database": "ok", "redis": "unavailable"}


def test_decision_made_without_redis_and_the_worker_is_mailed_later(deployment, anonymous, users):
    deployment.worker.stop_process()
    deployment.redis.stop_process(signal.SIGKILL)
    oem = create_approved_oem(anonymous, users.admin)

    start_services(deployment.redis, deployment.worker)

    deployment.mail.wait_for_message(oem.get("/me")["email"])


def test_report_download_without_the_storage_returns_503(deployment, users, delivered_job):
    deployment.store.stop_process(signal.SIGKILL)

    response = users.oem.send_request("GET", f"/jobs/{delivered_job['id']}/report")

    assert_error(response, 503, "storage_unavailable")


def test_storage_outage_returns_503_and_loses_no_file(deployment, users):
    stored_image = require_success(ImageUpload.create().send(users.oem))
    upload = ImageUpload.create()

    deployment.store.stop_process(signal.SIGKILL)
    assert_error(upload.send(users.oem), 503, "storage_unavailable")
    assert_error(download_image(users.oem, stored_image), 503, "storage_unavailable")
    start_services(deployment.store)

    assert download_image(users.oem, stored_image).status_code == 200
    assert upload.send(users.oem).status_code == 201
