"""Keys under which different spellings of one unit or one person are equal."""

import re
import unicodedata

SEGMENT_PATTERN = re.compile(r"\d+|[^\W\d_]+")
ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")
NAME_SEPARATOR_PATTERN = re.compile(r"[\s.,'\u2019\u2013-]+")


def build_unit_key(label: str) -> tuple[str, ...]:
    """Return the letter and digit runs of `label`, so that A-101 equals a101, but 1-101 differs from 11-01."""
    return tuple(SEGMENT_PATTERN.findall(unicodedata.normalize("NFKC", label).casefold()))


def build_resident_key(unit_label: str, name: str) -> tuple[tuple[str, ...], str]:
    # Transliteration would give distinct names in other scripts the same key, so only accents are removed.
    unaccented_name = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", name)).casefold()
    return build_unit_key(unit_label), NAME_SEPARATOR_PATTERN.sub(" ", unaccented_name).strip()
