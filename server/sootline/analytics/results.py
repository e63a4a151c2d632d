"""What one job did to one filter, over all of its rounds."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple


class RoundValues(NamedTuple):
    """The fields of a QcRound that has its before values."""

    number: int
    back_pressure_before_kpa: Decimal
    back_pressure_after_kpa: Decimal | None
    weight_before_kg: Decimal
    weight_after_kg: Decimal | None
    cleaning_method: str | None
    qc_pass: bool | None
    failure_reason: str | None
    is_not_cleaned: bool


class FilterResult(NamedTuple):
    round_count: int
    back_pressure_before_kpa: Decimal
    back_pressure_after_kpa: Decimal
    back_pressure_reduction_percent: Decimal | None
    weight_before_kg: Decimal
    weight_after_kg: Decimal
    mass_removed_grams: int | None
    cleaning_method: str | None
    qc_pass: bool
    failure_reason: str | None
    is_not_cleaned: bool


def has_result(values: RoundValues) -> bool:
    return (
        values.qc_pass is not None
        and values.back_pressure_after_kpa is not None
        and values.weight_after_kg is not None
    )


def combine_rounds(rounds: Sequence[RoundValues]) -> FilterResult:
    """Take the before values from the first round, and the rest from the last that has a result."""
    first, last = rounds[0], next(filter(has_result, reversed(rounds)))
    assert last.qc_pass is not None
    assert last.back_pressure_after_kpa
    assert last.weight_after_kg
    reduction_percent = mass_removed_grams = None
    if not last.is_not_cleaned:
        remaining_share = last.back_pressure_after_kpa / first.back_pressure_before_kpa
        reduction_percent = (1 - remaining_share) * 100
        mass_removed_grams = int((first.weight_before_kg - last.weight_after_kg) * 1000)
    return FilterResult(
        round_count=last.number,
        back_pressure_before_kpa=first.back_pressure_before_kpa,
        back_pressure_after_kpa=last.back_pressure_after_kpa,
        back_pressure_reduction_percent=reduction_percent,
        weight_before_kg=first.weight_before_kg,
        weight_after_kg=last.weight_after_kg,
        mass_removed_grams=mass_removed_grams,
        cleaning_method=last.cleaning_method,
        qc_pass=last.qc_pass,
        failure_reason=last.failure_reason,
        is_not_cleaned=last.is_not_cleaned,
    )
