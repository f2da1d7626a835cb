import { create } from 'zustand';

import { useSessionStore } from './sessionStore';

/** Holds the last `scan` as `{token, result}`, in memory only, so that a token never enters a URL or storage. */
export const useScanStore = create(() => ({ scan: null }));

export function setScan(scan) {
  useScanStore.setState({ scan });
}

useSessionStore.subscribe(({ status }) => {
  if (status !== 'signedIn') setScan(null);
});
