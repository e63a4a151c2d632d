from uuid import uuid4

from sootline.jobs.tests.factories import build_edit, get_future_date
from sootline.jobs.tests.files import build_image_file, build_pdf_file


def get_detail(client, job):
    response = client.get(f"/api/jobs/{job.id}")
    assert response.status_code == 200
    return response.json()


def list_job_ids(client, **query):
    response = client.get("/api/jobs", query)
    assert response.status_code == 200
    return [row["id"] for row in response.json()["results"]]


def post_action(client, job, action, **body):
    return client.post(f"/api/jobs/{job.id}/{action}", body)


def advance_job(client, job, *statuses):
    for status in statuses:
        response = post_action(client, job, "advance", to_status=status)
        assert response.status_code == 200, response.content


def patch_filter(client, job_filter, **body):
    return client.patch(f"/api/jobs/{job_filter.job_id}/filters/{job_filter.id}", body)


def post_image(client, job_id, content=None, **fields):
    body = {"id": uuid4(), "kind": "intake", "file": build_image_file(content), **fields}
    return client.post(f"/api/jobs/{job_id}/images", body, format="multipart")


def post_after_image(client, job_filter, **fields):
    return post_image(client, job_filter.job_id, kind="after", filter_id=job_filter.id, **fields)


def post_report(client, job, content=None):
    body = {"file": build_pdf_file(content)}
    return client.post(f"/api/jobs/{job.id}/report", body, format="multipart")


def upload_image(client, job, kind):
    """Upload a held image, and return its id."""
    response = post_image(client, job.id, kind=kind)
    assert response.status_code == 201, response.content
    return response.json()["id"]


def put_promised_date(client, job, *, days, **body):
    body["promised_date"] = get_future_date(days)
    return client.put(f"/api/jobs/{job.id}/promised-date", body)


def put_edit(client, job, **fields):
    return client.put(f"/api/jobs/{job.id}", build_edit(job, **fields))


def post_comment(client, job, **fields):
    return client.post(f"/api/jobs/{job.id}/comments", {"id": uuid4(), "text": "Hello", **fields})
