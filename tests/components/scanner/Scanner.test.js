import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildPassScan, OTHER_TOKEN, PASS_TOKEN } from '@tests/support/builders/scans';
import { deviceServices } from '@tests/support/device';
import { pressButton, typeText } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { submitReaderInput } from '@tests/support/scanner';

const { setCameraPermission } = require('expo-camera');

async function typeWithReader(text, msPerCharacter) {
  for (let length = 1; length <= text.length; length += 1) {
    await typeText('Reader input', text.slice(0, length));
    await advanceTime(msPerCharacter);
  }
  await submitReaderInput(text);
}

async function showToCamera(data) {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
  await advanceTime(0);
}

async function submitManualCode(code) {
  await pressButton('Type code');
  await typeText('Code', code);
  await pressButton('Use code');
}

beforeEach(() => {
  mockApi.onPost('/scans').reply(200, buildPassScan());
});

test('says that it is checking once a lookup has taken 200 ms', async () => {
  mockApi.onPost('/scans').reply(() => new Promise(() => {}));
  await renderApp();

  await submitReaderInput(PASS_TOKEN);
  expect(screen.getByPlaceholderText('Reader ready')).toBeOnTheScreen();
  await advanceTime(200);

  expect(await screen.findByPlaceholderText('Checking…')).toBeOnTheScreen();
});

describe('physical reader', () => {
  test.each([10, 80, 140])('looks up a token typed at %i ms a character once', async (msPerCharacter) => {
    await renderApp();

    await typeWithReader(PASS_TOKEN, msPerCharacter);

    expect(getPostedBodies('/scans')).toEqual([{ token: PASS_TOKEN }]);
  });

  test.each([
    ['a symbology prefix', `]Q1${PASS_TOKEN}`],
    ['spaces between groups', PASS_TOKEN.replace(/\d{4}/g, '$& ')],
    ['an earlier token that was not cleared', OTHER_TOKEN + PASS_TOKEN],
  ])('ignores %s', async (_description, text) => {
    await renderApp();

    await submitReaderInput(text);

    expect(getPostedBodies('/scans')).toEqual([{ token: PASS_TOKEN }]);
  });

  test.each([
    ['after', ''],
    ['before', PASS_TOKEN],
  ])('ignores a second Enter %s the field is cleared', async (_description, remainingText) => {
    await renderApp();

    await submitReaderInput(PASS_TOKEN);
    await submitReaderInput(remainingText);

    expect(getPostedBodies('/scans')).toHaveLength(1);
    expect(await screen.findByText('Valid pass')).toBeOnTheScreen();
  });

  test('looks up the same token again after 2 seconds', async () => {
    await renderApp();
    await submitReaderInput(PASS_TOKEN);

    await advanceTime(2000);
    await submitReaderInput(PASS_TOKEN);

    expect(getPostedBodies('/scans')).toHaveLength(2);
  });
});

describe('camera', () => {
  test('looks up a QR reported 20 times in a second once', async () => {
    await renderApp();
    const { onBarcodeScanned } = screen.getByTestId('camera').props;

    for (let reportCount = 0; reportCount < 20; reportCount += 1) {
      act(() => onBarcodeScanned({ data: PASS_TOKEN }));
      await advanceTime(50);
    }

    expect(getPostedBodies('/scans')).toHaveLength(1);
  });

  test('is unmounted while another tab is open', async () => {
    await renderApp();

    await pressButton('Chat', 'tab');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('scans again after Back from Scan Result', async () => {
    await renderApp();
    await showToCamera(PASS_TOKEN);
    await pressButton('Back');

    await showToCamera(PASS_TOKEN);

    expect(screen).toHavePathname('/scan-result');
  });

  test('keeps the torch on for the next scan', async () => {
    await renderApp();
    await pressButton('Torch', 'switch');
    await showToCamera(PASS_TOKEN);

    await pressButton('Scan another');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test('starts again with Retry after a mount error', async () => {
    await renderApp();
    fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera in use' });

    await pressButton('Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('without the camera permission', () => {
  beforeEach(() => setCameraPermission(false));

  test('links to the system settings', async () => {
    await renderApp();

    await pressButton('Open Settings');

    expect(deviceServices.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts the camera when the app returns with the permission', async () => {
    await renderApp();

    setCameraPermission(true);
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('looks up a typed code', async () => {
    await renderApp();

    await submitManualCode(PASS_TOKEN);

    expect(await screen.findByText('Valid pass')).toBeOnTheScreen();
  });

  test('refuses a typed code with a missing digit', async () => {
    await renderApp();

    await submitManualCode(PASS_TOKEN.slice(1));

    expect(screen.getByText('A code has 20 digits. This one has 19.')).toBeOnTheScreen();
    expect(getPostedBodies('/scans')).toEqual([]);
  });
});
