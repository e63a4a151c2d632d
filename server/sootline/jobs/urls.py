from django.urls import path

from sootline.core.viewsets import create_router
from sootline.jobs.views.actions import ACTION_SERIALIZERS, BulkApprovalView, JobActionView
from sootline.jobs.views.comments import CommentViewSet
from sootline.jobs.views.filters import JobFilterView
from sootline.jobs.views.images import JobImageUploadView, JobImageView, SignedImageView
from sootline.jobs.views.jobs import JobViewSet
from sootline.jobs.views.logistics import (
    PickupDefaultsView,
    PromisedDateView,
    ShipmentView,
    VehicleOffRoadView,
)
from sootline.jobs.views.reports import JobReportView
from sootline.jobs.views.serials import SerialWarningView
from sootline.jobs.views.vehicles import VehicleViewSet

router = create_router()
router.register("jobs", JobViewSet, basename="job")
router.register("jobs/<uuid:job_id>/comments", CommentViewSet, basename="comment")
router.register("vehicles", VehicleViewSet, basename="vehicle")

urlpatterns = [
    *router.urls,
    path("images/<str:token>", SignedImageView.as_view()),
    path("jobs/approve", BulkApprovalView.as_view()),
    path("jobs/serial-warnings", SerialWarningView.as_view()),
    path("jobs/<uuid:job_id>/images", JobImageUploadView.as_view()),
    path("jobs/<uuid:job_id>/images/<uuid:image_id>", JobImageView.as_view()),
    path("jobs/<uuid:job_id>/filters/<uuid:filter_id>", JobFilterView.as_view()),
    path("jobs/<uuid:job_id>/report", JobReportView.as_view()),
    path("jobs/<uuid:job_id>/pickup-defaults", PickupDefaultsView.as_view()),
    path("jobs/<uuid:job_id>/events/<uuid:event_id>/shipment", ShipmentView.as_view()),
    path("jobs/<uuid:job_id>/promised-date", PromisedDateView.as_view()),
    path("jobs/<uuid:job_id>/vehicle-off-road", VehicleOffRoadView.as_view()),
    *(
        path(
            f"jobs/<uuid:job_id>/{action.replace('_', '-')}",
            JobActionView.as_view(job_action=action, serializer_class=serializer_class),
        )
        for action, serializer_class in ACTION_SERIALIZERS.items()
    ),
]
