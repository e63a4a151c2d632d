"""Normalisation of typed identifiers, for storage and for search."""

import unicodedata

from django.db.models import Q, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan

from sootline.core.text import normalize_identifier

INDEXED_SUFFIX_LENGTH = 7
MINUS_SIGN = "\u2212"


def convert_to_ascii_form(character: str) -> str:
    if unicodedata.category(character) == "Pd" or character == MINUS_SIGN:
        return "-"
    return str(unicodedata.decimal(character, character))


def normalize_typed_text(text: str) -> str:
    """Trim `text`, and convert its dashes and the digits of any script to ASCII."""
    return "".join(map(convert_to_ascii_form, normalize_identifier(text)))


def build_search_key(*values: str) -> str:
    """Join `values` with spaces, each in upper case and without its own separators.

    A query is converted in the same way, so it matches within one value and never across two.
    """
    return " ".join(
        "".join(filter(is_searchable, normalize_typed_text(value).upper())) for value in values
    )


def is_searchable(character: str) -> bool:
    # Letters, numbers, and marks, which carry the vowels of Indic scripts.
    return unicodedata.category(character)[0] in "LNM"


def build_search_condition(key: str, column: str = "search_key") -> Q:
    """Match the rows whose `column` contains `key`. An empty `key` matches nothing."""
    if not key:
        return Q(pk__in=[])
    # `contains` uses the trigram index, which `icontains` would ignore. Tickets and serials share
    # long prefixes whose trigrams match most rows, so only the key's suffix goes to the index.
    suffix_condition = Q((f"{column}__contains", key[-INDEXED_SUFFIX_LENGTH:]))
    if len(key) <= INDEXED_SUFFIX_LENGTH:
        return suffix_condition
    return suffix_condition & Q(GreaterThan(StrIndex(column, Value(key)), 0))
