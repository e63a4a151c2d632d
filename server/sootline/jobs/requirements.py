"""What a job needs before Delivery."""

from collections.abc import Container, Iterable
from typing import TypedDict
from uuid import UUID

from sootline.jobs.models import QcRound, Report, RequirementCode


class MissingRequirement(TypedDict):
    code: RequirementCode
    filter_id: UUID | None
    serial: str | None


def find_missing_requirements(
    *,
    open_rounds: Iterable[QcRound],
    round_ids_with_images: Container[int | None],
    latest_report: Report | None,
) -> list[MissingRequirement]:
    requirements: list[MissingRequirement] = []
    for qc_round in open_rounds:
        codes = []
        if not qc_round.has_all_values:
            codes.append(RequirementCode.MISSING_QC_VALUES)
        if qc_round.id not in round_ids_with_images:
            codes.append(RequirementCode.MISSING_AFTER_IMAGE)
        requirements += [
            {"code": code, "filter_id": qc_round.filter_id, "serial": qc_round.filter.serial}
            for code in codes
        ]
    if latest_report is None or latest_report.is_outdated:
        code = RequirementCode.OUTDATED_REPORT if latest_report else RequirementCode.MISSING_REPORT
        requirements.append({"code": code, "filter_id": None, "serial": None})
    return requirements
