import { fireEvent, screen } from '@testing-library/react-native';

import { buildComplex } from '@tests/support/builders/config';
import { buildVisit } from '@tests/support/builders/visits';
import { chooseOption, pressButton, typeText } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { takePhoto } from '@tests/support/photos';
import { advanceTime, renderApp } from '@tests/support/renderApp';

const PASS_FORM_URL = '/access-form?personType=visitor&name=Camila%20Torres&unitId=unit-a101&passId=pass-1';

async function fillVisitor() {
  await typeText('Name', 'Camila Torres');
  await chooseOption(/^Unit/, /A-101/);
}

beforeEach(() => {
  mockApi.onPost('/visits').reply(201, buildVisit());
  mockApi.onPost('/media').reply(201, { key: 'photo-1' });
});

describe('saving', () => {
  test('sends a trimmed name and a normalized plate', async () => {
    await renderApp({ url: '/access-form' });
    await fillVisitor();
    await typeText('Name', '  Camila Torres ');
    await typeText('Plate', 'abc-123 d');

    await pressButton('Save entry');

    expect(getPostedBodies('/visits')).toMatchObject([
      { name: 'Camila Torres', unitId: 'unit-a101', plate: 'ABC123D' },
    ]);
  });

  test('confirms the entry and returns to Home', async () => {
    const app = await renderApp({ url: PASS_FORM_URL });

    await pressButton('Save entry');

    expect(screen.getByText('Entry logged for Camila Torres')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  test('sends one request for a double tap', async () => {
    await renderApp({ url: PASS_FORM_URL });
    const saveButton = screen.getByRole('button', { name: 'Save entry' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(getPostedBodies('/visits')).toHaveLength(1);
  });

  test('leaves out the company after a switch from supplier to visitor', async () => {
    await renderApp({ url: PASS_FORM_URL });
    await pressButton('Supplier', 'radio');
    await typeText('Company', 'Aqua Pura');
    await pressButton('Visitor', 'radio');

    await pressButton('Save entry');

    expect(getPostedBodies('/visits')).toMatchObject([{ personType: 'visitor', company: '' }]);
  });

  test("takes a resident's name from the directory", async () => {
    await renderApp({ url: '/access-form' });
    await pressButton('Resident', 'radio');
    await chooseOption(/^Unit/, /A-101/);
    await chooseOption(/^Resident/, /Luis Ruiz/);

    await pressButton('Save entry');

    expect(getPostedBodies('/visits')).toMatchObject([{ residentId: 'resident-luis', name: 'Luis Ruiz' }]);
  });
});

describe('validation', () => {
  test('names each missing field', async () => {
    await renderApp({ url: '/access-form' });

    await pressButton('Save entry');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Choose a unit')).toBeOnTheScreen();
  });

  test('refuses a token that a reader typed into the plate', async () => {
    await renderApp({ url: PASS_FORM_URL });
    await typeText('Plate', '1'.repeat(20));

    await pressButton('Save entry');

    expect(screen.getByText('Use 16 characters or fewer')).toBeOnTheScreen();
  });

  test("shows the server's message at its field and keeps the text", async () => {
    mockApi.onPost('/visits').reply(400, {
      code: 'validation_error',
      message: 'Check the form.',
      fields: { note: ['Null characters are not allowed.'] },
    });
    await renderApp({ url: PASS_FORM_URL });
    await typeText('Note', 'Blue van');

    await pressButton('Save entry');

    expect(screen.getByText('Null characters are not allowed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Blue van');
  });
});

describe('with a required plate photo', () => {
  beforeEach(async () => {
    await renderApp({ url: PASS_FORM_URL, complex: buildComplex({ photoRules: { plate: true } }) });
    await typeText('Plate', 'JKL4821');
  });

  test('blocks Save until it is taken', async () => {
    await pressButton('Save entry');

    expect(screen.getByText('Plate photo required')).toBeOnTheScreen();
    expect(getPostedBodies('/visits')).toEqual([]);
  });

  test('drops the requirement when the plate is cleared', async () => {
    await pressButton('Save entry');

    await typeText('Plate', '');

    expect(screen.queryByText('Plate photo required')).not.toBeOnTheScreen();
  });

  test("sends the photo's key", async () => {
    await takePhoto('Plate');

    await pressButton('Save entry');

    expect(getPostedBodies('/visits')).toMatchObject([{ photoKeys: { plate: 'photo-1' }, missingPhotos: [] }]);
  });
});

describe('when another gate used the pass first', () => {
  beforeEach(async () => {
    mockApi.onPost('/visits').reply(409, { code: 'pass_used', message: 'This pass was already used.' });
    await renderApp({ url: PASS_FORM_URL });
    await pressButton('Save entry');
  });

  test('shows the pass as used', () => {
    expect(screen.getByText('Used')).toBeOnTheScreen();
    expect(screen.getByText('This pass was already used.')).toBeOnTheScreen();
  });

  test('can save the entry without the pass', async () => {
    await pressButton('Remove pass');

    await pressButton('Save entry');

    expect(getPostedBodies('/visits').at(-1)).toMatchObject({ name: 'Camila Torres', passId: null });
  });
});

describe('with a draft from before a restart', () => {
  beforeEach(async () => {
    const app = await renderApp({ url: '/access-form' });
    await typeText('Name', 'Hannah Lee');
    await takePhoto('ID');
    app.unmount();
  });

  test('restores the fields and the photo', async () => {
    await renderApp({ url: '/access-form' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hannah Lee');
    expect(screen.getByRole('button', { name: 'ID: photo taken' })).toBeOnTheScreen();
  });

  test("keeps it out of another guest's form", async () => {
    await renderApp({ url: PASS_FORM_URL });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camila Torres');
    expect(screen.getByRole('button', { name: 'ID: add photo' })).toBeOnTheScreen();
  });

  test('discards it after a confirmation', async () => {
    await renderApp({ url: '/access-form' });

    await pressButton('Discard');
    await pressButton('Discard form');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

test('opens Call with the chosen unit', async () => {
  const app = await renderApp({ url: PASS_FORM_URL });

  await pressButton('Call resident');

  expect(app.getPathnameWithParams()).toBe('/call?unitId=unit-a101');
});

test('opens Call without a unit before one is chosen', async () => {
  const app = await renderApp({ url: '/access-form' });

  await pressButton('Call resident');

  expect(app.getPathnameWithParams()).toBe('/call');
});
