from uuid import UUID

from django.core.files import File
from django.db import transaction
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from sootline.accounts.models import User
from sootline.core.errors import InvalidFieldError
from sootline.jobs.limits import MAX_REPORT_BYTES
from sootline.jobs.models import Job, Report, ReportSource
from sootline.jobs.services.access import lock_job_for_staff, require_qc_status
from sootline.jobs.services.changes import save_job_changes
from sootline.jobs.services.uploads import validate_file_size


@transaction.atomic
def upload_report(*, job_id: UUID, file: "File[bytes]", actor: User) -> Report:
    job = lock_job_for_staff(job_id=job_id, actor=actor)
    require_qc_status(job=job)
    validate_file_size(file=file, max_bytes=MAX_REPORT_BYTES)
    validate_pdf(file)
    return store_report(job=job, file=file, source=ReportSource.UPLOADED, actor=actor)


def get_next_revision(*, job: Job) -> int:
    """Return the revision that `store_report` will assign while the job stays locked."""
    return job.reports.count() + 1


def mark_report_outdated(*, job: Job) -> None:
    job.reports.filter(is_outdated=False).update(is_outdated=True)


def store_report(*, job: Job, file: "File[bytes]", source: ReportSource, actor: User) -> Report:
    """Store the PDF `file` as the locked job's next revision."""
    mark_report_outdated(job=job)
    report = Report(
        job=job,
        revision=get_next_revision(job=job),
        source=source,
        size_bytes=file.size,
        created_by=actor,
    )
    report.file = File(file, name=f"{report.id}.pdf")
    report.save()
    save_job_changes(job)
    return report


def validate_pdf(file: "File[bytes]") -> None:
    """Require a PDF with a page. One with only an owner password opens, and is accepted."""
    file.seek(0)
    try:
        is_readable = b"%PDF-" in file.read(1024) and len(PdfReader(file).pages) > 0
    except FileNotDecryptedError as error:
        raise InvalidFieldError(
            field="file", code="encrypted_pdf", detail="The PDF needs a password to open."
        ) from error
    # On malformed input pypdf raises built-in exceptions of many types besides its own.
    except Exception:
        is_readable = False
    if not is_readable:
        raise InvalidFieldError(
            field="file", code="invalid_pdf", detail="file is not a readable PDF."
        )
