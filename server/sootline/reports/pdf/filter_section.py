"""One filter's part of the report: its values on the left and its photos on the right."""

from collections.abc import Sequence
from typing import NamedTuple

from fpdf import Align

from sootline.jobs.models import JobImage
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
    Block,
    Document,
    TextStyle,
    Tone,
)
from sootline.reports.pdf.photos import read_photo
from sootline.reports.selectors import CertifiedFilter

BAND_HEIGHT = 10
PADDING = 3
SECTION_GAP = 4
ROW_HEIGHT = 6.2
FACT_GAP, FACT_LINE_HEIGHT = 1, 4.5
# The table and its two one-line facts, which are taller than the photos beside them.
VALUES_HEIGHT = 4 * ROW_HEIGHT + FACT_GAP + 2 * (FACT_GAP + FACT_LINE_HEIGHT)
MAX_TITLE_WIDTH = 102
VERDICT_WIDTH = 28
LABEL_WIDTH = 28
VALUE_LEFT = MARGIN + PADDING + LABEL_WIDTH
VALUE_WIDTH = 28
TABLE_WIDTH = LABEL_WIDTH + 2 * VALUE_WIDTH
PHOTO_WIDTH, PHOTO_HEIGHT = 42, 31.5


class Fact(NamedTuple):
    label: str
    text: str
    style: TextStyle = BODY


def get_tone(*, has_passed: bool | None) -> Tone:
    return SUCCESS if has_passed else DANGER


def build_filter_block(pdf: Document, certified: CertifiedFilter, number: int) -> Block:
    facts = list_facts(certified)
    facts_height = sum(
        FACT_GAP + pdf.measure_text(fact.text, fact.style, left=VALUE_LEFT) for fact in facts
    )

    def write_section() -> None:
        write_band(pdf, certified, number)
        top = pdf.y
        write_photos(pdf, certified)
        pdf.set_y(top)
        write_values(pdf, certified)
        pdf.set_y(top + VALUES_HEIGHT)
        for fact in facts:
            write_fact(pdf, fact)
        pdf.ln(SECTION_GAP)

    height = BAND_HEIGHT + PADDING + VALUES_HEIGHT + facts_height + SECTION_GAP
    return Block(height, write_section)


def list_facts(certified: CertifiedFilter) -> list[Fact]:
    """Return the facts of any length, which run the full width below the photos."""
    qc_round = certified.latest_round
    facts = [Fact("Checked by", wording.get_checker_name(qc_round))]
    if not qc_round.qc_pass:
        reason_style = STRONG._replace(colour=DANGER.text)
        facts.append(Fact("Reason", wording.format_failure_reason(qc_round), reason_style))
    if qc_round.failure_note:
        facts.append(Fact("Note", qc_round.failure_note))
    for earlier in certified.earlier_rounds:
        facts.append(Fact(f"Round {earlier.number}", wording.format_earlier_round(earlier)))
    return facts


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


def write_values(pdf: Document, certified: CertifiedFilter) -> None:
    qc_round, reduction = certified.latest_round, certified.reduction
    after_label = f"After round {qc_round.number}" if qc_round.number > 1 else "After"
    write_row(pdf, "", ("Back-pressure", "Weight"), LABEL)
    write_row(pdf, "Before", wording.format_before_values(reduction), BODY)
    write_row(pdf, after_label, wording.format_after_values(qc_round), BODY)
    write_row(pdf, "Reduced by", wording.format_reductions(reduction), STRONG)
    pdf.ln(FACT_GAP)
    write_fact(pdf, Fact("Cleaning method", wording.format_method(qc_round)))
    write_fact(pdf, Fact("Checked on", wording.format_check_time(qc_round)))


def write_row(pdf: Document, label: str, values: Sequence[str], style: TextStyle) -> None:
    pdf.set_x(MARGIN + PADDING)
    pdf.set_style(DETAIL)
    pdf.cell(LABEL_WIDTH, ROW_HEIGHT, label)
    pdf.set_style(style)
    for value in values:
        pdf.cell(VALUE_WIDTH, ROW_HEIGHT, value)
    pdf.ln(ROW_HEIGHT)
    pdf.draw_rule(left=MARGIN + PADDING, width=TABLE_WIDTH)


def write_fact(pdf: Document, fact: Fact) -> None:
    pdf.ln(FACT_GAP)
    pdf.set_x(MARGIN + PADDING)
    pdf.set_style(DETAIL)
    pdf.cell(LABEL_WIDTH, FACT_LINE_HEIGHT, fact.label)
    pdf.write_text(fact.text, fact.style, left=VALUE_LEFT)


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
