"""Throttles that count in PostgreSQL, so that they hold while Redis is down."""

from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from sootline.accounts.errors import (
    IncorrectPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
)
from sootline.accounts.models import ThrottleEntry, UserManager


class AddressThrottle(SimpleRateThrottle):
    """Limits the requests of one IP address in a sliding window."""

    num_requests: int
    duration: int
    # If set, only requests that fail with one of these errors count; see FailureCountingView.
    failure_errors: tuple[type[Exception], ...] = ()

    def get_subject(self, request: Request) -> str:
        # A connection through a Unix socket has no address.
        return self.get_ident(request) or ""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        subject = self.get_subject(request).encode(errors="replace")
        return salted_hmac(str(self.scope), subject, algorithm="sha256").hexdigest()

    def allow_request(self, request: Request, view: APIView) -> bool:
        # A request without an e-mail address goes on to its validation error.
        if not self.get_subject(request):
            return True
        now = timezone.now()
        entries = self.get_entries(request, view).filter(expires_at__gt=now).order_by("-expires_at")
        if blocking_entry := entries[self.num_requests - 1 :].first():
            self.wait_seconds = (blocking_entry.expires_at - now).total_seconds()
            return False
        if not self.failure_errors:
            self.record_request(request, view)
        return True

    def wait(self) -> float:
        return self.wait_seconds

    def get_entries(self, request: Request, view: APIView) -> QuerySet[ThrottleEntry]:
        return ThrottleEntry.objects.filter(key=self.get_cache_key(request, view))

    def record_request(self, request: Request, view: APIView) -> None:
        expires_at = timezone.now() + timedelta(seconds=self.duration)
        ThrottleEntry.objects.create(key=self.get_cache_key(request, view), expires_at=expires_at)


class AccountThrottle(AddressThrottle):
    """Limits the requests for one e-mail address, whether or not an account has it."""

    def get_subject(self, request: Request) -> str:
        if request.user.is_authenticated:
            return request.user.email
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return UserManager.normalize_email(email) if isinstance(email, str) else ""


class FailureCountingView(APIView):
    """Counts failures and not successes, so that a whole workshop can sign in from one address."""

    def handle_exception(self, exc: Exception) -> Response:
        for throttle in self.get_throttles():
            if isinstance(throttle, AddressThrottle) and isinstance(exc, throttle.failure_errors):
                throttle.record_request(self.request, self)
        return super().handle_exception(exc)


class RegistrationThrottle(AddressThrottle):
    scope = "registration"


class InvitationThrottle(AccountThrottle):
    scope = "invitation"


class FailedSignInAccountThrottle(AccountThrottle):
    scope = "failed_sign_in_account"
    failure_errors = (InvalidCredentialsError, IncorrectPasswordError)


class FailedSignInAddressThrottle(AddressThrottle):
    scope = "failed_sign_in_address"
    failure_errors = (InvalidCredentialsError,)


class ResetRequestAccountThrottle(AccountThrottle):
    scope = "reset_request_account"


class ResetRequestAddressThrottle(AddressThrottle):
    scope = "reset_request_address"


class FailedCodeAccountThrottle(AccountThrottle):
    scope = "failed_code_account"
    failure_errors = (InvalidCodeError,)


class FailedCodeAddressThrottle(AddressThrottle):
    scope = "failed_code_address"
    failure_errors = (InvalidCodeError,)


SIGN_IN_THROTTLES = [FailedSignInAccountThrottle, FailedSignInAddressThrottle]
RESET_REQUEST_THROTTLES = [ResetRequestAccountThrottle, ResetRequestAddressThrottle]
CODE_THROTTLES = [FailedCodeAccountThrottle, FailedCodeAddressThrottle]
