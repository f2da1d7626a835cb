import { screen } from '@testing-library/react-native';

import { buildVisit } from '@tests/support/builders/visits';
import { pressButton } from '@tests/support/interactions';
import { mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';

async function renderVisit(overrides) {
  mockApi.onGet('/visits/visit-1').reply(200, buildVisit(overrides));
  await renderApp({ url: '/visits/visit-1' });
}

test('explains a conflict in words', async () => {
  await renderVisit({ conflictCodes: ['pass_revoked'] });

  expect(await screen.findByText('The pass had been revoked.')).toBeOnTheScreen();
});

test('names the photos that are not uploaded yet', async () => {
  await renderVisit({ missingPhotos: ['id', 'plate'] });

  expect(await screen.findByText('Not uploaded yet: ID, Plate')).toBeOnTheScreen();
});

test('opens a photo full screen with the bearer header', async () => {
  await renderVisit({ photoKeys: { plate: 'photo-1' } });

  await pressButton('Open photo: Plate');

  expect(screen.getByLabelText('Full-screen photo').props.source).toMatchObject({
    uri: 'http://localhost/media/photo-1',
    headers: { Authorization: expect.stringMatching(/^Bearer ./) },
  });
});

test("says who may close another guard's visit", async () => {
  await renderVisit({ canExit: false, entryStaffId: 'staff-2', entryStaffName: 'Marta Gil' });

  expect(await screen.findByText('Only Marta Gil or an administrator can log this exit')).toBeOnTheScreen();
});

test('marks the exit of a superseded resident visit as not recorded', async () => {
  await renderVisit({ personType: 'resident', status: 'closed', canExit: false });

  expect(await screen.findByText('Not recorded')).toBeOnTheScreen();
});
