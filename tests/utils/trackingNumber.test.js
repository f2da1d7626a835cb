import * as fc from 'fast-check';

import { parseTrackingNumber } from '@/utils/trackingNumber';

test.each([
  ['a long barcode', '1001921334250001000300123456789012', '1001921334250001000300123456789012'],
  ['a GS1 barcode with a reader prefix', ']C142078745\x1d9400100000000000000006', '9400100000000000000006'],
  ['a GS1 barcode whose separator was dropped', '420787459400100000000000000006', '420787459400100000000000000006'],
  ['a JSON label', '{"id":"40000000003","t":"lm"}', '40000000003'],
  ['a JSON label with another id first', ']Q1{"sender_id":77,"id":40000000003}', '40000000003'],
  ['a JSON label typed with a Spanish keyboard layout', '¨[id[Ñ[40000000003[,[t[Ñ[lm[*', '40000000003'],
  ['a local code', 'LOCAL-77', 'LOCAL-77'],
  ['a code that contains "id"', 'id-77', 'id-77'],
  ['printed groups', ' 1234 5678 9012\r\n', '123456789012'],
])('reads %s', (_description, text, expected) => {
  expect(parseTrackingNumber(text)).toBe(expected);
});

test('never returns whitespace or a control character', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
    expect(parseTrackingNumber(text)).toMatch(/^[!-~]*$/);
  });

  fc.assert(property, { seed: 1 });
});
