import { setCameraPermission } from 'expo-camera';
import failOnConsole from 'jest-fail-on-console';

import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { mockApi } from './mockApi';
import { resetAppState } from './state';

failOnConsole();

beforeEach(async () => {
  jest.clearAllMocks();
  mockApi.reset();
  setCameraPermission(true);
  updatePreferences(usePreferencesStore.getInitialState());
  await resetAppState();
});
