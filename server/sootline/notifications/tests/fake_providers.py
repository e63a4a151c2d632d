"""Loopback servers that answer as FCM's and APNs's documentation describes."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

FCM_ACCESS_TOKEN = "fake-oauth-access-token"


@dataclass
class FakeRequest:
    path: str
    headers: dict
    body: dict


@dataclass
class FakeResponse:
    status: int = 200
    body: dict | str = ""
    headers: dict = field(default_factory=dict)

    @property
    def content(self):
        return (self.body if isinstance(self.body, str) else json.dumps(self.body)).encode()


def build_fcm_error(status, error_code, headers=None):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return FakeResponse(status, {"error": {"code": status, "details": [detail]}}, headers or {})


def build_apns_error(status, reason):
    return FakeResponse(status, {"reason": reason})


def list_pushed_kinds(fcm):
    return [json.loads(push.body["message"]["data"]["body"])["kind"] for push in fcm.requests]


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


class FakeProvider(ThreadingTCPServer):
    """Records each push, and answers with the next of `responses`, or else with success."""

    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests = []
        self.responses = []
        self.token_request_count = 0
        self.token_response = FakeResponse(
            body={"access_token": FCM_ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}
        )

    def record_push(self, path, headers, content):
        self.requests.append(FakeRequest(path, headers, json.loads(content)))
        return self.responses.pop(0) if self.responses else FakeResponse()


class FcmHandler(BaseHTTPRequestHandler):
    """Serves both the OAuth token route and the send route."""

    def do_POST(self):
        content = self.rfile.read(int(self.headers["Content-Length"]))
        if self.path == "/token":
            self.server.token_request_count += 1
            response = self.server.token_response
        else:
            headers = {name.lower(): value for name, value in self.headers.items()}
            response = self.server.record_push(self.path, headers, content)
        self.send_response_only(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.content)


class ApnsHandler(BaseRequestHandler):
    """Speaks HTTP/2 only, as APNs does, and takes one request at a time."""

    def handle(self):
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.connection.initiate_connection()
        with suppress(ConnectionError):
            while data := self.request.recv(65535):
                for event in self.connection.receive_data(data):
                    self.handle_event(event)
                self.request.sendall(self.connection.data_to_send())

    def handle_event(self, event):
        if isinstance(event, RequestReceived):
            self.headers, self.content = dict(event.headers), b""
        elif isinstance(event, DataReceived):
            self.content += event.data
        elif isinstance(event, StreamEnded):
            response = self.server.record_push(self.headers[":path"], self.headers, self.content)
            self.connection.send_headers(event.stream_id, [(":status", str(response.status))])
            self.connection.send_data(event.stream_id, response.content, end_stream=True)


@contextmanager
def run_fake_provider(handler_class):
    with FakeProvider(handler_class) as server:
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()
