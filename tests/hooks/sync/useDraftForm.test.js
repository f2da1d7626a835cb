import { act, renderHook } from '@testing-library/react-native';

import { useDraftForm } from '@/hooks/sync/useDraftForm';
import { flushDrafts, getDraft } from '@/services/sync/drafts';
import { getPostedBodies } from '@tests/support/mockApi';
import { restartDataLayer, startDataLayer } from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';
import { DataProviders } from '@tests/support/sync/render';

let server;

beforeEach(async () => {
  await startDataLayer();
  server = startFakeServer();
});

function renderForm() {
  const { result, unmount } = renderHook(
    () => useDraftForm({ name: 'access', defaultValues: { name: '', plate: '' } }),
    { wrapper: DataProviders },
  );
  return {
    result,
    unmount,
    typeName: (name) => act(async () => result.current.form.setValue('name', name)),
    submitForm: () => result.current.submitDraft({ type: 'createVisit', body: result.current.form.getValues() }),
  };
}

test('stores no draft for an untouched form', () => {
  const { result } = renderForm();

  expect(result.current.isRestored).toBe(false);
  expect(getDraft('access')).toBeUndefined();
});

test('restores the values and the record id after a restart', async () => {
  const firstForm = renderForm();
  await firstForm.typeName('Camila');
  const { recordId } = getDraft('access');
  await flushDrafts();
  firstForm.unmount();
  await restartDataLayer();

  const { result, submitForm } = renderForm();
  await submitForm();

  expect(result.current.isRestored).toBe(true);
  expect(server.visits).toMatchObject([{ id: recordId, name: 'Camila' }]);
});

test('sends one request for 50 submissions at once', async () => {
  const { submitForm } = renderForm();

  await Promise.all(Array.from({ length: 50 }, submitForm));

  expect(getPostedBodies('/visits')).toHaveLength(1);
});

test('never drafts the id of a saved record', async () => {
  const { typeName, submitForm } = renderForm();
  await typeName('Camila');
  await submitForm();

  await typeName('Camila T');

  expect(getDraft('access')).toBeUndefined();
});

test('can be corrected and submitted after a refusal', async () => {
  server.getRefusal = jest.fn().mockReturnValueOnce([400, { code: 'validation_error' }]);
  const { typeName, submitForm } = renderForm();
  await expect(submitForm()).rejects.toThrow('400');

  await typeName('Camila');
  await submitForm();

  expect(server.visits).toMatchObject([{ name: 'Camila' }]);
});

test('saves a second record after resetDraft', async () => {
  const { result, typeName, submitForm } = renderForm();
  await typeName('Camila');
  await submitForm();

  await act(async () => result.current.resetDraft({ plate: 'ABC123' }));
  await submitForm();

  expect(server.visits).toMatchObject([{ name: 'Camila' }, { name: '', plate: 'ABC123' }]);
});
