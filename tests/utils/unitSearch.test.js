import { buildUnitIndex, findSoleResidentId, searchUnits } from '@/utils/unitSearch';
import { buildDirectory } from '@tests/support/builders/directory';

const { units, residents } = buildDirectory();
const unitIndex = buildUnitIndex([...units, { id: 'unit-a10', label: 'A-10' }], residents);

test.each([
  ['', ['A-101', 'B-202', 'A-10']],
  ['a 10', ['A-10', 'A-101']],
  ['a', ['A-101', 'A-10', 'B-202']],
  ['NAÍR priya', ['B-202']],
  ['ana luis', []],
])('finds the units for %j, best first', (query, expectedLabels) => {
  expect(searchUnits(unitIndex, query).map((unit) => unit.label)).toEqual(expectedLabels);
});

test.each([
  ['luis', 'resident-luis'],
  ['ruiz', undefined],
  ['a101', undefined],
  ['b202', 'resident-priya'],
])('resolves the query %j to the resident %s', (query, expectedResidentId) => {
  const [unit] = searchUnits(unitIndex, query);

  expect(findSoleResidentId(unit, query)).toBe(expectedResidentId);
});
