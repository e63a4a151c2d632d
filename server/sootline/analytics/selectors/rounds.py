from django.db.models import Q

from sootline.accounts.models import User
from sootline.core.roles import Role

IS_RELEASED = Q(released_at__isnull=False)
# A rework can end a round that lacks values. Its before values still start the filter's result.
HAS_BEFORE_VALUES = Q(
    finished_at__isnull=False,
    back_pressure_before_kpa__isnull=False,
    weight_before_kg__isnull=False,
)


def get_visible_result_condition(*, actor: User) -> Q:
    """Return a condition on QcRound. An OEM never sees a round that ended in a rework."""
    return IS_RELEASED if actor.role == Role.OEM else HAS_BEFORE_VALUES
