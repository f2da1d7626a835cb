import { matchesSearch } from '@/utils/searchText';

const FIELDS = ['María José de la Peña', 'A-101', 'ABC123D', null];

test.each(['', 'maria pena', 'PEÑA', 'pena jose', 'a101', 'abc 123', 'abc-123'])('matches %j', (query) => {
  expect(matchesSearch(query, ...FIELDS)).toBe(true);
});

test.each(['maria lopez', 'b101', 'null'])('does not match %j', (query) => {
  expect(matchesSearch(query, ...FIELDS)).toBe(false);
});
