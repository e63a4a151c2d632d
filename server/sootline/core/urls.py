from django.urls import path

from sootline.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
