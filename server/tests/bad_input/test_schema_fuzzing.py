"""Schemathesis over openapi.yaml, as each role.

Each row of the permission table supplies real ids and a valid body, so that generated input gets
past 404 and the required fields.
"""

import json
from urllib.parse import urlsplit

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import Phase, given
from hypothesis import strategies as st
from rest_framework.renderers import JSONRenderer
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from sootline.accounts.tokens import create_session
from sootline.core.tests.permission_table import load_permission_rows
from tests.bad_input.settings import build_settings

ROLE_FIXTURES = ("oem_user", "admin_user", "centre_manager", "technician")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

pytestmark = pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    schema.app = get_wsgi_application()
    return schema


@pytest.fixture(autouse=True)
def keep_connection_open():
    """As Django's test client does; otherwise a request would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def access_tokens(records):
    return [create_session(getattr(records, name))["access"] for name in ROLE_FIXTURES]


def get_path_parameters(route, path):
    segments = zip(route.split("/"), urlsplit(path).path.split("/"), strict=True)
    return {name.strip("{}"): value for name, value in segments if name.startswith("{")}


def get_valid_body(route_request):
    if route_request.format == "json":
        return json.loads(JSONRenderer().render(route_request.data or {}))
    return {
        field: value.read() if field == "file" else str(value)
        for field, value in route_request.data.items()
    }


@st.composite
def generate_case(draw, operation, path_parameters, valid_body):
    """Draw a request. Half of the bodies are `valid_body` with one generated field."""
    modes = st.sampled_from(GenerationMode)
    case = draw(modes.flatmap(operation.as_strategy))
    if path_parameters and draw(st.integers(0, 9)) < 9:
        case.path_parameters = path_parameters
    if isinstance(case.body, dict) and case.body and not draw(st.booleans()):
        field = draw(st.sampled_from(sorted(case.body)))
        case.body = {**valid_body, field: case.body[field]}
    return case


def check_response(case, access_token):
    with transaction.atomic():
        response = case.call(headers={"Authorization": f"Bearer {access_token}"})
        case.validate_response(response, checks=CHECKS)
        # Foreign keys are otherwise checked at the commit, which never comes.
        if case.method != "GET" and response.status_code < 300:
            connection.check_constraints()
        transaction.set_rollback(True)


@pytest.mark.parametrize("row", load_permission_rows(), ids=lambda row: f"{row.method} {row.route}")
def test_generated_input_gets_no_5xx_and_no_response_outside_the_schema(
    row, schema, records, access_tokens
):
    route_request = row.build_request(records)
    operation = schema[row.route][row.method]
    has_input = bool(operation.body or operation.query)
    cases = generate_case(
        operation,
        get_path_parameters(row.route, route_request.path),
        get_valid_body(route_request),
    )

    @build_settings(example_count=8 if has_input else 2, phases=[Phase.generate])
    @given(cases)
    def check_case(case):
        for access_token in access_tokens:
            check_response(case, access_token)

    check_case()
