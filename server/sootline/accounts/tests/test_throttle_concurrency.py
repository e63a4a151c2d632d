"""Simultaneous requests, each on its own database connection."""

from collections import Counter
from functools import partial

import pytest

from sootline.accounts.tests.clients import (
    post_acceptance,
    post_login,
    post_reset,
    post_reset_request,
)
from sootline.accounts.tests.factories import PASSWORD, TechnicianFactory
from sootline.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 12
LIMIT = 3
EMAIL = "ravi@example.com"


def count_statuses(send_requests):
    return Counter(response.status_code for response in run_concurrently(send_requests))


@pytest.mark.parametrize(
    ("scope", "send_request", "admitted_status"),
    [
        ("failed_sign_in_account", partial(post_login, EMAIL, "wrong"), 401),
        ("failed_sign_in_address", partial(post_login, EMAIL, "wrong"), 401),
        ("failed_code_account", partial(post_reset, EMAIL, "000000"), 400),
        ("failed_code_address", partial(post_acceptance, EMAIL, "AAAA-AAAA"), 400),
        ("reset_request_account", partial(post_reset_request, EMAIL), 204),
    ],
)
def test_simultaneous_requests_stop_at_the_limit(
    scope, send_request, admitted_status, set_throttle_rate
):
    set_throttle_rate("failed_sign_in_account", "100/hour")
    set_throttle_rate(scope, f"{LIMIT}/hour")

    statuses = count_statuses([send_request] * REQUEST_COUNT)

    assert statuses == {admitted_status: LIMIT, 429: REQUEST_COUNT - LIMIT}


def test_workshop_signs_in_simultaneously_from_one_address():
    users = TechnicianFactory.create_batch(REQUEST_COUNT)

    statuses = count_statuses([partial(post_login, user.email, PASSWORD) for user in users])

    assert statuses == {200: REQUEST_COUNT}
