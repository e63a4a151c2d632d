"""What a job's cleaning did to a filter, over all of its rounds. Every route uses this figure."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple, Protocol

GRAMS_PER_KG = 1000


class MeasuredRound(Protocol):
    """A QcRound, or a tuple of its columns."""

    @property
    def back_pressure_before_kpa(self) -> Decimal | None: ...
    @property
    def back_pressure_after_kpa(self) -> Decimal | None: ...
    @property
    def weight_before_kg(self) -> Decimal | None: ...
    @property
    def weight_after_kg(self) -> Decimal | None: ...
    @property
    def is_not_cleaned(self) -> bool: ...


class Reduction(NamedTuple):
    initial_back_pressure_kpa: Decimal | None
    initial_weight_kg: Decimal | None
    # Unrounded, so that a mean over many filters has no rounding error.
    exact_back_pressure_percent: Decimal | None
    mass_removed_grams: int | None

    @property
    def back_pressure_percent(self) -> float | None:
        percent = self.exact_back_pressure_percent
        return None if percent is None else float(round(percent, 1))


def compute_reduction(rounds: Sequence[MeasuredRound]) -> Reduction:
    """Compare the first before values in `rounds`, oldest first, with the last one's after values.

    Include the rounds that ended in a rework. Such a round can lack a before value, and the next
    round then supplies it.
    """
    initial_kpa = initial_kg = percent = grams = None
    for qc_round in rounds:
        initial_kpa = initial_kpa or qc_round.back_pressure_before_kpa
        initial_kg = initial_kg or qc_round.weight_before_kg

    last_round = rounds[-1]
    if not last_round.is_not_cleaned:
        if initial_kpa and last_round.back_pressure_after_kpa:
            percent = (initial_kpa - last_round.back_pressure_after_kpa) / initial_kpa * 100
        if initial_kg and last_round.weight_after_kg:
            grams = int((initial_kg - last_round.weight_after_kg) * GRAMS_PER_KG)
    return Reduction(initial_kpa, initial_kg, percent, grams)
