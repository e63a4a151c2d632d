from typing import Any

from rest_framework import serializers


class HistoryExportSizeSerializer(serializers.Serializer[Any]):
    """Exports are streamed without a Content-Length, so progress is measured against this."""

    row_count = serializers.IntegerField()
    estimated_csv_bytes = serializers.IntegerField()
    estimated_xlsx_bytes = serializers.IntegerField()


class WorkbookQuerySerializer(serializers.Serializer[Any]):
    export_id = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=2**53,
        help_text="Any unused number. It enables getExportProgress.",
    )


class ExportProgressSerializer(serializers.Serializer[Any]):
    written_row_count = serializers.IntegerField()
