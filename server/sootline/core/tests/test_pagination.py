from base64 import b64encode

import pytest
from django.utils import timezone

from sootline.accounts.tests.factories import OrganisationFactory
from sootline.core.tests.assertions import assert_error


def fetch_all_ids(client):
    ids, query = [], {"page_size": 2}
    while True:
        page = client.get("/api/organisations", query).json()
        ids += [row["id"] for row in page["results"]]
        if page["next"] is None:
            return ids
        query["cursor"] = page["next"]


def test_cursor_visits_every_row_once(admin_client):
    organisations = OrganisationFactory.create_batch(5)

    assert fetch_all_ids(admin_client) == [str(row.id) for row in reversed(organisations)]


def test_cursor_visits_rows_with_equal_timestamps_once(admin_client):
    organisations = OrganisationFactory.create_batch(5, created_at=timezone.now())

    assert fetch_all_ids(admin_client) == sorted(str(row.id) for row in organisations)


@pytest.mark.parametrize("cursor", ["é", "a", b64encode(b"p=not-a-date").decode()])
def test_invalid_cursor_returns_400(admin_client, cursor):
    response = admin_client.get("/api/organisations", {"cursor": cursor})

    assert_error(response, 400, "invalid", "cursor")


@pytest.mark.parametrize(
    ("path", "position"),
    [("/api/jobs", b"p=2026-01-01T00:00:00-23:00"), ("/api/filters", b"p=%00")],
)
def test_cursor_that_postgresql_refuses_returns_400(admin_client, path, position):
    response = admin_client.get(path, {"cursor": b64encode(position).decode()})

    assert_error(response, 400, "invalid", "cursor")
