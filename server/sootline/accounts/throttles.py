from hashlib import sha256

from rest_framework.request import Request
from rest_framework.throttling import AnonRateThrottle, SimpleRateThrottle
from rest_framework.views import APIView

from sootline.accounts.models import UserManager


class RegistrationThrottle(AnonRateThrottle):
    scope = "registration"


class FailedSignInThrottle(SimpleRateThrottle):
    """Counts only failures, so that a whole workshop can sign in from one address."""

    def throttle_success(self) -> bool:
        return True

    def record_failure(self, request: Request, view: APIView) -> None:
        # allow_request loads the history that the base class's throttle_success appends to.
        if self.allow_request(request, view):
            super().throttle_success()


class FailedSignInAddressThrottle(FailedSignInThrottle, AnonRateThrottle):
    scope = "failed_sign_in_address"


class FailedSignInAccountThrottle(FailedSignInThrottle):
    scope = "failed_sign_in_account"

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        if not isinstance(email, str):
            return None
        digest = sha256(UserManager.normalize_email(email).encode(errors="replace")).hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": digest}


SIGN_IN_THROTTLES = [FailedSignInAccountThrottle, FailedSignInAddressThrottle]
