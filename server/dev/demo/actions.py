"""Who takes each step, and what they write."""

from dataclasses import dataclass
from typing import Literal

from dev.demo.plans import Step
from sootline.jobs.models import JobAction, JobStatus

Actor = Literal["owner", "admin", "manager", "technician", "busy_centre_manager"]


@dataclass(frozen=True)
class Transition:
    actor: Actor
    action: JobAction
    to_status: JobStatus | None = None
    note: str = ""


TRANSITIONS = {
    Step.APPROVE: Transition("admin", JobAction.APPROVE),
    Step.REJECT: Transition(
        "admin", JobAction.REJECT, note="The serial plate cannot be read in the photos."
    ),
    Step.CANCEL: Transition("owner", JobAction.CANCEL, note="Replaced under warranty instead."),
    Step.SELECT_CENTRE: Transition("owner", JobAction.SELECT_CENTRE),
    Step.SELECT_BUSY_CENTRE: Transition("owner", JobAction.SELECT_CENTRE),
    Step.TRANSFER: Transition(
        "busy_centre_manager", JobAction.TRANSFER, note="Our kiln is booked for the whole week."
    ),
    Step.RETURN: Transition(
        "busy_centre_manager", JobAction.REJECT, note="Our bench has no adapter for this size."
    ),
    Step.ACCEPT: Transition("manager", JobAction.ACCEPT),
    Step.START_LOGISTICS: Transition("manager", JobAction.ADVANCE, JobStatus.LOGISTICS),
    Step.START_PROCESSING: Transition("technician", JobAction.ADVANCE, JobStatus.PROCESSING),
    Step.START_QUALITY_CHECK: Transition("technician", JobAction.ADVANCE, JobStatus.QUALITY_CHECK),
    Step.REWORK: Transition(
        "technician", JobAction.REWORK, note="Still restricted. Needs a thermal cycle."
    ),
    Step.START_DELIVERY: Transition("manager", JobAction.ADVANCE, JobStatus.DELIVERY),
    Step.DELIVER: Transition("manager", JobAction.ADVANCE, JobStatus.DELIVERED),
    Step.DISPUTE: Transition(
        "owner", JobAction.DISPUTE, note="The warning lamp came back after 200 km."
    ),
    Step.DECLINE_DISPUTE: Transition(
        "admin", JobAction.DECLINE_DISPUTE, note="The fault was in the pressure sensor."
    ),
    Step.CLOSE: Transition("owner", JobAction.CLOSE),
}

COMMENTS: dict[Step, tuple[Actor, str]] = {
    Step.ASK_QUESTION: ("owner", "The vehicle is booked for a long trip. Is the date still good?"),
    Step.ANSWER_QUESTION: ("manager", "Yes. We will call your workshop before we dispatch."),
    Step.ADD_REMARK: ("technician", "The inlet gasket is burnt. Please keep a new one ready."),
}
POSTPONEMENT_REASON = "The carrier missed the pickup."
