// An ISO/IEC 15424 symbology identifier, such as `]C1`, which readers can put before the data.
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\w/;
// GS1 field 420 holds the destination's postal code, and a group separator ends it.
const POSTAL_CODE_FIELD_PATTERN = /^420\d{3,9}\x1d/;
// The `id` of a JSON label. Any punctuation matches, because a reader with the wrong keyboard layout mistypes it.
const JSON_ID_PATTERN = /^\W{2}(?:.*?\W)??id\W{2,}([\w-]+)/;
const IGNORED_CHARACTERS_PATTERN = /[\s\x00-\x1f\x7f]/g;

/** Returns the part of a scanned label that identifies the parcel. Typed text is returned unchanged. */
export function decodeLabel(text) {
  const data = text.replace(SYMBOLOGY_PREFIX_PATTERN, '');
  return data.match(JSON_ID_PATTERN)?.[1] ?? data.replace(POSTAL_CODE_FIELD_PATTERN, '');
}

/** Returns the tracking number in scanned or typed `text`, without whitespace or control characters. */
export function parseTrackingNumber(text) {
  return decodeLabel(text.trim()).replace(IGNORED_CHARACTERS_PATTERN, '');
}
