from collections.abc import Iterable, Iterator

from sootline.accounts.models import User
from sootline.analytics.exports.columns import Row
from sootline.analytics.models import ExportProgress


def record_progress(
    batches: Iterable[list[Row]], *, export_id: int, actor: User
) -> Iterator[list[Row]]:
    """Yield `batches`, and store the number of rows that the consumer has finished."""
    row_count = 0
    for rows in batches:
        yield rows
        row_count += len(rows)
        progress = {"export_id": export_id, "written_row_count": row_count}
        ExportProgress.objects.update_or_create(user=actor, defaults=progress)
