from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from haversine import haversine

from sootline.accounts.models import User
from sootline.centres.gazetteer import City, get_city
from sootline.centres.models import CapacityStatus, Centre
from sootline.core.roles import Role
from sootline.jobs.models import OPEN_STATUSES, Job
from sootline.jobs.transition_table import CENTRE_DEACTIVATION


@dataclass(frozen=True)
class CentreListing:
    centre: Centre
    capacity_status: CapacityStatus
    # None unless the actor manages the centre, since it counts other organisations' jobs.
    open_job_count: int | None
    # None unless the actor is an admin.
    has_active_staff: bool | None
    distance_km: float | None


def get_visible_centres(*, actor: User) -> QuerySet[Centre]:
    """Return every centre for an admin, and the centres that take jobs for anyone else."""
    if actor.role == Role.ADMIN:
        return Centre.objects.all()
    return Centre.objects.filter(is_active=True, is_accepting_jobs=True)


def get_managed_centres(*, actor: User) -> QuerySet[Centre]:
    """Return every centre for an admin, and their own for a centre manager."""
    if actor.role == Role.ADMIN:
        return Centre.objects.all()
    return Centre.objects.filter(staff=actor, staff__role=Role.CENTRE_MANAGER)


def filter_centres(
    *, actor: User, search: str = "", is_active: bool | None = None
) -> QuerySet[Centre]:
    """Return the newest centre first."""
    centres = get_visible_centres(actor=actor)
    if search:
        centres = centres.filter(Q(name__icontains=search) | Q(city__icontains=search))
    if is_active is not None:
        centres = centres.filter(is_active=is_active)
    return centres.select_related("performance").order_by("-created_at", "id")


def rank_centres(
    *, centres: QuerySet[Centre], actor: User, city_id: int | None
) -> list[CentreListing]:
    """Return the nearest centre first; centres without a distance follow, by name.

    Distances are from `city_id` or, without it, from the centre of an actor who is staff.
    """
    origin = get_city(city_id) if city_id else actor.centre
    listings = build_listings(centres=centres.order_by("name", "id"), actor=actor, origin=origin)
    return sorted(listings, key=lambda listing: (listing.distance_km is None, listing.distance_km))


def preview_deactivation(*, centre: Centre) -> dict[str, int]:
    is_returned = Q(status=CENTRE_DEACTIVATION.from_status)
    job_counts = Job.objects.filter(centre=centre, status__in=OPEN_STATUSES).aggregate(
        returned_job_count=Count("id", filter=is_returned),
        continuing_job_count=Count("id", filter=~is_returned),
    )
    return {**job_counts, "active_staff_count": centre.staff.filter(is_active=True).count()}


def build_listings(
    *, centres: Iterable[Centre], actor: User, origin: City | Centre | None = None
) -> list[CentreListing]:
    open_jobs = Job.objects.filter(centre__isnull=False, status__in=OPEN_STATUSES)
    open_job_counts = dict(open_jobs.values_list("centre").annotate(job_count=Count("*")))
    is_admin = actor.role == Role.ADMIN
    staffed_centre_ids = get_staffed_centre_ids() if is_admin else set()
    listings = []
    for centre in centres:
        open_job_count = open_job_counts.get(centre.id, 0)
        is_busy = open_job_count >= centre.capacity
        listings.append(
            CentreListing(
                centre=centre,
                capacity_status=CapacityStatus.BUSY if is_busy else CapacityStatus.HAS_SPACE,
                open_job_count=open_job_count if is_managed_by(centre, actor) else None,
                has_active_staff=centre.id in staffed_centre_ids if is_admin else None,
                distance_km=calculate_distance_km(origin, centre),
            )
        )
    return listings


def get_staffed_centre_ids() -> set[UUID]:
    active_staff = User.objects.filter(is_active=True, centre__isnull=False)
    return set(active_staff.values_list("centre_id", flat=True).distinct())


def is_managed_by(centre: Centre, actor: User) -> bool:
    return actor.role == Role.ADMIN or (
        actor.role == Role.CENTRE_MANAGER and actor.centre_id == centre.id
    )


def calculate_distance_km(origin: City | Centre | None, centre: Centre) -> float | None:
    if origin is None or origin.latitude is None or centre.latitude is None:
        return None
    distance_km = haversine(
        (origin.latitude, origin.longitude), (centre.latitude, centre.longitude)
    )
    return round(float(distance_km), 1)
