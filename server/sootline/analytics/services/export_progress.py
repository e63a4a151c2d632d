from collections.abc import Iterable, Iterator

from sootline.accounts.models import User
from sootline.analytics.exports.columns import Row
from sootline.analytics.models import ExportProgress


def record_progress(
    batches: Iterable[list[Row]], *, export_id: int, actor: User
) -> Iterator[list[Row]]:
    """Yield `batches`, and store the number of rows that the consumer has finished."""
    progress = ExportProgress(user=actor, export_id=export_id, written_row_count=0)
    for rows in batches:
        yield rows
        progress.written_row_count += len(rows)
        ExportProgress.objects.bulk_create(
            [progress],
            update_conflicts=True,
            unique_fields=["user"],
            update_fields=["export_id", "written_row_count"],
        )
