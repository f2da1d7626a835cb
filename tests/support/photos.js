import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the shutter of the open CameraModal. */
export async function pressShutter() {
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await act(async () => fireEvent.press(shutter));
}

/** Fills the empty PhotoSlot that has `label`. */
export async function takePhoto(label) {
  fireEvent.press(await screen.findByRole('button', { name: `${label}: add photo` }));
  await pressShutter();
  await screen.findByRole('button', { name: `${label}: photo taken` });
}
