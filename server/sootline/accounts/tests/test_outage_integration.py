"""The production settings, with real uvicorn, Redis, a Celery worker and beat, and SMTP."""

from email import message_from_bytes, policy
from types import SimpleNamespace

import httpx
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.processes import (
    HOST,
    PROXY_HEADERS,
    START_TIMEOUT_SECONDS,
    build_production_environment,
    find_free_port,
    run_api_server,
    run_celery_beat,
    run_celery_worker,
    run_redis_server,
    wait_until,
)
from sootline.accounts.tests.clients import get_mailed_code
from sootline.accounts.tests.factories import NEW_PASSWORD, PASSWORD, OemUserFactory

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        parsed = message_from_bytes(message.as_bytes(), policy=policy.default)
        self.messages.append(SimpleNamespace(body="\n".join(parsed.get_content().splitlines())))


@pytest.fixture
def user(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
    return OemUserFactory()


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname=HOST, port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def environment(redis_port, smtp_server):
    return build_production_environment(redis_url=f"redis://{HOST}:{redis_port}") | {
        "EMAIL_URL": f"smtp://{HOST}:{smtp_server.port}"
    }


@pytest.fixture
def api(environment):
    with (
        run_api_server(environment) as port,
        httpx.Client(
            base_url=f"http://{HOST}:{port}/api", headers=PROXY_HEADERS, trust_env=False, timeout=30
        ) as client,
    ):
        yield client


def sign_in(api, user, password):
    return api.post("/auth/login", json={"email": user.email, "password": password})


def test_sign_in_works_without_redis(api, user):
    assert sign_in(api, user, PASSWORD).status_code == 200


def test_sign_in_is_throttled_without_redis(api, user):
    status_codes = [sign_in(api, user, "wrong").status_code for _ in range(11)]

    assert status_codes == [401] * 10 + [429]


def test_code_requested_without_redis_is_mailed_when_it_returns(
    api, user, environment, redis_port, smtp_server
):
    messages = smtp_server.handler.messages
    api.post("/auth/request-password-reset", json={"email": user.email}).raise_for_status()

    with run_redis_server(redis_port), run_celery_worker(environment), run_celery_beat(environment):
        wait_until(lambda: messages, timeout_seconds=START_TIMEOUT_SECONDS)

    body = {"email": user.email, "code": get_mailed_code(messages[0]), "new_password": NEW_PASSWORD}
    assert api.post("/auth/reset-password", json=body).status_code == 200
