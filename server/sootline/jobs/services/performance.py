from uuid import UUID

from sootline.jobs.models import CentrePerformance
from sootline.jobs.selectors.performance import calculate_performance


def refresh_performance(*, centre_id: UUID) -> None:
    """Store the centre's figures, so that listing centres need not read their jobs."""
    if performance := calculate_performance(centre_id=centre_id):
        # An upsert, because two of the centre's jobs can be delivered at once.
        CentrePerformance.objects.bulk_create(
            [performance],
            update_conflicts=True,
            unique_fields=["centre"],
            update_fields=["usual_turnaround_days", "pass_rate_percent"],
        )
