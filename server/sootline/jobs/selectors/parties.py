"""A job's organisation, contact, centre and pickup address."""

from typing import Any, NotRequired, TypedDict

from sootline.accounts.models import User
from sootline.jobs.models import Job


class Pickup(TypedDict):
    address: str
    contact_name: str
    contact_phone: str
    city_id: NotRequired[int | None]


def describe_parties(job: Job) -> dict[str, Any]:
    centre, contact = job.centre, get_contact(job)
    pickup = {
        "address": job.pickup_address,
        "contact_name": job.pickup_contact_name or contact.name,
        "contact_phone": job.pickup_contact_phone or contact.phone,
    }
    return {
        "organisation": {
            "id": job.organisation_id,
            "name": job.organisation_name,
            "gstin": job.organisation_gstin,
            "address": job.organisation_address,
        },
        "contact": {"name": contact.name, "phone": contact.phone},
        "pickup": pickup if job.pickup_address else None,
        "centre": centre
        and {
            "id": centre.id,
            "name": centre.name,
            "city": centre.city,
            "address": centre.address,
            "phone": centre.phone,
        },
    }


def get_contact(job: Job) -> User:
    """Return the job's creator, or the organisation's owner if the creator has left."""
    creator = job.created_by
    if creator.is_active and creator.organisation_id == job.organisation_id:
        return creator
    owner = User.objects.filter(organisation=job.organisation_id, is_owner=True).first()
    if owner:
        return owner
    # The creator's name and phone may now belong to another organisation's records.
    return User(name=job.organisation_name)


def get_pickup_defaults(*, job: Job, actor: User) -> Pickup:
    """Return the job's own pickup, or the organisation's last, or else its billing address."""
    earlier_jobs = Job.objects.filter(organisation=job.organisation_id).exclude(pickup_address="")
    source = job if job.pickup_address else earlier_jobs.order_by("created_at").last() or job
    return {
        "address": source.pickup_address or job.organisation.address,
        "contact_name": source.pickup_contact_name or actor.name,
        "contact_phone": source.pickup_contact_phone or actor.phone,
        "city_id": source.pickup_city_id,
    }
