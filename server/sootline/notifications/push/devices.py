from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q

from sootline.core.errors import ConflictError
from sootline.notifications.models import Language, PushDevice


class RegistrationConflictError(ConflictError):
    default_code = "registration_conflict"
    default_detail = "A simultaneous request changed this device or session. Repeat the request."


def register_device(
    *,
    device_id: UUID,
    session_id: UUID,
    platform: str,
    token: str,
    language: str = Language.ENGLISH,
) -> None:
    """Bind `token` to the session. The token leaves whichever account registered it before."""
    try:
        with transaction.atomic():
            PushDevice.objects.filter(
                Q(id=device_id) | Q(session=session_id) | Q(token=token)
            ).delete()
            PushDevice.objects.create(
                id=device_id,
                session_id=session_id,
                platform=platform,
                token=token,
                language=language,
            )
    except IntegrityError as error:
        raise RegistrationConflictError from error


def unregister_device(*, device_id: UUID) -> None:
    PushDevice.objects.filter(id=device_id).delete()
