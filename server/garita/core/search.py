"""Search that ignores case, accents, punctuation and word order, over one indexed column."""

import re

from anyascii import anyascii
from django.db.models import Q

TRIGRAM_LENGTH = 3
PUNCTUATION_PATTERN = re.compile(r"[^a-z0-9\s]")


def split_search_terms(text: str) -> list[str]:
    return PUNCTUATION_PATTERN.sub("", anyascii(text).lower()).split()


def split_code(code: str) -> list[str]:
    """Return `code` as one word, then its groups that are too short to be found inside that word."""
    groups = re.findall(r"\w+", code)
    return ["".join(groups), *(group for group in groups[1:] if len(group) < TRIGRAM_LENGTH)]


def build_search_text(*values: str) -> str:
    """Return the content of a `search_text` column. A space precedes every word, so that a prefix can be matched."""
    return "".join(f" {term}" for term in split_search_terms(" ".join(values)))


def build_search_condition(query: str, field_name: str = "search_text") -> Q:
    """Return the condition that the column `field_name` holds every term of `query`."""
    terms = split_search_terms(query)
    condition = Q(*(build_term_condition(term, field_name) for term in terms))
    if len(terms) > 1 and any(len(term) < TRIGRAM_LENGTH for term in terms):
        # A code that is stored as one word can be typed in short groups, as in "ABC 123 D".
        condition |= build_term_condition("".join(terms), field_name)
    return condition


def build_term_condition(term: str, field_name: str) -> Q:
    # A trigram index finds a term under three characters only at the start of a word.
    pattern = term if len(term) >= TRIGRAM_LENGTH else f" {term}"
    return Q((f"{field_name}__contains", pattern))
