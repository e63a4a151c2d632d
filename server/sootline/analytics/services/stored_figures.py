"""Keeps JobFigures, FilterSummary and CentrePerformance in step with the jobs."""

from uuid import UUID

from django.db import transaction

from sootline.analytics.models import StaleJob
from sootline.analytics.services.centre_performance import store_centre_performance
from sootline.analytics.services.filter_summaries import store_summary_batches
from sootline.analytics.services.job_figures import store_job_figures
from sootline.centres.models import Centre
from sootline.jobs.models import Filter, Job


def store_stale_figures() -> None:
    for job_id in StaleJob.objects.values_list("job_id", flat=True):
        with transaction.atomic():
            job = lock_job(job_id)
            # Another worker may have finished the job meanwhile.
            deleted_count, _ = StaleJob.objects.filter(job=job).delete()
            if deleted_count:
                store_derived_figures(job)


def lock_job(job_id: UUID) -> Job:
    return Job.objects.select_for_update(no_key=True).get(id=job_id)


def store_derived_figures(job: Job) -> None:
    assert job.centre_id
    store_job_figures(job=job)
    # The job's reading also dates the other filters that the vehicle has had.
    filters = Filter.objects.filter(
        job__organisation_id=job.organisation_id, job__vehicle_key=job.vehicle_key
    )
    store_summary_batches(organisation_id=job.organisation_id, rows=filters)
    store_centre_performance(centre_id=job.centre_id)


def rebuild_job_figures() -> None:
    """Recompute every JobFigures, and the centres' performance that derives from them."""
    delivered_jobs = Job.objects.filter(first_delivered_at__isnull=False)
    for job_id in delivered_jobs.values_list("id", flat=True):
        with transaction.atomic():
            store_job_figures(job=lock_job(job_id))
    for centre_id in Centre.objects.values_list("id", flat=True):
        store_centre_performance(centre_id=centre_id)


def rebuild_filter_summaries(organisation_id: UUID) -> None:
    filters = Filter.objects.filter(job__organisation_id=organisation_id)
    store_summary_batches(organisation_id=organisation_id, rows=filters)
