export const SaveFormat = { JPEG: 'jpeg' };

export const image = {
  width: 4032,
  height: 3024,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/compressed.jpg' })),
  release: jest.fn(),
};

export const context = {
  resize: jest.fn(() => context),
  renderAsync: jest.fn(async () => image),
  release: jest.fn(),
};

export const ImageManipulator = { manipulate: () => context };
