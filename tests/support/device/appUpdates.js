export const getRunningBuild = jest.fn(() => ({ version: '1.0.0', updateId: 'embedded' }));
export const downloadUpdate = jest.fn(async () => null);
export const reloadApp = jest.fn(async () => {});
