from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ErrorDetail, ValidationError

from sootline.accounts.models import User
from sootline.core.errors import InvalidFieldError
from sootline.jobs.errors import VersionConflictError
from sootline.jobs.models import MEASUREMENT_FIELDS, MEASUREMENT_PAIRS, Job
from sootline.jobs.selectors.quality_check import count_pending_filters
from sootline.jobs.services.access import get_round, lock_job_for_staff, require_editable_round
from sootline.jobs.services.changes import save_job_changes
from sootline.jobs.services.reports import mark_report_outdated

VALUE_FIELDS = (
    *MEASUREMENT_FIELDS,
    "cleaning_method",
    "qc_pass",
    "failure_reason",
    "failure_note",
    "is_not_cleaned",
)

QcValues = Mapping[str, Any]


@transaction.atomic
def update_qc_values(
    *,
    job_id: UUID,
    filter_id: UUID,
    values: QcValues,
    actor: User,
    version: int | None = None,
    round_number: int | None = None,
    is_increase_confirmed: bool = False,
) -> Job:
    """Write `values`, any subset of VALUE_FIELDS, to the filter's open round."""
    job = lock_job_for_staff(job_id=job_id, actor=actor)
    qc_round = get_round(job=job, filter_id=filter_id, round_number=round_number)
    job_filter = qc_round.filter

    old_values = {field: getattr(qc_round, field) for field in VALUE_FIELDS}
    new_values = merge_values(old_values=old_values, changes=values)
    # This precedes the other checks, so that a retry after a lost response always succeeds.
    if new_values == old_values:
        return job
    require_editable_round(job=job, qc_round=qc_round)
    if version not in (None, job_filter.version):
        raise VersionConflictError(
            f"version is {version}, but filter {job_filter.serial} is at {job_filter.version}."
        )
    validate_verdict(new_values)
    if not is_increase_confirmed:
        validate_no_increase(old_values=old_values, new_values=new_values)

    for field, value in new_values.items():
        setattr(qc_round, field, value)
    qc_round.checked_by = actor
    qc_round.checked_at = timezone.now()
    qc_round.save()
    job_filter.version += 1
    job_filter.save(update_fields=["version"])
    record_qc_change(job=job)
    return job


def record_qc_change(*, job: Job) -> None:
    """Save and publish the effects of a change to the locked job's QC values or after images."""
    mark_report_outdated(job=job)
    save_job_changes(job, pending_qc_count=count_pending_filters(job=job))


def merge_values(*, old_values: QcValues, changes: QcValues) -> dict[str, Any]:
    values = {**old_values, **changes}
    for before_field, after_field in MEASUREMENT_PAIRS:
        if values["is_not_cleaned"]:
            values[after_field] = values[before_field]
        elif old_values["is_not_cleaned"]:
            # The stored after value was a copy, and must not pass for a measurement.
            values[after_field] = changes.get(after_field)
    if values["is_not_cleaned"]:
        values["cleaning_method"] = None
    if values["is_not_cleaned"] and not changes.get("qc_pass"):
        values["qc_pass"] = False
    if values["qc_pass"] is not False:
        values |= {"failure_reason": None, "failure_note": ""}
    return values


def validate_verdict(values: QcValues) -> None:
    if values["is_not_cleaned"] and values["qc_pass"]:
        raise InvalidFieldError(
            field="qc_pass",
            code="not_cleaned_cannot_pass",
            detail="qc_pass cannot be true while is_not_cleaned is true.",
        )
    if values["qc_pass"] is False and not values["failure_reason"]:
        raise InvalidFieldError(
            field="failure_reason",
            code="failure_reason_required",
            detail="failure_reason is required for a filter that failed or was not cleaned.",
        )


def validate_no_increase(*, old_values: QcValues, new_values: QcValues) -> None:
    """Refuse an after value above its before value, unless that same pair is already stored."""
    errors = {}
    for before_field, after_field in MEASUREMENT_PAIRS:
        before, after = new_values[before_field], new_values[after_field]
        is_changed = (before, after) != (old_values[before_field], old_values[after_field])
        if is_changed and before and after and after > before:
            detail = (
                f"{after_field} {after} is above {before}; set is_increase_confirmed to keep it."
            )
            errors[after_field] = ErrorDetail(detail, "after_above_before")
    if errors:
        raise ValidationError(errors)
