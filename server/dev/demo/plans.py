"""The vocabulary in which the demo's jobs are described."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto

from dev.demo.directory import CHAKAN, DemoCentre
from dev.demo.vehicles import Vehicle
from sootline.jobs.models import FailureReason


class Step(Enum):
    SUBMIT = auto()
    APPROVE = auto()
    REJECT = auto()
    CANCEL = auto()
    SELECT_CENTRE = auto()
    SELECT_BUSY_CENTRE = auto()
    TRANSFER = auto()
    RETURN = auto()
    ACCEPT = auto()
    START_LOGISTICS = auto()
    START_PROCESSING = auto()
    START_QUALITY_CHECK = auto()
    CHECK_FIRST_FILTER = auto()
    CHECK_FILTERS = auto()
    REWORK = auto()
    START_DELIVERY = auto()
    DELIVER = auto()
    DISPUTE = auto()
    DECLINE_DISPUTE = auto()
    CLOSE = auto()
    POSTPONE = auto()
    ASK_QUESTION = auto()
    ANSWER_QUESTION = auto()
    ADD_REMARK = auto()


Steps = tuple[Step, ...]

SUBMITTED: Steps = (Step.SUBMIT,)
APPROVED = (*SUBMITTED, Step.APPROVE)
CENTRE_SELECTED = (*APPROVED, Step.SELECT_CENTRE)
TRANSFERRED = (*APPROVED, Step.SELECT_BUSY_CENTRE, Step.TRANSFER)
RETURNED = (*APPROVED, Step.SELECT_BUSY_CENTRE, Step.RETURN)

_COLLECTION = (Step.ACCEPT, Step.START_LOGISTICS, Step.START_PROCESSING)
_COMPLETION = (Step.START_QUALITY_CHECK, Step.CHECK_FILTERS, Step.START_DELIVERY, Step.DELIVER)

ACCEPTED = (*CENTRE_SELECTED, Step.ACCEPT)
LOGISTICS = (*ACCEPTED, Step.START_LOGISTICS)
PROCESSING = (*CENTRE_SELECTED, *_COLLECTION)
QUALITY_CHECK = (*PROCESSING, Step.START_QUALITY_CHECK)
DELIVERY = (*QUALITY_CHECK, Step.CHECK_FILTERS, Step.START_DELIVERY)
DELIVERED = (*PROCESSING, *_COMPLETION)
DISPUTED = (*DELIVERED, Step.DISPUTE)
CLOSED = (*DELIVERED, Step.CLOSE)

CONVERSATION = (Step.ASK_QUESTION, Step.ANSWER_QUESTION)

CLOSED_AFTER_TRANSFER = (*TRANSFERRED, *_COLLECTION, *_COMPLETION, Step.CLOSE)
CLOSED_AFTER_REWORK = (*QUALITY_CHECK, Step.CHECK_FILTERS, Step.REWORK, *_COMPLETION, Step.CLOSE)
CLOSED_AFTER_DISPUTE = (*DISPUTED, Step.START_PROCESSING, *_COMPLETION, Step.CLOSE)
CLOSED_AFTER_DECLINED_DISPUTE = (*DISPUTED, Step.DECLINE_DISPUTE, Step.CLOSE)


@dataclass(frozen=True)
class Outcome:
    """The QC result of one filter in one round."""

    before_kpa: float
    after_kpa: float
    removed_grams: int
    failure_reason: FailureReason | None = None
    is_not_cleaned: bool = False


STILL_RESTRICTED = Outcome(19.6, 11.8, 120, FailureReason.STILL_RESTRICTED)
OIL_SOAKED = Outcome(21.3, 9.4, 410, FailureReason.OIL_OR_COOLANT)
CRACKED = Outcome(7.9, 7.9, 0, FailureReason.CRACKED, is_not_cleaned=True)


@dataclass(frozen=True)
class JobPlan:
    vehicle: Vehicle
    steps: Steps
    time_since_last_step: timedelta
    centre: DemoCentre = CHAKAN
    # The first filter's first round. Every other round passes, with random values.
    first_outcome: Outcome | None = None
    # By default it is worked back from the vehicle's present reading.
    odometer_km: int | None = None
    photo_count: int = 1
    notes: str = ""
    is_vehicle_off_road: bool = False
    # From acceptance to the promised date. By default it follows the centre's speed.
    promised_days: int | None = None
