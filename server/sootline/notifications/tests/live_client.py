import json
from contextlib import ExitStack

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import HOST, PROXY_HEADERS
from sootline.accounts.tokens import create_session

TIMEOUT_SECONDS = 15


class LiveClient(ExitStack):
    """Talks to a running server over HTTP and WebSocket. Its sockets close on exit."""

    def __init__(self, port):
        super().__init__()
        self.address = f"{HOST}:{port}"
        self.http = self.enter_context(
            httpx.Client(base_url=f"http://{self.address}/api", timeout=TIMEOUT_SECONDS)
        )

    def send_request(self, user, method, path, body=None):
        headers = PROXY_HEADERS | {"Authorization": f"Bearer {create_session(user)['access']}"}
        return self.http.request(method, path, json=body, headers=headers).raise_for_status()

    def open_socket(self):
        return self.enter_context(connect(f"ws://{self.address}/ws", proxy=None))

    def subscribe_user(self, user, access_token=None):
        socket = self.open_socket()
        send_token(socket, access_token or create_session(user)["access"])
        assert receive_event(socket) == {"type": "connection.ready"}
        return socket


def send_token(socket, access_token):
    socket.send(json.dumps({"type": "authenticate", "token": access_token}))


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_job_id(socket):
    """Return the job of the next `job.changed` event, skipping events of other types."""
    while (event := receive_event(socket))["type"] != "job.changed":
        pass
    return event["job_id"]


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as raised:
        receive_event(socket)
    return raised.value.rcvd.code
