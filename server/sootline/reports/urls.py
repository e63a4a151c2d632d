from django.urls import path

from sootline.reports.views import ReportGenerationView

urlpatterns = [path("jobs/<uuid:job_id>/report/generate", ReportGenerationView.as_view())]
