from datetime import datetime

from django.utils import dateformat, timezone


def format_time(time: datetime) -> str:
    """Format `time` in India's time zone: 4 Jun 2026, 10:00 pm."""
    return dateformat.format(timezone.localtime(time), "j M Y, g:i a").replace(".", "")
