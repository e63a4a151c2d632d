"""Values as the report prints them."""

import re
from decimal import Decimal

import phonenumbers

from sootline.core.dates import format_time
from sootline.jobs.models import QcRound
from sootline.jobs.reduction import Reduction

NO_VALUE = "\u2013"
SEPARATOR = " \u00b7 "
MINUS_SIGN = "\u2212"
# A digit that is followed by the last three digits, or by pairs and then those.
GROUP_END = re.compile(r"(\d)(?=(\d\d)*\d{3}$)")


def format_whole_number(number: int) -> str:
    """Group the digits the Indian way: 1,84,200."""
    return GROUP_END.sub(r"\1,", str(number)).replace("-", MINUS_SIGN)


def format_pressure(kpa: Decimal | None) -> str:
    return NO_VALUE if kpa is None else f"{kpa.normalize():f} kPa"


def format_weight(kg: Decimal | None) -> str:
    return NO_VALUE if kg is None else f"{kg} kg"


def format_reductions(reduction: Reduction) -> tuple[str, str]:
    """Return the fall in back-pressure and the mass removed."""
    percent, grams = reduction.back_pressure_percent, reduction.mass_removed_grams
    return (
        NO_VALUE if percent is None else f"{percent}%".replace("-", MINUS_SIGN),
        NO_VALUE if grams is None else f"{format_whole_number(grams)} g",
    )


def format_before_values(reduction: Reduction) -> tuple[str, str]:
    return (
        format_pressure(reduction.initial_back_pressure_kpa),
        format_weight(reduction.initial_weight_kg),
    )


def format_after_values(qc_round: QcRound) -> tuple[str, str]:
    """The after values of a filter that was not cleaned are copies, and are not printed."""
    if qc_round.is_not_cleaned:
        return NO_VALUE, NO_VALUE
    return (
        format_pressure(qc_round.back_pressure_after_kpa),
        format_weight(qc_round.weight_after_kg),
    )


def format_verdict(qc_round: QcRound) -> str:
    if qc_round.is_not_cleaned:
        return "Not cleaned"
    return "Passed" if qc_round.qc_pass else "Failed"


def format_method(qc_round: QcRound) -> str:
    if qc_round.is_not_cleaned:
        return "None"
    return qc_round.get_cleaning_method_display() or "Not recorded"


def format_failure_reason(qc_round: QcRound) -> str:
    return (qc_round.get_failure_reason_display() or "").capitalize()


def get_checker_name(qc_round: QcRound) -> str:
    assert qc_round.checked_by
    return qc_round.checked_by.name


def format_check_time(qc_round: QcRound) -> str:
    assert qc_round.checked_at
    return format_time(qc_round.checked_at)


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def format_earlier_round(qc_round: QcRound) -> str:
    facts = [format_verdict(qc_round), format_failure_reason(qc_round)]
    if not qc_round.is_not_cleaned:
        after_pressure, after_weight = format_after_values(qc_round)
        facts += [
            f"{format_pressure(qc_round.back_pressure_before_kpa)} to {after_pressure}",
            f"{format_weight(qc_round.weight_before_kg)} to {after_weight}",
        ]
    return SEPARATOR.join(
        filter(None, [*facts, get_checker_name(qc_round), format_check_time(qc_round)])
    )


def format_outcome(*, passed_count: int, filter_count: int) -> str:
    if filter_count == 1:
        return f"The filter {'passed' if passed_count else 'did not pass'} the quality check"
    if passed_count == filter_count == 2:
        return "Both filters passed the quality check"
    if passed_count == filter_count:
        return f"All {filter_count} filters passed the quality check"
    return f"{passed_count} of {filter_count} filters passed the quality check"
