import csv
from io import StringIO

from sootline.core.tests.downloads import read_download


def download_history(client, extension, **query):
    return read_download(client.get(f"/api/exports/history.{extension}", query))


def read_csv(client, **query):
    text = download_history(client, "csv", **query).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def list_records(client, serial="AB-1001"):
    response = client.get(f"/api/filters/{serial}")
    assert response.status_code == 200, response.content
    return response.json()["records"]


def get_analytics(client, **query):
    response = client.get("/api/analytics", query)
    assert response.status_code == 200, response.content
    return response.json()


def list_centre_figures(client, **query):
    return client.get("/api/analytics/centres", query).json()["results"]


def select_fields(rows, *fields):
    return [tuple(row[field] for field in fields) for row in rows]


def set_interval(client, **intervals):
    assert client.patch("/api/cleaning-interval", intervals).status_code == 200
