from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction

from sootline.accounts.models import User
from sootline.jobs.errors import MissingRequirementsError
from sootline.jobs.models import Report, ReportSource
from sootline.jobs.selectors.records import JobRecords
from sootline.jobs.services.access import lock_job_for_staff, require_qc_status
from sootline.jobs.services.reports import get_next_revision, store_report
from sootline.reports.pdf.certificate import render_certificate
from sootline.reports.selectors import get_certificate


@transaction.atomic
def generate_report(*, job_id: UUID, actor: User) -> Report:
    """Render the job's QC data as the report's next revision.

    The job stays locked meanwhile, so a concurrent QC change waits and then outdates the report.
    """
    job = lock_job_for_staff(job_id=job_id, actor=actor)
    require_qc_status(job=job)
    requirements = JobRecords(job).list_missing_requirements()
    if filter_requirements := [row for row in requirements if row["filter_id"]]:
        raise MissingRequirementsError(filter_requirements)
    certificate = get_certificate(job=job, revision=get_next_revision(job=job), issuer=actor)
    file = ContentFile(render_certificate(certificate))
    return store_report(job=job, file=file, source=ReportSource.GENERATED, actor=actor)
