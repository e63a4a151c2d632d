from django.db.models import Count, QuerySet

from sootline.jobs.models import Job, QcRound


def get_open_rounds(*, job: Job) -> QuerySet[QcRound]:
    return QcRound.objects.filter(filter__job=job, finished_at__isnull=True)


def count_pending_filters(*, job: Job) -> int:
    """Count the filters whose open round lacks values or an after image."""
    rounds = get_open_rounds(job=job).annotate(image_count=Count("images"))
    return sum(not (qc_round.has_all_values and qc_round.image_count) for qc_round in rounds)
