"""What the generated PDF says, and how it is laid out."""

from io import BytesIO
from random import Random
from uuid import uuid4

import pytest
from django.core.files.base import ContentFile
from PIL import Image
from pypdf import PdfReader

from sootline.accounts.tests.factories import OemUserFactory
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.core.tests.downloads import read_download
from sootline.jobs.image_processing import encode_jpeg
from sootline.jobs.models import JobImage
from sootline.jobs.services.images import upload_after_image
from sootline.jobs.tests.files import build_image_file, encode_image
from sootline.reports.pdf.photos import MAX_PHOTO_BYTES, read_photo
from sootline.reports.pdf.wording import format_whole_number
from sootline.reports.tests.api import post_generation


def generate_pdf(client, job):
    assert post_generation(client, job).status_code == 201
    return PdfReader(BytesIO(read_download(client.get(f"/api/jobs/{job.job.id}/report"))))


def generate_text(client, job):
    pages = generate_pdf(client, job).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


def find_missing_phrases(text, phrases):
    return [phrase for phrase in phrases if phrase not in text]


def test_report_names_the_parties_and_the_vehicle(create_checked_job, technician_client, centre):
    centre.gstin = "27AAACC1206D1ZG"
    centre.save()
    job = create_checked_job(engine_hours=5120)

    phrases = [
        job.job.ticket_number,
        centre.name,
        "GSTIN 27AAACC1206D1ZG",
        job.job.organisation_name,
        f"GSTIN {job.job.organisation_gstin}",
        "MH 14 HG 0937",
        "Eicher Pro 6028, 2023",
        "Odometer 1,84,200 km",
        "Engine hours 5,120",
    ]
    assert find_missing_phrases(generate_text(technician_client, job), phrases) == []


def test_report_states_the_filters_result(create_checked_job, technician_client, technician):
    job = create_checked_job({"AB-1001": build_values("18.4", "4.2", cleaning_method="thermal")})

    phrases = [
        "The filter passed the quality check",
        "AB-1001",
        "Before 18.4 kPa 14.820 kg",
        "After 4.2 kPa 14.550 kg",
        "Reduced by 77.2% 270 g",
        "Cleaning method Thermal",
        "Checked on 4 Jun 2026, 10:00 pm",
        f"Checked by {technician.name}",
    ]
    assert find_missing_phrases(generate_text(technician_client, job), phrases) == []


def test_failure_has_its_reason_and_note(create_checked_job, technician_client):
    note = "**Replace** it: ₹48,000 <b>{nb}</b>"
    failure = build_values(20, 15, "oil_or_coolant", failure_note=note)
    job = create_checked_job({"AB-1001": build_values(), "AB-1002": failure})

    phrases = ["1 of 2 filters passed", "Failed", "Reason Oil or coolant", note]
    assert find_missing_phrases(generate_text(technician_client, job), phrases) == []


def test_filter_that_was_not_cleaned_has_no_after_values(create_checked_job, technician_client):
    text = generate_text(technician_client, create_checked_job({"AB-1001": NOT_CLEANED}))

    assert find_missing_phrases(text, ["Not cleaned", "Reason Cracked"]) == []
    assert text.count("8 kPa") == text.count("14.820 kg") == 1


def test_hindi_is_drawn_with_the_devanagari_font(create_checked_job, technician_client):
    job = create_checked_job(oem_user=OemUserFactory(organisation__name="मालवा Transport"))

    [page] = generate_pdf(technician_client, job).pages

    assert "मालवा" in page.extract_text()
    assert any("Devanagari" in font["/BaseFont"] for font in page["/Resources"]["/Font"].values())


def test_report_explains_the_mark_of_a_missing_glyph(create_checked_job, technician_client):
    failure = build_values(20, 15, "other", failure_note="\U0001f69a see photo")

    text = generate_text(technician_client, create_checked_job({"AB-1001": failure}))

    assert "\u25a1 see photo" in text
    assert "\u25a1 stands for a character" in text


def test_second_round_after_a_dispute_keeps_the_first(create_checked_job, technician_client):
    job = create_checked_job()
    job.deliver_results({})
    job.dispute_delivery()
    job.record_values({"AB-1001": build_values(9, 3)})

    phrases = ["Revision 2", "Round 2", "After round 2 3 kPa", "Round 1 Passed · 20 kPa to 5 kPa"]
    assert find_missing_phrases(generate_text(technician_client, job), phrases) == []


@pytest.fixture
def reworked_job(create_checked_job):
    job = create_checked_job({"AB-1001": build_values("20", "11.8")})
    job.rework_filters()
    job.record_values({"AB-1001": build_values(9, 3)})
    return job


def test_reworked_round_is_left_out(reworked_job, technician_client):
    text = generate_text(technician_client, reworked_job)

    assert [phrase for phrase in ("Round 1", "11.8") if phrase in text] == []


def test_reduction_after_a_rework_runs_from_the_first_before_value(reworked_job, technician_client):
    phrases = ["Before 20 kPa", "After round 2 3 kPa", "Reduced by 85.0%"]

    assert find_missing_phrases(generate_text(technician_client, reworked_job), phrases) == []


def test_two_filters_and_another_photo_fit_one_page(create_checked_job, technician_client):
    job = create_checked_job(dict.fromkeys(["AB-1001", "AB-1002"], build_values()))

    assert len(generate_pdf(technician_client, job).pages) == 1


@pytest.mark.parametrize("note_length", [100, 400, 2000])
def test_declaration_never_stands_alone(note_length, create_checked_job, technician_client):
    failure = build_values(20, 15, "other", failure_note=("Cracked. " * 250)[:note_length].strip())
    job = create_checked_job({"AB-1001": build_values(), "AB-1002": failure})

    text = generate_pdf(technician_client, job).pages[-1].extract_text()

    assert find_missing_phrases(text, ["Other photos as received", "Issued by"]) == []


def test_every_page_of_ten_filters_is_numbered(create_checked_job, technician_client):
    serials = [f"AB-10{index:02}" for index in range(10)]
    job = create_checked_job(dict.fromkeys(serials, build_values()))

    pages = [page.extract_text() for page in generate_pdf(technician_client, job).pages]

    assert find_missing_phrases("".join(pages), serials) == []
    assert all(f"Page {number} of" in text for number, text in enumerate(pages, start=1))


def test_photo_of_noise_stays_within_its_share_of_the_size_limit(create_checked_job, technician):
    job_filter = create_checked_job().job.filters.get()
    noise = Image.frombytes("RGB", (720, 720), Random(1).randbytes(720 * 720 * 3))
    image, _ = upload_after_image(
        job_id=job_filter.job_id,
        filter_id=job_filter.id,
        image_id=uuid4(),
        file=build_image_file(encode_image(noise)),
        actor=technician,
    )

    assert len(read_photo(JobImage.objects.get(id=image.id)).getvalue()) <= MAX_PHOTO_BYTES


@pytest.mark.parametrize("size", [(2000, 1), (1, 2000)])
def test_photo_of_one_pixel_across_is_printed(size, create_checked_job, technician_client):
    job = create_checked_job()
    for image in job.job.images.all():
        image.file.save("narrow.jpg", ContentFile(encode_jpeg(Image.new("RGB", size), 80)))

    assert post_generation(technician_client, job).status_code == 201


@pytest.mark.parametrize(
    ("number", "expected"),
    [(999, "999"), (1000, "1,000"), (12_345_678, "1,23,45,678"), (-1200, "\u22121,200")],
)
def test_numbers_are_grouped_the_indian_way(number, expected):
    assert format_whole_number(number) == expected
