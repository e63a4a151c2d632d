from sootline.accounts.models import User
from sootline.analytics.models import ExportProgress


def get_written_row_count(*, export_id: int, actor: User) -> int:
    """Return 0 for an export that has not started, or that a later one has replaced."""
    progress = ExportProgress.objects.filter(user=actor, export_id=export_id).first()
    return progress.written_row_count if progress else 0
