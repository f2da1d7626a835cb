import { screen } from 'expo-router/testing-library';

import { buildComplex, buildStaff } from '@tests/support/builders/config';
import { pressButton, typeText } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';

const SESSION = { token: 'token', sessionId: 'session-1', staff: buildStaff(), complex: buildComplex() };

async function submitCredentials({ email = 'diego@example.com', password = 'correct horse' } = {}) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

test('redirects a signed-out user from a protected route', async () => {
  await renderApp({ url: '/profile', isSignedIn: false });

  expect(screen).toHavePathname('/sign-in');
});

test('opens Home after valid credentials', async () => {
  mockApi.onPost('/auth/login').reply(200, SESSION);
  await renderApp({ isSignedIn: false });

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'North Gate' })).toBeOnTheScreen();
});

test('trims the email but not the password', async () => {
  mockApi.onPost('/auth/login').reply(200, SESSION);
  await renderApp({ isSignedIn: false });

  await submitCredentials({ email: ' diego@example.com ', password: ' secret ' });

  expect(getPostedBodies('/auth/login')).toEqual([{ email: 'diego@example.com', password: ' secret ' }]);
});

test.each([
  [{ email: '' }, 'Enter your email'],
  [{ email: 'diego' }, 'Enter an email like name@example.com'],
  [{ password: '' }, 'Enter your password'],
])('refuses %j without a request', async (credentials, expectedMessage) => {
  await renderApp({ isSignedIn: false });

  await submitCredentials(credentials);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getPostedBodies('/auth/login')).toEqual([]);
});

test.each([
  [401, 'invalid_credentials', 'Wrong email or password'],
  [403, 'account_disabled', 'This account is disabled'],
  [403, 'not_staff', 'Not a staff account'],
  [429, 'throttled', 'Too many attempts'],
  [500, 'server_error', 'Could not sign in'],
])('explains a %i %s and keeps the email', async (status, code, expectedTitle) => {
  mockApi.onPost('/auth/login').reply(status, { code, message: 'Refused' });
  await renderApp({ isSignedIn: false });

  await submitCredentials();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('diego@example.com');
});

test('shows a busy button while the server has not answered', async () => {
  mockApi.onPost('/auth/login').reply(() => new Promise(() => {}));
  await renderApp({ isSignedIn: false });

  await submitCredentials();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('offers Try again after a timeout of 15 seconds', async () => {
  mockApi.onPost('/auth/login').timeout();
  await renderApp({ isSignedIn: false });

  await submitCredentials();

  expect(mockApi.history.post[0].timeout).toBe(15_000);
  expect(screen.getByText('The server is taking too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('signs in with Try again once the server is reachable', async () => {
  mockApi.onPost('/auth/login').networkErrorOnce().onPost('/auth/login').replyOnce(200, SESSION);
  await renderApp({ isSignedIn: false });
  await submitCredentials();

  await pressButton('Try again');

  expect(screen).toHavePathname('/');
});

test('says that the session ended after a 401', async () => {
  mockApi.onGet('/config').reply(401, { code: 'not_authenticated', message: 'Sign in again.' });

  await renderApp();

  expect(await screen.findByText('Your session ended')).toBeOnTheScreen();
});
