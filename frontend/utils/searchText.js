import anyAscii from 'any-ascii';

// anyAscii copies one character at a time, which is too slow for every name of a large directory.
const NON_ASCII_PATTERN = /[^ -~]+/g;

/** Transliterates `text` to lower-case ASCII and removes punctuation, keeping whitespace. */
export function normalizeSearchText(text) {
  return text
    .replace(NON_ASCII_PATTERN, anyAscii)
    .toLowerCase()
    .replace(/[^a-z0-9\s]/g, '');
}

export function getSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when every term of `query` occurs in one of `fields`, in any order. Null fields are ignored. */
export function matchesSearch(query, ...fields) {
  const searchText = normalizeSearchText(fields.join(' '));
  return getSearchTerms(query).every((term) => searchText.includes(term));
}
