from django.db.models import Q

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.models import MEASUREMENT_FIELDS

IS_RELEASED = Q(released_at__isnull=False)
# A rework can end a round that lacks values. Such a round has no result.
HAS_RESULT = Q(
    *[(f"{field}__isnull", False) for field in (*MEASUREMENT_FIELDS, "qc_pass", "finished_at")]
)


def get_visible_result_condition(*, actor: User) -> Q:
    """Return a condition on QcRound. An OEM never sees a round that ended in a rework."""
    return IS_RELEASED if actor.role == Role.OEM else HAS_RESULT
