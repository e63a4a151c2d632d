from uuid import uuid4

from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses
from sootline.jobs.image_urls import ImageUrlBuilder, ImageVariant
from sootline.jobs.tests.factories import (
    add_after_image,
    build_edit,
    build_submission,
    create_job,
    get_future_date,
    list_filters,
)
from sootline.jobs.tests.files import build_image_file, build_pdf_file

OUTSIDERS = {"other_oem": 404, "other_technician": 404}
# Until a centre is selected, the job is outside the scope of all staff.
BEFORE_SELECTION = {**OUTSIDERS, "staff": 404}
REASON = {"reason": "A reason"}


def create_own_job(records, status):
    return create_job(
        status,
        oem_user=records.oem_user,
        admin_user=records.admin_user,
        staff_user=records.technician,
    )


def build_job_row(method, suffix, status, build_data=None, format="json", **statuses):
    def build_request(records):
        job = create_own_job(records, status)
        data = build_data and build_data(records, job)
        return RouteRequest(f"/api/jobs/{job.id}{suffix}", data, format)

    route = f"/api/jobs/{{job_id}}{suffix}"
    return PermissionRow(method, route, build_request, build_statuses(default=403, **statuses))


def build_action_row(action, status, body=None, **statuses):
    return build_job_row("POST", f"/{action}", status, lambda records, job: body, **statuses)


def build_intake_upload(records):
    data = {"id": uuid4(), "kind": "intake", "file": build_image_file()}
    return RouteRequest(f"/api/jobs/{uuid4()}/images", data, "multipart")


def build_after_image_data(records, job):
    filter_id = list_filters(job)[0].id
    return {"id": uuid4(), "kind": "after", "filter_id": filter_id, "file": build_image_file()}


def build_image_deletion(records):
    job = create_own_job(records, "Processing")
    image = add_after_image(list_filters(job)[0], records.technician)
    return RouteRequest(f"/api/jobs/{job.id}/images/{image.id}")


def build_qc_update(records):
    job = create_own_job(records, "Processing")
    return RouteRequest(f"/api/jobs/{job.id}/filters/{list_filters(job)[0].id}", {"qc_pass": True})


def build_bulk_approval(records):
    job = create_own_job(records, "Submitted")
    return RouteRequest("/api/jobs/approve", {"jobs": [{"id": job.id}]})


def build_attachment_row(kind, **statuses):
    def build_data(records, job):
        return {"id": uuid4(), "kind": kind, "file": build_image_file()}

    return build_job_row(
        "POST", "/images", "Delivered", build_data, "multipart", **statuses, **OUTSIDERS
    )


def build_shipment_update(records):
    job = create_own_job(records, "Logistics")
    event = job.events.latest("sequence")
    return RouteRequest(f"/api/jobs/{job.id}/events/{event.id}/shipment", {"carrier": "Gati"})


def build_signed_image_request(records):
    image_id = create_own_job(records, "Submitted").cover_image_id
    return RouteRequest(ImageUrlBuilder("/api/images/").build_url(image_id, ImageVariant.FULL))


ROWS = [
    PermissionRow(
        "GET", "/api/jobs", lambda records: RouteRequest("/api/jobs"), build_statuses(default=200)
    ),
    PermissionRow(
        "GET",
        "/api/jobs/counts",
        lambda records: RouteRequest("/api/jobs/counts"),
        build_statuses(default=200),
    ),
    PermissionRow(
        "POST",
        "/api/jobs",
        lambda records: RouteRequest("/api/jobs", build_submission(records.oem_user)),
        # The images are held for their uploader, so they are missing for anyone else.
        build_statuses(default=403, oem=201, other_oem=400),
    ),
    PermissionRow(
        "GET",
        "/api/jobs/serial-warnings",
        lambda records: RouteRequest("/api/jobs/serial-warnings?serial=AB-1001"),
        build_statuses(default=403, oem=200, other_oem=200),
    ),
    PermissionRow(
        "GET",
        "/api/vehicles",
        lambda records: RouteRequest("/api/vehicles"),
        build_statuses(default=403, oem=200, other_oem=200),
    ),
    PermissionRow(
        "POST", "/api/jobs/approve", build_bulk_approval, build_statuses(default=403, admin=200)
    ),
    build_job_row("GET", "", "Accepted", oem=200, admin=200, staff=200, **OUTSIDERS),
    build_job_row(
        "PUT",
        "",
        "Submitted",
        lambda records, job: build_edit(job, make="Tata"),
        oem=200,
        **BEFORE_SELECTION,
    ),
    build_job_row("GET", "/pickup-defaults", "Approved", oem=200, other_oem=404),
    build_job_row(
        "PUT",
        "/vehicle-off-road",
        "Accepted",
        lambda records, job: {"is_vehicle_off_road": True},
        oem=200,
        **OUTSIDERS,
    ),
    build_job_row(
        "PUT",
        "/promised-date",
        "Accepted",
        lambda records, job: {"promised_date": get_future_date(3)},
        staff=200,
        **OUTSIDERS,
    ),
    PermissionRow(
        "PATCH",
        "/api/jobs/{job_id}/events/{event_id}/shipment",
        build_shipment_update,
        build_statuses(default=403, staff=200, **OUTSIDERS),
    ),
    build_job_row("GET", "/comments", "Accepted", oem=200, admin=200, staff=200, **OUTSIDERS),
    build_job_row(
        "POST",
        "/comments",
        "Accepted",
        lambda records, job: {"id": uuid4(), "text": "Any news?"},
        oem=201,
        admin=201,
        staff=201,
        **OUTSIDERS,
    ),
    build_action_row("approve", "Submitted", admin=200, **BEFORE_SELECTION),
    build_action_row("reject", "Submitted", REASON, admin=200, **BEFORE_SELECTION),
    build_action_row("reject", "CentreSelected", REASON, staff=200, admin=409, **OUTSIDERS),
    build_action_row("resubmit", "Rejected", oem=200, **BEFORE_SELECTION),
    build_job_row(
        "POST",
        "/select-centre",
        "Approved",
        lambda records, job: {"centre_id": records.centre.id},
        oem=200,
        **BEFORE_SELECTION,
    ),
    build_action_row("accept", "CentreSelected", staff=200, **OUTSIDERS),
    build_job_row(
        "POST",
        "/transfer",
        "CentreSelected",
        lambda records, job: {"centre_id": records.other_centre.id, **REASON},
        staff=200,
        **OUTSIDERS,
    ),
    build_action_row("advance", "Accepted", {"to_status": "Logistics"}, staff=200, **OUTSIDERS),
    build_action_row("rework", "QualityCheck", REASON, staff=200, **OUTSIDERS),
    build_action_row("close", "Delivered", oem=200, **OUTSIDERS),
    build_action_row("dispute", "Delivered", REASON, oem=200, **OUTSIDERS),
    build_action_row("decline-dispute", "Disputed", REASON, admin=200, **OUTSIDERS),
    build_action_row("cancel", "CentreSelected", REASON, oem=200, admin=200, **OUTSIDERS),
    PermissionRow(
        "PATCH",
        "/api/jobs/{job_id}/filters/{filter_id}",
        build_qc_update,
        build_statuses(default=403, staff=200, **OUTSIDERS),
    ),
    PermissionRow(
        "POST",
        "/api/jobs/{job_id}/images",
        build_intake_upload,
        build_statuses(default=403, oem=201, other_oem=201),
    ),
    build_job_row(
        "POST", "/images", "Processing", build_after_image_data, "multipart", staff=201, **OUTSIDERS
    ),
    build_attachment_row("dispute", oem=201),
    build_attachment_row("receipt", staff=201),
    build_attachment_row("comment", oem=201, admin=201, staff=201),
    PermissionRow(
        "DELETE",
        "/api/jobs/{job_id}/images/{image_id}",
        build_image_deletion,
        build_statuses(default=403, staff=204, **OUTSIDERS),
    ),
    PermissionRow(
        "GET",
        "/api/images/{token}",
        build_signed_image_request,
        build_statuses(default=200, anonymous=200),
    ),
    build_job_row("GET", "/report", "Delivered", oem=200, admin=200, staff=200, **OUTSIDERS),
    build_job_row(
        "POST",
        "/report",
        "Processing",
        lambda records, job: {"file": build_pdf_file()},
        "multipart",
        staff=201,
        **OUTSIDERS,
    ),
]
