import { notificationAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { playFeedback } from '@/services/feedback';
import { submitRecord } from '@/services/sync/submission';
import { buildVisit } from '@tests/support/builders/visits';
import { mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';

const { audioPlayer } = require('expo-audio');

test('switches the language at once', async () => {
  await renderApp({ url: '/profile' });

  fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByRole('heading', { name: 'Perfil' })).toBeOnTheScreen();
});

test('plays sounds by default', () => {
  playFeedback('valid');

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('mutes sounds and keeps haptics', async () => {
  await renderApp({ url: '/profile' });

  fireEvent.press(screen.getByRole('switch', { name: /Mute sounds/ }));
  playFeedback('valid');

  expect(audioPlayer.play).not.toHaveBeenCalled();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('signs out after a confirmation', async () => {
  mockApi.onPost('/auth/logout').reply(204);
  await renderApp({ url: '/profile' });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Sign out now' }));
  await advanceTime(0);

  expect(screen).toHavePathname('/sign-in');
});

test('says how many records are unsent before signing out', async () => {
  mockApi.onPost().networkError();
  await renderApp({ url: '/profile' });
  await act(() => submitRecord({ type: 'exitVisit', record: buildVisit() }));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/^1 record has not been sent yet/)).toBeOnTheScreen();
});
