from functools import cached_property

from sootline.jobs.models import Job, JobImage, QcRound, Report
from sootline.jobs.requirements import MissingRequirement, find_missing_requirements
from sootline.jobs.selectors.files import list_job_images, list_reports
from sootline.jobs.selectors.filters import list_rounds


class JobRecords:
    """A job's rounds, images and reports, each read on first use and then kept.

    An instance lasts one request. A service that changes rows it has read here must change these
    objects too, since the response is built from them.
    """

    def __init__(self, job: Job) -> None:
        self.job = job

    @cached_property
    def rounds(self) -> list[QcRound]:
        return list_rounds(job=self.job)

    @cached_property
    def images(self) -> list[JobImage]:
        return list_job_images(job=self.job)

    @cached_property
    def reports(self) -> list[Report]:
        return list_reports(job=self.job)

    def list_open_rounds(self) -> list[QcRound]:
        return [qc_round for qc_round in self.rounds if not qc_round.finished_at]

    def list_missing_requirements(self) -> list[MissingRequirement]:
        return find_missing_requirements(
            open_rounds=self.list_open_rounds(),
            round_ids_with_images={image.qc_round_id for image in self.images},
            latest_report=self.reports[-1] if self.reports else None,
        )
