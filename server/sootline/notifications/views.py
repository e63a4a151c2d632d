from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor, get_session_id
from sootline.core.serializers import validate_input
from sootline.core.viewsets import ApiViewSet
from sootline.notifications import selectors, services
from sootline.notifications.push.devices import register_device, unregister_device
from sootline.notifications.serializers import (
    CommentNotificationCountsSerializer,
    JobNotificationsSerializer,
    NotificationCountsSerializer,
    NotificationPreferencesSerializer,
    NotificationSerializer,
    PushRegistrationSerializer,
)


class NotificationViewSet(ApiViewSet):
    serializer_class = NotificationSerializer

    @extend_schema(operation_id="listNotifications")
    def list(self, request: Request) -> Response:
        notifications = selectors.get_visible_notifications(actor=get_actor(request))
        return self.build_page_response(notifications)

    @extend_schema(operation_id="getNotificationCounts", responses=NotificationCountsSerializer)
    @action(detail=False, url_path="counts")
    def get_counts(self, request: Request) -> Response:
        return Response({"unread": selectors.count_unread_notifications(actor=get_actor(request))})

    @extend_schema(
        operation_id="getCommentNotificationCounts", responses=CommentNotificationCountsSerializer
    )
    @action(detail=False, url_path="comment-counts")
    def get_comment_counts(self, request: Request) -> Response:
        counts = selectors.count_unread_comments(actor=get_actor(request))
        return Response({"unread_by_job_id": counts})

    @extend_schema(operation_id="markNotificationRead", request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: UUID) -> Response:
        services.mark_notification_read(notification_id=pk, actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="markAllNotificationsRead", request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_read(self, request: Request) -> Response:
        services.mark_all_notifications_read(actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="markJobNotificationsRead",
        request=JobNotificationsSerializer,
        responses={204: None},
    )
    @action(detail=False, methods=["post"], url_path="read-job")
    def mark_job_read(self, request: Request) -> Response:
        """Mark the actor's notifications about `job_id` as read, except those of comments."""
        job_id = validate_input(JobNotificationsSerializer, request.data)["job_id"]
        services.mark_job_notifications_read(job_id=job_id, actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="markCommentNotificationsRead",
        request=JobNotificationsSerializer,
        responses={204: None},
    )
    @action(detail=False, methods=["post"], url_path="read-comments")
    def mark_comments_read(self, request: Request) -> Response:
        job_id = validate_input(JobNotificationsSerializer, request.data)["job_id"]
        services.mark_comment_notifications_read(job_id=job_id, actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationPreferencesView(APIView):
    serializer_class = NotificationPreferencesSerializer

    @extend_schema(operation_id="getNotificationPreferences")
    def get(self, request: Request) -> Response:
        preferences = selectors.get_preferences(user=get_actor(request))
        return Response(self.serializer_class(preferences).data)

    @extend_schema(operation_id="updateNotificationPreferences")
    def patch(self, request: Request) -> Response:
        changes = validate_input(self.serializer_class, request.data, partial=True)
        preferences = services.update_preferences(actor=get_actor(request), changes=changes)
        return Response(self.serializer_class(preferences).data)


class PushRegistrationView(APIView):
    @extend_schema(
        operation_id="registerPushDevice", request=PushRegistrationSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Send this session's pushes to `token`, replacing any other registration of either."""
        registration = validate_input(PushRegistrationSerializer, request.data)
        register_device(
            device_id=registration["id"],
            session_id=get_session_id(request),
            platform=registration["platform"],
            token=registration["token"],
            language=registration["language"],
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PushDeviceView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(operation_id="unregisterPushDevice", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Unregister a device. Needs no session, so it can follow a sign-out made offline."""
        unregister_device(device_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
