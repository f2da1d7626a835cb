import { create } from 'zustand';

/** The server data that the device keeps for offline work. The passes themselves stay in storage. */
export const useCacheStore = create(() => ({
  gates: [],
  units: [],
  residents: [],
  directoryEtag: null,
  visits: [],
  parcels: [],
  passSync: { syncedAt: null, confirmedEntries: [] },
}));
