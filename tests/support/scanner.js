import { act, fireEvent, screen } from '@testing-library/react-native';

/** Submits `text` in the reader field of the focused screen, as a physical reader's Enter does. */
export async function submitReaderInput(text) {
  const readerField = await screen.findByLabelText('Reader input');
  await act(async () => fireEvent(readerField, 'submitEditing', { nativeEvent: { text } }));
}
