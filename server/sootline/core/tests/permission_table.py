"""The row format of the permission table, which tests/test_permissions.py runs."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum
from importlib import import_module
from types import SimpleNamespace

from django.conf import settings


class Actor(StrEnum):
    ANONYMOUS = "anonymous"
    OEM = "oem"
    OTHER_OEM = "other_oem"
    ADMIN = "admin"
    CENTRE_MANAGER = "centre_manager"
    TECHNICIAN = "technician"
    OTHER_TECHNICIAN = "other_technician"


@dataclass(frozen=True)
class RouteRequest:
    path: str
    data: object = None
    format: str = "json"


@dataclass(frozen=True)
class PermissionRow:
    """One method of one route, and the status that each actor gets.

    `route` is the path as openapi.yaml spells it. `build_request` creates the records that a
    successful request needs. Its argument has `organisation`, `centre`, `other_centre`,
    `oem_user`, `other_oem_user`, `admin_user`, `centre_manager`, `technician` and
    `other_technician`.
    """

    method: str
    route: str
    build_request: Callable[[SimpleNamespace], RouteRequest] = field(repr=False)
    expected_statuses: dict[Actor, int]


def build_statuses(*, default, anonymous=401, staff=None, **statuses):
    """Return a status for every actor. `staff` sets both roles of the record's own centre."""
    if staff is not None:
        statuses = {"centre_manager": staff, "technician": staff, **statuses}
    overrides = {Actor(name): status for name, status in statuses.items()}
    return dict.fromkeys(Actor, default) | {Actor.ANONYMOUS: anonymous} | overrides


def load_permission_rows():
    return [
        row
        for path in sorted(settings.BASE_DIR.glob("sootline/*/tests/permission_rows.py"))
        for row in import_module(f"sootline.{path.parent.parent.name}.tests.permission_rows").ROWS
    ]
