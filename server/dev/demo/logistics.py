"""The promised dates and shipment details of the demo's jobs."""

from datetime import date, timedelta
from math import ceil
from random import Random

from django.utils import timezone

from dev.demo.plans import JobPlan, Step

USUAL_PROMISED_DAYS = 6
CARRIERS = ("Sahyadri Roadlines", "Godavari Parcel Service", "Nilgiri Cargo")
RECEIVER_NAMES = ("Sachin More", "Farida Khan", "Ganesh Iyer")


def get_promised_date(plan: JobPlan) -> date:
    day_count = plan.promised_days or ceil(USUAL_PROMISED_DAYS * plan.centre.duration_factor)
    return timezone.localdate() + timedelta(days=day_count)


def generate_shipment(step: Step, random: Random) -> dict[str, str] | None:
    """Return the details that staff record with `step`, or None if it moves no filters."""
    if step is Step.DELIVER:
        return {"receiver_name": random.choice(RECEIVER_NAMES)}
    if step not in (Step.START_LOGISTICS, Step.START_DELIVERY):
        return None
    return {
        "carrier": random.choice(CARRIERS),
        "docket_number": str(random.randrange(10**8, 10**9)),
        "challan_number": f"DC-{random.randrange(1000, 9999)}",
        "eway_bill_number": str(random.randrange(10**11, 10**12)),
    }
