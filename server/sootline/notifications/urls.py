from django.urls import path

from sootline.core.viewsets import create_router
from sootline.notifications import views

router = create_router()
router.register("notifications", views.NotificationViewSet, basename="notification")

urlpatterns = [
    *router.urls,
    path("notification-preferences", views.NotificationPreferencesView.as_view()),
    path("push-devices", views.PushRegistrationView.as_view()),
    path("push-devices/<uuid:id>", views.PushDeviceView.as_view()),
]
