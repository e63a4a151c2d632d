from collections.abc import Mapping
from uuid import UUID

from sootline.analytics.models import CleaningInterval


def get_cleaning_interval(*, organisation_id: UUID | None) -> Mapping[str, object]:
    intervals = CleaningInterval.objects.filter(pk=organisation_id)
    row = intervals.values("interval_km", "interval_hours").first()
    return row or {"interval_km": None, "interval_hours": None}
