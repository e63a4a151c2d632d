"""What a transition does to a job and its records, once `transition_job` has allowed it."""

from collections.abc import Collection

from django.utils import timezone

from sootline.accounts.models import User
from sootline.analytics.services.stale_figures import mark_figures_stale
from sootline.centres.models import Centre
from sootline.jobs.models import Filter, Job, JobAction, JobStatus, StageEvent, Transfer
from sootline.jobs.selectors.records import JobRecords
from sootline.jobs.services.rounds import release_rounds, start_rounds
from sootline.jobs.transition_table import Transition
from sootline.notifications.services import notify_job_transition


def apply_transition(
    *,
    records: JobRecords,
    actor: User,
    transition: Transition,
    note: str = "",
    centre: Centre | None = None,
    filters: Collection[Filter] = (),
) -> StageEvent:
    job, now = records.job, timezone.now()
    former_centre = job.centre
    job.event_count += 1
    event = StageEvent.objects.create(
        job=job,
        sequence=job.event_count,
        action=transition.action,
        from_status=transition.from_status,
        to_status=transition.to_status,
        actor=actor,
        note=note,
        filter_ids=[job_filter.id for job_filter in filters],
        stage_duration=now - job.status_changed_at,
        occurred_at=now,
    )

    failed_serials: list[str] = []
    match transition.from_status, transition.to_status:
        case _, JobStatus.APPROVED | JobStatus.CENTRE_SELECTED:
            job.centre = centre
        case _, JobStatus.ACCEPTED:
            job.accepted_at = now
        case JobStatus.QUALITY_CHECK, JobStatus.PROCESSING:
            start_rounds(job=job, filters=filters, now=now)
        # A dispute's rounds start only here, because an admin may still decline the dispute.
        case JobStatus.DISPUTED, JobStatus.PROCESSING:
            start_rounds(job=job, filters=list_disputed_filters(job), now=now)
            # The promise was about the delivery that has taken place.
            job.promised_date, job.is_overdue_reminder_sent = None, False
        case _, JobStatus.DELIVERY:
            failed_serials = release_rounds(records=records, now=now)
        case _, JobStatus.DELIVERED:
            job.first_delivered_at = job.first_delivered_at or now
            job.is_vehicle_off_road = False
        case _, JobStatus.CANCELLED:
            job.is_vehicle_off_road = False
        case _, JobStatus.CLOSED:
            job.closed_at = now

    if former_centre and centre:
        Transfer.objects.create(
            job=job,
            event=event,
            from_centre=former_centre,
            to_centre=centre,
            reason=note,
            occurred_at=now,
        )
    job.status = transition.to_status
    job.status_changed_at = job.updated_at = now
    job.is_stage_reminder_sent = False
    job.save()
    mark_figures_stale(job=job)
    notify_job_transition(
        job=job,
        event=event,
        former_centre_id=former_centre.id if former_centre else None,
        failed_serials=failed_serials,
    )
    return event


def list_disputed_filters(job: Job) -> list[Filter]:
    dispute = job.events.filter(action=JobAction.DISPUTE).latest("sequence")
    return list(job.filters.filter(id__in=dispute.filter_ids))
