import { notificationAsync } from 'expo-haptics';
import { act, screen } from 'expo-router/testing-library';

import { playFeedback } from '@/services/feedback';
import { submitRecord } from '@/services/sync/submission';
import { buildVisit } from '@tests/support/builders/visits';
import { pressButton } from '@tests/support/interactions';
import { mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';

const { audioPlayer } = require('expo-audio');

test('switches the language at once', async () => {
  await renderApp({ url: '/profile' });

  await pressButton('Español', 'radio');

  expect(await screen.findByRole('heading', { name: 'Perfil' })).toBeOnTheScreen();
});

test('plays sounds by default', () => {
  playFeedback('valid');

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('mutes sounds and keeps haptics', async () => {
  await renderApp({ url: '/profile' });

  await pressButton(/Mute sounds/, 'switch');
  playFeedback('valid');

  expect(audioPlayer.play).not.toHaveBeenCalled();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('signs out after a confirmation', async () => {
  mockApi.onPost('/auth/logout').reply(204);
  await renderApp({ url: '/profile' });

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(screen).toHavePathname('/sign-in');
});

test('says how many records are unsent before signing out', async () => {
  mockApi.onPost().networkError();
  await renderApp({ url: '/profile' });
  await act(() => submitRecord({ type: 'exitVisit', record: buildVisit() }));

  await pressButton('Sign out');

  expect(screen.getByText(/^1 record has not been sent yet/)).toBeOnTheScreen();
});
