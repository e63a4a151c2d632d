from dataclasses import dataclass

from django.db.models import Count, Q, QuerySet
from haversine import haversine

from sootline.accounts.models import User
from sootline.centres.gazetteer import City, get_city
from sootline.centres.models import CapacityStatus, Centre
from sootline.core.roles import Role
from sootline.jobs.models import OPEN_STATUSES, Job


@dataclass(frozen=True)
class CentreListing:
    centre: Centre
    capacity_status: CapacityStatus
    # None unless the actor is an admin, since it counts other organisations' jobs.
    open_job_count: int | None
    distance_km: float | None


def get_visible_centres(*, actor: User) -> QuerySet[Centre]:
    """Return every centre for an admin, and the centres that take jobs for anyone else."""
    if actor.role == Role.ADMIN:
        return Centre.objects.all()
    return Centre.objects.filter(is_active=True, is_accepting_jobs=True)


def list_centres(
    *, actor: User, city_id: int | None = None, search: str = "", is_active: bool | None = None
) -> list[CentreListing]:
    """Return the nearest centre first; centres without a distance follow, by name."""
    centres = get_visible_centres(actor=actor).order_by("name", "id")
    if search:
        centres = centres.filter(Q(name__icontains=search) | Q(city__icontains=search))
    if is_active is not None:
        centres = centres.filter(is_active=is_active)
    origin = get_city(city_id) if city_id else None
    listings = build_listings(centres=list(centres), actor=actor, origin=origin)
    return sorted(listings, key=lambda listing: (listing.distance_km is None, listing.distance_km))


def build_listings(
    *, centres: list[Centre], actor: User, origin: City | None = None
) -> list[CentreListing]:
    open_jobs = Job.objects.filter(centre__isnull=False, status__in=OPEN_STATUSES)
    open_job_counts = dict(open_jobs.values_list("centre").annotate(job_count=Count("*")))
    listings = []
    for centre in centres:
        open_job_count = open_job_counts.get(centre.id, 0)
        is_busy = open_job_count >= centre.capacity
        listings.append(
            CentreListing(
                centre=centre,
                capacity_status=CapacityStatus.BUSY if is_busy else CapacityStatus.HAS_SPACE,
                open_job_count=open_job_count if actor.role == Role.ADMIN else None,
                distance_km=calculate_distance_km(origin, centre),
            )
        )
    return listings


def calculate_distance_km(origin: City | None, centre: Centre) -> float | None:
    if origin is None or centre.latitude is None or centre.longitude is None:
        return None
    distance_km = haversine(
        (origin.latitude, origin.longitude), (centre.latitude, centre.longitude)
    )
    return round(float(distance_km), 1)
