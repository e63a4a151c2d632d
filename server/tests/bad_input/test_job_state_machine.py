"""Random sequences of requests on one job, checked against a model of its QC data."""

from itertools import pairwise

from django.db import transaction
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from sootline.accounts.tests.clients import create_api_client
from sootline.jobs.models import CLOSED_STATUSES, QC_STATUSES, JobAction, JobStatus
from sootline.jobs.tests import api
from sootline.jobs.tests.factories import PASSING_VALUES, SERIALS, create_job, list_filters
from sootline.jobs.transition_table import TRANSITIONS
from sootline.jobs.views.actions import ACTION_SERIALIZERS
from tests.bad_input.settings import build_settings
from tests.conftest import USER_FIXTURES

START_STATUSES = ["QualityCheck", "Delivered", "Processing", "CentreSelected", "Submitted"]
TABLE_ROWS = {(row.from_status, row.action, row.to_status) for row in TRANSITIONS}
FILTER_INDEXES = range(len(SERIALS))

filter_indexes = st.sampled_from(FILTER_INDEXES)
filter_index_sets = st.sets(filter_indexes, min_size=1)
centre_names = st.sampled_from(["centre", "other_centre"])


class JobStateMachine(RuleBasedStateMachine):
    def __init__(self, records, clients):
        super().__init__()
        self.records, self.clients = records, clients
        self.savepoint_id = transaction.savepoint()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    @initialize(status=st.sampled_from(START_STATUSES))
    def create_job(self, status):
        self.job = create_job(
            status,
            oem_user=self.records.oem_user,
            admin_user=self.records.admin_user,
            staff_user=self.records.technician,
        )
        self.filters = list_filters(self.job)
        # The model: which values and after images each filter's latest round has.
        self.values = [dict(PASSING_VALUES) if status == "Delivered" else {} for _ in SERIALS]
        self.image_ids = [
            [image.id for image in self.job.images.filter(qc_round__filter=job_filter)]
            for job_filter in self.filters
        ]
        self.has_current_report = status == "Delivered"
        self.disputed_indexes = set()
        if status == JobStatus.QUALITY_CHECK:
            self.request_delivery_with_each_omission(index=-1, cleared_field="qc_pass")

    @property
    def staff_client(self):
        is_transferred = self.job.centre_id == self.records.other_centre.id
        return self.clients["other_technician" if is_transferred else "technician"]

    @property
    def is_ready_for_delivery(self):
        has_values = all(values == PASSING_VALUES for values in self.values)
        return has_values and all(self.image_ids) and self.has_current_report

    @rule(
        user_name=st.sampled_from(list(USER_FIXTURES.values())),
        action=st.sampled_from(list(ACTION_SERIALIZERS)),
        to_status=st.sampled_from(JobStatus.values),
        centre_name=centre_names,
        indexes=filter_index_sets,
    )
    def request_any_action(self, user_name, **arguments):
        self.post_action(self.clients[user_name], **arguments)

    @precondition(lambda self: self.job.status not in (JobStatus.CLOSED, JobStatus.CANCELLED))
    @rule(data=st.data(), centre_name=centre_names, indexes=filter_index_sets)
    def request_offered_action(self, data, **arguments):
        """Cancelling is left to `request_any_action`, because it would end most sequences."""
        offers = []
        for client in (self.staff_client, self.clients["oem_user"], self.clients["admin_user"]):
            detail = client.get(f"/api/jobs/{self.job.id}").json()
            offers += [
                (client, action, detail["next_status"])
                for action in detail.get("allowed_actions", [])
                if action != JobAction.CANCEL
            ]
        client, action, to_status = offers[data.draw(st.integers(0, len(offers) - 1))]
        self.post_action(client, action=action, to_status=to_status, **arguments)

    @precondition(lambda self: self.job.accepted_at)
    @rule(index=filter_indexes, cleared_field=st.sampled_from([None, *PASSING_VALUES]))
    def write_qc_values(self, index, cleared_field):
        body = PASSING_VALUES | ({cleared_field: None} if cleared_field else {})
        response = api.patch_filter(self.staff_client, self.filters[index], **body)
        if response.status_code == 200 and body != self.values[index]:
            self.values[index] = body
            self.record_qc_change()

    @precondition(lambda self: self.job.accepted_at)
    @rule(index=filter_indexes)
    def add_after_image(self, index):
        response = api.post_after_image(self.staff_client, self.filters[index])
        if response.status_code == 201:
            self.image_ids[index].append(response.json()["id"])
            self.record_qc_change()

    @precondition(lambda self: any(self.image_ids))
    @rule(index=filter_indexes)
    def delete_after_images(self, index):
        for image_id in list(self.image_ids[index]):
            response = self.staff_client.delete(f"/api/jobs/{self.job.id}/images/{image_id}")
            if response.status_code == 204:
                self.image_ids[index].remove(image_id)
                self.record_qc_change()

    @precondition(lambda self: self.job.accepted_at)
    @rule()
    def upload_report(self):
        if api.post_report(self.staff_client, self.job).status_code == 201:
            assert self.job.status in QC_STATUSES
            self.has_current_report = True

    @precondition(lambda self: self.job.status in QC_STATUSES and not self.is_ready_for_delivery)
    @rule()
    def complete_qc(self):
        for index in FILTER_INDEXES:
            self.write_qc_values(index, cleared_field=None)
            self.add_after_image(index)
        self.upload_report()

    @precondition(lambda self: self.job.status == JobStatus.QUALITY_CHECK)
    @rule()
    def request_delivery(self):
        response = self.post_action(self.staff_client, action="advance", to_status="Delivery")
        assert response.status_code == (200 if self.is_ready_for_delivery else 422)

    @precondition(lambda self: self.job.status == JobStatus.QUALITY_CHECK)
    @rule(index=filter_indexes, cleared_field=st.sampled_from(list(PASSING_VALUES)))
    def request_delivery_with_each_omission(self, index, cleared_field):
        """Random steps seldom leave exactly one requirement unmet."""
        self.complete_qc()
        self.write_qc_values(index, cleared_field)
        self.upload_report()
        self.request_delivery()

        self.write_qc_values(index, cleared_field=None)
        self.delete_after_images(index)
        self.upload_report()
        self.request_delivery()

        # Only the report is now out of date.
        self.add_after_image(index)
        self.request_delivery()

    @precondition(lambda self: self.job.centre_id and self.job.status not in CLOSED_STATUSES)
    @rule()
    def deactivate_and_reactivate_centre(self):
        for is_active in (False, True):
            path = f"/api/centres/{self.job.centre_id}"
            assert (
                self.clients["admin_user"].patch(path, {"is_active": is_active}).status_code == 200
            )
        self.job.refresh_from_db()

    def post_action(self, client, *, action, to_status, centre_name="centre", indexes=()):
        from_status = self.job.status
        response = api.post_action(
            client,
            self.job,
            action.replace("_", "-"),
            to_status=to_status,
            reason="A reason",
            centre_id=getattr(self.records, centre_name).id,
            filter_ids=[self.filters[index].id for index in indexes],
        )
        self.job.refresh_from_db()
        assert response.status_code in (200, 403, 404, 409, 422)
        if response.status_code != 200:
            assert self.job.status == from_status
            return response
        if action == JobAction.DISPUTE:
            self.disputed_indexes = indexes
        elif action == JobAction.REWORK:
            self.start_rounds(indexes)
        elif (from_status, self.job.status) == (JobStatus.DISPUTED, JobStatus.PROCESSING):
            self.start_rounds(self.disputed_indexes)
        return response

    def start_rounds(self, indexes):
        for index in indexes:
            self.values[index], self.image_ids[index] = {}, []
        self.record_qc_change()

    def record_qc_change(self):
        assert self.job.status in QC_STATUSES
        self.has_current_report = False

    @invariant()
    def check_events_replay_to_the_status(self):
        events = self.job.events.order_by("sequence")
        rows = list(events.values_list("from_status", "action", "to_status", named=True))

        assert rows[0] == (None, JobAction.SUBMIT, JobStatus.SUBMITTED)
        for earlier, later in pairwise(rows):
            assert later.from_status == earlier.to_status
            assert later in TABLE_ROWS
        assert rows[-1].to_status == self.job.status

    @precondition(lambda self: self.job.status in ("Delivery", "Delivered", "Disputed", "Closed"))
    @invariant()
    def check_delivery_has_qc_and_report(self):
        detail = api.get_detail(self.clients["oem_user"], self.job)
        pictured_rounds = {
            (image["filter_id"], image["round_number"]) for image in detail["images"]
        }

        assert self.is_ready_for_delivery
        assert detail["report"]["is_outdated"] is False
        for row in detail["filters"]:
            assert None not in [row[field] for field in PASSING_VALUES]
            assert (row["id"], row["round_number"]) in pictured_rounds


def test_events_replay_and_delivery_needs_qc_and_report(records):
    clients = {name: create_api_client(getattr(records, name)) for name in USER_FIXTURES.values()}

    run_state_machine_as_test(
        lambda: JobStateMachine(records, clients),
        settings=build_settings(example_count=15, stateful_step_count=25),
    )
