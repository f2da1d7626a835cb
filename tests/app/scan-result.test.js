import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { buildComplex } from '@tests/support/builders/config';
import { buildPassScan, buildResidentScan, OTHER_TOKEN, PASS_TOKEN } from '@tests/support/builders/scans';
import { buildVisit } from '@tests/support/builders/visits';
import { pressButton } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { submitReaderInput } from '@tests/support/scanner';

async function openScanResult(scanResponse, appOptions) {
  mockApi.onPost('/scans').reply(200, scanResponse);
  await renderApp(appOptions);
  await submitReaderInput(PASS_TOKEN);
  await screen.findByRole('heading', { name: 'Scan Result' });
}

describe('a pass', () => {
  test('opens the prefilled Access Form when valid', async () => {
    const { pass } = buildPassScan();
    await openScanResult(buildPassScan({ pass }));

    await pressButton('Register entry');

    expect(screen).toHaveSearchParams({
      personType: 'visitor',
      name: pass.guestName,
      unitId: pass.unitId,
      passId: pass.id,
    });
  });

  test.each([
    [{ state: 'expired' }, 'Expired'],
    [{ state: 'used' }, 'Used'],
    [{ state: 'revoked' }, 'Revoked'],
    [{ state: 'not_yet_valid' }, 'Not valid yet'],
    [{ state: 'wrong_complex', pass: undefined }, 'Wrong complex'],
    [{ state: 'unknown', pass: undefined }, 'Unknown code'],
    [{ state: 'added_in_a_later_version' }, 'Unknown code'],
  ])('offers no entry for %j', async (overrides, expectedTitle) => {
    await openScanResult(buildPassScan(overrides));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /entry/ })).not.toBeOnTheScreen();
  });

  test('logs an entry with two taps and returns to the scanner', async () => {
    mockApi.onPost('/visits').reply(201, buildVisit());
    await openScanResult(buildPassScan());

    await pressButton('Register entry');
    await pressButton('Save entry');

    expect(getPostedBodies('/visits')).toHaveLength(1);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('logs the exit of a guest inside with one tap and returns to the scanner', async () => {
    const openVisit = buildVisit({ canExit: true });
    mockApi.onPost(`/visits/${openVisit.id}/exit`).reply(200, { ...openVisit, status: 'closed' });
    await openScanResult(buildPassScan({ state: 'used', openVisit }));

    await pressButton('Log exit');

    expect(getPostedBodies(`/visits/${openVisit.id}/exit`)).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  test("explains why another guard's visit has no exit", async () => {
    await openScanResult(buildPassScan({ state: 'used', openVisit: buildVisit({ canExit: false }) }));

    expect(screen.getByText(/Only the guard who logged this entry/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log exit' })).not.toBeOnTheScreen();
  });
});

describe('a resident', () => {
  test('can only enter while outside', async () => {
    await openScanResult(buildResidentScan());

    expect(screen.getByRole('button', { name: 'Register entry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Log exit|Hand over/ })).not.toBeOnTheScreen();
  });

  test('can enter or exit while inside', async () => {
    await openScanResult(buildResidentScan({ openVisit: buildVisit({ personType: 'resident', canExit: true }) }));

    expect(screen.getByRole('button', { name: 'Log entry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log exit' })).toBeOnTheScreen();
  });

  test('goes to Parcel Handover without the token in the URL', async () => {
    await openScanResult(buildResidentScan({ pendingParcelCount: 3 }));

    await pressButton('Hand over parcels');

    expect(screen).toHavePathnameWithParams('/parcel-handover?source=scan');
  });

  test('is offered no entry when the plan has no access', async () => {
    await openScanResult(buildResidentScan(), { complex: buildComplex({ plan: { access: false } }) });

    expect(screen.queryByRole('button', { name: /entry/ })).not.toBeOnTheScreen();
  });
});

describe('a new reader scan', () => {
  test('replaces an unknown text with a valid pass', async () => {
    mockApi.onPost('/scans').reply(200, buildPassScan());
    await renderApp();
    await submitReaderInput('HELLO');
    await screen.findByText('Unknown code');

    await submitReaderInput(PASS_TOKEN);

    expect(await screen.findByText('Valid pass')).toBeOnTheScreen();
  });

  test('hides the previous result while it is checked', async () => {
    await openScanResult(buildPassScan());
    mockApi.onPost('/scans').reply(() => new Promise(() => {}));

    await submitReaderInput(OTHER_TOKEN);

    expect(await screen.findByRole('heading', { name: 'Checking…' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Register entry' })).not.toBeOnTheScreen();
  });

  test('is not replaced by the late answer to an earlier scan', async () => {
    const lateReply = () => new Promise((resolve) => setTimeout(resolve, 1000, [200, buildPassScan()]));
    mockApi.onPost('/scans', { token: PASS_TOKEN }).reply(lateReply);
    mockApi.onPost('/scans', { token: OTHER_TOKEN }).reply(200, buildPassScan({ state: 'revoked' }));
    await renderApp();

    await submitReaderInput(PASS_TOKEN);
    await submitReaderInput(OTHER_TOKEN);
    await advanceTime(1000);

    expect(screen.getByText('Revoked')).toBeOnTheScreen();
  });

  test('closes the previous result when the server refuses the lookup', async () => {
    await openScanResult(buildPassScan());
    mockApi.onPost('/scans').reply(429, { code: 'throttled', message: 'Too many requests.' });

    await submitReaderInput(OTHER_TOKEN);

    expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });
});

test("reports an uncached token as not in the saved list, with the list's time", async () => {
  mockApi.onPost('/scans').networkError();
  await renderApp();

  await submitReaderInput(PASS_TOKEN);

  expect(await screen.findByText('Not in the saved list')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline check · list from \d\d:\d\d$/)).toBeOnTheScreen();
});

test('announces the result to screen readers', async () => {
  await openScanResult(buildResidentScan());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ana Ruiz. Resident of A-101');
});

test.each([
  ['valid', NotificationFeedbackType.Success],
  ['revoked', NotificationFeedbackType.Error],
])('plays the haptic of a %s pass', async (state, expectedHapticType) => {
  await openScanResult(buildPassScan({ state }));

  expect(notificationAsync).toHaveBeenCalledWith(expectedHapticType);
});

test('opens Home when there is no scan to show', async () => {
  await renderApp({ url: '/scan-result' });

  expect(screen).toHavePathname('/');
});
