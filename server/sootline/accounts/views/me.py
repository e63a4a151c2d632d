from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.accounts.serializers.users import MeSerializer, ProfileSerializer
from sootline.accounts.services.users import update_profile
from sootline.core.serializers import validate_input


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer(get_actor(request)).data)

    @extend_schema(operation_id="updateMe", request=ProfileSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(ProfileSerializer, request.data, partial=True)
        return Response(MeSerializer(update_profile(user=get_actor(request), changes=changes)).data)
