import pytest
from django.utils import timezone

from sootline.accounts.tests.clients import create_api_client
from sootline.notifications.tasks import send_due_pushes
from sootline.notifications.tests.factories import build_registration, create_account_notification

ENGLISH_BODY = "Your company is approved. You can send jobs now."
HINDI_BODY = "आपकी कंपनी मंज़ूर हो गई है। अब आप जॉब भेज सकते हैं।"


@pytest.fixture
def send_push(oem_user, fcm):
    """Push one notification, and return the body that each token received."""

    def send_and_collect():
        create_account_notification(oem_user, push_due_at=timezone.now())
        send_due_pushes()
        messages = [request.body["message"] for request in fcm.requests]
        return {message["token"]: message["notification"]["body"] for message in messages}

    return send_and_collect


def test_each_device_gets_its_own_language(oem_user, send_push):
    for token, language in [("phone", "hi"), ("tablet", "en")]:
        registration = build_registration(token=token, language=language)
        create_api_client(oem_user).post("/api/push-devices", registration)

    assert send_push() == {"phone": HINDI_BODY, "tablet": ENGLISH_BODY}


def test_registering_again_changes_the_language(oem_client, send_push):
    registration = build_registration(token="phone", language="en")
    oem_client.post("/api/push-devices", registration)

    oem_client.post("/api/push-devices", registration | {"language": "hi"})

    assert send_push() == {"phone": HINDI_BODY}


def test_language_defaults_to_english(oem_client, send_push):
    oem_client.post("/api/push-devices", build_registration(token="phone"))

    assert send_push() == {"phone": ENGLISH_BODY}


def test_unsupported_language_returns_400(oem_client):
    response = oem_client.post("/api/push-devices", build_registration(language="ta"))

    assert response.status_code == 400
