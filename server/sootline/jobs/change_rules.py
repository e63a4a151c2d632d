"""The changes to a job that leave its status as it is: who may make each, and when."""

from collections.abc import Collection
from typing import NamedTuple

from sootline.core.roles import STAFF_ROLES, Role
from sootline.jobs.models import EDITABLE_STATUSES, OPEN_STATUSES, PROMISED_STATUSES, JobStatus


class ChangeRule(NamedTuple):
    subject: str
    roles: Collection[str]
    statuses: Collection[str]

    def is_allowed(self, *, role: str, status: str) -> bool:
        return role in self.roles and status in self.statuses


CONTENT_RULE = ChangeRule("the job's content", (Role.OEM,), EDITABLE_STATUSES)
PROMISED_DATE_RULE = ChangeRule("promised_date", STAFF_ROLES, PROMISED_STATUSES)
SHIPMENT_RULE = ChangeRule("a shipment", STAFF_ROLES, OPEN_STATUSES)
VEHICLE_OFF_ROAD_RULE = ChangeRule(
    "is_vehicle_off_road", (Role.OEM,), set(OPEN_STATUSES) - {JobStatus.DELIVERED}
)
