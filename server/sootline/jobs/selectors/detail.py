"""The JobDetail response, built as plain data in a fixed number of queries."""

from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.change_rules import CONTENT_RULE, PROMISED_DATE_RULE, VEHICLE_OFF_ROAD_RULE
from sootline.jobs.image_urls import ImageUrlBuilder
from sootline.jobs.models import QC_STATUSES, Job, JobAction
from sootline.jobs.selectors.files import describe_image, describe_report
from sootline.jobs.selectors.filters import can_edit_qc, describe_filters
from sootline.jobs.selectors.lists import SUMMARY_COLUMNS, describe_job_rows
from sootline.jobs.selectors.parties import describe_parties
from sootline.jobs.selectors.promised_dates import suggest_promised_date
from sootline.jobs.selectors.records import JobRecords
from sootline.jobs.selectors.scope import get_visible_jobs, is_job_visible, is_result_visible
from sootline.jobs.selectors.timeline import describe_timeline
from sootline.jobs.transition_table import get_transitions


def get_job_for_detail(*, job_id: UUID, actor: User) -> Job:
    """Return a visible job with the relations that `describe_job` reads."""
    jobs = get_visible_jobs(actor=actor).select_related("centre", "created_by")
    return get_object_or_404(jobs, id=job_id)


def describe_job(
    *, records: JobRecords, actor: User, image_urls: ImageUrlBuilder
) -> dict[str, Any]:
    job = records.job
    summary_row = {column: getattr(job, column) for column in SUMMARY_COLUMNS}
    summary_row["centre_name"] = job.centre and job.centre.name
    [summary] = describe_job_rows(rows=[summary_row], actor=actor, image_urls=image_urls)
    return {
        **summary,
        "year": job.year,
        "odometer_km": job.odometer_km,
        "engine_hours": job.engine_hours,
        "notes": job.notes,
        "closed_at": job.closed_at,
        "comment_count": job.comment_count,
        "suggested_promised_date": suggest_promised_date(job=job, actor=actor),
        **describe_parties(job),
        **describe_work(records=records, actor=actor, image_urls=image_urls),
        **describe_timeline(job=job, actor=actor),
        **describe_actions(job=job, actor=actor),
    }


def describe_work(
    *, records: JobRecords, actor: User, image_urls: ImageUrlBuilder
) -> dict[str, Any]:
    job, rounds = records.job, records.rounds
    reports = [row for row in records.reports if is_result_visible(result=row, actor=actor)]
    has_requirements = actor.role != Role.OEM and job.status in QC_STATUSES
    # Images without a round come first.
    visible_rounds = [None, *(row for row in rounds if is_result_visible(result=row, actor=actor))]
    return {
        "filters": describe_filters(job=job, rounds=rounds, actor=actor),
        "images": [
            describe_image(image=image, qc_round=qc_round, image_urls=image_urls)
            for qc_round in visible_rounds
            for image in records.images
            if image.qc_round_id == (qc_round and qc_round.id)
        ],
        "report": describe_report(reports[-1]) if reports else None,
        "earlier_reports": [describe_report(report) for report in reports[:-1]],
        "missing_requirements": records.list_missing_requirements() if has_requirements else [],
    }


def describe_actions(*, job: Job, actor: User) -> dict[str, Any]:
    # The response to a transfer or a rejection describes a job that its actor no longer sees.
    is_visible = is_job_visible(job=job, actor=actor)
    transitions = get_transitions(status=job.status, role=actor.role) if is_visible else {}
    advance = transitions.get(JobAction.ADVANCE)
    return {
        "allowed_actions": list(transitions),
        "next_status": advance and advance.to_status,
        "can_edit_qc": can_edit_qc(job=job, actor=actor),
        "can_edit": CONTENT_RULE.is_allowed(role=actor.role, status=job.status),
        "can_change_promised_date": PROMISED_DATE_RULE.is_allowed(
            role=actor.role, status=job.status
        ),
        "can_mark_vehicle_off_road": VEHICLE_OFF_ROAD_RULE.is_allowed(
            role=actor.role, status=job.status
        ),
    }
