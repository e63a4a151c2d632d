"""A one-sheet workbook (ECMA-376), sent while it is written.

XlsxWriter and openpyxl give no byte until the last row is in, which for a whole history is longer
than a proxy waits. Text goes into inline strings, which a spreadsheet never evaluates or converts.
"""

import re
from collections.abc import Callable, Iterable, Iterator
from datetime import datetime, timedelta
from functools import lru_cache
from pathlib import Path
from typing import Any
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from sootline.analytics.exports.columns import COLUMNS, CellType, Row

# A sheet has 1,048,576 rows, and the first holds the headings.
MAX_XLSX_ROWS = 1_048_575

PARTS_DIRECTORY = Path(__file__).parent / "xlsx_parts"
FIXED_PARTS = {
    "[Content_Types].xml": "content_types.xml",
    "_rels/.rels": "package_relationships.xml",
    "xl/workbook.xml": "workbook.xml",
    "xl/_rels/workbook.xml.rels": "workbook_relationships.xml",
    "xl/styles.xml": "styles.xml",
}
# Indexes into cellXfs of styles.xml.
HEADING_STYLE, TEXT_STYLE, TIME_STYLE = 1, 2, 3

EXCEL_EPOCH = datetime.fromisoformat("1899-12-30")
DAY = timedelta(days=1)
# Characters that XML forbids, and the underscore of text that would read as an _xHHHH_ escape.
NEEDS_ESCAPE = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


class ChunkBuffer:
    """A stream without `seek`, so that ZipFile never returns to bytes that were already sent."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, data: bytes, /) -> int:
        self.chunks.append(data)
        return len(data)

    def flush(self) -> None:
        """Required by ZipFile. `drain_bytes` hands the bytes on."""

    def close(self) -> None:
        """Required by ZipFile."""

    def drain_bytes(self) -> bytes:
        content, self.chunks = b"".join(self.chunks), []
        return content


def encode_xlsx(batches: Iterable[list[Row]]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for part_name, file_name in FIXED_PARTS.items():
            archive.writestr(part_name, (PARTS_DIRECTORY / file_name).read_bytes())
        with archive.open("xl/worksheets/sheet1.xml", "w") as sheet:
            sheet.write(build_sheet_start().encode())
            yield buffer.drain_bytes()
            for rows in batches:
                sheet.write("".join(map(build_row, rows)).encode())
                yield buffer.drain_bytes()
            sheet.write(b"</sheetData></worksheet>")
    yield buffer.drain_bytes()


def build_sheet_start() -> str:
    widths = "".join(
        f'<col min="{number}" max="{number}" width="{column.width}" customWidth="1"/>'
        for number, column in enumerate(COLUMNS, start=1)
    )
    headings = "".join(build_text_cell(column.heading, HEADING_STYLE) for column in COLUMNS)
    return (
        '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>'
        '<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">'
        '<sheetViews><sheetView workbookViewId="0">'
        '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>'
        f"</sheetView></sheetViews><cols>{widths}</cols><sheetData><row>{headings}</row>"
    )


@lru_cache(maxsize=1024)
def build_text_cell(text: str, style: int = TEXT_STYLE) -> str:
    content = escape(NEEDS_ESCAPE.sub(lambda match: f"_x{ord(match[0]):04X}_", text))
    return f'<c s="{style}" t="inlineStr"><is><t>{content}</t></is></c>'


def build_number_cell(number: float) -> str:
    return f"<c><v>{number}</v></c>"


@lru_cache(maxsize=1024)
def build_time_cell(time: str) -> str:
    return f'<c s="{TIME_STYLE}"><v>{(datetime.fromisoformat(time) - EXCEL_EPOCH) / DAY}</v></c>'


BUILDERS_BY_TYPE: dict[CellType, Callable[[Any], str]] = {
    CellType.TEXT: build_text_cell,
    CellType.NUMBER: build_number_cell,
    CellType.TIME: build_time_cell,
}
CELL_BUILDERS = [BUILDERS_BY_TYPE[column.cell_type] for column in COLUMNS]


def build_row(row: Row) -> str:
    cells = [
        "<c/>" if value is None else build_cell(value)
        for build_cell, value in zip(CELL_BUILDERS, row, strict=True)
    ]
    return f"<row>{''.join(cells)}</row>"
