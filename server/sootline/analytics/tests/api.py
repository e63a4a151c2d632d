import csv
from io import StringIO

from asgiref.sync import async_to_sync


def download_history(client, extension, **query):
    response = client.get(f"/api/exports/history.{extension}", query)
    assert response.status_code == 200

    async def read_content():
        return b"".join([chunk async for chunk in response.streaming_content])

    return async_to_sync(read_content)()


def read_csv(client, **query):
    text = download_history(client, "csv", **query).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def list_records(client, serial="AB-1001"):
    response = client.get(f"/api/filters/{serial}")
    assert response.status_code == 200, response.content
    return response.json()["records"]
