import zipfile
from codecs import BOM_UTF8
from datetime import datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from sootline.accounts.tests.factories import OemUserFactory
from sootline.analytics.exports import xlsx_file
from sootline.analytics.selectors import history_rows
from sootline.analytics.tests.api import download_history, read_csv
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.analytics.views import exports
from sootline.core.tests.assertions import assert_error

HINDI_NAME = 'मालवा "परिवहन", इंदौर'
FORMULAS = ["=SUM(A1)", "+1+1", "-1+1", "@SUM(A1)"]


def read_xlsx(client, **query):
    """Return each row's openpyxl cells by heading."""
    headings, *rows = load_workbook(BytesIO(download_history(client, "xlsx", **query))).active.rows
    return [{key.value: cell for key, cell in zip(headings, row, strict=True)} for row in rows]


def list_serials(client, **query):
    return [row["Serial"] for row in read_csv(client, **query)]


def test_csv_row_holds_the_job_and_the_filters_result(deliver_filter, admin_client, centre):
    job = deliver_filter("2027-01-01 00:30", values=build_values(cleaning_method="thermal")).job

    assert read_csv(admin_client) == [
        {
            "Ticket": job.ticket_number,
            "Status": "Delivered",
            "Company": job.organisation_name,
            "GSTIN": job.organisation_gstin,
            "Centre": centre.name,
            "Vehicle": "MH 14 HG 0937",
            "Make": "Eicher",
            "Model": "Pro 6028",
            "Year": "2023",
            "Odometer (km)": "184200",
            "Engine hours": "",
            "Submitted (IST)": "2027-01-01 00:30:00",
            "Accepted (IST)": "2027-01-02 00:30:00",
            "Delivered (IST)": "2027-01-06 00:30:00",
            "Closed (IST)": "",
            "Turnaround (days)": "4.0",
            "Serial": "AB-1001",
            "Filter type": "DPF",
            "Rounds": "1",
            "Back-pressure before (kPa)": "20.000",
            "Back-pressure after (kPa)": "5.000",
            "Reduction (%)": "75.0",
            "Weight before (kg)": "14.820",
            "Weight after (kg)": "14.550",
            "Mass removed (g)": "270",
            "Cleaning method": "Thermal",
            "Result": "Passed",
            "Failure reason": "",
        }
    ]


def test_filter_that_was_not_cleaned_has_no_after_values(deliver_filter, admin_client):
    deliver_filter(values=NOT_CLEANED)

    [row] = read_csv(admin_client)

    assert (row["Result"], row["Failure reason"]) == ("Not cleaned", "Cracked")
    assert row["Back-pressure after (kPa)"] == row["Reduction (%)"] == ""


def test_batches_list_each_filter_once_when_jobs_share_a_time(
    submit_job, admin_client, monkeypatch
):
    monkeypatch.setattr(history_rows, "JOBS_PER_BATCH", 2)
    submit_job("2026-05-01", serials=["OLD-2", "OLD-1"])
    for index in range(3):
        submit_job("2026-06-01", serials=[f"NEW-{index}"])

    serials = list_serials(admin_client)

    assert sorted(serials[:3]) == ["NEW-0", "NEW-1", "NEW-2"]
    assert serials[3:] == ["OLD-2", "OLD-1"]


@pytest.mark.parametrize(
    "query", [{"status": "Delivered"}, {"search": "done 1"}, {"date_to": "2026-06-30"}]
)
def test_export_honours_the_job_criteria(query, deliver_filter, submit_job, admin_client):
    deliver_filter("2026-06-01", serial="DONE-1")
    submit_job("2026-07-01")

    assert list_serials(admin_client, **query) == ["DONE-1"]


def test_export_is_limited_to_the_actors_jobs(
    deliver_filter, other_oem_user, other_technician, oem_client, centre_manager_client
):
    deliver_filter(serial="OWN-COMPANY", staff_user=other_technician)
    deliver_filter(serial="OWN-CENTRE", oem_user=other_oem_user)

    assert list_serials(oem_client) == ["OWN-COMPANY"]
    assert list_serials(centre_manager_client) == ["OWN-CENTRE"]


def test_oem_gets_no_values_of_an_unreleased_round(submit_job, oem_client, admin_client):
    job = submit_job("2026-06-01")
    job.start_quality_check()
    job.record_values({"AB-1001": build_values(20, 12)})
    job.rework_filters()

    assert read_csv(oem_client)[0]["Back-pressure before (kPa)"] == ""
    assert read_csv(admin_client)[0]["Back-pressure before (kPa)"] == "20.000"


def test_csv_starts_with_a_byte_order_mark(admin_client):
    assert download_history(admin_client, "csv").startswith(BOM_UTF8)


def test_hindi_survives_in_both_formats(submit_job, admin_client):
    submit_job("2026-06-01", oem_user=OemUserFactory(organisation__name=HINDI_NAME))

    assert read_csv(admin_client)[0]["Company"] == HINDI_NAME
    assert read_xlsx(admin_client)[0]["Company"].value == HINDI_NAME


@pytest.mark.parametrize("formula", FORMULAS)
def test_csv_quotes_text_that_would_run_as_a_formula(formula, submit_job, admin_client):
    submit_job("2026-06-01", model=formula)

    assert read_csv(admin_client)[0]["Model"] == f"'{formula}"


@pytest.mark.parametrize("text", ["=SUM(A1)", "<b>R&D</b>", "bell\x07", "_x0041_", "<r>R&D</r>"])
def test_xlsx_keeps_text_as_it_was_typed(text, submit_job, admin_client):
    submit_job("2026-06-01", model=text)

    cell = read_xlsx(admin_client)[0]["Model"]

    assert (unescape(cell.value), cell.data_type) == (text, "s")


def test_xlsx_keeps_serials_as_text(submit_job, admin_client):
    submit_job("2026-06-01", serials=["00012345", "12E5"])

    cells = [row["Serial"] for row in read_xlsx(admin_client)]

    assert [(cell.value, cell.number_format) for cell in cells] == [
        ("00012345", "@"),
        ("12E5", "@"),
    ]


def test_xlsx_has_real_numbers_and_dates(deliver_filter, admin_client):
    deliver_filter("2027-01-01 00:30")

    [row] = read_xlsx(admin_client)

    assert row["Weight after (kg)"].value == 14.55
    assert row["Submitted (IST)"].value == datetime.fromisoformat("2027-01-01 00:30")


def test_xlsx_is_refused_beyond_a_worksheets_rows(submit_job, admin_client, monkeypatch):
    monkeypatch.setattr(exports, "MAX_XLSX_ROWS", 1)
    submit_job("2026-06-01", serials=["AB-1001", "AB-1002"])

    assert_error(admin_client.get("/api/exports/history.xlsx"), 422, "too_many_rows")


def test_xlsx_fails_instead_of_dropping_a_row_added_after_the_count(monkeypatch):
    monkeypatch.setattr(xlsx_file, "MAX_XLSX_ROWS", 1)

    with pytest.raises(ValueError, match="row_index is 2"):
        list(xlsx_file.encode_xlsx([[("DPF-2026-000001",), ("DPF-2026-000002",)]]))


def test_xlsx_may_exceed_the_size_limit_of_a_plain_zip(submit_job, admin_client, monkeypatch):
    monkeypatch.setattr(zipfile, "ZIP64_LIMIT", 1000)
    submit_job("2026-06-01", serials=["AB-1001"])

    assert read_xlsx(admin_client)[0]["Serial"].value == "AB-1001"


def get_written_row_count(client, export_id):
    return client.get(f"/api/exports/progress/{export_id}").json()["written_row_count"]


def test_progress_counts_the_rows_of_each_batch(submit_job, admin_client, monkeypatch):
    monkeypatch.setattr(history_rows, "JOBS_PER_BATCH", 1)
    for _ in range(2):
        submit_job("2026-06-01", serials=["AB-1001", "AB-1002"])

    download_history(admin_client, "xlsx", export_id=7)

    assert get_written_row_count(admin_client, 7) == 4


def test_progress_is_zero_for_another_export_or_user(submit_job, admin_client, oem_client):
    submit_job("2026-06-01")

    download_history(admin_client, "xlsx", export_id=7)

    assert get_written_row_count(admin_client, 8) == get_written_row_count(oem_client, 7) == 0


def test_empty_export_has_only_headings(admin_client):
    assert read_csv(admin_client) == read_xlsx(admin_client) == []


def test_invalid_criteria_are_refused_before_streaming(admin_client):
    response = admin_client.get("/api/exports/history.csv", {"date_to": "tomorrow"})

    assert_error(response, 400, "invalid", "date_to")


def test_size_is_projected_from_the_first_batch(submit_job, admin_client, monkeypatch):
    monkeypatch.setattr(history_rows, "JOBS_PER_BATCH", 1)
    for _ in range(3):
        submit_job("2026-06-01", serials=["AB-1001", "AB-1002"])

    size = admin_client.get("/api/exports/history-size").json()

    assert size["row_count"] == 6
    assert size["estimated_csv_bytes"] == len(download_history(admin_client, "csv"))
