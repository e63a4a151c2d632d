"""Gives each step of a plan a plausible time."""

from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from dev.demo.plans import JobPlan, Step

OPENING_HOUR, CLOSING_HOUR = 8, 20
WORKING_DAY = timedelta(hours=CLOSING_HOUR - OPENING_HOUR)
# Typical working hours between the previous step and this one. Other steps take one.
WORKING_HOURS_BEFORE_STEP = {
    Step.START_LOGISTICS: 5,
    Step.START_PROCESSING: 16,
    Step.START_QUALITY_CHECK: 13,
    Step.CHECK_FILTERS: 2,
    Step.DELIVER: 13,
    Step.DISPUTE: 15,
    Step.DECLINE_DISPUTE: 10,
    Step.CLOSE: 8,
}


def build_step_times(plan: JobPlan, now: datetime, random: Random) -> list[datetime]:
    """Return the time of each step, worked back from the last through working hours only."""
    last_time = timezone.localtime(now - plan.time_since_last_step)
    if plan.time_since_last_step >= timedelta(days=3):
        last_time = last_time.replace(hour=OPENING_HOUR, minute=0) + random.random() * WORKING_DAY
    step_times = [last_time]
    for step in reversed(plan.steps[1:]):
        hours = WORKING_HOURS_BEFORE_STEP.get(step, 1) * plan.centre.duration_factor
        duration = timedelta(hours=hours * random.uniform(0.6, 1.4))
        step_times.insert(0, _subtract_working_time(step_times[0], duration))
    return step_times


def _subtract_working_time(moment: datetime, duration: timedelta) -> datetime:
    while True:
        opening = moment.replace(hour=OPENING_HOUR, minute=0, second=0)
        moment = min(moment, opening + WORKING_DAY)
        available = max(moment - opening, timedelta())
        if duration <= available:
            return moment - duration
        duration -= available
        moment = opening + WORKING_DAY - timedelta(days=1)
