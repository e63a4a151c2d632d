"""The page, fonts and colours of a report. Lengths are in millimetres."""

import unicodedata
from collections.abc import Callable
from pathlib import Path
from typing import NamedTuple, cast

from fpdf import FPDF, Align, XPos, YPos
from fpdf.enums import MethodReturnValue
from fpdf.fonts import TTFFont

FONT_DIRECTORY = Path(__file__).parent.parent / "fonts"
MAIN_FAMILY = "Inter"
# By the first word of a character's Unicode name.
SCRIPT_FAMILIES = {
    script.upper(): f"NotoSans{script}"
    for script in (
        "Arabic",
        "Bengali",
        "Devanagari",
        "Gujarati",
        "Gurmukhi",
        "Kannada",
        "Malayalam",
        "Oriya",
        "Tamil",
        "Telugu",
    )
}
FONT_WEIGHTS = {"": "400Regular", "B": "700Bold"}
MISSING_GLYPH_MARK = "\u25a1"
# Control and format characters.
INVISIBLE_CATEGORIES = ("Cc", "Cf")

MARGIN = 16
FOOTER_HEIGHT = 20
CORNER_RADIUS = 2
LINE_HEIGHT_PER_POINT = 0.5
# fpdf2 replaces this in all text. `prepare_text` removes no-break spaces, so no user's text has it.
PAGE_COUNT_ALIAS = "{\u00a0}"

TEXT = "#111827"
SECONDARY_TEXT = "#5B6472"
SURFACE = "#F3F4F6"
BORDER = "#E1E4E9"
ACCENT = "#F1B900"


class Tone(NamedTuple):
    text: str
    background: str


SUCCESS = Tone("#166534", "#EAF6F0")
DANGER = Tone("#B52D3A", "#FFF0F1")


class TextStyle(NamedTuple):
    size: float
    emphasis: str = ""
    colour: str = TEXT


TITLE = TextStyle(21, "B")
HEADING = TextStyle(11.5, "B")
STRONG = TextStyle(9.5, "B")
BODY = TextStyle(9)
DETAIL = TextStyle(8.5, colour=SECONDARY_TEXT)
LABEL = TextStyle(7.5, colour=SECONDARY_TEXT)


class Block(NamedTuple):
    """Content that starts a new page if the current one has no room for all of it."""

    height: float
    write: Callable[[], None]


class Document(FPDF):
    def __init__(self, *, footer_text: str) -> None:
        super().__init__(format="A4")
        self.footer_text = footer_text
        self.script_families: list[str] = []
        self.has_missing_glyphs = False
        self.add_family(MAIN_FAMILY)
        # Indic scripts need shaping for their conjuncts and vowel signs. Inter's contextual
        # alternates would change the hyphens and brackets that a search of the PDF looks for.
        self.set_text_shaping(True, features={"calt": False})
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, FOOTER_HEIGHT)
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.c_margin = 0

    def footer(self) -> None:
        self.set_y(-FOOTER_HEIGHT + 5)
        self.draw_rule()
        self.ln(2)
        self.set_style(LABEL)
        self.cell(text=self.footer_text)
        self.cell(0, text=f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}", align=Align.R)

    def add_family(self, family: str) -> None:
        for emphasis, weight in FONT_WEIGHTS.items():
            self.add_font(family, emphasis, FONT_DIRECTORY / f"{family}_{weight}.ttf")

    def prepare_character(self, character: str) -> str:
        """Load the font that `character` needs, or return a visible mark if none has it."""
        family = SCRIPT_FAMILIES.get(unicodedata.name(character, "").partition(" ")[0])
        if family and family not in self.script_families:
            self.add_family(family)
            self.script_families.append(family)
            self.set_fallback_fonts(self.script_families)
        if any(
            ord(character) in font.cmap for font in self.fonts.values() if isinstance(font, TTFFont)
        ):
            return character
        if unicodedata.category(character) in INVISIBLE_CATEGORIES:
            return ""
        self.has_missing_glyphs = True
        return MISSING_GLYPH_MARK

    def prepare_text(self, text: str) -> str:
        return "".join(map(self.prepare_character, " ".join(text.split())))

    def set_style(self, style: TextStyle) -> None:
        self.set_font(MAIN_FAMILY, style.emphasis, style.size)
        self.set_text_color(style.colour)

    def write_text(
        self,
        text: str,
        style: TextStyle,
        *,
        left: float = MARGIN,
        width: float = 0,
        align: Align = Align.L,
    ) -> None:
        """Write `text` as one wrapped paragraph, and move below it."""
        self.set_style(style)
        self.set_x(left)
        self.multi_cell(
            width,
            style.size * LINE_HEIGHT_PER_POINT,
            self.prepare_text(text),
            align=align,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )

    def measure_text(self, text: str, style: TextStyle, *, left: float = MARGIN) -> float:
        """Return the height that `write_text` needs for `text`."""
        self.set_style(style)
        height = self.multi_cell(
            MARGIN + self.epw - left,
            style.size * LINE_HEIGHT_PER_POINT,
            self.prepare_text(text),
            dry_run=True,
            output=MethodReturnValue.HEIGHT,
        )
        return cast(float, height)

    def write_line(self, text: str, style: TextStyle, *, height: float, max_width: float) -> None:
        """Write `text` without wrapping, in smaller type if it is wider than `max_width`."""
        self.set_style(style)
        scale = max_width / max(max_width, self.get_string_width(text))
        self.set_font_size(style.size * scale)
        self.cell(h=height, text=text)

    def draw_rule(self, *, left: float = MARGIN, width: float | None = None) -> None:
        self.set_draw_color(BORDER)
        self.line(left, self.y, left + (width or self.epw), self.y)

    def draw_panel(self, colour: str, left: float, top: float, width: float, height: float) -> None:
        self.set_fill_color(colour)
        self.rect(left, top, width, height, "F", round_corners=True, corner_radius=CORNER_RADIUS)

    def reserve_height(self, height: float) -> None:
        """Start a new page unless `height` fits on this one."""
        if self.will_page_break(height):
            self.add_page()
