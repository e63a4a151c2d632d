from django.urls import path

from sootline.analytics.views.exports import (
    ExportProgressView,
    HistoryCsvView,
    HistoryExportSizeView,
    HistoryXlsxView,
)
from sootline.analytics.views.figures import AnalyticsView, CentreFiguresView
from sootline.analytics.views.filters import CleaningIntervalView, FilterHistoryView, FilterListView

urlpatterns = [
    path("analytics", AnalyticsView.as_view()),
    path("analytics/centres", CentreFiguresView.as_view()),
    path("exports/history-size", HistoryExportSizeView.as_view()),
    path("exports/history.csv", HistoryCsvView.as_view()),
    path("exports/history.xlsx", HistoryXlsxView.as_view()),
    path("exports/progress/<int:export_id>", ExportProgressView.as_view()),
    path("filters", FilterListView.as_view()),
    path("filters/<str:serial>", FilterHistoryView.as_view()),
    path("cleaning-interval", CleaningIntervalView.as_view()),
]
