from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed

from sootline.core.errors import ConflictError, ForbiddenError, InvalidFieldError


class EmailTakenError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(field="email", code="email_taken", detail="An account has this email.")


class GstinTakenError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(
            field="gstin",
            code="gstin_taken",
            detail="An approved organisation has this GSTIN; ask a colleague for an invitation.",
        )


class InvalidTokenError(AuthenticationFailed):
    default_code = "token_not_valid"
    default_detail = "The token is invalid, expired or revoked."


class InvalidCredentialsError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_credentials"
    default_detail = "email and password do not match an account."


class AccountDeactivatedError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "account_deactivated"
    default_detail = "The account is deactivated."


class AccountRemovedError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "account_removed"
    default_detail = "The user was removed from the organisation."


class TemporaryPasswordExpiredError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "temporary_password_expired"
    default_detail = "The temporary password has expired."


class PasswordChangeRequiredError(ForbiddenError):
    default_code = "password_change_required"
    default_detail = "The password is temporary; replace it through /auth/set-password."


class OrganisationNotApprovedError(ForbiddenError):
    default_code = "organisation_not_approved"
    default_detail = "The user's organisation is not approved."


class OwnerRequiredError(ForbiddenError):
    default_code = "owner_required"
    default_detail = "Only the organisation's owner can change it."


class InvalidOrganisationStatusError(ConflictError):
    default_code = "invalid_organisation_status"
    default_detail = "The organisation's status does not allow this action."


class GstinChangedError(ConflictError):
    default_code = "gstin_changed"
    default_detail = "gstin differs from the organisation's current GSTIN."


class GstinAlreadyApprovedError(ConflictError):
    default_code = "gstin_taken"
    default_detail = "Another approved organisation has this GSTIN."


class LastAdminError(ConflictError):
    default_code = "last_admin"
    default_detail = "The last active admin cannot be deactivated or demoted."


class OwnPasswordResetError(ConflictError):
    default_code = "own_password_reset"
    default_detail = "An admin changes their own password through /me/change-password."


class OwnershipTransferRequiredError(ConflictError):
    default_code = "ownership_transfer_required"
    default_detail = "The user is the organisation's owner; transfer ownership first."


class IncorrectPasswordError(InvalidFieldError):
    """A 400, because a 401 would make the client refresh its token and repeat the request."""

    def __init__(self, field: str) -> None:
        super().__init__(
            field=field, code="incorrect_password", detail=f"{field} is not the user's password."
        )


class PasswordUnchangedError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(
            field="new_password",
            code="password_unchanged",
            detail="new_password must differ from the current password.",
        )


class InvalidCodeError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(
            field="code", code="invalid_code", detail="code is not a usable code for email."
        )


class InvitationExpiredError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(
            field="code", code="invitation_expired", detail="The invitation has expired."
        )
