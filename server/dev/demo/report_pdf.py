"""Renders the kind of QC report that a centre writes for itself and uploads."""

from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO

from django.utils import timezone
from fpdf import FPDF, FontFace

from dev.demo.filter_images import FilterCondition, draw_filter_photo

TEXT_COLOUR = (17, 24, 39)
SECONDARY_TEXT_COLOUR = (91, 100, 114)
HEADINGS = ("Serial", "kPa before", "kPa after", "kg before", "kg after", "Result")


@dataclass(frozen=True)
class ReportRow:
    serial: str
    back_pressures_kpa: tuple[Decimal, Decimal]
    weights_kg: tuple[Decimal, Decimal]
    has_passed: bool


def render_report(*, centre_name: str, details: dict[str, str], rows: list[ReportRow]) -> bytes:
    """Return a one-page PDF. The core font limits all text to Latin-1."""
    pdf = FPDF()
    pdf.set_margins(18, 18)
    pdf.add_page()
    _write_header(pdf, centre_name)
    for label, value in {"Date": f"{timezone.localdate():%d %B %Y}", **details}.items():
        pdf.set_font("Helvetica", size=11)
        pdf.set_text_color(SECONDARY_TEXT_COLOUR)
        pdf.cell(38, 8, label)
        pdf.set_text_color(TEXT_COLOUR)
        pdf.cell(0, 8, value, new_x="LMARGIN", new_y="NEXT")
    pdf.ln(6)
    _write_results(pdf, rows)
    pdf.ln(8)
    _write_photos(pdf)
    return bytes(pdf.output())


def _write_header(pdf: FPDF, centre_name: str) -> None:
    pdf.set_fill_color(TEXT_COLOUR)
    pdf.rect(0, 0, pdf.w, 42, style="F")
    pdf.set_text_color(255)
    pdf.set_font("Helvetica", "B", 22)
    pdf.cell(0, 9, "Filter cleaning report", new_x="LMARGIN", new_y="NEXT")
    pdf.set_font("Helvetica", size=12)
    pdf.cell(0, 8, centre_name)
    pdf.set_y(52)


def _write_results(pdf: FPDF, rows: list[ReportRow]) -> None:
    pdf.set_font("Helvetica", size=10)
    pdf.set_fill_color(255)
    pdf.set_draw_color(210)
    with pdf.table(
        col_widths=(5, 3, 3, 3, 3, 2),
        borders_layout="HORIZONTAL_LINES",
        headings_style=FontFace(emphasis="BOLD", fill_color=(243, 244, 246)),
        line_height=9,
        text_align="LEFT",
    ) as table:
        table.row(HEADINGS)
        for row in rows:
            pressures = [f"{pressure:.1f}" for pressure in row.back_pressures_kpa]
            weights = [f"{weight:.3f}" for weight in row.weights_kg]
            table.row([row.serial, *pressures, *weights, "Pass" if row.has_passed else "Fail"])


def _write_photos(pdf: FPDF) -> None:
    top = pdf.get_y()
    for left, caption, condition in (
        (18, "As received", FilterCondition.SOOTY),
        (108, "After cleaning", FilterCondition.CLEAN),
    ):
        pdf.image(BytesIO(draw_filter_photo(condition, 0)), x=left, y=top, w=84)
        pdf.text(left, top + 69, caption)
