import { create } from 'zustand';

/** `isOnline` means that the API server answered the last request. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline) {
  useConnectionStore.setState({ isOnline });
}
