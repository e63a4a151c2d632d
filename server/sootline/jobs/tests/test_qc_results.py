from sootline.jobs.tests.api import advance_job, get_detail, patch_filter, post_action, post_report
from sootline.jobs.tests.factories import complete_qc, list_filters
from sootline.notifications.models import Notification


def get_latest_notification(user):
    return Notification.objects.filter(recipient=user).latest("created_at")


def test_cleaning_method_is_saved(technician_client, job_filter):
    response = patch_filter(technician_client, job_filter, cleaning_method="thermal")

    assert response.json()["cleaning_method"] == "thermal"


def test_filter_that_was_not_cleaned_has_no_cleaning_method(technician_client, job_filter):
    patch_filter(technician_client, job_filter, cleaning_method="thermal")

    response = patch_filter(
        technician_client, job_filter, is_not_cleaned=True, failure_reason="cracked"
    )

    assert response.json()["cleaning_method"] is None


def test_uploaded_report_names_its_source(ready_job, technician_client):
    assert get_detail(technician_client, ready_job)["report"]["source"] == "uploaded"


def test_delivery_notification_names_the_failed_filter(ready_job, technician_client, oem_user):
    failed_filter = list_filters(ready_job)[1]
    patch_filter(technician_client, failed_filter, qc_pass=False, failure_reason="cracked")
    post_report(technician_client, ready_job)

    advance_job(technician_client, ready_job, "Delivery")

    notification = get_latest_notification(oem_user)
    assert notification.kind == "job_delivery_with_failure"
    assert notification.parameters["failed_serials"] == failed_filter.serial


def test_delivery_notification_omits_a_failure_that_rework_corrected(
    qc_job, job_filter, technician, technician_client, oem_user
):
    patch_filter(technician_client, job_filter, qc_pass=False, failure_reason="still_restricted")
    post_action(technician_client, qc_job, "rework", reason="Again")
    complete_qc(qc_job, technician)

    advance_job(technician_client, qc_job, "QualityCheck", "Delivery")

    assert get_latest_notification(oem_user).kind == "job_delivery"
