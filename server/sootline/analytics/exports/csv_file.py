import csv
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import chain
from operator import itemgetter

from sootline.analytics.exports.columns import COLUMNS, CellType, Row

# A spreadsheet evaluates a cell that starts with one of these, or with its full-width form.
FORMULA_PREFIXES = frozenset("=+-@\t\r\n\uff1d\uff0b\uff0d\uff20")
TEXT_INDEXES = [index for index, column in enumerate(COLUMNS) if column.cell_type is CellType.TEXT]
get_text_cells = itemgetter(*TEXT_INDEXES)


def encode_csv(batches: Iterable[list[Row]]) -> Iterator[bytes]:
    # Without the byte order mark, Excel reads the file in the system's code page.
    yield BOM_UTF8 + encode_rows([[column.heading for column in COLUMNS]])
    for rows in batches:
        yield encode_rows(escape_formulas(rows))


def encode_rows(rows: Iterable[Row]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


def escape_formulas(rows: list[Row]) -> list[Row]:
    # Most texts repeat, so each distinct one is checked once.
    texts = set(chain.from_iterable(map(get_text_cells, rows)))
    escapes = {text: f"'{text}" for text in texts if text and text[0] in FORMULA_PREFIXES}
    return [[escapes.get(cell, cell) for cell in row] for row in rows] if escapes else rows
