import { saveDraft } from '@/services/sync/drafts';
import { savePhoto, uploadPhoto } from '@/services/sync/photos';
import { replayQueue } from '@/services/sync/replay';
import { submitRecord } from '@/services/sync/submission';
import { setIsOnline } from '@/stores/connectionStore';
import { deletePhoto, deleteTemporaryFile, listPhotos } from '@tests/support/device/photoFiles';
import { mockApi } from '@tests/support/mockApi';
import {
  buildParcelRequest,
  createPhotoFile,
  getQueueItems,
  restartDataLayer,
  runTimersFor,
  startDataLayer,
  submitEntry,
} from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';

const { context, image } = require('expo-image-manipulator');

let server;

beforeEach(async () => {
  await startDataLayer();
  server = startFakeServer();
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [800, 600, { width: 800 }],
])('stores a %ix%i picture as a JPEG of quality 0.7 with %j', async (width, height, expectedSize) => {
  Object.assign(image, { width, height });

  await uploadPhoto(await savePhoto('file:///cache/camera.jpg'));

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test("deletes the camera's full-size original", async () => {
  await uploadPhoto(await savePhoto('file:///cache/camera.jpg'));

  expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/camera.jpg');
});

test('uploads a photo when it is taken, and not again on Save', async () => {
  const fileName = await savePhoto('file:///cache/camera.jpg');
  await jest.advanceTimersByTimeAsync(0);
  expect(server.photoCount).toBe(1);

  await submitEntry({}, { plate: fileName, id: null });

  expect(server.visits).toMatchObject([{ photoKeys: { plate: 'photo-1' }, missingPhotos: [] }]);
  expect(listPhotos()).toEqual([]);
});

test('retries a failed upload 3 times, with growing delays', async () => {
  const attemptTimes = [];
  server.getFault = () => attemptTimes.push(Date.now()) && 'unreachable';

  await expect(runTimersFor(uploadPhoto(await createPhotoFile()))).rejects.toThrow('No response');

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toHaveLength(3);
  expect(delays[1]).toBeGreaterThan(delays[0]);
  expect(delays[2]).toBeGreaterThan(delays[1]);
});

test('saves with a missing-photo flag after waiting 3 s for an upload', async () => {
  const fileName = await createPhotoFile();
  server.getFault = (url) => url === '/media' && 'timeout';

  submitEntry({}, { plate: fileName });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(server.visits).toMatchObject([{ missingPhotos: ['plate'] }]);
  expect(getQueueItems()).toMatchObject([{ type: 'attachPhoto' }]);
  expect(listPhotos()).toEqual([fileName]);
});

test('attaches queued photos after every record, then deletes their files', async () => {
  setIsOnline(false);
  await submitEntry({}, { plate: await createPhotoFile() });
  await submitRecord({ ...buildParcelRequest(), photos: { package: await createPhotoFile() } });
  await restartDataLayer();

  await replayQueue();

  expect(mockApi.history.post.map(({ url }) => url)).toEqual(['/visits', '/parcels', '/media', '/media']);
  expect(server.visits).toMatchObject([{ photoKeys: { plate: 'photo-1' }, missingPhotos: [] }]);
  expect(server.parcels).toMatchObject([{ photoKey: 'photo-2', missingPhotos: [] }]);
  expect(listPhotos()).toEqual([]);
});

test('uploads a photo again when the server no longer knows its key', async () => {
  const fileName = await createPhotoFile();
  await uploadPhoto(fileName);
  setIsOnline(false);
  const { id } = await submitEntry({}, { plate: fileName });
  server.visits.push({ id, photoKeys: {}, missingPhotos: ['plate'] });

  await replayQueue();

  expect(server.visits[0].photoKeys).toEqual({ plate: 'photo-2' });
});

test('rejects a photo whose file is gone and sends the next one', async () => {
  const photos = { id: await createPhotoFile(), plate: await createPhotoFile() };
  setIsOnline(false);
  await submitEntry({}, photos);
  deletePhoto(photos.id);

  await replayQueue();

  expect(getQueueItems()).toMatchObject([{ rejection: { message: 'The photo is no longer on this device.' } }]);
  expect(server.visits[0].missingPhotos).toEqual(['id']);
});

test('deletes at start only the files that no draft or queue item names', async () => {
  const [draftedFile, queuedFile] = await Promise.all([createPhotoFile(), createPhotoFile(), createPhotoFile()]);
  await saveDraft('access', { values: { photos: { id: draftedFile } } });
  setIsOnline(false);
  await submitEntry({}, { plate: queuedFile });

  await restartDataLayer();

  expect(listPhotos()).toEqual([draftedFile, queuedFile]);
});
