from typing import Any

from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.core.errors import NotFoundError, build_error_body
from sootline.core.health import ServiceStatus, check_database, check_redis


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.ChoiceField(ServiceStatus.choices)
    redis = serializers.ChoiceField(ServiceStatus.choices)


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """Report each service. The status is 503 only when the database is unavailable.

        The app treats any status but 200 as offline, and every route works without Redis.
        """
        health = {"database": check_database(), "redis": check_redis()}
        is_usable = health["database"] == ServiceStatus.OK
        return Response(
            health, status.HTTP_200_OK if is_usable else status.HTTP_503_SERVICE_UNAVAILABLE
        )


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(NotFoundError()), status=NotFoundError.status_code)
