import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import AppPressable from '@/components/ui/AppPressable';

test('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<AppPressable onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press once the previous one has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<AppPressable onPress={onPress} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test("declines key focus, so that a reader's Enter cannot press it", () => {
  render(<AppPressable onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveProp('focusable', false);
});

describe("Android's accessibility click", () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  afterEach(() => jest.restoreAllMocks());

  test('presses the control', () => {
    const onPress = jest.fn();
    render(<AppPressable onPress={onPress} />);

    fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('has no handler while the control is disabled', () => {
    render(<AppPressable disabled onPress={jest.fn()} />);

    expect(screen.getByRole('button').props.onAccessibilityAction).toBeUndefined();
  });
});
