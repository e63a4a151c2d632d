from django.urls import include, path

urlpatterns = [
    path("api/", include("sootline.core.urls")),
    path("api/", include("sootline.centres.urls")),
    path("api/", include("sootline.accounts.urls")),
    path("api/", include("sootline.notifications.urls")),
    path("api/", include("sootline.jobs.urls")),
    path("api/", include("sootline.analytics.urls")),
    path("api/", include("sootline.reports.urls")),
    path("api/", include("sootline.audit.urls")),
]

handler404 = "sootline.core.views.render_not_found"
