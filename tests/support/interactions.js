import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the control `name`, then lets the requests and renders that it causes finish. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Opens the picker `pickerName` and chooses `optionName` in its sheet. */
export async function chooseOption(pickerName, optionName) {
  await pressButton(pickerName);
  await pressButton(optionName, 'radio');
}
