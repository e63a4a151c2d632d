"""The production settings, with real Redis, uvicorn, and a Celery worker and beat."""

import signal
import time
from contextlib import contextmanager

import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed

from dev.processes import (
    HOST,
    START_TIMEOUT_SECONDS,
    build_production_environment,
    find_free_port,
    run_api_server,
    run_celery_beat,
    run_celery_worker,
    run_redis_server,
    wait_until,
)
from sootline.jobs.models import JobStatus
from sootline.notifications.models import Notification
from sootline.notifications.tests.factories import create_device
from sootline.notifications.tests.fake_providers import list_pushed_kinds
from sootline.notifications.tests.live_client import LiveClient, receive_event, receive_job_id

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]

PUSH_TIMEOUT_SECONDS = 60
# Longer than the interval of the periodic task, so that beat also meets the outage.
OUTAGE_SECONDS = 16


@pytest.fixture
def job(create_job, oem_user):
    """An accepted job, whose creator has a device and no push pending."""
    job = create_job(JobStatus.ACCEPTED)
    create_device(oem_user)
    return job


@pytest.fixture
def build_environment(settings, fcm):
    options = settings.PUSH_BACKENDS["android"]["OPTIONS"]
    return lambda redis_url: (
        build_production_environment(redis_url=redis_url)
        | {"FCM_SERVICE_ACCOUNT_FILE": options["service_account_file"], "FCM_BASE_URL": fcm.url}
    )


@pytest.fixture
def shared_environment(build_environment):
    port = find_free_port()
    with run_redis_server(port):
        yield build_environment(f"redis://{HOST}:{port}")


@contextmanager
def run_server_with_client(environment):
    with run_api_server(environment) as port, LiveClient(port) as client:
        yield client


def advance_job(client, job, technician):
    body = {"to_status": JobStatus.LOGISTICS}
    return client.send_request(technician, "POST", f"/jobs/{job.id}/advance", body)


def wait_for_pushed_kinds(fcm):
    pending_pushes = Notification.objects.filter(push_due_at__isnull=False)
    wait_until(lambda: not pending_pushes.exists(), timeout_seconds=PUSH_TIMEOUT_SECONDS)
    return list_pushed_kinds(fcm)


def test_worker_pushes_a_stage_change(shared_environment, job, technician, fcm):
    with (
        run_server_with_client(shared_environment) as client,
        run_celery_worker(shared_environment),
    ):
        advance_job(client, job, technician)

        assert wait_for_pushed_kinds(fcm) == ["job_logistics"]


def test_idle_socket_gets_another_servers_event_after_30_seconds(
    shared_environment, job, oem_user, technician
):
    with (
        run_server_with_client(shared_environment) as first_client,
        run_server_with_client(shared_environment) as second_client,
    ):
        socket = first_client.subscribe_user(oem_user)
        time.sleep(32)

        advance_job(second_client, job, technician)

        assert receive_job_id(socket) == str(job.id)


def advance_job_during_outage(build_environment, job, technician, outage_signal):
    redis_port = find_free_port()
    with (
        run_redis_server(redis_port) as redis,
        run_server_with_client(build_environment(f"redis://{HOST}:{redis_port}")) as client,
    ):
        client.send_request(technician, "GET", f"/jobs/{job.id}")
        redis.send_signal(outage_signal)
        response = advance_job(client, job, technician)
        redis.kill()
    return response


def test_stage_change_succeeds_within_2_seconds_without_redis(build_environment, job, technician):
    response = advance_job_during_outage(build_environment, job, technician, signal.SIGKILL)

    assert response.json()["status"] == JobStatus.LOGISTICS
    assert response.elapsed.total_seconds() < 2


def test_stage_change_succeeds_while_redis_does_not_answer(build_environment, job, technician):
    """The request waits out two timeouts, 1.5 s in all, so its time is not asserted."""
    response = advance_job_during_outage(build_environment, job, technician, signal.SIGSTOP)

    assert response.json()["status"] == JobStatus.LOGISTICS


def test_push_of_a_change_made_without_redis_goes_out_when_it_returns(
    build_environment, job, technician, fcm
):
    redis_port = find_free_port()
    environment = build_environment(f"redis://{HOST}:{redis_port}")
    with (
        run_redis_server(redis_port) as redis,
        run_celery_worker(environment),
        run_celery_beat(environment),
        run_server_with_client(environment) as client,
    ):
        wait_for_worker(redis_port)
        redis.kill()
        redis.wait()
        advance_job(client, job, technician)
        time.sleep(OUTAGE_SECONDS)

        with run_redis_server(redis_port):
            assert wait_for_pushed_kinds(fcm) == ["job_logistics"]


def test_every_socket_closes_when_redis_goes_down(build_environment, oem_user, technician):
    """Redis may return without the group memberships, so an open socket would miss events."""
    redis_port = find_free_port()
    with (
        run_redis_server(redis_port) as redis,
        run_server_with_client(build_environment(f"redis://{HOST}:{redis_port}")) as client,
    ):
        sockets = [client.subscribe_user(user) for user in (oem_user, technician, technician)]

        redis.kill()

        for socket in sockets:
            with pytest.raises(ConnectionClosed):
                receive_event(socket)


def test_events_resume_after_redis_restarts(build_environment, job, oem_user, technician):
    redis_port = find_free_port()
    with run_server_with_client(build_environment(f"redis://{HOST}:{redis_port}")) as client:
        with run_redis_server(redis_port):
            client.subscribe_user(oem_user)
        with run_redis_server(redis_port):
            socket = client.subscribe_user(oem_user)

            advance_job(client, job, technician)

            assert receive_job_id(socket) == str(job.id)


def wait_for_worker(redis_port):
    with Redis(HOST, redis_port) as redis:
        wait_until(
            lambda: any(client["cmd"] == "brpop" for client in redis.client_list()),
            timeout_seconds=START_TIMEOUT_SECONDS,
        )
