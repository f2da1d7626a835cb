import { create } from 'zustand';

/** `status` is 'restoring', 'signedOut' or 'signedIn'. `isExpired` means that the server ended the last session. */
export const useSessionStore = create(() => ({ status: 'restoring', token: null, sessionId: null, isExpired: false }));
