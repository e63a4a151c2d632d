"""Role permissions. They read the user's row, never the role claim of the token."""

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from sootline.core.roles import Role


class RolePermission(BasePermission):
    allowed_roles: tuple[Role, ...]

    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.user.is_authenticated and request.user.role in self.allowed_roles


class IsAdmin(RolePermission):
    allowed_roles = (Role.ADMIN,)


class IsOem(RolePermission):
    allowed_roles = (Role.OEM,)


class IsCentreManager(RolePermission):
    allowed_roles = (Role.CENTRE_MANAGER,)
