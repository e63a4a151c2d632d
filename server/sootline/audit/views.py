from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.audit.selectors import list_audit_entries
from sootline.audit.serializers import AuditEntrySerializer, AuditQuerySerializer
from sootline.core.permissions import IsAdmin
from sootline.core.serializers import validate_input
from sootline.core.viewsets import ApiViewSet


class AuditEntryViewSet(ApiViewSet):
    permission_classes = [IsAdmin]
    serializer_class = AuditEntrySerializer

    @extend_schema(operation_id="listAuditEntries", parameters=[AuditQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_input(AuditQuerySerializer, request.query_params)
        return self.build_page_response(list_audit_entries(**query))
