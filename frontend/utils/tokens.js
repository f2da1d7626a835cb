export const TOKEN_LENGTH = 20;

const READER_MAX_MS_PER_CHARACTER = 50;

export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/**
 * Returns the last TOKEN_LENGTH digits of `text`, since readers add prefixes and the field can clear late.
 * Text with fewer digits is returned trimmed.
 */
export function parseToken(text) {
  const digits = extractDigits(text);
  return digits.length >= TOKEN_LENGTH ? digits.slice(-TOKEN_LENGTH) : text.trim();
}

export function isWellFormedToken(value) {
  return value.length === TOKEN_LENGTH && extractDigits(value) === value;
}

/** Returns 'reader' for input faster than READER_MAX_MS_PER_CHARACTER, otherwise 'manual'. */
export function classifyInput({ characterCount, durationMs }) {
  return durationMs < characterCount * READER_MAX_MS_PER_CHARACTER ? 'reader' : 'manual';
}
