"""One filter's part of the report: its values on the left and its photos on the right."""

from collections.abc import Sequence

from fpdf import Align

from sootline.jobs.models import JobImage, QcRound
from sootline.reports.pdf import wording
from sootline.reports.pdf.document import (
    BODY,
    DANGER,
    DETAIL,
    HEADING,
    LABEL,
    MARGIN,
    STRONG,
    SUCCESS,
    SURFACE,
    Document,
    TextStyle,
    Tone,
)
from sootline.reports.pdf.photos import read_photo
from sootline.reports.selectors import CertifiedFilter

BAND_HEIGHT = 10
PADDING = 3
# The band, the values and the first line below them.
MIN_SECTION_HEIGHT = 56
MAX_TITLE_WIDTH = 102
VERDICT_WIDTH = 28
LABEL_WIDTH = 28
VALUE_WIDTH = 28
TABLE_WIDTH = LABEL_WIDTH + 2 * VALUE_WIDTH
PHOTO_WIDTH, PHOTO_HEIGHT = 42, 31.5


def get_tone(*, has_passed: bool | None) -> Tone:
    return SUCCESS if has_passed else DANGER


def write_filter_section(pdf: Document, certified: CertifiedFilter, number: int) -> None:
    qc_round = certified.latest_round
    pdf.reserve_height(MIN_SECTION_HEIGHT)
    write_band(pdf, certified, number)
    top = pdf.y
    write_photos(pdf, certified)
    photos_bottom = pdf.y
    pdf.set_y(top)
    write_values(pdf, qc_round)
    pdf.set_y(max(pdf.y, photos_bottom))

    write_fact(pdf, "Checked by", wording.get_checker_name(qc_round))
    if not qc_round.qc_pass:
        reason_style = STRONG._replace(colour=DANGER.text)
        write_fact(pdf, "Reason", wording.format_failure_reason(qc_round), reason_style)
    if qc_round.failure_note:
        write_fact(pdf, "Note", qc_round.failure_note)
    for earlier in certified.earlier_rounds:
        write_fact(pdf, f"Round {earlier.number}", wording.format_earlier_round(earlier))
    pdf.ln(4)


def write_band(pdf: Document, certified: CertifiedFilter, number: int) -> None:
    qc_round, top = certified.latest_round, pdf.y
    pdf.draw_panel(SURFACE, MARGIN, top, pdf.epw, BAND_HEIGHT)
    pdf.set_x(MARGIN + PADDING)
    title = f"{number}.  {certified.filter.serial}"
    pdf.write_line(title, HEADING, height=BAND_HEIGHT, max_width=MAX_TITLE_WIDTH)
    details = [certified.filter.get_type_display()]
    if qc_round.number > 1:
        details.append(f"Round {qc_round.number}")
    pdf.set_x(pdf.x + PADDING)
    pdf.set_style(DETAIL)
    pdf.cell(h=BAND_HEIGHT, text=wording.SEPARATOR.join(details))

    left = MARGIN + pdf.epw - VERDICT_WIDTH - 2
    tone = get_tone(has_passed=qc_round.qc_pass)
    pdf.draw_panel(tone.text, left, top + 2, VERDICT_WIDTH, BAND_HEIGHT - 4)
    pdf.set_x(left)
    pdf.set_style(STRONG._replace(colour=tone.background))
    pdf.cell(VERDICT_WIDTH, BAND_HEIGHT, wording.format_verdict(qc_round), align=Align.C)
    pdf.set_y(top + BAND_HEIGHT + PADDING)


def write_values(pdf: Document, qc_round: QcRound) -> None:
    pressures, weights = wording.format_pressures(qc_round), wording.format_weights(qc_round)
    write_row(pdf, "", ("Back-pressure", "Weight"), LABEL)
    write_row(pdf, "Before", (pressures[0], weights[0]), BODY)
    write_row(pdf, "After", (pressures[1], weights[1]), BODY)
    changes = (wording.format_reduction(qc_round), wording.format_mass_removed(qc_round))
    write_row(pdf, "Reduced by", changes, STRONG)
    pdf.ln(1)
    write_fact(pdf, "Cleaning method", wording.format_method(qc_round))
    write_fact(pdf, "Checked on", wording.format_check_time(qc_round))


def write_row(pdf: Document, label: str, values: Sequence[str], style: TextStyle) -> None:
    height = 6.2
    pdf.set_x(MARGIN + PADDING)
    pdf.set_style(DETAIL)
    pdf.cell(LABEL_WIDTH, height, label)
    pdf.set_style(style)
    for value in values:
        pdf.cell(VALUE_WIDTH, height, value)
    pdf.ln(height)
    pdf.draw_rule(left=MARGIN + PADDING, width=TABLE_WIDTH)


def write_fact(pdf: Document, label: str, text: str, style: TextStyle = BODY) -> None:
    pdf.ln(1)
    pdf.set_x(MARGIN + PADDING)
    pdf.set_style(DETAIL)
    pdf.cell(LABEL_WIDTH, 4.5, label)
    pdf.write_text(text, style, left=pdf.x)


def write_photos(pdf: Document, certified: CertifiedFilter) -> None:
    top, after_left = pdf.y, MARGIN + pdf.epw - PHOTO_WIDTH
    after_caption = "At inspection" if certified.latest_round.is_not_cleaned else "After cleaning"
    write_photo(pdf, certified.before_image, "As received", after_left - PHOTO_WIDTH - 2, top)
    write_photo(pdf, certified.after_image, after_caption, after_left, top)


def write_photo(
    pdf: Document, image: JobImage | None, caption: str, left: float, top: float
) -> None:
    pdf.draw_panel(SURFACE, left, top, PHOTO_WIDTH, PHOTO_HEIGHT)
    if image:
        pdf.image(read_photo(image), left, top, PHOTO_WIDTH, PHOTO_HEIGHT, keep_aspect_ratio=True)
    else:
        pdf.set_y(top + PHOTO_HEIGHT / 2 - 4)
        notice = "No photo was marked as this filter"
        pdf.write_text(notice, LABEL, left=left + 6, width=PHOTO_WIDTH - 12, align=Align.C)
    pdf.set_y(top + PHOTO_HEIGHT + 1)
    pdf.write_text(caption, LABEL, left=left, width=PHOTO_WIDTH)
