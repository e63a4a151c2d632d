"""Throttles that count in PostgreSQL, so that they hold while Redis is down.

A request is counted before it runs, so simultaneous requests cannot exceed a limit. ThrottledView
deletes its entry afterwards if its outcome does not count.
"""

from contextlib import suppress
from datetime import timedelta
from functools import cached_property
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle, SimpleRateThrottle
from rest_framework.views import APIView

from sootline.accounts.errors import (
    IncorrectPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
)
from sootline.accounts.models import ThrottleEntry, UserManager
from sootline.core.exception_handler import DATABASE_ERRORS
from sootline.core.locks import acquire_advisory_lock


class AddressThrottle(SimpleRateThrottle):
    """Limits the requests of one IP address in a sliding window."""

    num_requests: int
    duration: int
    # If set, only these failures count, so that a whole workshop can sign in from one address.
    failure_errors: tuple[type[Exception], ...] = ()
    entry: ThrottleEntry | None = None

    def get_subject(self, request: Request) -> str:
        # A connection through a Unix socket has no address.
        return self.get_ident(request) or ""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        subject = self.get_subject(request).encode(errors="replace")
        return salted_hmac(str(self.scope), subject, algorithm="sha256").hexdigest()

    def delete_entries(self, request: Request, view: APIView) -> None:
        ThrottleEntry.objects.filter(key=self.get_cache_key(request, view)).delete()

    def allow_request(self, request: Request, view: APIView) -> bool:
        # A request without an e-mail address goes on to its validation error.
        if not self.get_subject(request):
            return True
        return self.create_entry_within_limit(self.get_cache_key(request, view))

    @transaction.atomic
    def create_entry_within_limit(self, key: str) -> bool:
        acquire_advisory_lock(key)
        now = timezone.now()
        entries = ThrottleEntry.objects.filter(key=key, expires_at__gt=now).order_by("-expires_at")
        if blocking_entry := entries[self.num_requests - 1 :].first():
            self.wait_seconds = (blocking_entry.expires_at - now).total_seconds()
            return False
        expires_at = now + timedelta(seconds=self.duration)
        self.entry = ThrottleEntry.objects.create(key=key, expires_at=expires_at)
        return True

    def wait(self) -> float:
        return self.wait_seconds

    def record_outcome(self, error: Exception | None) -> None:
        """Delete the request's entry unless ending with `error` counts against the limit."""
        if self.failure_errors:
            is_counted = isinstance(error, self.failure_errors)
        else:
            is_counted = not isinstance(error, Throttled)
        if self.entry and not is_counted:
            # If the database has failed, the entry stays and the response is still sent.
            with suppress(*DATABASE_ERRORS):
                self.entry.delete()


class AccountThrottle(AddressThrottle):
    """Limits the requests for one e-mail address, whether or not an account has it."""

    def get_subject(self, request: Request) -> str:
        if request.user.is_authenticated:
            return request.user.email
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return UserManager.normalize_email(email) if isinstance(email, str) else ""


class ThrottledView(APIView):
    """Tells the throttles that counted a request how it ended."""

    error: Exception | None = None

    @cached_property
    def throttles(self) -> list[BaseThrottle]:
        return super().get_throttles()

    def get_throttles(self) -> list[BaseThrottle]:
        return self.throttles

    def handle_exception(self, exc: Exception) -> Response:
        self.error = exc
        return super().handle_exception(exc)

    def finalize_response(self, *args: Any, **kwargs: Any) -> Response:
        for throttle in self.throttles:
            if isinstance(throttle, AddressThrottle):
                throttle.record_outcome(self.error)
        return super().finalize_response(*args, **kwargs)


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
