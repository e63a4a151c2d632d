"""Search over data/india-cities.tsv, which is small enough to stay in memory."""

import csv
import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from sootline.core.text import remove_format_characters

DATA_PATH = Path(__file__).parent / "data" / "india-cities.tsv"
MAX_RESULT_COUNT = 10
WORD_SEPARATORS = re.compile(r"[\s.|()'\-\u2010-\u2019]+")


@dataclass(frozen=True, slots=True)
class City:
    id: int
    name: str
    state: str
    latitude: float
    longitude: float
    population: int
    # The normalized name and alternate names, each enclosed in "|": "|mumbai|bombay|".
    search_key: str


def normalize_name(name: str) -> str:
    """Drop case, diacritics and punctuation, so that "Sātāra" equals "satara"."""
    decomposed = unicodedata.normalize("NFKD", remove_format_characters(name).casefold())
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return WORD_SEPARATORS.sub(" ", letters).strip()


def parse_city(row_number: int, row: dict[str, str]) -> City:
    names = filter(None, [row["name"], *row["alternate_names"].split(",")])
    return City(
        id=row_number,
        name=row["name"],
        state=row["state"],
        latitude=float(row["latitude"]),
        longitude=float(row["longitude"]),
        population=int(row["population"] or 0),
        search_key=f"|{'|'.join(map(normalize_name, names))}|",
    )


@cache
def load_cities() -> dict[int, City]:
    """Return the cities by id, in descending order of population."""
    with DATA_PATH.open(encoding="utf-8", newline="") as file:
        rows = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        cities = [parse_city(row_number, row) for row_number, row in enumerate(rows, start=1)]
    return {city.id: city for city in sorted(cities, key=lambda city: -city.population)}


def get_city(city_id: int) -> City | None:
    return load_cities().get(city_id)


def find_city_by_name(name: str) -> City | None:
    """Return the most populous city that has exactly this name or alternate name."""
    exact_key = f"|{normalize_name(name)}|"
    return next((city for city in load_cities().values() if exact_key in city.search_key), None)


def search_cities(search: str) -> list[City]:
    """Match "name" or "name, state": exact names, then word prefixes, each by population."""
    name, _, state = search.partition(",")
    name, state = normalize_name(name), normalize_name(state)
    exact_key, name_prefix, word_prefix = f"|{name}|", f"|{name}", f" {name}"
    matches = [
        city
        for city in load_cities().values()
        if (name_prefix in city.search_key or word_prefix in city.search_key)
        and (not state or normalize_name(city.state).startswith(state))
    ]
    matches.sort(key=lambda city: exact_key not in city.search_key)
    return matches[:MAX_RESULT_COUNT]
