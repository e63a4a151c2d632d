from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.accounts.selectors import list_employees
from sootline.accounts.serializers.users import (
    CreatedEmployeeSerializer,
    EmployeeInputSerializer,
    EmployeeQuerySerializer,
    EmployeeSerializer,
)
from sootline.accounts.services.employees import (
    create_employee,
    reset_employee_password,
    update_employee,
)
from sootline.core.audit import AuditedView
from sootline.core.permissions import IsAdmin
from sootline.core.serializers import validate_input
from sootline.core.viewsets import ApiViewSet


class EmployeeViewSet(AuditedView, ApiViewSet):
    permission_classes = [IsAdmin]
    serializer_class = EmployeeSerializer

    @extend_schema(operation_id="listEmployees", parameters=[EmployeeQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_input(EmployeeQuerySerializer, request.query_params)
        return self.build_page_response(list_employees(**query))

    @extend_schema(
        operation_id="createEmployee",
        request=EmployeeInputSerializer,
        responses={status.HTTP_201_CREATED: CreatedEmployeeSerializer},
    )
    def create(self, request: Request) -> Response:
        fields = validate_input(EmployeeInputSerializer, request.data)
        employee, temporary_password = create_employee(**fields)
        context = {"temporary_password": temporary_password}
        serializer = CreatedEmployeeSerializer(employee, context=context)
        return Response(serializer.data, status.HTTP_201_CREATED)

    @extend_schema(operation_id="updateEmployee", request=EmployeeInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(EmployeeInputSerializer, request.data, partial=True)
        return Response(EmployeeSerializer(update_employee(employee_id=pk, changes=changes)).data)

    @extend_schema(
        operation_id="resetEmployeePassword", request=None, responses=CreatedEmployeeSerializer
    )
    @action(methods=["post"], detail=True, url_path="reset-password")
    def reset_password(self, request: Request, pk: UUID) -> Response:
        """Issue a new temporary password and revoke the employee's sessions."""
        employee, temporary_password = reset_employee_password(
            employee_id=pk, actor=get_actor(request)
        )
        context = {"temporary_password": temporary_password}
        return Response(CreatedEmployeeSerializer(employee, context=context).data)
