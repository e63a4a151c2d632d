import socket

import pytest


@pytest.fixture
def refusing_redis(settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        yield


def test_health_reports_a_server_without_redis(anonymous_client):
    response = anonymous_client.get("/api/health")

    assert response.json() == {"database": "ok", "redis": "not_configured"}


@pytest.mark.usefixtures("refusing_redis")
def test_health_returns_200_while_redis_is_unavailable(anonymous_client):
    response = anonymous_client.get("/api/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "unavailable"}
