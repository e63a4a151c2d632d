"""The top of the first page: the heading, the parties and the outcome."""

from collections.abc import Sequence
from pathlib import Path

from fpdf import Align

from sootline.core.dates import format_time
from sootline.jobs.models import Job
from sootline.reports.pdf import wording
from sootline.reports.pdf.document import (
    ACCENT,
    BODY,
    DETAIL,
    HEADING,
    LABEL,
    MARGIN,
    STRONG,
    TITLE,
    Document,
    TextStyle,
)
from sootline.reports.pdf.filter_section import PADDING, get_tone
from sootline.reports.selectors import Certificate, CertifiedFilter

LOGO_PATH = Path(__file__).parent / "logo.svg"
LOGO_SIZE = 9
TITLE_TEXT = "Filter cleaning certificate"
COLUMN_GAP = 6
BANNER_HEIGHT = 11
SUMMARY_ROW_HEIGHT = 6.2
SUMMARY_COLUMN_WIDTHS = {
    "Serial": 66,
    "Before": 22,
    "After": 22,
    "Reduction": 19,
    "Mass removed": 23,
    "Result": 20,
}
# The sections of fewer filters are all on the first page.
MIN_SUMMARY_FILTER_COUNT = 3


def write_overview(pdf: Document, certificate: Certificate, reference: str) -> None:
    write_heading(pdf, certificate, reference)
    write_parties(pdf, certificate)
    write_outcome(pdf, certificate.filters)
    if len(certificate.filters) >= MIN_SUMMARY_FILTER_COUNT:
        write_summary(pdf, certificate.filters)


def write_heading(pdf: Document, certificate: Certificate, reference: str) -> None:
    pdf.set_fill_color(ACCENT)
    pdf.rect(0, 0, pdf.w, 3, "F")
    pdf.image(LOGO_PATH, MARGIN, MARGIN, LOGO_SIZE, LOGO_SIZE)
    pdf.set_x(MARGIN + LOGO_SIZE + 2.5)
    pdf.set_style(HEADING._replace(size=14))
    pdf.cell(h=LOGO_SIZE, text="Sootline")
    pdf.write_text(reference, STRONG, align=Align.R)
    pdf.write_text(f"Issued {format_time(certificate.issued_at)} IST", DETAIL, align=Align.R)
    pdf.ln(5)
    pdf.write_text(TITLE_TEXT, TITLE)
    pdf.ln(3)
    pdf.draw_rule()
    pdf.ln(4)


def list_vehicle_details(job: Job) -> list[str]:
    details = [f"{job.make} {job.model}, {job.year}"]
    if job.odometer_km:
        details.append(f"Odometer {wording.format_whole_number(job.odometer_km)} km")
    if job.engine_hours is not None:
        details.append(f"Engine hours {wording.format_whole_number(job.engine_hours)}")
    return [*details, f"Submitted {format_time(job.created_at)}"]


def write_parties(pdf: Document, certificate: Certificate) -> None:
    job, centre = certificate.job, certificate.centre
    centre_gstin = centre.gstin and f"GSTIN {centre.gstin}"
    centre_phone = centre.phone and wording.format_phone(centre.phone)
    columns = [
        (
            "Cleaning centre",
            centre.name,
            [centre_gstin, centre.address or centre.city, centre_phone],
        ),
        (
            "Customer",
            job.organisation_name,
            [f"GSTIN {job.organisation_gstin}", job.organisation_address],
        ),
        ("Vehicle", job.vehicle_registration, list_vehicle_details(job)),
    ]
    width = (pdf.epw + COLUMN_GAP) / len(columns) - COLUMN_GAP
    top = bottom = pdf.y
    for index, (label, name, details) in enumerate(columns):
        left = MARGIN + index * (width + COLUMN_GAP)
        pdf.set_y(top)
        pdf.write_text(label, LABEL, left=left, width=width)
        pdf.ln(0.5)
        pdf.write_text(name, STRONG, left=left, width=width)
        pdf.ln(0.5)
        for detail in filter(None, details):
            pdf.write_text(detail, DETAIL, left=left, width=width)
        bottom = max(bottom, pdf.y)
    pdf.set_y(bottom + 5)


def write_outcome(pdf: Document, filters: Sequence[CertifiedFilter]) -> None:
    passed_count = sum(bool(certified.latest_round.qc_pass) for certified in filters)
    tone = get_tone(has_passed=passed_count == len(filters))
    pdf.reserve_height(BANNER_HEIGHT)
    pdf.draw_panel(tone.background, MARGIN, pdf.y, pdf.epw, BANNER_HEIGHT)
    pdf.set_x(MARGIN + PADDING)
    pdf.set_style(HEADING._replace(colour=tone.text))
    outcome = wording.format_outcome(passed_count=passed_count, filter_count=len(filters))
    pdf.cell(h=BANNER_HEIGHT, text=outcome)
    pdf.ln(BANNER_HEIGHT + 4)


def write_summary(pdf: Document, filters: Sequence[CertifiedFilter]) -> None:
    write_summary_row(pdf, [(heading, LABEL) for heading in SUMMARY_COLUMN_WIDTHS])
    for number, certified in enumerate(filters, start=1):
        qc_round = certified.latest_round
        style = BODY._replace(size=8.5)
        values = [
            f"{number}.  {certified.filter.serial}",
            wording.format_before_values(certified.reduction)[0],
            wording.format_after_values(qc_round)[0],
            *wording.format_reductions(certified.reduction),
        ]
        colour = get_tone(has_passed=qc_round.qc_pass).text
        verdict = (wording.format_verdict(qc_round), style._replace(emphasis="B", colour=colour))
        write_summary_row(pdf, [*((value, style) for value in values), verdict])
    pdf.ln(6)


def write_summary_row(pdf: Document, cells: Sequence[tuple[str, TextStyle]]) -> None:
    pdf.set_x(MARGIN + PADDING)
    for (text, style), width in zip(cells, SUMMARY_COLUMN_WIDTHS.values(), strict=True):
        left = pdf.x
        pdf.write_line(text, style, height=SUMMARY_ROW_HEIGHT, max_width=width - 2)
        pdf.set_x(left + width)
    pdf.ln(SUMMARY_ROW_HEIGHT)
    pdf.draw_rule()
