from django.db.models import Count, QuerySet

from sootline.jobs.models import Job, JobImage, QcRound, Report
from sootline.jobs.requirements import MissingRequirement, find_missing_requirements


def get_open_rounds(*, job: Job) -> QuerySet[QcRound]:
    return QcRound.objects.filter(filter__job=job, finished_at__isnull=True)


def count_pending_filters(*, job: Job) -> int:
    """Count the filters whose open round lacks values or an after image."""
    rounds = get_open_rounds(job=job).annotate(image_count=Count("images"))
    return sum(not (qc_round.has_all_values and qc_round.image_count) for qc_round in rounds)


def get_missing_requirements(*, job: Job) -> list[MissingRequirement]:
    open_rounds = get_open_rounds(job=job).select_related("filter").order_by("filter__position")
    images = JobImage.objects.filter(job=job)
    return find_missing_requirements(
        open_rounds=open_rounds,
        round_ids_with_images=set(images.values_list("qc_round_id", flat=True)),
        latest_report=Report.objects.filter(job=job).order_by("revision").last(),
    )
