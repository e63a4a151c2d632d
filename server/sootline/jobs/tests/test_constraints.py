"""The database refuses these rows even when no service is involved."""

import pytest
from django.db import IntegrityError
from django.utils import timezone

from sootline.jobs.models import Filter, Job, JobImage, QcRound, StageEvent


@pytest.mark.parametrize(
    ("model", "changes", "constraint"),
    [
        (Job, {"status": "Lost"}, "job_status_valid"),
        (Job, {"centre": None}, "job_centre_matches_status"),
        (Job, {"status": "Closed"}, "job_closed_at_matches_status"),
        (Filter, {"serial": "AB-1001"}, "filter_serial_unique_in_job"),
        (Filter, {"serial": "ab"}, "filter_serial_valid"),
        (QcRound, {"weight_after_kg": 0}, "qc_round_measurements_positive"),
        (QcRound, {"qc_pass": False}, "qc_round_failure_has_reason"),
        (QcRound, {"failure_reason": "melted"}, "qc_round_failure_has_reason"),
        (QcRound, {"is_not_cleaned": True}, "qc_round_not_cleaned_is_unchanged_failure"),
        (QcRound, {"released_at": timezone.now()}, "qc_round_released_is_complete"),
        (JobImage, {"kind": "after"}, "job_image_round_matches_kind"),
        (JobImage, {"job": None}, "job_image_held_or_attached"),
        (StageEvent, {"stage_duration": None}, "stage_event_ends_a_stage"),
    ],
)
def test_invalid_row_is_refused(model, changes, constraint, qc_job):
    with pytest.raises(IntegrityError, match=constraint):
        model.objects.update(**changes)
