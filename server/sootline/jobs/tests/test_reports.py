import pytest

from sootline.core.tests.assertions import assert_error
from sootline.core.tests.downloads import read_download
from sootline.jobs.limits import MAX_REPORT_BYTES
from sootline.jobs.tests.api import advance_job, get_detail, post_report
from sootline.jobs.tests.files import encode_image, encode_pdf


def download_report(client, job, **query):
    return client.get(f"/api/jobs/{job.id}/report", query, HTTP_ACCEPT="application/pdf")


def test_oem_downloads_the_latest_revision(ready_job, technician_client, oem_client):
    content = encode_pdf(page_count=2)
    post_report(technician_client, ready_job, content)
    advance_job(technician_client, ready_job, "Delivery")

    assert read_download(download_report(oem_client, ready_job)) == content


def test_download_is_named_after_the_ticket(create_job, oem_client):
    job = create_job("Delivered")

    disposition = download_report(oem_client, job)["Content-Disposition"]

    assert disposition == f'attachment; filename="{job.ticket_number}-report-1.pdf"'


def test_oem_cannot_download_before_delivery(ready_job, oem_client):
    assert_error(download_report(oem_client, ready_job), 404, "not_found")


def test_oem_cannot_download_a_replaced_revision(ready_job, technician_client, oem_client):
    post_report(technician_client, ready_job)
    advance_job(technician_client, ready_job, "Delivery")

    assert_error(download_report(oem_client, ready_job, revision=1), 404, "not_found")


def test_staff_download_a_replaced_revision(qc_job, technician_client):
    first_content = encode_pdf(page_count=3)
    post_report(technician_client, qc_job, first_content)
    post_report(technician_client, qc_job)

    assert read_download(download_report(technician_client, qc_job, revision=1)) == first_content


def test_detail_describes_the_report(qc_job, technician_client):
    content = encode_pdf()
    post_report(technician_client, qc_job, content)

    report = get_detail(technician_client, qc_job)["report"]

    assert (report["size_bytes"], report["is_outdated"]) == (len(content), False)


def test_report_is_locked_from_delivery(create_job, technician_client):
    assert_error(post_report(technician_client, create_job("Delivery")), 409, "qc_locked")


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-256"])
def test_pdf_with_a_password_is_refused(algorithm, qc_job, technician_client):
    content = encode_pdf(user_password="secret", algorithm=algorithm)

    assert_error(post_report(technician_client, qc_job, content), 400, "encrypted_pdf", "file")


def test_pdf_that_only_restricts_editing_is_accepted(qc_job, technician_client):
    content = encode_pdf(user_password="", owner_password="secret", algorithm="AES-256")

    assert post_report(technician_client, qc_job, content).status_code == 201


@pytest.mark.parametrize(
    "content",
    [encode_pdf()[:200], encode_pdf(page_count=0), b"%PDF-1.7\n%%EOF", encode_image()],
    ids=["truncated", "no pages", "header only", "image"],
)
def test_unreadable_pdf_is_refused(content, qc_job, technician_client):
    assert_error(post_report(technician_client, qc_job, content), 400, "invalid_pdf", "file")


def test_report_over_20_mb_is_refused(qc_job, technician_client):
    content = encode_pdf().ljust(MAX_REPORT_BYTES + 1)

    assert_error(post_report(technician_client, qc_job, content), 413, "file_too_large")
