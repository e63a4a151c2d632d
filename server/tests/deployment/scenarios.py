"""Users and jobs, made through the HTTP API alone."""

from dataclasses import dataclass
from itertools import count
from uuid import uuid4

import httpx

from dev.processes import HOST, PROXY_HEADERS
from sootline.accounts.tests.factories import build_registration
from sootline.jobs.tests.factories import PASSING_VALUES
from sootline.jobs.tests.files import encode_image
from tests.deployment.installation import ADMIN_EMAIL, PASSWORD

TIMEOUT_SECONDS = 30
sequence = count(1000)


@dataclass(frozen=True)
class Client:
    """One user's requests to one address."""

    http: httpx.Client
    origin: str
    access_token: str = ""

    def connect_to(self, api_process):
        """Return a client for the same user that bypasses the proxy."""
        return Client(self.http, f"http://{HOST}:{api_process.port}", self.access_token)

    def with_tokens(self, tokens):
        return Client(self.http, self.origin, tokens["access"])

    def send_request(self, method, path, **options):
        authorization = {"Authorization": f"Bearer {self.access_token}"}
        headers = PROXY_HEADERS | (authorization if self.access_token else {})
        return self.http.request(method, f"{self.origin}/api{path}", headers=headers, **options)

    def get(self, path):
        return require_success(self.send_request("GET", path))

    def post(self, path, body=None):
        return require_success(self.send_request("POST", path, json=body))


def create_http_client(proxy):
    # No connection is reused, because tests restart the processes.
    limits = httpx.Limits(max_keepalive_connections=0)
    return httpx.Client(
        verify=proxy.tls_context, limits=limits, timeout=TIMEOUT_SECONDS, trust_env=False
    )


def require_success(response):
    assert response.is_success, f"{response.url.path}: {response.status_code} {response.text}"
    return response.json()


def sign_in_admin(anonymous):
    credentials = {"email": ADMIN_EMAIL, "password": PASSWORD}
    return anonymous.with_tokens(anonymous.post("/auth/login", credentials))


def create_approved_oem(anonymous, admin):
    number = next(sequence)
    gstin = f"27AAACZ{number}Z1ZC"
    body = build_registration(email=f"oem{number}@example.com", gstin=gstin, password=PASSWORD)
    oem = anonymous.with_tokens(anonymous.post("/auth/register", body))
    admin.post(f"/organisations/{oem.get('/me')['organisation']['id']}/approve", {"gstin": gstin})
    return oem


def create_technician(anonymous, admin):
    centre = admin.post("/centres", {"name": "Chakan", "city": "Pune"})
    email = "technician@example.com"
    employee = {"name": "Ravi", "email": email, "phone": "98765 43210", "role": "technician"}
    created = admin.post("/employees", employee | {"centre_id": centre["id"]})
    passwords = {"temporary_password": created["temporary_password"], "new_password": PASSWORD}
    return anonymous.with_tokens(anonymous.post("/auth/set-password", passwords | {"email": email}))


@dataclass(frozen=True)
class ImageUpload:
    """A request that can be repeated, as the phone's queue does."""

    job_id: str
    fields: dict

    @classmethod
    def create(cls, job_id=None, kind="intake", **fields):
        return cls(job_id or str(uuid4()), {"id": str(uuid4()), "kind": kind, **fields})

    def send(self, client):
        path = f"/jobs/{self.job_id}/images"
        return client.send_request("POST", path, data=self.fields, files={"file": encode_image()})


def download_image(client, image, field="url"):
    return client.send_request("GET", image[field].partition("/api")[2])


def send_advance(client, job, to_status):
    return client.send_request("POST", f"/jobs/{job['id']}/advance", json={"to_status": to_status})


def get_event_statuses(client, job):
    return [event["to_status"] for event in client.get(f"/jobs/{job['id']}")["events"]]


@dataclass(frozen=True)
class Users:
    oem: Client
    admin: Client
    technician: Client

    def submit_job(self):
        upload = ImageUpload.create()
        image = require_success(upload.send(self.oem))
        vehicle = {"vehicle_registration": "MH 14 HG 0937", "make": "Tata", "model": "Signa"}
        body = vehicle | {
            "id": upload.job_id,
            "year": 2023,
            "odometer_km": 184200,
            "filters": [{"id": str(uuid4()), "serial": f"AB-{next(sequence)}", "type": "DPF"}],
            "image_ids": [image["id"]],
        }
        return self.oem.post("/jobs", body)

    def create_accepted_job(self):
        path = f"/jobs/{self.submit_job()['id']}"
        self.admin.post(f"{path}/approve")
        centre_id = self.technician.get("/me")["centre"]["id"]
        self.oem.post(f"{path}/select-centre", {"centre_id": centre_id})
        return self.technician.post(f"{path}/accept")

    def create_delivered_job(self):
        job = self.create_accepted_job()
        path, filter_id = f"/jobs/{job['id']}", job["filters"][0]["id"]
        self._advance_job(job, ["Logistics", "Processing", "QualityCheck"])
        values = {name: str(value) for name, value in PASSING_VALUES.items()}
        require_success(
            self.technician.send_request("PATCH", f"{path}/filters/{filter_id}", json=values)
        )
        after_image = ImageUpload.create(job["id"], "after", filter_id=filter_id)
        require_success(after_image.send(self.technician))
        self.technician.post(f"{path}/report/generate")
        self._advance_job(job, ["Delivery", "Delivered"])
        return self.oem.get(path)

    def _advance_job(self, job, statuses):
        for status in statuses:
            require_success(send_advance(self.technician, job, status))
