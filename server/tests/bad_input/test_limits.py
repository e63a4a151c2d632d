"""Each input limit just under and just over, against one production process under a memory cap."""

import resource
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from PIL import Image
from rest_framework.renderers import JSONRenderer

from dev.processes import (
    HOST,
    PROXY_HEADERS,
    build_production_environment,
    find_free_port,
    run_api_process,
    run_redis_server,
)
from sootline.accounts.tokens import create_session
from sootline.jobs.tests.factories import (
    add_after_image,
    build_submission,
    create_job,
    list_filters,
)
from sootline.jobs.tests.files import encode_image, encode_pdf

MEGABYTE = 1024 * 1024
# An allocation past this fails, in the server and in its child that converts large images.
MEMORY_CAP_BYTES = 1024 * MEGABYTE
MAX_SERVER_RESIDENT_BYTES = 200 * MEGABYTE

pytestmark = [
    pytest.mark.integration,
    pytest.mark.django_db(transaction=True),
    pytest.mark.xdist_group("limits"),
    pytest.mark.skipif(sys.platform != "linux", reason="needs prlimit and /proc"),
]


@pytest.fixture(scope="module")
def server(django_db_setup, tmp_path_factory):
    redis_port, port = find_free_port(), find_free_port()
    environment = build_production_environment(redis_url=f"redis://{HOST}:{redis_port}")
    environment["MEDIA_ROOT"] = str(tmp_path_factory.mktemp("media"))
    with run_redis_server(redis_port), run_api_process(environment, port) as process:
        resource.prlimit(process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
        yield process.pid, f"http://{HOST}:{port}/api"


@pytest.fixture
def client(server):
    """An anonymous client. After each test, the server's peak memory is checked."""
    pid, base_url = server
    with httpx.Client(base_url=base_url, headers=PROXY_HEADERS, timeout=60) as client:
        yield client
    assert get_peak_resident_bytes(pid) <= MAX_SERVER_RESIDENT_BYTES


@pytest.fixture
def oem_client(client, oem_user):
    return authenticate_client(client, oem_user)


@pytest.fixture
def technician_client(client, technician):
    return authenticate_client(client, technician)


@pytest.fixture
def job(oem_user, technician):
    return create_job("QualityCheck", oem_user=oem_user, staff_user=technician)


def authenticate_client(client, user):
    client.headers["Authorization"] = f"Bearer {create_session(user)['access']}"
    return client


def get_peak_resident_bytes(pid):
    status = Path(f"/proc/{pid}/status").read_text()
    return int(status.partition("VmHWM:")[2].split()[0]) * 1024


def get_outcome(response):
    """Return "accepted", or the status and code of the refusal."""
    if response.is_success:
        return "accepted"
    return f"{response.status_code} {response.json()['errors'][0]['code']}"


def post_json(client, path, body, *, padded_size=0):
    content = JSONRenderer().render(body).ljust(padded_size)
    headers = {"Content-Type": "application/json"}
    return get_outcome(client.post(path, content=content, headers=headers))


def post_image(client, content, job_id=None, **fields):
    data = {"id": str(uuid4()), "kind": "intake", **fields}
    path = f"/jobs/{job_id or uuid4()}/images"
    return get_outcome(client.post(path, data=data, files={"file": ("photo", content)}))


def post_wrong_password(client, email):
    return post_json(client, "/auth/login", {"email": email, "password": "wrong"})


def post_reset_request(client, email):
    return post_json(client, "/auth/request-password-reset", {"email": email})


@pytest.mark.parametrize(("excess", "expected"), [(0, "accepted"), (1, "413 file_too_large")])
def test_image_of_10_mb(excess, expected, oem_client):
    assert post_image(oem_client, encode_image().ljust(10 * MEGABYTE + excess, b"\0")) == expected


@pytest.mark.parametrize(("excess", "expected"), [(0, "accepted"), (1, "413 too_many_pixels")])
@pytest.mark.parametrize(
    ("image_format", "mode", "options"),
    [
        ("JPEG", "RGB", {"progressive": True, "subsampling": 0}),
        ("PNG", "RGBA", {"compress_level": 1}),
        ("WEBP", "RGB", {"method": 0}),
    ],
    ids=["JPEG", "PNG", "WebP"],
)
def test_image_of_50_megapixels(image_format, mode, options, excess, expected, oem_client):
    content = encode_image(Image.new(mode, (10_000, 5_000 + excess)), image_format, **options)

    assert post_image(oem_client, content) == expected


def test_ten_simultaneous_photos_from_the_app(oem_client):
    content = encode_image(Image.effect_noise((2000, 1500), 20).convert("RGB"), quality=80)

    with ThreadPoolExecutor(10) as executor:
        outcomes = list(executor.map(post_image, [oem_client] * 10, [content] * 10))

    assert outcomes == ["accepted"] * 10


@pytest.mark.parametrize(("image_count", "expected"), [(10, "accepted"), (11, "400 max_length")])
def test_10_intake_images(image_count, expected, oem_client, oem_user):
    submission = build_submission(oem_user, image_count=image_count)

    assert post_json(oem_client, "/jobs", submission) == expected


def test_10_after_images(job, technician, technician_client):
    job_filter = list_filters(job)[0]
    for _ in range(9):
        add_after_image(job_filter, technician)
    fields = {"kind": "after", "filter_id": str(job_filter.id)}

    outcomes = [post_image(technician_client, encode_image(), job.id, **fields) for _ in range(2)]

    assert outcomes == ["accepted", "400 too_many_images"]


def test_200_unattached_images(oem_client, oem_user):
    build_submission(oem_user, image_count=199)

    outcomes = [post_image(oem_client, encode_image()) for _ in range(2)]

    assert outcomes == ["accepted", "400 too_many_images"]


@pytest.mark.parametrize(("excess", "expected"), [(0, "accepted"), (1, "413 file_too_large")])
def test_report_of_20_mb(excess, expected, job, technician_client):
    files = {"file": ("report.pdf", encode_pdf().ljust(20 * MEGABYTE + excess, b"\n"))}

    assert get_outcome(technician_client.post(f"/jobs/{job.id}/report", files=files)) == expected


def test_ten_simultaneous_downloads_of_a_20_mb_report(job, technician_client):
    content = encode_pdf().ljust(20 * MEGABYTE, b"\n")
    path = f"/jobs/{job.id}/report"
    technician_client.post(path, files={"file": ("report.pdf", content)})

    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(technician_client.get, [path] * 10)

    assert [response.content == content for response in responses] == [True] * 10


@pytest.mark.parametrize(("excess", "expected"), [(0, "accepted"), (1, "413 payload_too_large")])
def test_json_body_of_1_mb(excess, expected, oem_client, oem_user):
    body = build_submission(oem_user)

    assert post_json(oem_client, "/jobs", body, padded_size=MEGABYTE + excess) == expected


@pytest.mark.parametrize(("length", "expected"), [(2000, "accepted"), (2001, "400 max_length")])
class TestTextOf2000Characters:
    def test_note(self, length, expected, oem_client, oem_user):
        submission = build_submission(oem_user, notes="क" * length)

        assert post_json(oem_client, "/jobs", submission) == expected

    def test_reason(self, length, expected, job, technician_client):
        body = {"reason": "क" * length}

        assert post_json(technician_client, f"/jobs/{job.id}/rework", body) == expected

    def test_comment(self, length, expected, job, oem_client):
        body = {"id": uuid4(), "text": "क" * length}

        assert post_json(oem_client, f"/jobs/{job.id}/comments", body) == expected


def test_10_failed_sign_ins_for_one_account(client):
    outcomes = [post_wrong_password(client, "asha@example.com") for _ in range(11)]

    assert outcomes == ["401 invalid_credentials"] * 10 + ["429 throttled"]


def test_200_failed_sign_ins_from_one_address(client):
    outcomes = [post_wrong_password(client, f"user{index}@example.com") for index in range(201)]

    assert outcomes == ["401 invalid_credentials"] * 200 + ["429 throttled"]


def test_5_reset_requests_for_one_account(client):
    outcomes = [post_reset_request(client, "asha@example.com") for _ in range(6)]

    assert outcomes == ["accepted"] * 5 + ["429 throttled"]


def test_100_reset_requests_from_one_address(client):
    outcomes = [post_reset_request(client, f"user{index}@example.com") for index in range(101)]

    assert outcomes == ["accepted"] * 100 + ["429 throttled"]
