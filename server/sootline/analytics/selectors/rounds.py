"""What one job did to one filter, read from the filter's QC rounds."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import groupby
from operator import itemgetter
from typing import NamedTuple

from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.models import MEASUREMENT_FIELDS, Job, QcRound
from sootline.jobs.reduction import Reduction, compute_reduction

IS_RELEASED = Q(released_at__isnull=False)
# A rework can finish a round that lacks values.
IS_FINISHED_WITH_VALUES = Q(
    *[(f"{field}__isnull", False) for field in (*MEASUREMENT_FIELDS, "qc_pass", "finished_at")]
)


class RoundValues(NamedTuple):
    """The columns of `select_rounds`."""

    number: int
    back_pressure_before_kpa: Decimal | None
    back_pressure_after_kpa: Decimal | None
    weight_before_kg: Decimal | None
    weight_after_kg: Decimal | None
    cleaning_method: str | None
    qc_pass: bool | None
    failure_reason: str | None
    is_not_cleaned: bool
    is_result: bool


class FilterResult(NamedTuple):
    last_round: RoundValues
    reduction: Reduction


def get_result_condition(*, actor: User) -> Q:
    """Match the rounds whose outcome `actor` may see: for an OEM, none that ended in a rework."""
    return IS_RELEASED if actor.role == Role.OEM else IS_FINISHED_WITH_VALUES


def select_rounds(result_condition: Q) -> QuerySet[QcRound]:
    """Return all rounds, with `is_result` true for those that match `result_condition`."""
    return QcRound.objects.annotate(is_result=ExpressionWrapper(result_condition, BooleanField()))


def combine_rounds(rounds: Sequence[RoundValues]) -> FilterResult | None:
    """Return the result of all of a filter's `rounds`, oldest first, or None before its first."""
    for qc_round in reversed(rounds):
        if qc_round.is_result:
            return FilterResult(qc_round, compute_reduction(rounds[: qc_round.number]))
    return None


def list_filter_results(*, job: Job) -> list[FilterResult]:
    """Return each filter's result as of its latest finished round, released or not."""
    rounds = select_rounds(IS_FINISHED_WITH_VALUES).filter(filter__job=job)
    rows = rounds.order_by("filter_id", "number").values_list("filter_id", *RoundValues._fields)
    return [
        result
        for _, round_rows in groupby(rows, key=itemgetter(0))
        if (result := combine_rounds([RoundValues._make(row[1:]) for row in round_rows]))
    ]
