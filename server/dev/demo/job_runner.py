"""Takes one planned job through the real services, each step at its own time."""

from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from typing import Any
from uuid import uuid4

import time_machine
from django.core.files.base import ContentFile

from dev.demo.accounts import DemoAccounts
from dev.demo.actions import COMMENTS, POSTPONEMENT_REASON, TRANSITIONS, Actor
from dev.demo.directory import NAVI_MUMBAI
from dev.demo.filter_images import FilterCondition, draw_filter_photo
from dev.demo.logistics import generate_shipment, get_promised_date
from dev.demo.plans import JobPlan, Outcome, Step
from dev.demo.report_pdf import ReportRow, render_report
from sootline.accounts.models import User
from sootline.analytics.services.stored_figures import store_stale_figures
from sootline.jobs.models import CleaningMethod, FilterType, JobAction
from sootline.jobs.services.comments import create_comment
from sootline.jobs.services.images import upload_after_image, upload_intake_image
from sootline.jobs.services.promised_dates import change_promised_date
from sootline.jobs.services.quality_check import update_qc_values
from sootline.jobs.services.reports import upload_report
from sootline.jobs.services.submission import JobSubmission, submit_job
from sootline.jobs.services.transitions import transition_job
from sootline.reports.services import generate_report

PHOTO_VARIANT_COUNT = 5
KM_PER_DAY = 310
ENGINE_HOURS_PER_DAY = 8
# Older jobs get an uploaded report, which is much quicker to make.
GENERATED_REPORT_MAX_AGE = timedelta(days=6)
CLEANING_METHODS = (CleaningMethod.THERMAL, CleaningMethod.PNEUMATIC, CleaningMethod.AQUEOUS)


class JobRunner:
    def __init__(self, plan: JobPlan, accounts: DemoAccounts, random: Random) -> None:
        self.plan = plan
        self.accounts = accounts
        self.random = random
        self.job_id = uuid4()
        self.filter_ids = {serial: uuid4() for serial in plan.vehicle.serials}
        self.unchecked_serials = list(plan.vehicle.serials)
        self.report_rows: dict[str, ReportRow] = {}
        self.actors: dict[Actor, User] = {
            "owner": accounts.users[plan.vehicle.organisation.owner],
            "admin": accounts.admin,
            "manager": accounts.users[plan.centre.manager],
            "technician": accounts.users[plan.centre.technician],
            "busy_centre_manager": accounts.users[NAVI_MUMBAI.manager],
        }

    def run_steps(self, step_times: list[datetime]) -> None:
        for step, step_time in zip(self.plan.steps, step_times, strict=True):
            with time_machine.travel(step_time):
                self._run_step(step)
        # No worker runs while the data is seeded.
        store_stale_figures()

    def _run_step(self, step: Step) -> None:
        if step is Step.SUBMIT:
            self._submit_job()
        elif step is Step.CHECK_FIRST_FILTER:
            self._check_next_filter()
        elif step is Step.CHECK_FILTERS:
            while self.unchecked_serials:
                self._check_next_filter()
            if self.plan.time_since_last_step < GENERATED_REPORT_MAX_AGE:
                generate_report(job_id=self.job_id, actor=self.actors["technician"])
            else:
                self._upload_report()
        elif step is Step.POSTPONE:
            change_promised_date(
                job_id=self.job_id,
                promised_date=get_promised_date(self.plan) + timedelta(days=2),
                actor=self.actors["manager"],
                reason=POSTPONEMENT_REASON,
            )
        elif step in COMMENTS:
            author, text = COMMENTS[step]
            create_comment(
                job_id=self.job_id, comment_id=uuid4(), actor=self.actors[author], text=text
            )
        else:
            self._apply_transition(step)

    def _submit_job(self) -> None:
        vehicle, owner = self.plan.vehicle, self.actors["owner"]
        image_ids = [uuid4() for _ in range(max(self.plan.photo_count, len(vehicle.serials)))]
        photos = self._create_photos(FilterCondition.SOOTY, len(image_ids))
        for image_id, photo in zip(image_ids, photos, strict=True):
            upload_intake_image(job_id=self.job_id, image_id=image_id, file=photo, actor=owner)
        days_ago = self.plan.time_since_last_step.days
        odometer_km = max(0, vehicle.odometer_km - days_ago * KM_PER_DAY)
        submission: JobSubmission = {
            "id": self.job_id,
            "vehicle_registration": vehicle.registration,
            "make": vehicle.make,
            "model": vehicle.model,
            "year": vehicle.year,
            "odometer_km": self.plan.odometer_km or odometer_km,
            "engine_hours": vehicle.engine_hours
            and vehicle.engine_hours - days_ago * ENGINE_HOURS_PER_DAY,
            "notes": self.plan.notes,
            "is_vehicle_off_road": self.plan.is_vehicle_off_road,
            "filters": [
                {
                    "id": filter_id,
                    "serial": serial,
                    "type": get_filter_type(index),
                    "image_ids": image_ids[index : index + 1],
                }
                for index, (serial, filter_id) in enumerate(self.filter_ids.items())
            ],
            "image_ids": image_ids,
        }
        self.job, _ = submit_job(submission=submission, actor=owner)

    def _apply_transition(self, step: Step) -> None:
        transition = TRANSITIONS[step]
        arguments: dict[str, Any] = {}
        if transition.action in (JobAction.SELECT_CENTRE, JobAction.TRANSFER):
            centre = NAVI_MUMBAI if step is Step.SELECT_BUSY_CENTRE else self.plan.centre
            arguments["centre_id"] = self.accounts.centres[centre].id
        if transition.action in (JobAction.REWORK, JobAction.DISPUTE):
            self.unchecked_serials = [self.plan.vehicle.serials[0]]
            arguments["filter_ids"] = [self.filter_ids[self.plan.vehicle.serials[0]]]
        if step is Step.ACCEPT:
            arguments["promised_date"] = get_promised_date(self.plan)
        transition_job(
            job_id=self.job_id,
            actor=self.actors[transition.actor],
            action=transition.action,
            to_status=transition.to_status,
            note=transition.note,
            shipment=generate_shipment(step, self.random),
            **arguments,
        )

    def _check_next_filter(self) -> None:
        serial = self.unchecked_serials.pop(0)
        planned_outcome = None if self.report_rows else self.plan.first_outcome
        outcome = planned_outcome or generate_passing_outcome(self.random)
        clean_grams = Random(serial).randrange(11_200, 15_800, 10)
        row = ReportRow(
            serial=serial,
            back_pressures_kpa=(Decimal(str(outcome.before_kpa)), Decimal(str(outcome.after_kpa))),
            weights_kg=(
                Decimal(clean_grams + outcome.removed_grams) / 1000,
                Decimal(clean_grams) / 1000,
            ),
            has_passed=outcome.failure_reason is None,
        )
        self.report_rows[serial] = row
        target: dict[str, Any] = {
            "job_id": self.job_id,
            "filter_id": self.filter_ids[serial],
            "actor": self.actors["technician"],
        }
        condition = FilterCondition.CRACKED if outcome.is_not_cleaned else FilterCondition.CLEAN
        for photo in self._create_photos(condition, min(2, self.plan.photo_count)):
            upload_after_image(**target, image_id=uuid4(), file=photo)
        values = {
            "back_pressure_before_kpa": row.back_pressures_kpa[0],
            "back_pressure_after_kpa": row.back_pressures_kpa[1],
            "weight_before_kg": row.weights_kg[0],
            "weight_after_kg": row.weights_kg[1],
            "qc_pass": row.has_passed,
            "failure_reason": outcome.failure_reason,
            "is_not_cleaned": outcome.is_not_cleaned,
        }
        if not outcome.is_not_cleaned:
            values["cleaning_method"] = Random(serial).choice(CLEANING_METHODS)
        update_qc_values(**target, values=values)

    def _upload_report(self) -> None:
        vehicle, technician = self.plan.vehicle, self.actors["technician"]
        content = render_report(
            centre_name=self.plan.centre.name,
            details={
                "Ticket": self.job.ticket_number,
                "Customer GSTIN": vehicle.organisation.gstin,
                "Vehicle": f"{vehicle.registration}, {vehicle.make} {vehicle.model}",
                "Checked by": technician.name,
            },
            rows=list(self.report_rows.values()),
        )
        file = ContentFile(content, name="report.pdf")
        upload_report(job_id=self.job_id, file=file, actor=technician)

    def _create_photos(self, condition: FilterCondition, count: int) -> list["ContentFile[bytes]"]:
        return [
            ContentFile(draw_filter_photo(condition, variant), name="photo.jpg")
            for variant in self.random.sample(range(max(PHOTO_VARIANT_COUNT, count)), count)
        ]


def get_filter_type(filter_index: int) -> FilterType:
    return FilterType.DOC if filter_index == 1 else FilterType.DPF


def generate_passing_outcome(random: Random) -> Outcome:
    before_kpa = random.uniform(12, 21)
    after_kpa = before_kpa * random.uniform(0.2, 0.34)
    return Outcome(round(before_kpa, 1), round(after_kpa, 1), random.randrange(170, 380, 5))
