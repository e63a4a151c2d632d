"""Every method of every route, for every kind of actor.

Each app lists its rows in `tests/permission_rows.py`.
"""

import re

import pytest
from drf_spectacular.generators import EndpointEnumerator
from rest_framework.test import APIClient

from sootline.accounts.tests.clients import create_api_client
from sootline.core.tests.permission_table import Actor, load_permission_rows
from tests.conftest import USER_FIXTURES

ROWS = load_permission_rows()


class AllEndpointEnumerator(EndpointEnumerator):
    """Also lists views that are hidden from the schema, and fails on one that is not DRF's."""

    def should_include_endpoint(self, path, callback):
        return True


def remove_parameter_names(route):
    return re.sub(r"\{\w+\}", "{}", route)


def test_table_has_a_row_for_every_route_and_method():
    endpoints = AllEndpointEnumerator().get_api_endpoints()

    routes = {(method, remove_parameter_names(path)) for path, _, method, _ in endpoints}

    assert {(row.method, remove_parameter_names(row.route)) for row in ROWS} == routes


@pytest.mark.django_db
@pytest.mark.parametrize("actor", Actor)
@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.route}")
def test_route_returns_expected_status(row, actor, records):
    route_request = row.build_request(records)
    is_anonymous = actor == Actor.ANONYMOUS
    client = (
        APIClient() if is_anonymous else create_api_client(getattr(records, USER_FIXTURES[actor]))
    )

    send_request = getattr(client, row.method.lower())
    response = send_request(route_request.path, route_request.data, format=route_request.format)

    assert response.status_code == row.expected_statuses[actor]
