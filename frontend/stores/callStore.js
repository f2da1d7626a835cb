import { create } from 'zustand';

export const useCallStore = create(() => ({
  /** The call in progress, or null. It has no `id` until the server has created it. */
  activeCall: null,
  /** The call that just ended, until the guard leaves its result. */
  endedCall: null,
}));
