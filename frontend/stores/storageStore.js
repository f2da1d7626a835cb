import { create } from 'zustand';

/** `failedKeys` lists the storage keys whose last background read or write failed. */
export const useStorageStore = create(() => ({ failedKeys: [] }));
