"""The WebSocket, on uvicorn with the in-memory channel layer.

To show that an event was not sent, a test causes a later one and checks that it arrives first.
"""

import asyncio
from socket import create_server
from threading import Event, Thread

import pytest
import uvicorn
from channels.layers import InMemoryChannelLayer
from rest_framework_simplejwt.tokens import AccessToken

from dev.processes import HOST
from sootline.accounts.tests.factories import OemUserFactory
from sootline.accounts.tokens import create_session
from sootline.jobs.models import JobStatus
from sootline.notifications import consumers, events
from sootline.notifications.consumers import UNAUTHORIZED_CLOSE_CODE
from sootline.notifications.tests.factories import create_account_notification
from sootline.notifications.tests.live_client import (
    TIMEOUT_SECONDS,
    LiveClient,
    receive_close_code,
    receive_event,
    receive_job_id,
    send_token,
)


@pytest.fixture
def live_client(transactional_db):
    config = uvicorn.Config("config.asgi:application", lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with create_server((HOST, 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        with LiveClient(listener.getsockname()[1]) as client:
            yield client
        server.should_exit = True
        thread.join()


@pytest.fixture
def accept_job(live_client, technician):
    return lambda job, actor=technician: live_client.send_request(
        actor, "POST", f"/jobs/{job.id}/accept", {}
    )


@pytest.mark.parametrize("user_fixture", ["oem_user", "centre_manager", "admin_user"])
def test_stage_change_reaches_each_user_who_sees_the_job(
    request, live_client, create_job, accept_job, user_fixture
):
    job = create_job(JobStatus.CENTRE_SELECTED)
    socket = live_client.subscribe_user(request.getfixturevalue(user_fixture))

    accept_job(job)

    assert receive_job_id(socket) == str(job.id)


def test_stage_change_sends_only_invalidation_events(live_client, create_job, accept_job, oem_user):
    job = create_job(JobStatus.CENTRE_SELECTED)
    socket = live_client.subscribe_user(oem_user)

    accept_job(job)

    assert [receive_event(socket), receive_event(socket)] == [
        {"type": "job.changed", "job_id": str(job.id)},
        {"type": "notifications.changed"},
    ]


@pytest.mark.parametrize("user_fixture", ["other_oem_user", "other_technician"])
def test_job_outside_the_users_scope_sends_no_event(
    request, live_client, create_job, accept_job, other_oem_user, other_technician, user_fixture
):
    hidden_job = create_job(JobStatus.CENTRE_SELECTED)
    own_job = create_job(
        JobStatus.CENTRE_SELECTED, oem_user=other_oem_user, staff_user=other_technician
    )
    socket = live_client.subscribe_user(request.getfixturevalue(user_fixture))

    accept_job(hidden_job)
    accept_job(own_job, other_technician)

    assert receive_job_id(socket) == str(own_job.id)


def test_transfer_is_the_former_centres_last_event_of_the_job(
    live_client, create_job, accept_job, technician, other_technician
):
    job, later_job = create_job(JobStatus.CENTRE_SELECTED), create_job(JobStatus.CENTRE_SELECTED)
    socket = live_client.subscribe_user(technician)

    transfer = {"centre_id": str(other_technician.centre_id), "reason": "Kiln is full"}
    live_client.send_request(technician, "POST", f"/jobs/{job.id}/transfer", transfer)
    accept_job(job, other_technician)
    accept_job(later_job)

    assert [receive_job_id(socket), receive_job_id(socket)] == [str(job.id), str(later_job.id)]


def test_moved_employee_gets_only_the_new_centres_events(
    live_client, create_job, accept_job, admin_user, centre_manager, other_technician
):
    former_job = create_job(JobStatus.CENTRE_SELECTED)
    new_job = create_job(JobStatus.CENTRE_SELECTED, staff_user=other_technician)
    socket = live_client.subscribe_user(centre_manager)

    changes = {"centre_id": str(other_technician.centre_id)}
    live_client.send_request(admin_user, "PATCH", f"/employees/{centre_manager.id}", changes)
    assert receive_event(socket) == {"type": "account.changed"}
    accept_job(former_job)
    accept_job(new_job, other_technician)

    assert receive_job_id(socket) == str(new_job.id)


def test_approval_reaches_the_waiting_owner_and_the_admins(live_client, admin_user):
    owner = OemUserFactory(organisation__pending=True)
    organisation = owner.organisation
    owner_socket, admin_socket = map(live_client.subscribe_user, [owner, admin_user])

    path = f"/organisations/{organisation.id}/approve"
    live_client.send_request(admin_user, "POST", path, {"gstin": organisation.gstin})

    assert receive_event(owner_socket) == {"type": "account.changed"}
    assert receive_event(admin_socket) == {
        "type": "organisation.changed",
        "organisation_id": str(organisation.id),
    }


def test_reading_notifications_reaches_the_users_other_devices(live_client, oem_user):
    create_account_notification(oem_user)
    socket = live_client.subscribe_user(oem_user)

    live_client.send_request(oem_user, "POST", "/notifications/read-all")

    assert receive_event(socket) == {"type": "notifications.changed"}


def test_event_is_delivered_after_its_request_has_stopped_waiting(
    live_client, create_job, accept_job, oem_user, monkeypatch
):
    job = create_job(JobStatus.CENTRE_SELECTED)
    socket = live_client.subscribe_user(oem_user)
    response_received, group_send = Event(), InMemoryChannelLayer.group_send

    async def send_after_response(*arguments):
        await asyncio.to_thread(response_received.wait, TIMEOUT_SECONDS)
        await group_send(*arguments)

    monkeypatch.setattr(InMemoryChannelLayer, "group_send", send_after_response)
    monkeypatch.setattr(events, "PUBLISH_TIMEOUT_SECONDS", 0)

    accept_job(job)
    response_received.set()

    assert receive_job_id(socket) == str(job.id)


def test_ping_is_answered(live_client, oem_user):
    socket = live_client.subscribe_user(oem_user)

    socket.send('{"type": "ping"}')

    assert receive_event(socket) == {"type": "pong"}


def test_deactivation_closes_the_socket(live_client, admin_user, technician):
    socket = live_client.subscribe_user(technician)

    changes = {"is_active": False}
    live_client.send_request(admin_user, "PATCH", f"/employees/{technician.id}", changes)

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_sign_out_closes_that_sessions_socket(live_client, oem_user):
    tokens = create_session(oem_user)
    socket = live_client.subscribe_user(oem_user, tokens["access"])

    live_client.send_request(oem_user, "POST", "/auth/logout", {"refresh": tokens["refresh"]})

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_token_expiry_closes_the_socket(live_client, oem_user, time_machine):
    access_token = create_session(oem_user)["access"]
    # The token is valid however late it arrives. The socket's deadline uses the monotonic clock.
    time_machine.move_to(AccessToken(access_token)["exp"] - 1, tick=False)

    socket = live_client.subscribe_user(oem_user, access_token)

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_refresh_token_is_not_accepted(live_client, oem_user):
    socket = live_client.open_socket()

    send_token(socket, create_session(oem_user)["refresh"])

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.parametrize(
    "frame",
    [
        "not JSON",
        "[]",
        b"\x00",
        '{"type": "ping"}',
        '{"type": "authenticate", "token": 5}',
        '{"type": "authenticate", "token": "टोकन"}',
    ],
)
def test_invalid_first_message_closes_the_socket(live_client, frame):
    socket = live_client.open_socket()

    socket.send(frame)

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_socket_that_never_authenticates_is_closed(live_client, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    assert receive_close_code(live_client.open_socket()) == UNAUTHORIZED_CLOSE_CODE
