import { buildUploadPart, hasPhoto, storePhoto } from '@/services/device/photoFiles';

const mockDisk = { root: 'file:///container-1', relativePaths: new Set() };

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.relativePath = this.uri.replace(mockDisk.root, '');
      this.exists = mockDisk.relativePaths.has(this.relativePath);
    }
    create() {
      mockDisk.relativePaths.add(this.relativePath);
    }
    move(destination) {
      mockDisk.relativePaths.delete(this.relativePath);
      destination.create();
    }
  }
  const Paths = {
    get document() {
      return `${mockDisk.root}/documents`;
    },
  };
  return { Directory: Entry, File: Entry, Paths };
});

test("finds a photo after the cache is cleared and the app's root path changes", async () => {
  await storePhoto('file:///container-1/cache/compressed.jpg', 'plate.jpg');

  mockDisk.relativePaths = new Set([...mockDisk.relativePaths].filter((path) => !path.startsWith('/cache')));
  mockDisk.root = 'file:///container-2';

  expect(hasPhoto('plate.jpg')).toBe(true);
  expect(await buildUploadPart('plate.jpg')).toEqual({
    uri: 'file:///container-2/documents/photos/plate.jpg',
    name: 'plate.jpg',
    type: 'image/jpeg',
  });
});
