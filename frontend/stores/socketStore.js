import { create } from 'zustand';

export const useSocketStore = create(() => ({ isConnected: false }));
