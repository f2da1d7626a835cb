import { create } from 'zustand';

/** The last `GET /config` response. It stays in memory after sign-out, because unmounting screens still read it. */
export const useConfigStore = create(() => ({ staff: null, complex: null }));
