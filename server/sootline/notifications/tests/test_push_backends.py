import json
from datetime import timedelta

import jwt
import pytest

from sootline.notifications.push.base import (
    PushError,
    PushMessage,
    TransientPushError,
    UnregisteredTokenError,
)
from sootline.notifications.push.registry import get_push_backend
from sootline.notifications.tests.fake_providers import (
    FCM_ACCESS_TOKEN,
    FakeResponse,
    build_apns_error,
    build_fcm_error,
)

MESSAGE = PushMessage(
    collapse_id="notification-1",
    title="MH 14 HG 0937",
    body="फ़िल्टर तैयार है",
    data={"job_id": "job-1"},
    unread_count=3,
)


def send_message(platform):
    get_push_backend(platform).send_message(token="device-token", message=MESSAGE)


def get_raised_error(platform):
    with pytest.raises(PushError) as raised:
        send_message(platform)
    return raised.value


def test_fcm_request_is_authorised_for_the_project(fcm):
    send_message("android")

    [request] = fcm.requests
    assert request.path == "/v1/projects/sootline-test/messages:send"
    assert request.headers["authorization"] == f"Bearer {FCM_ACCESS_TOKEN}"


def test_fcm_payload_has_the_shape_that_expo_notifications_reads(fcm):
    send_message("android")

    payload = fcm.requests[0].body["message"]
    assert payload["token"] == "device-token"
    assert payload["notification"] == {"title": MESSAGE.title, "body": MESSAGE.body}
    assert json.loads(payload["data"]["body"]) == MESSAGE.data


def test_fcm_access_token_is_reused(fcm):
    send_message("android")
    send_message("android")

    assert fcm.token_request_count == 1


def test_fcm_token_failure_is_transient(fcm):
    fcm.token_response = FakeResponse(400, {"error": "invalid_grant"})

    assert type(get_raised_error("android")) is TransientPushError


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_fcm_error(404, "UNREGISTERED"), UnregisteredTokenError),
        (build_fcm_error(429, "QUOTA_EXCEEDED"), TransientPushError),
        (build_fcm_error(500, "INTERNAL"), TransientPushError),
        (build_fcm_error(503, "UNAVAILABLE"), TransientPushError),
        (FakeResponse(502, "<html>Server Error</html>"), TransientPushError),
        (FakeResponse(404, "<html>Not Found</html>"), PushError),
        (build_fcm_error(400, "INVALID_ARGUMENT"), PushError),
        (build_fcm_error(403, "SENDER_ID_MISMATCH"), PushError),
    ],
)
def test_fcm_failure_is_classified(fcm, response, expected_error):
    fcm.responses = [response]

    assert type(get_raised_error("android")) is expected_error


def test_fcm_retry_after_is_reported(fcm):
    fcm.responses = [build_fcm_error(429, "QUOTA_EXCEEDED", {"Retry-After": "300"})]

    assert get_raised_error("android").retry_after == timedelta(minutes=5)


def test_apns_request_names_the_device_and_the_app(apns):
    send_message("ios")

    [request] = apns.requests
    assert request.path == "/3/device/device-token"
    assert request.headers["apns-topic"] == "example.sootline"
    assert request.headers["apns-push-type"] == "alert"


def test_apns_provider_token_is_signed_by_the_teams_key(apns, apns_key):
    send_message("ios")

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    assert jwt.decode(token, apns_key.public_key(), ["ES256"])["iss"] == "TEAM123456"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


def test_apns_payload_has_the_shape_that_expo_notifications_reads(apns):
    send_message("ios")

    alert = {"title": MESSAGE.title, "body": MESSAGE.body}
    assert apns.requests[0].body == {
        "aps": {"alert": alert, "badge": 3, "sound": "default"},
        "body": MESSAGE.data,
    }


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_apns_provider_token_is_renewed_between_20_and_60_minutes(
    apns, time_machine, elapsed_minutes, expected_token_count
):
    time_machine.move_to("2027-01-11T10:00Z")
    send_message("ios")
    time_machine.shift(timedelta(minutes=elapsed_minutes))
    send_message("ios")

    tokens = {request.headers["authorization"] for request in apns.requests}
    assert len(tokens) == expected_token_count


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_apns_error(410, "Unregistered"), UnregisteredTokenError),
        (build_apns_error(429, "TooManyRequests"), TransientPushError),
        (build_apns_error(500, "InternalServerError"), TransientPushError),
        (build_apns_error(503, "Shutdown"), TransientPushError),
        (build_apns_error(400, "BadDeviceToken"), PushError),
        (build_apns_error(403, "InvalidProviderToken"), PushError),
    ],
)
def test_apns_failure_is_classified(apns, response, expected_error):
    apns.responses = [response]

    assert type(get_raised_error("ios")) is expected_error


@pytest.mark.usefixtures("fcm", "apns")
@pytest.mark.parametrize("platform", ["android", "ios"])
def test_unreachable_provider_is_transient(platform, settings, refusing_socket):
    host, port = refusing_socket.getsockname()
    settings.PUSH_BACKENDS[platform]["OPTIONS"]["base_url"] = f"http://{host}:{port}"

    assert type(get_raised_error(platform)) is TransientPushError
