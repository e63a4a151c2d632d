import unicodedata


def remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the direction marks that pasted text carries."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_identifier(text: str) -> str:
    """Fold compatibility forms (no-break spaces, full-width digits) and trim the text."""
    return remove_format_characters(unicodedata.normalize("NFKC", text)).strip()
