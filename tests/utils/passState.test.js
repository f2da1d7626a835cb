import { getPassState } from '@/utils/passState';

import passStateCases from '../../server/garita/passes/tests/pass_state_cases.json';

test.each(passStateCases)('a pass $name is $expectedState', ({ pass, now, expectedState }) => {
  expect(getPassState(pass, new Date(now))).toBe(expectedState);
});
