import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useSheetAutoFocus } from '@/hooks/ui/useSheetAutoFocus';
import { DURATIONS } from '@/styles/theme';

jest.useFakeTimers();

test('defers the focus until the sheet has opened, on Android only', () => {
  const isAndroid = Platform.OS === 'android';
  const input = { focus: jest.fn() };
  const { ref, autoFocus } = renderHook(useSheetAutoFocus).result.current;
  ref.current = input;

  jest.advanceTimersByTime(DURATIONS.transition);

  expect(autoFocus).toBe(!isAndroid);
  expect(input.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
