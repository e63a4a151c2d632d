from io import BytesIO

import pytest
from pypdf import PdfReader

from sootline.reports.pdf.document import BODY, MISSING_GLYPH_MARK, STRONG, Document

NAMES_BY_SCRIPT = {
    "Arabic": "لکھنؤ",
    "Bengali": "কলকাতা পরিবহন",
    "Devanagari": "मालवा परिवहन",
    "Gujarati": "નર્મદા પરિવહન",
    "Gurmukhi": "ਪੰਜਾਬ ਟਰਾਂਸਪੋਰਟ",
    "Kannada": "ಕಾವೇರಿ ಸಾರಿಗೆ",
    "Malayalam": "കേരള ഗതാഗതം",
    "Oriya": "ଓଡ଼ିଶା ପରିବହନ",
    "Tamil": "சென்னை போக்குவரத்து",
    "Telugu": "గోదావరి రవాణా",
}


def render_page(text, style=BODY):
    pdf = Document(footer_text="Footer")
    pdf.add_page()
    pdf.write_text(text, style)
    return PdfReader(BytesIO(pdf.output())).pages[0]


@pytest.mark.parametrize(("script", "name"), NAMES_BY_SCRIPT.items())
def test_each_script_is_drawn_with_its_font(script, name):
    page = render_page(f"{name} Ltd", STRONG)

    assert any(script in font["/BaseFont"] for font in page["/Resources"]["/Font"].values())
    assert MISSING_GLYPH_MARK not in page.extract_text()


def test_character_without_a_glyph_leaves_a_mark():
    assert f"A{MISSING_GLYPH_MARK}B" in render_page("A\u8eca\x07B").extract_text()
