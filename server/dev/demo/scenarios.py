"""The demo's jobs: recent ones in every status, and a year of finished ones."""

from collections import deque
from dataclasses import replace
from datetime import timedelta
from itertools import cycle
from random import Random

from dev.demo import plans, vehicles
from dev.demo.directory import (
    CHAKAN,
    DECCAN,
    HOSUR,
    KONKAN,
    MALWA,
    NARMADA,
    NAVI_MUMBAI,
    PITHAMPUR,
    DemoOrganisation,
)
from dev.demo.plans import JobPlan, Outcome, Step
from dev.demo.vehicles import Vehicle, generate_vehicle

MINUTE, HOUR, DAY = timedelta(minutes=1), timedelta(hours=1), timedelta(days=1)
MONTH = 30 * DAY

FLEET_PATTERN = (DECCAN, NARMADA, DECCAN, KONKAN, DECCAN, MALWA, DECCAN, NARMADA, KONKAN)
# Finished jobs in each 30 days, latest first. The growth leads up to the number of recent jobs.
MONTHLY_JOB_COUNTS = (21, 18, 15, 12, 10, 8, 6, 5, 4, 3, 2)
MIN_HISTORY_AGE = 5 * DAY
CLEANING_INTERVAL = 140 * DAY
USUAL_CENTRES = {
    DECCAN: (CHAKAN, CHAKAN, HOSUR),
    NARMADA: (CHAKAN, NAVI_MUMBAI, HOSUR),
    KONKAN: (NAVI_MUMBAI, NAVI_MUMBAI, HOSUR),
    MALWA: (PITHAMPUR, PITHAMPUR, CHAKAN),
}
# Spread evenly over the history, in place of a job that simply passed.
IRREGULAR_HISTORIES = (
    (plans.CLOSED_AFTER_REWORK, plans.STILL_RESTRICTED),
    (plans.CLOSED_AFTER_TRANSFER, None),
    (plans.CLOSED, plans.CRACKED),
    (plans.CLOSED_AFTER_DISPUTE, None),
    (plans.CLOSED, plans.OIL_SOAKED),
    (plans.CLOSED_AFTER_DECLINED_DISPUTE, None),
    (plans.CLOSED_AFTER_REWORK, plans.STILL_RESTRICTED),
    (plans.CLOSED_AFTER_TRANSFER, None),
    (plans.CLOSED_AFTER_DISPUTE, None),
)


def build_job_plans(random: Random) -> list[JobPlan]:
    recent_plans = [replace(plan, photo_count=3) for plan in _build_recent_plans(random)]
    return [
        *_build_history_plans(random),
        *_build_returning_filter_plans(),
        *recent_plans,
    ]


def _build_recent_plans(random: Random) -> list[JobPlan]:
    def get_vehicle(organisation: DemoOrganisation) -> Vehicle:
        return generate_vehicle(organisation, random)

    warning_note = "DPF warning lamp is on and the truck loses power on the ghat."
    return [
        JobPlan(vehicles.JCB_5512, plans.SUBMITTED, 5 * HOUR),
        JobPlan(vehicles.SIGNA_2204, plans.SUBMITTED, 48 * MINUTE, notes=warning_note),
        JobPlan(vehicles.VOLVO_1180, plans.SUBMITTED, 20 * MINUTE),
        JobPlan(vehicles.FURIO_4410, plans.SUBMITTED, 3 * MINUTE),
        JobPlan(vehicles.SIGNA_4821, plans.APPROVED, 12 * MINUTE),
        JobPlan(get_vehicle(NARMADA), plans.RETURNED, 3 * HOUR),
        JobPlan(get_vehicle(DECCAN), (*plans.SUBMITTED, Step.REJECT), 2 * DAY),
        JobPlan(get_vehicle(DECCAN), (*plans.CENTRE_SELECTED, Step.CANCEL), 4 * DAY),
        JobPlan(get_vehicle(DECCAN), plans.CENTRE_SELECTED, 35 * MINUTE),
        JobPlan(
            get_vehicle(MALWA),
            plans.TRANSFERRED,
            2 * HOUR,
            notes="गाड़ी खड़ी है, जल्दी चाहिए।",
            is_vehicle_off_road=True,
        ),
        JobPlan(get_vehicle(DECCAN), plans.ACCEPTED, 6 * HOUR),
        JobPlan(
            get_vehicle(DECCAN), plans.LOGISTICS, 3 * DAY, promised_days=2, is_vehicle_off_road=True
        ),
        JobPlan(vehicles.VOLVO_1264, (*plans.LOGISTICS, Step.POSTPONE), DAY),
        JobPlan(
            vehicles.LEYLAND_6605,
            (*plans.PROCESSING, *plans.CONVERSATION, Step.ADD_REMARK),
            2 * HOUR,
            notes=warning_note,
        ),
        JobPlan(vehicles.EXCAVATOR_17, plans.PROCESSING, 2 * DAY),
        JobPlan(
            vehicles.EICHER_0937,
            (*plans.QUALITY_CHECK, Step.CHECK_FIRST_FILTER),
            4 * HOUR,
            first_outcome=Outcome(16.2, 4.2, 270),
        ),
        JobPlan(get_vehicle(KONKAN), (*plans.QUALITY_CHECK, Step.CHECK_FILTERS), HOUR),
        JobPlan(get_vehicle(DECCAN), (*plans.DELIVERY, *plans.CONVERSATION), 9 * HOUR),
        JobPlan(get_vehicle(DECCAN), plans.DELIVERED, 3 * DAY, first_outcome=plans.CRACKED),
        JobPlan(get_vehicle(DECCAN), plans.DISPUTED, 7 * HOUR),
        JobPlan(get_vehicle(NARMADA), plans.CENTRE_SELECTED, HOUR, HOSUR),
        JobPlan(get_vehicle(NARMADA), plans.PROCESSING, 5 * HOUR, HOSUR),
        JobPlan(get_vehicle(KONKAN), plans.ACCEPTED, 8 * HOUR, NAVI_MUMBAI),
        JobPlan(get_vehicle(KONKAN), plans.LOGISTICS, DAY, NAVI_MUMBAI),
        JobPlan(get_vehicle(KONKAN), plans.PROCESSING, 2 * DAY, NAVI_MUMBAI),
    ]


def _build_returning_filter_plans() -> list[JobPlan]:
    """Three cleanings of one vehicle's filters, which give a back-pressure trend."""
    vehicle = vehicles.BENZ_7710
    return [
        JobPlan(vehicle, plans.CLOSED, 432 * DAY, HOSUR, Outcome(15.1, 3.4, 240), 59_300),
        JobPlan(vehicle, plans.CLOSED, 203 * DAY, CHAKAN, Outcome(16.9, 3.8, 285), 122_700),
        JobPlan(vehicle, plans.DELIVERED, DAY, CHAKAN, Outcome(18.4, 4.2, 310), 185_100, 3),
    ]


def _build_history_plans(random: Random) -> list[JobPlan]:
    """Each job goes to the vehicle that has been due the longest, or else to a new vehicle."""
    history = [
        JobPlan(vehicles.SIGNA_4821, plans.CLOSED, 190 * DAY),
        JobPlan(vehicles.SIGNA_2204, plans.CLOSED, 265 * DAY),
        JobPlan(vehicles.EICHER_0937, plans.CLOSED, 130 * DAY),
        JobPlan(vehicles.JCB_5512, plans.CLOSED, 95 * DAY),
    ]
    organisations = cycle(FLEET_PATTERN)
    last_cleanings: deque[JobPlan] = deque()
    for age in _list_history_ages():
        if last_cleanings and last_cleanings[0].time_since_last_step - age >= CLEANING_INTERVAL:
            vehicle = last_cleanings.popleft().vehicle
        else:
            vehicle = generate_vehicle(next(organisations), random)
        centre = random.choice(USUAL_CENTRES[vehicle.organisation])
        plan = JobPlan(vehicle, plans.CLOSED, age, centre)
        last_cleanings.append(plan)
        history.append(plan)

    # A transfer starts at the busy centre, so it cannot also end there.
    indexes = [index for index, plan in enumerate(history) if plan.centre is not NAVI_MUMBAI]
    stride = len(indexes) // len(IRREGULAR_HISTORIES)
    for index, (steps, outcome) in zip(indexes[4::stride], IRREGULAR_HISTORIES, strict=False):
        history[index] = replace(history[index], steps=steps, first_outcome=outcome)
    return history


def _list_history_ages() -> list[timedelta]:
    """Return the time since each finished job closed, oldest first."""
    ages = [
        MIN_HISTORY_AGE + (month_index + job_index / job_count) * MONTH
        for month_index, job_count in enumerate(MONTHLY_JOB_COUNTS)
        for job_index in range(job_count)
    ]
    return ages[::-1]
