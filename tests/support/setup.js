import failOnConsole from 'jest-fail-on-console';

import { mockApi } from './mockApi';
import { resetAppState } from './state';

failOnConsole();

beforeEach(async () => {
  jest.clearAllMocks();
  mockApi.reset();
  await resetAppState();
});
