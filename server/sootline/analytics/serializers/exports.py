from typing import Any

from rest_framework import serializers


class HistoryExportSizeSerializer(serializers.Serializer[Any]):
    """Exports are streamed without a Content-Length, so progress is measured against this."""

    row_count = serializers.IntegerField()
    estimated_csv_bytes = serializers.IntegerField()
    estimated_xlsx_bytes = serializers.IntegerField()
