import { millisecondsInDay } from 'date-fns/constants';

import { buildKey, listKeys, writeValues } from '@/services/storage';
import { restartDataLayer, startDataLayer } from '@tests/support/sync/dataLayer';

const COLLEAGUE_DRAFT_KEY = buildKey('draft', 'staff-2', 'access');

beforeEach(() => startDataLayer());

test.each([
  ['keeps', 6, [COLLEAGUE_DRAFT_KEY]],
  ['deletes', 8, []],
])("%s a colleague's draft that is %i days old", async (_action, ageInDays, expectedKeys) => {
  const savedAt = Date.now() - ageInDays * millisecondsInDay;
  await writeValues({ [COLLEAGUE_DRAFT_KEY]: { name: 'access', content: { recordId: 'visit-1' }, savedAt } });

  await restartDataLayer();

  expect(await listKeys(buildKey('draft'))).toEqual(expectedKeys);
});
