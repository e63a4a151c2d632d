"""The demo's jobs: recent ones in every status, and a year of finished ones."""

from dataclasses import replace
from datetime import timedelta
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

FLEET_SIZES = {DECCAN: 12, NARMADA: 6, KONKAN: 6, MALWA: 4}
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
        *_build_due_filter_plans(random),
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
        JobPlan(get_vehicle(MALWA), plans.TRANSFERRED, 2 * HOUR, notes="गाड़ी खड़ी है, जल्दी चाहिए।"),
        JobPlan(get_vehicle(DECCAN), plans.ACCEPTED, 6 * HOUR),
        JobPlan(get_vehicle(DECCAN), plans.LOGISTICS, 14 * HOUR),
        JobPlan(vehicles.VOLVO_1264, plans.LOGISTICS, DAY),
        JobPlan(vehicles.LEYLAND_6605, plans.PROCESSING, 2 * HOUR, notes=warning_note),
        JobPlan(vehicles.EXCAVATOR_17, plans.PROCESSING, 2 * DAY),
        JobPlan(
            vehicles.EICHER_0937,
            (*plans.QUALITY_CHECK, Step.CHECK_FIRST_FILTER),
            4 * HOUR,
            first_outcome=Outcome(16.2, 4.2, 270),
        ),
        JobPlan(get_vehicle(KONKAN), (*plans.QUALITY_CHECK, Step.CHECK_FILTERS), HOUR),
        JobPlan(get_vehicle(DECCAN), plans.DELIVERY, 9 * HOUR),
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


def _build_due_filter_plans(random: Random) -> list[JobPlan]:
    """Two cleanings each of a vehicle that is due in two weeks, and of one that is overdue."""
    due_vehicle, overdue_vehicle = (generate_vehicle(DECCAN, random) for _ in range(2))
    return [
        JobPlan(due_vehicle, plans.CLOSED, 350 * DAY),
        JobPlan(due_vehicle, plans.CLOSED, 165 * DAY),
        JobPlan(overdue_vehicle, plans.CLOSED, 340 * DAY),
        JobPlan(overdue_vehicle, plans.CLOSED, 176 * DAY),
    ]


def _build_history_plans(random: Random) -> list[JobPlan]:
    history = [
        JobPlan(vehicles.SIGNA_4821, plans.CLOSED, 190 * DAY),
        JobPlan(vehicles.SIGNA_2204, plans.CLOSED, 214 * DAY),
        JobPlan(vehicles.EICHER_0937, plans.CLOSED, 168 * DAY),
        JobPlan(vehicles.JCB_5512, plans.CLOSED, 150 * DAY),
    ]
    for organisation, fleet_size in FLEET_SIZES.items():
        for _ in range(fleet_size):
            vehicle = generate_vehicle(organisation, random)
            days_ago = random.randint(6, 170)
            while days_ago < 365:
                centre = random.choice(USUAL_CENTRES[organisation])
                history.append(JobPlan(vehicle, plans.CLOSED, days_ago * DAY, centre))
                days_ago += random.randint(150, 220)

    # A transfer starts at the busy centre, so it cannot also end there.
    indexes = [index for index, plan in enumerate(history) if plan.centre is not NAVI_MUMBAI]
    stride = len(indexes) // len(IRREGULAR_HISTORIES)
    for index, (steps, outcome) in zip(indexes[4::stride], IRREGULAR_HISTORIES, strict=False):
        history[index] = replace(history[index], steps=steps, first_outcome=outcome)
    return history
