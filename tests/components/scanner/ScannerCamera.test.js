import '@/services/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import ScannerCamera from '@/components/scanner/ScannerCamera';

test('selects the other camera after a mount error, on Android only', () => {
  render(<ScannerCamera mode="token" onMountError={jest.fn()} />);

  fireEvent(screen.getByTestId('camera'), 'mountError');

  expect(screen.getByTestId('camera')).toHaveProp('facing', Platform.OS === 'android' ? 'front' : 'back');
});
