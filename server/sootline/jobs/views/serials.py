from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.core.serializers import validate_input
from sootline.jobs.selectors.serials import list_serial_warnings
from sootline.jobs.serializers.quality_check import SerialWarningSerializer
from sootline.jobs.serializers.submission import SerialWarningQuerySerializer
from sootline.jobs.services.access import get_approved_organisation


class SerialWarningView(APIView):
    @extend_schema(
        operation_id="listSerialWarnings",
        parameters=[SerialWarningQuerySerializer],
        responses=SerialWarningSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Return the serials that have an open job, to a user who may submit jobs."""
        actor = get_actor(request)
        get_approved_organisation(actor=actor)
        query = validate_input(SerialWarningQuerySerializer, request.query_params)
        return Response(list_serial_warnings(actor=actor, **query))
