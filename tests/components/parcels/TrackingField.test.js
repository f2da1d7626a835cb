import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

test('Type code closes the label scanner and opens the keyboard on the field', async () => {
  await renderApp({ url: '/parcel-intake' });
  await pressButton('Scan the label');

  await pressButton('Type code');

  expect(screen.queryByRole('heading', { name: 'Scan the label' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Tracking number')).toHaveProp('showSoftInputOnFocus', true);
});
