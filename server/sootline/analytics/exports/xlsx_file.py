from collections.abc import Iterable, Iterator
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from xlsxwriter import Workbook

from sootline.analytics.exports.columns import COLUMNS, CellType, Row
from sootline.core.streaming import iterate_file_chunks

# A sheet has 1,048,576 rows, and the first holds the headings.
MAX_XLSX_ROWS = 1_048_575


class HistorySheet:
    """Calls the writer of each cell's type, since `write` would turn "=A1" into a formula."""

    def __init__(self, workbook: Workbook) -> None:
        self.sheet = workbook.add_worksheet("History")
        self.text_format = workbook.add_format({"num_format": "@"})
        self.time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        self.row_index = 0
        writers = {
            CellType.TEXT: self.write_text,
            CellType.NUMBER: self.sheet.write_number,
            CellType.TIME: self.write_time,
        }
        self.cell_writers: list[Any] = [writers[column.cell_type] for column in COLUMNS]

        heading_format = workbook.add_format({"bold": True})
        self.sheet.freeze_panes(1, 0)
        for index, column in enumerate(COLUMNS):
            self.sheet.set_column(index, index, column.width)
            self.sheet.write_string(0, index, column.heading, heading_format)

    def append_row(self, row: Row) -> None:
        self.row_index += 1
        # Rows can be added after the view has counted them, and XlsxWriter would silently drop any.
        if self.row_index > MAX_XLSX_ROWS:
            raise ValueError(f"row_index is {self.row_index}; a sheet holds {MAX_XLSX_ROWS} rows.")
        for index, value in enumerate(row):
            if value is not None:
                self.cell_writers[index](self.row_index, index, value)

    def write_text(self, row_index: int, index: int, text: str) -> None:
        if text.startswith("<r>") and text.endswith("</r>"):
            # `write_string` would insert such a text as markup. Fragments are escaped.
            self.sheet.write_rich_string(row_index, index, *text[:2], text[2:], self.text_format)
        else:
            self.sheet.write_string(row_index, index, text, self.text_format)

    def write_time(self, row_index: int, index: int, time: str) -> None:
        self.sheet.write_datetime(row_index, index, datetime.fromisoformat(time), self.time_format)


def encode_xlsx(batches: Iterable[list[Row]]) -> Iterator[bytes]:
    """Write the workbook to disk, then yield it. Meanwhile, each batch yields an empty chunk."""
    with TemporaryDirectory(prefix="sootline-export-") as directory:
        path = Path(directory) / "history.xlsx"
        # A full sheet of long names exceeds 2 GB of XML. A smaller file remains a plain ZIP.
        workbook = Workbook(path, {"constant_memory": True, "tmpdir": directory, "use_zip64": True})
        sheet = HistorySheet(workbook)
        for rows in batches:
            for row in rows:
                sheet.append_row(row)
            # Lets the server stop the export when the client disconnects.
            yield b""
        workbook.close()
        yield from iterate_file_chunks(path.open("rb"))
