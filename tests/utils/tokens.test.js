import { assert, property, string, stringMatching } from 'fast-check';

import { classifyInput, isWellFormedToken, parseToken } from '@/utils/tokens';

test('recovers a token after any prefix', () => {
  assert(
    property(string(), stringMatching(/^\d{20}$/), (prefix, token) => {
      expect(parseToken(prefix + token)).toBe(token);
    }),
    { seed: 1 },
  );
});

test.each(['HELLO', '1'.repeat(19), 'A'.repeat(20)])('finds no token in %j', (text) => {
  expect(isWellFormedToken(parseToken(text))).toBe(false);
});

test.each([
  [49, 'reader'],
  [50, 'manual'],
])('classifies %i ms a character as %s input', (msPerCharacter, expectedSource) => {
  expect(classifyInput({ characterCount: 20, durationMs: 20 * msPerCharacter })).toBe(expectedSource);
});
