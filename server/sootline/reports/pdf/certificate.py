from collections.abc import Sequence
from math import ceil

from sootline.jobs.models import JobImage
from sootline.reports.pdf import wording
from sootline.reports.pdf.document import (
    DETAIL,
    MARGIN,
    MISSING_GLYPH_MARK,
    STRONG,
    SURFACE,
    Block,
    Document,
)
from sootline.reports.pdf.filter_section import build_filter_block
from sootline.reports.pdf.overview import TITLE_TEXT, write_overview
from sootline.reports.pdf.photos import read_file
from sootline.reports.selectors import Certificate

THUMBNAILS_PER_ROW = 5
THUMBNAIL_HEIGHT = 25.5
THUMBNAIL_GAP = 2
THUMBNAILS_HEADING_HEIGHT = 6.5
DECLARATION_TOP_GAP, DECLARATION_INNER_GAP = 3, 1


def render_certificate(certificate: Certificate) -> bytes:
    reference = f"{certificate.job.ticket_number}{wording.SEPARATOR}Revision {certificate.revision}"
    pdf = Document(footer_text=f"{TITLE_TEXT}{wording.SEPARATOR}{reference}")
    pdf.set_title(f"{TITLE_TEXT} {certificate.job.ticket_number}")
    pdf.set_author(certificate.centre.name)
    pdf.set_lang("en-IN")
    pdf.add_page()

    write_overview(pdf, certificate, reference)
    blocks = [
        build_filter_block(pdf, certified, number)
        for number, certified in enumerate(certificate.filters, start=1)
    ]
    if certificate.shared_images:
        blocks.append(build_shared_images_block(pdf, certificate.shared_images))
    # Built last, because it mentions any missing glyph of the other blocks.
    declaration = build_declaration_block(pdf, certificate)

    for block in blocks:
        # The declaration shares its page with the last block, so that it never stands alone.
        pdf.reserve_height(block.height + (declaration.height if block is blocks[-1] else 0))
        block.write()
    declaration.write()
    return bytes(pdf.output())


def build_shared_images_block(pdf: Document, images: Sequence[JobImage]) -> Block:
    column_pitch = (pdf.epw + THUMBNAIL_GAP) / THUMBNAILS_PER_ROW
    row_pitch = THUMBNAIL_HEIGHT + THUMBNAIL_GAP
    row_count = ceil(len(images) / THUMBNAILS_PER_ROW)
    height = THUMBNAILS_HEADING_HEIGHT + row_count * row_pitch + THUMBNAIL_GAP

    def write_images() -> None:
        top = pdf.y
        pdf.write_text("Other photos as received", STRONG)
        for index, image in enumerate(images):
            row, column = divmod(index, THUMBNAILS_PER_ROW)
            bounds = (
                MARGIN + column * column_pitch,
                top + THUMBNAILS_HEADING_HEIGHT + row * row_pitch,
                column_pitch - THUMBNAIL_GAP,
                THUMBNAIL_HEIGHT,
            )
            pdf.draw_panel(SURFACE, *bounds)
            pdf.image(read_file(image.thumbnail), *bounds, keep_aspect_ratio=True)
        pdf.set_y(top + height)

    return Block(height, write_images)


def build_declaration_block(pdf: Document, certificate: Certificate) -> Block:
    issuer = f"Issued by {certificate.issuer_name} for {certificate.centre.name}"
    issuer_height = pdf.measure_text(issuer, STRONG)
    statement = format_statement(certificate, has_missing_glyphs=pdf.has_missing_glyphs)
    text_height = issuer_height + pdf.measure_text(statement, DETAIL)

    def write_declaration() -> None:
        pdf.draw_rule()
        pdf.ln(DECLARATION_TOP_GAP)
        pdf.write_text(issuer, STRONG)
        pdf.ln(DECLARATION_INNER_GAP)
        pdf.write_text(statement, DETAIL)

    return Block(DECLARATION_TOP_GAP + DECLARATION_INNER_GAP + text_height, write_declaration)


def format_statement(certificate: Certificate, *, has_missing_glyphs: bool) -> str:
    statement = (
        "The centre recorded these measurements and decided each result. Test benches differ, so"
        " compare back-pressure only between readings from the same bench. Times are in India"
        " Standard Time. This certificate was issued electronically and carries no signature."
    )
    if certificate.revision > 1:
        statement += " It replaces every earlier revision."
    if has_missing_glyphs:
        statement += (
            f" {MISSING_GLYPH_MARK} stands for a character that this certificate cannot print."
            " The job in Sootline shows the full text."
        )
    return statement
