from django.db.models import QuerySet

from sootline.jobs.models import Job, JobImage, QcRound, Report
from sootline.jobs.requirements import MissingRequirement, find_missing_requirements


def get_open_rounds(*, job: Job) -> QuerySet[QcRound]:
    return QcRound.objects.filter(filter__job=job, finished_at__isnull=True)


def get_missing_requirements(*, job: Job) -> list[MissingRequirement]:
    open_rounds = get_open_rounds(job=job).select_related("filter").order_by("filter__position")
    images = JobImage.objects.filter(job=job)
    return find_missing_requirements(
        open_rounds=open_rounds,
        round_ids_with_images=set(images.values_list("qc_round_id", flat=True)),
        latest_report=Report.objects.filter(job=job).order_by("revision").last(),
    )


def list_failed_serials(*, job: Job) -> list[str]:
    """Return the serials whose latest round that reached Delivery is a failure."""
    rounds = QcRound.objects.filter(filter__job=job, released_at__isnull=False)
    latest_rounds = rounds.order_by("filter_id", "-number").distinct("filter_id")
    rows = latest_rounds.values_list("filter__serial", "qc_pass")
    return sorted(serial for serial, qc_pass in rows if not qc_pass)
