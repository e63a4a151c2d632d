from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.selectors import list_roles
from sootline.accounts.serializers.roles import RoleSummarySerializer
from sootline.core.pagination import SinglePagePagination
from sootline.core.permissions import IsAdmin
from sootline.core.viewsets import ApiViewSet


class RoleViewSet(ApiViewSet):
    permission_classes = [IsAdmin]
    serializer_class = RoleSummarySerializer
    pagination_class = SinglePagePagination

    @extend_schema(operation_id="listRoles")
    def list(self, request: Request) -> Response:
        return self.build_page_response(list_roles())
