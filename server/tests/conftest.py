from types import SimpleNamespace

import pytest

from sootline.core.tests.permission_table import Actor

USER_FIXTURES = {
    Actor.OEM: "oem_user",
    Actor.OTHER_OEM: "other_oem_user",
    Actor.ADMIN: "admin_user",
    Actor.CENTRE_MANAGER: "centre_manager",
    Actor.TECHNICIAN: "technician",
    Actor.OTHER_TECHNICIAN: "other_technician",
}


@pytest.fixture
def records(request, db):
    """The argument of each PermissionRow's `build_request`."""
    names = ["organisation", "centre", "other_centre", *USER_FIXTURES.values()]
    return SimpleNamespace(**{name: request.getfixturevalue(name) for name in names})
