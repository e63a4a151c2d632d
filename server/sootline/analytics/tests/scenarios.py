"""Takes jobs through the real services at chosen times."""

from datetime import datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import time_machine

from sootline.analytics.services.stored_figures import store_stale_figures
from sootline.jobs.models import JobAction
from sootline.jobs.services.quality_check import update_qc_values
from sootline.jobs.services.reports import upload_report
from sootline.jobs.services.transitions import transition_job
from sootline.jobs.tests.factories import add_after_image, create_job
from sootline.jobs.tests.files import build_pdf_file


def parse_india_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Asia/Kolkata"))


NOW = parse_india_time("2027-01-20 12:00")


def build_values(before_kpa=20, after_kpa=5, failure_reason=None, **values):
    return {
        "back_pressure_before_kpa": Decimal(before_kpa),
        "back_pressure_after_kpa": Decimal(after_kpa),
        "weight_before_kg": Decimal("14.820"),
        "weight_after_kg": Decimal("14.550"),
        "qc_pass": failure_reason is None,
        "failure_reason": failure_reason,
        **values,
    }


NOT_CLEANED = build_values(8, 8, "cracked", is_not_cleaned=True)


class TimedJob:
    """Each step's `hours` is the time that the job spent in the stage that the step ends."""

    def __init__(self, submitted_at, *, oem_user, admin_user, staff_user, **fields):
        self.oem_user, self.admin_user, self.staff_user = oem_user, admin_user, staff_user
        self.time = parse_india_time(submitted_at)
        with time_machine.travel(self.time, tick=False):
            self.job = create_job(
                oem_user=oem_user, admin_user=admin_user, staff_user=staff_user, **fields
            )

    def apply_action(self, action, hours, actor=None, **arguments):
        self.time += timedelta(hours=hours)
        with time_machine.travel(self.time, tick=False):
            self.job = transition_job(
                job_id=self.job.id, actor=actor or self.staff_user, action=action, **arguments
            ).job
        # The test's transaction never commits, so the task is not enqueued.
        store_stale_figures()

    def start_quality_check(self, transferring_user=None):
        self.apply_action(JobAction.APPROVE, 6, self.admin_user)
        centre_id = self.staff_user.centre_id
        first_centre_id = (transferring_user or self.staff_user).centre_id
        self.apply_action(JobAction.SELECT_CENTRE, 12, self.oem_user, centre_id=first_centre_id)
        if transferring_user:
            self.apply_action(
                JobAction.TRANSFER, 18, transferring_user, centre_id=centre_id, note="Full"
            )
        self.apply_action(JobAction.ACCEPT, 6)
        for hours in (12, 24, 24):
            self.apply_action(JobAction.ADVANCE, hours)

    def record_values(self, values_by_serial):
        with time_machine.travel(self.time, tick=False):
            for serial, values in values_by_serial.items():
                job_filter = self.job.filters.get(serial=serial)
                update_qc_values(
                    job_id=self.job.id,
                    filter_id=job_filter.id,
                    values=values,
                    actor=self.staff_user,
                )
                add_after_image(job_filter, self.staff_user)

    def rework_filters(self):
        """Go from QualityCheck to Processing and back."""
        self.apply_action(JobAction.REWORK, 12, note="Still restricted")
        self.apply_action(JobAction.ADVANCE, 24)

    def dispute_delivery(self):
        """Go from Delivered through Disputed and Processing to QualityCheck."""
        self.apply_action(JobAction.DISPUTE, 24, self.oem_user, note="The lamp came back")
        self.apply_action(JobAction.ADVANCE, 12)
        self.apply_action(JobAction.ADVANCE, 24)

    def deliver_results(self, values_by_serial):
        """Go from QualityCheck to Delivered."""
        self.record_values(values_by_serial)
        upload_report(job_id=self.job.id, file=build_pdf_file(), actor=self.staff_user)
        self.apply_action(JobAction.ADVANCE, 12)
        self.apply_action(JobAction.ADVANCE, 24)
