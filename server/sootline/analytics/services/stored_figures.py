"""Keeps JobFigures and FilterSummary in step with the jobs."""

from django.db import transaction

from sootline.accounts.models import Organisation
from sootline.analytics.services.filter_summaries import (
    store_filter_summaries,
    store_summary_batches,
)
from sootline.analytics.services.job_figures import store_job_figures
from sootline.centres.models import Centre
from sootline.jobs.models import Filter, Job, JobStatus
from sootline.jobs.services.performance import refresh_performance


def update_stored_figures(*, job: Job) -> None:
    """Call this after each status change, in its transaction and under the job's row lock."""
    if job.first_delivered_at is None:
        return
    store_job_figures(job=job)
    # After a dispute, Delivery releases a new result.
    if job.status in (JobStatus.DELIVERY, JobStatus.DELIVERED):
        # The job's reading also dates the other filters that the vehicle has had.
        filters = Filter.objects.filter(
            job__organisation_id=job.organisation_id, job__vehicle_key=job.vehicle_key
        )
        serials = set(filters.values_list("serial", flat=True))
        store_filter_summaries(organisation_id=job.organisation_id, serials=serials)


def rebuild_job_figures() -> None:
    """Recompute every JobFigures, and the centres' performance that derives from them."""
    delivered_jobs = Job.objects.filter(first_delivered_at__isnull=False)
    for job_id in delivered_jobs.values_list("id", flat=True):
        with transaction.atomic():
            store_job_figures(job=Job.objects.select_for_update(no_key=True).get(id=job_id))
    for centre_id in Centre.objects.values_list("id", flat=True):
        refresh_performance(centre_id=centre_id)


def rebuild_filter_summaries() -> None:
    for organisation_id in Organisation.objects.values_list("id", flat=True):
        filters = Filter.objects.filter(job__organisation_id=organisation_id)
        store_summary_batches(organisation_id=organisation_id, rows=filters)
