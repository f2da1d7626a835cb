import anyAscii from 'any-ascii';

/** Transliterates `text` to lower-case ASCII and removes punctuation, keeping whitespace. */
export function normalizeSearchText(text) {
  return anyAscii(text)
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
