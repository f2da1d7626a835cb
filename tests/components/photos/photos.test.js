import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import PhotoSlot from '@/components/photos/PhotoSlot';
import StoredPhoto from '@/components/photos/StoredPhoto';
import { deviceServices } from '@tests/support/device';
import { pressShutter, takePhoto } from '@tests/support/photos';
import { SESSION_TOKEN } from '@tests/support/state';
import { startDataLayer } from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';
import { DataProviders } from '@tests/support/sync/render';

const { setCameraPermission, takePictureAsync } = require('expo-camera');

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

beforeEach(async () => {
  await startDataLayer();
  startFakeServer();
});

afterEach(() => setCameraPermission(true));

function PlateSlot() {
  const [fileName, setFileName] = useState(null);
  return <PhotoSlot label="Plate" value={fileName} onChange={setFileName} />;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('PhotoSlot', () => {
  beforeEach(() => {
    render(<PlateSlot />, { wrapper: DataProviders });
  });

  test('stores the photo and releases the camera', async () => {
    await takePhoto('Plate');

    expect(deviceServices.photoFiles.listPhotos()).toHaveLength(1);
    expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
  });

  test('keeps the photo when a retake is cancelled', async () => {
    await takePhoto('Plate');

    ['Plate: photo taken', 'Retake', 'Close'].forEach(pressButton);

    expect(screen.getByRole('button', { name: 'Plate: photo taken' })).toBeOnTheScreen();
  });

  test('removes the photo', async () => {
    await takePhoto('Plate');

    ['Plate: photo taken', 'Remove'].forEach(pressButton);

    expect(screen.getByRole('button', { name: 'Plate: add photo' })).toBeOnTheScreen();
  });

  test('shows a failed capture and keeps the camera open', async () => {
    takePictureAsync.mockRejectedValueOnce(new Error('Failed to capture image'));
    pressButton('Plate: add photo');

    await pressShutter();

    expect(screen.getByText("The photo wasn't taken")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('links to the settings when the camera permission is denied', () => {
    setCameraPermission(false);

    ['Plate: add photo', 'Open Settings'].forEach(pressButton);

    expect(deviceServices.openSettings).toHaveBeenCalled();
  });
});

describe('StoredPhoto', () => {
  beforeEach(() => {
    render(<StoredPhoto photoKey="first" accessibilityLabel="ID" />, { wrapper: DataProviders });
  });

  test('requests the photo with the bearer token and keeps it off the disk', () => {
    expect(screen.getByLabelText('ID').props).toMatchObject({
      source: [{ uri: 'http://localhost/media/first', headers: { Authorization: `Bearer ${SESSION_TOKEN}` } }],
      cachePolicy: 'memory',
    });
  });

  test('tells the image view to clear when a list reuses it for another photo', () => {
    screen.rerender(<StoredPhoto photoKey="second" accessibilityLabel="ID" />);

    expect(screen.getByLabelText('ID')).toHaveProp('recyclingKey', 'second');
  });
});
