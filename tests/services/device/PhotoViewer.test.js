import '@/services/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, Image as NativeImage } from 'react-native';

import PhotoViewer from '@/services/device/PhotoViewer';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.spyOn(NativeImage, 'getSizeWithHeaders').mockImplementation(() => {});
jest.useFakeTimers();

const INITIAL_WINDOW = Dimensions.get('window');
const SOURCE = { uri: 'http://localhost/media/first', headers: { Authorization: 'Bearer token' } };

beforeEach(() => Dimensions.set({ window: INITIAL_WINDOW }));

test('closes with a labelled button', async () => {
  const onClose = jest.fn();
  render(<PhotoViewer source={SOURCE} onClose={onClose} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('leaves the zoomable photo uncovered in the initial orientation', async () => {
  render(<PhotoViewer source={SOURCE} onClose={jest.fn()} />);
  await screen.findByRole('button', { name: 'Close' });

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('fits the photo to the window after a rotation', async () => {
  render(<PhotoViewer source={SOURCE} onClose={jest.fn()} />);

  await act(async () =>
    Dimensions.set({ window: { ...INITIAL_WINDOW, width: INITIAL_WINDOW.height, height: INITIAL_WINDOW.width } }),
  );

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({ source: SOURCE, contentFit: 'contain' });
});
