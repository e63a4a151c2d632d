from collections.abc import Sequence
from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple

Cell = str | int | float | Decimal | None
Row = Sequence[Cell]


class CellType(Enum):
    TEXT = auto()
    NUMBER = auto()
    # ISO 8601 text in India time, without an offset.
    TIME = auto()


class Column(NamedTuple):
    heading: str
    cell_type: CellType
    width: int


COLUMNS = (
    Column("Ticket", CellType.TEXT, 18),
    Column("Status", CellType.TEXT, 16),
    Column("Company", CellType.TEXT, 32),
    Column("GSTIN", CellType.TEXT, 19),
    Column("Centre", CellType.TEXT, 26),
    Column("Vehicle", CellType.TEXT, 17),
    Column("Make", CellType.TEXT, 15),
    Column("Model", CellType.TEXT, 17),
    Column("Year", CellType.NUMBER, 8),
    Column("Odometer (km)", CellType.NUMBER, 17),
    Column("Engine hours", CellType.NUMBER, 15),
    Column("Submitted (IST)", CellType.TIME, 19),
    Column("Accepted (IST)", CellType.TIME, 19),
    Column("Delivered (IST)", CellType.TIME, 19),
    Column("Closed (IST)", CellType.TIME, 19),
    Column("Turnaround (days)", CellType.NUMBER, 20),
    Column("Serial", CellType.TEXT, 22),
    Column("Filter type", CellType.TEXT, 14),
    Column("Rounds", CellType.NUMBER, 10),
    Column("Back-pressure before (kPa)", CellType.NUMBER, 28),
    Column("Back-pressure after (kPa)", CellType.NUMBER, 27),
    Column("Reduction (%)", CellType.NUMBER, 16),
    Column("Weight before (kg)", CellType.NUMBER, 20),
    Column("Weight after (kg)", CellType.NUMBER, 19),
    Column("Mass removed (g)", CellType.NUMBER, 19),
    Column("Cleaning method", CellType.TEXT, 18),
    Column("Result", CellType.TEXT, 13),
    Column("Failure reason", CellType.TEXT, 17),
)
