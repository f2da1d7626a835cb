import { screen } from 'expo-router/testing-library';

import { getDraft, saveDraft } from '@/services/sync/drafts';
import { buildPass } from '@tests/support/builders/passes';
import { buildPassScan, PASS_TOKEN } from '@tests/support/builders/scans';
import { pressButton } from '@tests/support/interactions';
import { mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';
import { submitReaderInput } from '@tests/support/scanner';

async function crashAndRestart() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockApi.onPost('/scans').reply(200, buildPassScan({ pass: buildPass({ validTo: 'not a date' }) }));
  await submitReaderInput(PASS_TOKEN);
  await pressButton('Restart Garita');
}

test('restarts at Home after a render error', async () => {
  await renderApp();

  await crashAndRestart();

  expect(screen.getByRole('heading', { name: 'North Gate' })).toBeOnTheScreen();
});

test('keeps the drafts', async () => {
  await renderApp();
  saveDraft('chat:thread-1', { text: 'Your visitor is here' });

  await crashAndRestart();

  expect(getDraft('chat:thread-1')).toMatchObject({ text: 'Your visitor is here' });
});
