from contextlib import ExitStack
from typing import Any

from auditlog.context import set_actor
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.views import APIView


class AuditedView(APIView):
    """Makes the token's user the actor of the audit entries that a write request creates.

    django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
    `set_actor` cannot be nested, so a service calls it only for a request without a token.
    """

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with ExitStack() as self.audit_context:
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method not in SAFE_METHODS:
            self.audit_context.enter_context(set_actor(request.user))
