import { act, renderHook } from '@testing-library/react-native';

import { useComposerDraft } from '@/hooks/chat/useComposerDraft';
import { startDataLayer } from '@tests/support/sync/dataLayer';

test('keeps text that was typed while a photo was being compressed', async () => {
  await startDataLayer();
  const { result } = renderHook(() => useComposerDraft('thread-b202'));
  const { setPhoto } = result.current;
  await act(async () => result.current.setText('Is this the car?'));

  await act(async () => setPhoto('car.jpg'));

  expect(result.current).toMatchObject({ text: 'Is this the car?', photoFileName: 'car.jpg' });
});
