from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from sootline.accounts.models import User
from sootline.centres.gazetteer import find_city_by_name
from sootline.centres.models import Centre
from sootline.centres.selectors import get_managed_centres
from sootline.core.models import apply_changes
from sootline.jobs.services.transitions import return_unaccepted_jobs
from sootline.notifications.events import publish_account_change


@transaction.atomic
def create_centre(*, fields: dict[str, Any]) -> Centre:
    """Create a centre. Omitted coordinates are those of its city in the gazetteer."""
    return Centre.objects.create(**{**get_city_coordinates(fields["city"]), **fields})


@transaction.atomic
def update_centre(*, centre_id: UUID, actor: User, changes: dict[str, Any]) -> Centre:
    """Apply `changes`. Deactivation returns the centre's unaccepted jobs to Approved."""
    # Plain FOR UPDATE would deadlock with the foreign key check of a concurrent transfer.
    centres = get_managed_centres(actor=actor).select_for_update(no_key=True, of=["self"])
    centre = get_object_or_404(centres, id=centre_id)
    was_active = centre.is_active
    if changes.get("city", centre.city) != centre.city:
        changes = {**get_city_coordinates(changes["city"]), **changes}
    apply_changes(centre, changes)
    if was_active and not centre.is_active:
        return_unaccepted_jobs(centre=centre, actor=actor)
    # /me includes the centre.
    for user in centre.staff.filter(is_active=True):
        publish_account_change(user_id=user.id)
    return centre


def get_city_coordinates(city_name: str) -> dict[str, float | None]:
    city = find_city_by_name(city_name)
    if city is None:
        return {"latitude": None, "longitude": None}
    return {"latitude": city.latitude, "longitude": city.longitude}
